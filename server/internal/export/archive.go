package export

import (
	"archive/zip"
	"context"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/model"
	"paceflock/server/internal/ratelimit"
	"paceflock/server/internal/session"
)

const readme = `Your Paceflock data

sessions/  Every session as GPX, with its full track, your privacy zone included.
routes/    The routes that you made or saved, as GPX.
photos/    The images that you uploaded.
data/      Everything else, as JSON. Distances are meters and durations are seconds.

To bring your sessions and routes back, choose this ZIP under Profile > Import and export.
`

// entry is a file of the archive. Its content is read only when it is written, so one file at a
// time is in memory, and no database connection is held while a slow client reads.
type entry struct {
	name        string
	readContent func() ([]byte, error)
}

// CheckArchiveRate counts one archive against the user's rate limit.
func (s *Service) CheckArchiveRate(ctx context.Context, userID uuid.UUID) error {
	return s.Limiter.Allow(ctx, ratelimit.Rule{Name: "archives", Count: 5, Period: time.Hour}, userID.String())
}

// WriteArchive writes all of the user's data to w as a ZIP archive.
func (s *Service) WriteArchive(ctx context.Context, userID uuid.UUID, w io.Writer) error {
	archive := zip.NewWriter(w)
	for _, listEntries := range []func(context.Context, uuid.UUID) ([]entry, error){
		s.listDataEntries, s.listRouteEntries, s.listPhotoEntries, s.listSessionEntries,
	} {
		entries, err := listEntries(ctx, userID)
		if err != nil {
			return err
		}
		for _, file := range entries {
			if err := writeEntry(archive, file, s.Clock.Now()); err != nil {
				return fmt.Errorf("write %s: %w", file.name, err)
			}
		}
	}
	if err := archive.Close(); err != nil {
		return fmt.Errorf("close archive: %w", err)
	}
	return nil
}

func writeEntry(archive *zip.Writer, file entry, now time.Time) error {
	content, err := file.readContent()
	if apperror.HasKind(err, apperror.KindNotFound) {
		// Deleted since it was listed, or a saved route that its owner has withdrawn.
		return nil
	}
	if err != nil {
		return err
	}
	writer, err := archive.CreateHeader(&zip.FileHeader{Name: file.name, Method: zip.Deflate, Modified: now})
	if err != nil {
		return fmt.Errorf("write header: %w", err)
	}
	if _, err := writer.Write(content); err != nil {
		return fmt.Errorf("write content: %w", err)
	}
	return nil
}

func (s *Service) listDataEntries(ctx context.Context, userID uuid.UUID) ([]entry, error) {
	entries := []entry{{"README.txt", func() ([]byte, error) { return []byte(readme), nil }}}
	for _, dataset := range ListDatasets() {
		entries = append(entries, entry{
			name:        "data/" + dataset.Name + ".json",
			readContent: func() ([]byte, error) { return dataset.encode(s.DB.WithContext(ctx), userID) },
		})
	}
	return entries, nil
}

func (s *Service) listRouteEntries(ctx context.Context, userID uuid.UUID) ([]entry, error) {
	var ids []uuid.UUID
	err := s.DB.WithContext(ctx).
		Raw("SELECT id FROM routes WHERE owner_id = ? UNION SELECT route_id FROM saved_routes WHERE user_id = ?", userID, userID).
		Scan(&ids).Error
	if err != nil {
		return nil, fmt.Errorf("list routes: %w", err)
	}
	return buildEntries("routes/%s.gpx", ids, func(id uuid.UUID) ([]byte, error) { return s.EncodeRoute(ctx, userID, id) }), nil
}

func (s *Service) listPhotoEntries(ctx context.Context, userID uuid.UUID) ([]entry, error) {
	var ids []uuid.UUID
	if err := s.DB.WithContext(ctx).Model(&model.MediaFile{}).Where("owner_id = ?", userID).Pluck("id", &ids).Error; err != nil {
		return nil, fmt.Errorf("list media files: %w", err)
	}
	return buildEntries("photos/%s.jpg", ids, func(id uuid.UUID) ([]byte, error) { return s.Media.Read(ctx, id) }), nil
}

func buildEntries(nameFormat string, ids []uuid.UUID, readContent func(uuid.UUID) ([]byte, error)) []entry {
	entries := make([]entry, len(ids))
	for index, id := range ids {
		entries[index] = entry{fmt.Sprintf(nameFormat, id), func() ([]byte, error) { return readContent(id) }}
	}
	return entries
}

func (s *Service) listSessionEntries(ctx context.Context, userID uuid.UUID) ([]entry, error) {
	db := s.DB.WithContext(ctx)
	var sessions []*model.Session
	err := db.Omit("polylines").Scopes(session.PreloadSegments).Where("user_id = ?", userID).Order("started_at").Find(&sessions).Error
	if err != nil {
		return nil, fmt.Errorf("list sessions: %w", err)
	}
	entries := make([]entry, len(sessions))
	for index, owned := range sessions {
		entries[index] = entry{
			name:        fmt.Sprintf("sessions/%s-%s-%s.gpx", owned.LocalDate.Format(time.DateOnly), owned.Sport, owned.ID),
			readContent: func() ([]byte, error) { return encodeSession(db, owned) },
		}
	}
	return entries, nil
}
