package realtime

import (
	"context"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestFullOutboxClosesConnectionInsteadOfBlocking(t *testing.T) {
	ctx, cancel := context.WithCancelCause(t.Context())
	c := &connection{outbox: make(chan []byte, 1), close: cancel}
	c.send([]byte(pongMessage))
	require.NoError(t, ctx.Err())

	c.send([]byte(pongMessage))

	assert.True(t, websocket.IsCloseError(context.Cause(ctx), websocket.CloseTryAgainLater))
}
