package feed

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"paceflock/server/internal/cursor"
)

// ListFeed returns a page of the posts of the viewer and their current crewmates, newest first, and
// the cursor of the next page. It reads one page of keys per crew, so its cost depends neither on
// the total number of posts nor on how often a crew posts.
func (s *Service) ListFeed(ctx context.Context, viewerID uuid.UUID, page cursor.Page) ([]PostView, *string, error) {
	db := s.DB.WithContext(ctx)
	crewPage := selectVisibleRows(db, viewerID, "post_crews").Select("post_id AS id, created_at AS time").
		Where("crew_id = membership.crew_id").Scopes(page.Descending("created_at", "post_id"))
	ownPage := db.Table("posts").Select("id, created_at").
		Where("user_id = ?", viewerID).Scopes(page.Descending("created_at", "id"))

	var keys []cursor.Key
	err := db.Raw(`
		SELECT entry.* FROM crew_members membership, LATERAL (?) entry WHERE membership.user_id = ?
		UNION (?)
		ORDER BY time DESC, id DESC LIMIT ?`, crewPage, viewerID, ownPage, page.Limit+1).Scan(&keys).Error
	if err != nil {
		return nil, nil, fmt.Errorf("list feed keys: %w", err)
	}
	keys, nextCursor := cursor.Trim(page, keys, func(key cursor.Key) cursor.Key { return key })

	postIDs := make([]uuid.UUID, len(keys))
	for index, key := range keys {
		postIDs[index] = key.ID
	}
	views, err := loadViews(db, viewerID, postIDs)
	return views, nextCursor, err
}
