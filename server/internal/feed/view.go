package feed

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/crew/membership"
	"paceflock/server/internal/model"
	"paceflock/server/internal/privacy"
)

const latestCheererCount = 3

// PostView is a post as one viewer sees it. Its ID is that of Session.
type PostView struct {
	PostDetails
	Session        privacy.SessionView
	LatestCheerers []model.UserSummary
	LatestComment  *model.Comment
}

// PostDetails holds the values of a PostView that are selected together with its session.
type PostDetails struct {
	PostedAt time.Time
	Owner    model.UserSummary `gorm:"embedded;embeddedPrefix:owner_"`
	// CrewName is the smallest crew in common with the owner, and nil on the viewer's own post.
	CrewName     *string
	CheerCount   int
	CommentCount int
	IsCheered    bool
}

type postRow struct {
	PostDetails
	model.Session
}

// GetPost returns a not-found error when the viewer may not see the post.
func (s *Service) GetPost(ctx context.Context, viewerID, postID uuid.UUID) (PostView, error) {
	views, err := loadViews(s.DB.WithContext(ctx), viewerID, []uuid.UUID{postID})
	if err != nil {
		return PostView{}, err
	}
	if len(views) == 0 {
		return PostView{}, apperror.NotFound("post")
	}
	return views[0], nil
}

// loadViews returns those of postIDs that the viewer may see, newest first. It takes five queries
// for any number of posts. Some run concurrently, so db must not be a transaction.
func loadViews(db *gorm.DB, viewerID uuid.UUID, postIDs []uuid.UUID) ([]PostView, error) {
	rows, err := loadRows(db, viewerID, postIDs)
	if err != nil || len(rows) == 0 {
		return nil, err
	}
	sessions, views := make([]model.Session, len(rows)), make([]PostView, len(rows))
	viewByID := make(map[uuid.UUID]*PostView, len(rows))
	for index, row := range rows {
		sessions[index], views[index].PostDetails = row.Session, row.PostDetails
		viewByID[row.ID] = &views[index]
	}

	var group errgroup.Group
	group.Go(func() error { return addLatestReactions(db, viewerID, viewByID) })
	sessionViews, err := privacy.BuildViews(db, sessions)
	if err := errors.Join(err, group.Wait()); err != nil {
		return nil, err
	}
	for index, sessionView := range sessionViews {
		views[index].Session = sessionView
	}
	return views, nil
}

func loadRows(db *gorm.DB, viewerID uuid.UUID, postIDs []uuid.UUID) ([]postRow, error) {
	selectCount := func(table string) *gorm.DB {
		return selectVisibleRows(db, viewerID, table).Select("count(*)").Where("post_id = posts.id")
	}
	crewName := db.Table("post_crews").Select("crews.name").Joins("JOIN crews ON crews.id = crew_id").
		Where("post_id = posts.id AND user_id <> ? AND crew_id IN (?)", viewerID, membership.SelectCrewIDs(viewerID)).
		Order("crews.member_count, crews.id").Limit(1)

	var rows []postRow
	err := selectVisiblePosts(db, viewerID).
		Select(`sessions.*, posts.created_at AS posted_at,
			owner.id AS owner_id, owner.display_name AS owner_display_name, owner.avatar_url AS owner_avatar_url,
			(?) AS crew_name, (?) AS cheer_count, (?) AS comment_count,
			EXISTS (SELECT FROM cheers WHERE post_id = posts.id AND user_id = ?) AS is_cheered`,
			crewName, selectCount("cheers"), selectCount("comments"), viewerID).
		Joins("JOIN users owner ON owner.id = posts.user_id").
		Where("posts.id IN ?", postIDs).Order("posts.created_at DESC, posts.id DESC").Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("load posts: %w", err)
	}
	return rows, nil
}

func addLatestReactions(db *gorm.DB, viewerID uuid.UUID, viewByID map[uuid.UUID]*PostView) error {
	postIDs := slices.Collect(maps.Keys(viewByID))
	selectLatest := func(table, order string, rowCount int) *gorm.DB {
		latest := selectVisibleRows(db, viewerID, table).Where("post_id = posts.id").Order(order).Limit(rowCount)
		rows := db.Table("posts, LATERAL (?) latest", latest).Select("latest.*").Where("posts.id IN ?", postIDs)
		return db.Table("(?) AS "+table, rows).Joins("User").Order(order)
	}

	var cheers []model.Cheer
	if err := selectLatest("cheers", "cheers.created_at DESC, cheers.user_id DESC", latestCheererCount).Find(&cheers).Error; err != nil {
		return fmt.Errorf("load latest cheers: %w", err)
	}
	for _, cheer := range cheers {
		view := viewByID[cheer.PostID]
		view.LatestCheerers = append(view.LatestCheerers, cheer.User)
	}

	var comments []model.Comment
	if err := selectLatest("comments", "comments.created_at DESC, comments.id DESC", 1).Find(&comments).Error; err != nil {
		return fmt.Errorf("load latest comments: %w", err)
	}
	for _, comment := range comments {
		viewByID[comment.PostID].LatestComment = &comment
	}
	return nil
}
