package realtime

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/database"
)

// envelope is what instances exchange through Redis: a message for users, or a disconnect request.
type envelope struct {
	UserIDs      []uuid.UUID     `json:"userIds"`
	Type         string          `json:"type,omitempty"`
	Message      json.RawMessage `json:"message,omitempty"`
	IsDisconnect bool            `json:"isDisconnect,omitempty"`
	// FamilyID selects the device of a disconnect request.
	FamilyID uuid.UUID `json:"familyId,omitzero"`
}

// Publish sends {type: messageType, ...fields} to every socket of the users, with one Redis command.
// fields is nil or any value that encodes to a JSON object.
func (h *Hub) Publish(ctx context.Context, userIDs []uuid.UUID, messageType string, fields any) error {
	if len(userIDs) == 0 {
		return nil
	}
	message, err := encodeMessage(messageType, fields)
	if err != nil {
		return fmt.Errorf("encode %s message: %w", messageType, err)
	}
	return h.publishEnvelope(ctx, envelope{UserIDs: userIDs, Type: messageType, Message: message})
}

// PublishAfterCommit calls Publish once tx commits.
func (h *Hub) PublishAfterCommit(tx *gorm.DB, userIDs []uuid.UUID, messageType string, fields any) {
	database.AfterCommit(tx, func(ctx context.Context) error { return h.Publish(ctx, userIDs, messageType, fields) })
}

// DisconnectDevice closes the sockets of one token family on all instances with CloseUnauthorized.
func (h *Hub) DisconnectDevice(ctx context.Context, userID, familyID uuid.UUID) error {
	return h.publishEnvelope(ctx, envelope{UserIDs: []uuid.UUID{userID}, IsDisconnect: true, FamilyID: familyID})
}

func (h *Hub) publishEnvelope(ctx context.Context, e envelope) error {
	data, err := json.Marshal(e)
	if err != nil {
		return fmt.Errorf("encode envelope: %w", err)
	}
	if err := h.redis.Publish(ctx, h.channel, data).Err(); err != nil {
		return fmt.Errorf("publish to Redis: %w", err)
	}
	return nil
}

func encodeMessage(messageType string, fields any) ([]byte, error) {
	properties := map[string]json.RawMessage{}
	for _, part := range []any{fields, messageHeader{Type: messageType}} {
		data, err := json.Marshal(part)
		if err != nil {
			return nil, err
		}
		if err := json.Unmarshal(data, &properties); err != nil {
			return nil, err
		}
	}
	return json.Marshal(properties)
}
