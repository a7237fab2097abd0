package api

import (
	"paceflock/server/internal/account"
	"paceflock/server/internal/athlete"
	"paceflock/server/internal/crew"
	"paceflock/server/internal/event"
	"paceflock/server/internal/media"
	"paceflock/server/internal/notification"
	"paceflock/server/internal/presence"
	"paceflock/server/internal/privacy"
	"paceflock/server/internal/report"
	"paceflock/server/internal/session"
)

// Services holds the domain services that handlers call.
type Services struct {
	Accounts      *account.Service
	Athletes      *athlete.Service
	Crews         *crew.Service
	Events        *event.Service
	Media         *media.Service
	Presence      *presence.Service
	Notifications *notification.Service
	Privacy       *privacy.Service
	Reports       *report.Service
	Sessions      *session.Service
}
