// Package notification keeps each user's inbox and sends its items to their devices as pushes.
package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/clock"
	"paceflock/server/internal/database"
	"paceflock/server/internal/jobs"
	"paceflock/server/internal/model"
	"paceflock/server/internal/privacy"
	"paceflock/server/internal/realtime"
)

// Kind selects the icon of a notification.
type Kind string

// The values of Kind.
const (
	KindCheer          Kind = "cheer"
	KindComment        Kind = "comment"
	KindCrew           Kind = "crew"
	KindEventCancelled Kind = "event_cancelled"
	KindEventChanged   Kind = "event_changed"
	KindEventScheduled Kind = "event_scheduled"
	KindRoute          Kind = "route"
)

// Content is what a notification says and opens.
type Content struct {
	Kind Kind
	// ActorID is the optional user who acted. Their current name precedes Title, as in "Jonas Olsen"
	// and "cheered your run".
	ActorID *uuid.UUID
	// CrewID restricts the notification to the crew's members, and deletes it when a member leaves.
	CrewID *uuid.UUID
	// Key is optional. A user gets at most one notification with the same key.
	Key   string
	Title string
	Body  string
	// Path is the deep link without its scheme, such as "posts/<id>".
	Path string
}

// Service holds the rules and queries of notifications.
type Service struct {
	db      *gorm.DB
	clock   clock.Clock
	hub     *realtime.Hub
	gateway PushGateway
	pushJob *jobs.Job[uuid.UUID]
}

// NewService returns a Service whose jobs are registered with runner.
func NewService(db *gorm.DB, clk clock.Clock, hub *realtime.Hub, runner *jobs.Runner, gateway PushGateway) *Service {
	s := &Service{db: db, clock: clk, hub: hub, gateway: gateway}
	s.pushJob = jobs.Register(runner, "notification.push", s.sendPush)
	runner.RegisterPeriodic("notification.enqueue_missed", time.Minute, s.enqueueMissedPushes)
	runner.RegisterPeriodic("notification.delete_expired", 24*time.Hour, s.deleteExpired)
	return s
}

// Notify adds content to the inbox of each user in tx, which must come from database.Transact. The
// socket messages and pushes follow its commit. It skips the actor, users who are hidden from the
// actor, and deleted accounts.
func (s *Service) Notify(tx *gorm.DB, content Content, userIDs ...uuid.UUID) error {
	if len(userIDs) == 0 {
		return nil
	}
	var inserted []model.Notification
	err := tx.Raw(`
		INSERT INTO notifications (id, user_id, actor_id, crew_id, kind, key, title, body, path, created_at, is_push_pending)
		SELECT gen_random_uuid(), recipients.id, ?, ?, ?, nullif(?, ''), ?, ?, ?, ?, EXISTS (
			SELECT FROM push_tokens JOIN token_families ON token_families.id = family_id WHERE user_id = recipients.id)
		FROM (?) AS recipients
		ON CONFLICT DO NOTHING
		RETURNING id, user_id, is_push_pending`,
		content.ActorID, content.CrewID, content.Kind, content.Key, content.Title, content.Body, content.Path, s.clock.Now(),
		selectRecipients(tx, content, userIDs)).Scan(&inserted).Error
	if err != nil {
		return fmt.Errorf("insert notifications: %w", err)
	}

	recipientIDs := make([]uuid.UUID, len(inserted))
	var pendingIDs []uuid.UUID
	for index, notification := range inserted {
		recipientIDs[index] = notification.UserID
		if notification.IsPushPending {
			pendingIDs = append(pendingIDs, notification.ID)
		}
	}
	s.hub.PublishAfterCommit(tx, recipientIDs, "notification.added", nil)
	database.AfterCommit(tx, func(ctx context.Context) error { return s.enqueuePushes(ctx, pendingIDs) })
	return nil
}

func selectRecipients(tx *gorm.DB, content Content, userIDs []uuid.UUID) *gorm.DB {
	recipients := tx.Table("users").Select("users.id").Where("users.id IN ? AND deletion_requested_at IS NULL", userIDs)
	if content.ActorID != nil {
		recipients = recipients.Where("users.id <> ?", *content.ActorID).Where(privacy.MatchVisibleUser(*content.ActorID, "users.id"))
	}
	if content.CrewID != nil {
		// The lock keeps a concurrent leave from violating the foreign key to crew_members.
		recipients = recipients.Where("users.id IN (SELECT user_id FROM crew_members WHERE crew_id = ? FOR KEY SHARE)", *content.CrewID)
	}
	return recipients
}

// DeleteByKey withdraws the notifications with a Content.Key, such as that of a deleted comment.
func DeleteByKey(tx *gorm.DB, key string) error {
	return deleteMatching(tx, "key = ?", key)
}

// DeleteByPath withdraws the notifications with a Content.Path, such as that of a deleted post.
func DeleteByPath(tx *gorm.DB, path string) error {
	return deleteMatching(tx, "path = ?", path)
}

func deleteMatching(db *gorm.DB, condition string, value any) error {
	if err := db.Where(condition, value).Delete(&model.Notification{}).Error; err != nil {
		return fmt.Errorf("delete notifications: %w", err)
	}
	return nil
}

// DeleteBySubjects withdraws the notifications about each row that the subjects query finds.
// formatPath gives the Content.Path for a row's ID.
func DeleteBySubjects(tx, subjects *gorm.DB, formatPath func(uuid.UUID) string) error {
	var ids []uuid.UUID
	if err := subjects.Pluck("id", &ids).Error; err != nil {
		return fmt.Errorf("list subjects of notifications: %w", err)
	}
	for _, id := range ids {
		if err := DeleteByPath(tx, formatPath(id)); err != nil {
			return err
		}
	}
	return nil
}
