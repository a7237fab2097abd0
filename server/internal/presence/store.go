package presence

import (
	"context"
	"encoding/json"
	"fmt"
	"strconv"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"paceflock/server/internal/clock"
	"paceflock/server/internal/track"
)

// state is a user's last update. It never holds a position from inside their hidden circle.
type state struct {
	Since     time.Time
	Mode      track.Mode
	IsPaused  bool
	Position  *Position
	ExpiresAt time.Time
}

// store keeps one expiring key for each active user, and a sorted set of their expiry times from
// which timeouts are announced.
type store struct {
	redis  *redis.Client
	prefix string
	clock  clock.Clock
}

func (s store) getStateKey(userID uuid.UUID) string {
	return s.prefix + userID.String()
}

func (s store) getExpiryKey() string {
	return s.prefix + "expiry"
}

func (s store) saveState(ctx context.Context, userID uuid.UUID, current state) error {
	data, err := json.Marshal(current)
	if err != nil {
		return fmt.Errorf("encode presence: %w", err)
	}
	transaction := s.redis.TxPipeline()
	transaction.Set(ctx, s.getStateKey(userID), data, Timeout)
	transaction.ZAdd(ctx, s.getExpiryKey(), redis.Z{Score: float64(current.ExpiresAt.UnixMilli()), Member: userID.String()})
	if _, err := transaction.Exec(ctx); err != nil {
		return fmt.Errorf("save presence: %w", err)
	}
	return nil
}

// deleteState reports whether the user had a state whose end was not yet announced.
func (s store) deleteState(ctx context.Context, userID uuid.UUID) (bool, error) {
	transaction := s.redis.TxPipeline()
	transaction.Del(ctx, s.getStateKey(userID))
	removal := transaction.ZRem(ctx, s.getExpiryKey(), userID.String())
	if _, err := transaction.Exec(ctx); err != nil {
		return false, fmt.Errorf("delete presence: %w", err)
	}
	return removal.Val() > 0, nil
}

func (s store) loadState(ctx context.Context, userID uuid.UUID) (current state, isActive bool, err error) {
	stateByUser, err := s.loadStates(ctx, []uuid.UUID{userID})
	current, isActive = stateByUser[userID]
	return current, isActive, err
}

// loadStates returns the states of those users who are active.
func (s store) loadStates(ctx context.Context, userIDs []uuid.UUID) (map[uuid.UUID]state, error) {
	stateByUser := map[uuid.UUID]state{}
	if len(userIDs) == 0 {
		return stateByUser, nil
	}
	keys := make([]string, len(userIDs))
	for index, userID := range userIDs {
		keys[index] = s.getStateKey(userID)
	}
	values, err := s.redis.MGet(ctx, keys...).Result()
	if err != nil {
		return nil, fmt.Errorf("load presence: %w", err)
	}

	for index, value := range values {
		data, isStored := value.(string)
		if !isStored {
			continue
		}
		var current state
		if err := json.Unmarshal([]byte(data), &current); err != nil {
			return nil, fmt.Errorf("decode presence: %w", err)
		}
		if current.ExpiresAt.After(s.clock.Now()) {
			stateByUser[userIDs[index]] = current
		}
	}
	return stateByUser, nil
}

// takeExpiredUserIDs returns each timeout once, however many instances call it.
func (s store) takeExpiredUserIDs(ctx context.Context) ([]uuid.UUID, error) {
	nowMs := strconv.FormatInt(s.clock.Now().UnixMilli(), 10)
	transaction := s.redis.TxPipeline()
	expired := transaction.ZRangeArgs(ctx, redis.ZRangeArgs{Key: s.getExpiryKey(), ByScore: true, Start: "-inf", Stop: nowMs})
	transaction.ZRemRangeByScore(ctx, s.getExpiryKey(), "-inf", nowMs)
	if _, err := transaction.Exec(ctx); err != nil {
		return nil, fmt.Errorf("take expired presence: %w", err)
	}

	var userIDs []uuid.UUID
	for _, member := range expired.Val() {
		userID, err := uuid.Parse(member)
		if err != nil {
			return nil, fmt.Errorf("parse expired user ID: %w", err)
		}
		userIDs = append(userIDs, userID)
	}
	return userIDs, nil
}
