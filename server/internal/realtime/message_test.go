package realtime_test

import (
	"context"
	"strconv"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/app"
	"paceflock/server/internal/apperror"
	"paceflock/server/internal/database"
	"paceflock/server/internal/realtime"
)

type note struct {
	Text string `json:"text"`
}

func publishNote(tb testing.TB, server *apitest.Server, text string, userIDs ...uuid.UUID) {
	tb.Helper()
	require.NoError(tb, server.Hub.Publish(tb.Context(), userIDs, "note", note{Text: text}))
}

func TestMessageReachesRecipientOnEveryInstanceOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")
	local, remote := ana.Connect(), ana.WithServer(server.StartInstance()).Connect()

	publishNote(t, server, "hello", ana.ID, ana.ID)

	expected := []apitest.Message{{Type: "note", JSON: `{"text":"hello","type":"note"}`}}
	assert.Equal(t, expected, local.Drain())
	assert.Equal(t, expected, remote.Drain())
}

func TestMessageSkipsOtherUsers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	socket := server.SignUp("Ben").Connect()

	publishNote(t, server, "hello", server.SignUp("Ana").ID)

	assert.Empty(t, socket.Drain())
}

func TestMessageSkipsOtherDeployments(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")
	socket := ana.WithServer(server.StartInstance(func(options *app.Options) { options.Config.RedisPrefix += "-other" })).Connect()

	publishNote(t, server, "hello", ana.ID)

	assert.Empty(t, socket.Drain())
}

func TestMessagesOfTransactionArriveInOrder(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")
	socket := ana.Connect()

	require.NoError(t, database.Transact(t.Context(), server.DB, func(tx *gorm.DB) error {
		for index := range 20 {
			server.Hub.PublishAfterCommit(tx, []uuid.UUID{ana.ID}, "note", note{Text: strconv.Itoa(index)})
		}
		return nil
	}))

	for index := range 20 {
		assert.Equal(t, strconv.Itoa(index), apitest.Receive[note](socket, "note").Text)
	}
}

func TestFilterNarrowsConnectedRecipients(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana, ben, offline := server.SignUp("Ana"), server.SignUp("Ben"), server.SignUp("Cy")
	realtime.RegisterFilter(server.Hub, "note", func(_ context.Context, message note, userIDs []uuid.UUID) ([]uuid.UUID, error) {
		assert.Equal(t, "hello", message.Text)
		assert.Equal(t, []uuid.UUID{ana.ID, ben.ID}, userIDs)
		return []uuid.UUID{ana.ID}, nil
	})
	anaSocket, benSocket := ana.Connect(), ben.Connect()

	publishNote(t, server, "hello", ana.ID, ben.ID, offline.ID)

	assert.Len(t, anaSocket.Drain(), 1)
	assert.Empty(t, benSocket.Drain())
}

func TestFailingFilterDeliversNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	realtime.RegisterFilter(server.Hub, "note", func(_ context.Context, message note, userIDs []uuid.UUID) ([]uuid.UUID, error) {
		if message.Text == "panic" {
			panic("filter fault")
		}
		return userIDs, assert.AnError
	})
	ana := server.SignUp("Ana")
	socket := ana.Connect()

	publishNote(t, server, "error", ana.ID)
	publishNote(t, server, "panic", ana.ID)

	assert.Empty(t, socket.Drain())
}

func TestHandlerReceivesSenderAndMessage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	realtime.RegisterHandler(server.Hub, "note", func(ctx context.Context, userID uuid.UUID, message note) error {
		return server.Hub.Publish(ctx, []uuid.UUID{userID}, "echo", message)
	})
	socket := server.SignUp("Ana").Connect()

	socket.Send(apitest.JSON{"type": "note", "text": "hello"})

	assert.Equal(t, "hello", apitest.Receive[note](socket, "echo").Text)
}

func TestRejectedMessageGetsErrorAndKeepsSocketOpen(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	realtime.RegisterHandler(server.Hub, "note", func(context.Context, uuid.UUID, note) error {
		return apperror.Forbidden("notes_disabled", "notes are disabled")
	})
	realtime.RegisterHandler(server.Hub, "fault", func(context.Context, uuid.UUID, note) error { panic("handler fault") })
	socket := server.SignUp("Ana").Connect()

	for _, testCase := range []struct {
		message      any
		expectedCode string
	}{
		{"text", "validation_failed"},
		{apitest.JSON{"type": "unknown"}, "validation_failed"},
		{apitest.JSON{"type": "note", "text": 7}, "validation_failed"},
		{apitest.JSON{"type": "fault"}, "internal_error"},
		{apitest.JSON{"type": "note"}, "notes_disabled"},
	} {
		socket.Send(testCase.message)
		assert.Equal(t, testCase.expectedCode, apitest.Receive[oapi.Error](socket, "error").Code)
	}
}

func TestPingGetsPong(t *testing.T) {
	t.Parallel()
	socket := apitest.NewServer(t).SignUp("Ana").Connect()

	socket.Send(apitest.JSON{"type": "ping"})

	assert.Equal(t, apitest.JSON{"type": "pong"}, apitest.Receive[apitest.JSON](socket, "pong"))
}

func TestOversizedMessageClosesSocket(t *testing.T) {
	t.Parallel()
	socket := apitest.NewServer(t).SignUp("Ana").Connect()

	socket.Send(note{Text: strings.Repeat("a", 5000)})

	socket.RequireClose(websocket.CloseMessageTooBig)
}
