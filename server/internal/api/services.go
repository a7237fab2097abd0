package api

import (
	"paceflock/server/internal/account"
	"paceflock/server/internal/media"
	"paceflock/server/internal/notification"
	"paceflock/server/internal/privacy"
	"paceflock/server/internal/session"
)

// Services holds the domain services that handlers call.
type Services struct {
	Accounts      *account.Service
	Media         *media.Service
	Notifications *notification.Service
	Privacy       *privacy.Service
	Sessions      *session.Service
}
