// Package feed holds posts, cheers and comments, and tells crewmates when they change. A post is
// visible to exactly those who may see its session.
package feed

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"paceflock/server/internal/database"
	"paceflock/server/internal/model"
	"paceflock/server/internal/notification"
	"paceflock/server/internal/privacy"
	"paceflock/server/internal/ratelimit"
	"paceflock/server/internal/realtime"
	"paceflock/server/internal/track"
)

// Service holds the rules and queries of the feed.
type Service struct {
	DB            *gorm.DB
	Limiter       *ratelimit.Limiter
	Hub           *realtime.Hub
	Notifications *notification.Service
}

// postSummary is a post with what notifications and reports say about its session.
type postSummary struct {
	model.Post
	Title string
	Sport track.Mode
}

func selectVisiblePosts(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return db.Table("posts").Joins("JOIN sessions ON sessions.id = posts.id").
		Where(privacy.MatchVisibleSession(viewerID, "sessions"))
}

// selectVisibleRows selects from table, a constant, the rows whose user_id the viewer may see.
func selectVisibleRows(db *gorm.DB, viewerID uuid.UUID, table string) *gorm.DB {
	return db.Table(table).Where(privacy.MatchVisibleUser(viewerID, table+".user_id"))
}

func findPost(db *gorm.DB, viewerID, postID uuid.UUID) (postSummary, error) {
	var post postSummary
	err := selectVisiblePosts(db, viewerID).Select("posts.*, sessions.title, sessions.sport").
		Take(&post, "posts.id = ?", postID).Error
	return post, database.WrapFindError(err, "post")
}

// lockPost is findPost, and keeps the post from being deleted until tx ends.
func lockPost(tx *gorm.DB, viewerID, postID uuid.UUID) (postSummary, error) {
	return findPost(tx.Clauses(clause.Locking{Strength: "KEY SHARE", Table: clause.Table{Name: "posts"}}), viewerID, postID)
}

func formatPostPath(postID uuid.UUID) string {
	return "posts/" + postID.String()
}
