package export

import (
	"bytes"
	"database/sql"
	"encoding/json"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Dataset is the user's rows of one table, which the archive holds as data/<Name>.json.
type Dataset struct {
	Name  string
	Table string
	// columns leaves out secrets, internal state and what belongs to other users.
	columns string
	// clauses follows the table name in the query, and selects the rows of @user.
	clauses string
}

// ListDatasets returns every dataset of the archive.
func ListDatasets() []Dataset {
	const (
		ownRows      = "WHERE user_id = @user"
		eventColumns = `id, crew_id, title, description, sport, time_zone, meet_lat, meet_lng, meet_label,
			target_distance_m, target_pace_s_per_km, route_id, visibility, max_attendees`
	)
	return []Dataset{
		{
			"profile", "users",
			"id, email, display_name, avatar_url, units, share_live_location, premium, zone_lat, zone_lng, zone_radius_m, created_at",
			"WHERE id = @user",
		},
		{"platform-identities", "platform_identities", "provider, subject", ownRows},
		{"sign-ins", "token_families", "created_at, expires_at", ownRows + " ORDER BY created_at"},
		{"subscriptions", "subscriptions", "product_id, is_active, expires_at", ownRows},
		{
			"sessions", "sessions",
			`id, title, visibility, source, sport, started_at, ended_at, time_zone, local_date, distance_m, moving_time_s,
				elev_gain_m, avg_pace_s_per_km, is_plausible, is_trimmed, route_id, planned_run_id`,
			ownRows + " ORDER BY started_at",
		},
		{"session-segments", "session_segments", "session_segments.*", "JOIN sessions ON id = session_id " + ownRows + " ORDER BY started_at, index"},
		{"best-efforts", "best_efforts", "*", ownRows + " ORDER BY achieved_at"},
		{"badges", "user_badges", "*", ownRows + " ORDER BY earned_at"},
		{"goals", "goals", "*", ownRows + " ORDER BY week_start"},
		{"goal-celebrations", "goal_celebrations", "*", ownRows + " ORDER BY week_start"},
		{"planned-runs", "planned_runs", "*", ownRows + " ORDER BY start_at"},
		{"routes", "routes", "id, session_id, name, sport, is_public, distance_m, elev_gain_m, created_at", "WHERE owner_id = @user ORDER BY created_at"},
		{"saved-routes", "saved_routes", "*", ownRows + " ORDER BY created_at"},
		{"route-shares", "crew_routes", "*", ownRows + " ORDER BY created_at"},
		{"leaderboard-entries", "leaderboard_entries", "*", ownRows + " ORDER BY posted_at"},
		{"crews", "crews", "id, name, description, is_public, icon, color, created_at", "WHERE owner_id = @user ORDER BY created_at"},
		{"crew-memberships", "crew_members", "crew_members.*, name AS crew_name", "JOIN crews ON id = crew_id " + ownRows + " ORDER BY joined_at"},
		{"crew-bans", "crew_bans", "*", ownRows + " ORDER BY created_at"},
		{"events", "events", eventColumns + ", start_at, series_id, is_cancelled", "WHERE host_id = @user ORDER BY start_at"},
		{"event-series", "event_series", eventColumns + ", next_start_at", "WHERE host_id = @user ORDER BY next_start_at"},
		{"rsvps", "rsvps", "*", ownRows + " ORDER BY updated_at"},
		{"posts", "posts", "id AS session_id, created_at", ownRows + " ORDER BY created_at"},
		{"cheers", "cheers", "*", ownRows + " ORDER BY created_at"},
		{"comments", "comments", "*", ownRows + " ORDER BY created_at"},
		{"notifications", "notifications", "kind, title, body, is_read, created_at", ownRows + " ORDER BY created_at"},
		{"blocks", "blocks", "blocked_id, created_at", "WHERE blocker_id = @user ORDER BY created_at"},
		{"reports", "reports", "subject_type, subject_id, reason, details, created_at", "WHERE reporter_id = @user ORDER BY created_at"},
	}
}

// encode returns the user's rows as a JSON array, with keys spelled as in the API.
func (d Dataset) encode(db *gorm.DB, userID uuid.UUID) ([]byte, error) {
	query := fmt.Sprintf("SELECT coalesce(json_agg(item), '[]') FROM (SELECT %s FROM %s %s) item", d.columns, d.Table, d.clauses)
	var text string
	if err := db.Raw(query, sql.Named("user", userID)).Scan(&text).Error; err != nil {
		return nil, fmt.Errorf("select rows: %w", err)
	}
	var rows []map[string]json.RawMessage
	if err := json.Unmarshal([]byte(text), &rows); err != nil {
		return nil, fmt.Errorf("decode rows: %w", err)
	}
	for index, row := range rows {
		rows[index] = make(map[string]json.RawMessage, len(row))
		for column, value := range row {
			rows[index][toCamelCase(column)] = value
		}
	}

	var encoded bytes.Buffer
	encoder := json.NewEncoder(&encoded)
	encoder.SetIndent("", "  ")
	encoder.SetEscapeHTML(false)
	if err := encoder.Encode(rows); err != nil {
		return nil, fmt.Errorf("encode rows: %w", err)
	}
	return encoded.Bytes(), nil
}

func toCamelCase(column string) string {
	words := strings.Split(column, "_")
	for index := 1; index < len(words); index++ {
		words[index] = strings.ToUpper(words[index][:1]) + words[index][1:]
	}
	return strings.Join(words, "")
}
