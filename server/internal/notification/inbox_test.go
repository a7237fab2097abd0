package notification_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/crew/crewtest"
	"paceflock/server/internal/database"
	"paceflock/server/internal/model"
	"paceflock/server/internal/notification"
	"paceflock/server/internal/notification/notificationtest"
)

func newCheer(actor *apitest.Client) notification.Content {
	return notification.Content{Kind: notification.KindCheer, ActorID: &actor.ID, Title: "cheered your run", Body: "Morning run", Path: "posts/1"}
}

func commitNotification(t *testing.T, server *apitest.Server, content notification.Content, userIDs ...uuid.UUID) {
	t.Helper()
	require.NoError(t, database.Transact(t.Context(), server.DB, func(tx *gorm.DB) error {
		return server.Services.Notifications.Notify(tx, content, userIDs...)
	}))
}

func countUnread(client *apitest.Client) int {
	return apitest.Decode[oapi.UnreadCount](client.Get("/notifications/unread-count")).UnreadCount
}

func TestInboxListsContentWithActorAndDeepLink(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana, ben := server.SignUp("Ana"), server.SignUp("Ben")

	commitNotification(t, server, newCheer(ben), ana.ID)

	inbox := notificationtest.ListInbox(ana)
	require.Len(t, inbox, 1)
	assert.Equal(t, "Ben", inbox[0].Actor.MustGet().DisplayName)
	assert.Equal(t, "cheered your run", inbox[0].Title)
	assert.Equal(t, "paceflock://posts/1", inbox[0].URL)
	assert.False(t, inbox[0].IsRead)
}

func TestNotifyPublishesToRecipientSocket(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")
	socket := ana.Connect()

	commitNotification(t, server, notification.Content{Kind: notification.KindRoute, Title: "Your route is private"}, ana.ID)

	apitest.Receive[apitest.JSON](socket, "notification.added")
	assert.Equal(t, 1, countUnread(ana))
}

func TestNotifySkipsActor(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")

	commitNotification(t, server, newCheer(ana), ana.ID)

	assert.Empty(t, notificationtest.ListInbox(ana))
}

func TestNotifyAddsOneNotificationPerKey(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")
	cheer := newCheer(server.SignUp("Ben"))
	cheer.Key = "cheer:1"

	commitNotification(t, server, cheer, ana.ID)
	commitNotification(t, server, cheer, ana.ID)

	assert.Len(t, notificationtest.ListInbox(ana), 1)
}

func TestRolledBackNotificationReachesNobody(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana, ben := server.SignUp("Ana"), server.SignUp("Ben")
	socket := ana.Connect()

	err := database.Transact(t.Context(), server.DB, func(tx *gorm.DB) error {
		require.NoError(t, server.Services.Notifications.Notify(tx, newCheer(ben), ana.ID))
		return errors.New("action failed")
	})

	require.Error(t, err)
	assert.Empty(t, notificationtest.ListInbox(ana))
	assert.Empty(t, socket.Drain())
}

func TestMarkReadLeavesNewerNotificationsUnread(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana, ben := server.SignUp("Ana"), server.SignUp("Ben")
	commitNotification(t, server, newCheer(ben), ana.ID)
	seen := notificationtest.ListInbox(ana)[0]
	server.Clock.Advance(time.Microsecond)
	commitNotification(t, server, newCheer(ben), ana.ID)

	ana.Post("/notifications/read", oapi.NotificationReadMark{Until: seen.CreatedAt}).RequireStatus(http.StatusNoContent)

	assert.Equal(t, 1, countUnread(ana))
	assert.True(t, notificationtest.ListInbox(ana)[1].IsRead)
}

func TestNotificationLeavesInbox(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	actions := map[string]func(recipientID, actorID uuid.UUID) error{
		"when the recipient blocks the actor": func(recipientID, actorID uuid.UUID) error {
			return server.DB.Create(&model.Block{BlockerID: recipientID, BlockedID: actorID}).Error
		},
		"when the actor requests deletion": func(_, actorID uuid.UUID) error {
			return server.DB.Model(&model.User{ID: actorID}).Update("deletion_requested_at", server.Clock.Now()).Error
		},
		"when the recipient leaves its crew": func(recipientID, _ uuid.UUID) error {
			return server.DB.Where("user_id = ?", recipientID).Delete(&model.CrewMember{}).Error
		},
		"when its key is deleted":  func(_, _ uuid.UUID) error { return notification.DeleteByKey(server.DB, "cheer:1") },
		"when its path is deleted": func(_, _ uuid.UUID) error { return notification.DeleteByPath(server.DB, "posts/1") },
		"after 90 days": func(_, _ uuid.UUID) error {
			server.Clock.Advance(90*24*time.Hour + time.Second)
			return server.Jobs.RunPeriodic(t.Context(), "notification.delete_expired")
		},
	}
	for name, runAction := range actions {
		ana, ben := server.SignUp("Ana"), server.SignUp("Ben")
		cheer := newCheer(ben)
		cheer.Key, cheer.CrewID = "cheer:1", new(crewtest.Create(t, server.DB, ben.ID, ana.ID))
		commitNotification(t, server, cheer, ana.ID)
		require.Equal(t, 1, countUnread(ana), name)

		require.NoError(t, runAction(ana.ID, ben.ID), name)

		assert.Empty(t, notificationtest.ListInbox(ana), name)
		assert.Zero(t, countUnread(ana), name)
	}
}
