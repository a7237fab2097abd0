package api

import (
	"paceflock/server/internal/account"
	"paceflock/server/internal/analysis"
	"paceflock/server/internal/athlete"
	"paceflock/server/internal/badge"
	"paceflock/server/internal/crew"
	"paceflock/server/internal/event"
	"paceflock/server/internal/export"
	"paceflock/server/internal/feed"
	"paceflock/server/internal/goal"
	"paceflock/server/internal/media"
	"paceflock/server/internal/notification"
	"paceflock/server/internal/plan"
	"paceflock/server/internal/presence"
	"paceflock/server/internal/privacy"
	"paceflock/server/internal/report"
	"paceflock/server/internal/route"
	"paceflock/server/internal/session"
	"paceflock/server/internal/subscription"
)

// Services holds the domain services that handlers call.
type Services struct {
	Accounts      *account.Service
	Analysis      *analysis.Service
	Athletes      *athlete.Service
	Badges        *badge.Service
	Crews         *crew.Service
	Events        *event.Service
	Exports       *export.Service
	Goals         *goal.Service
	Feed          *feed.Service
	Media         *media.Service
	Plans         *plan.Service
	Presence      *presence.Service
	Notifications *notification.Service
	Privacy       *privacy.Service
	Reports       *report.Service
	Routes        *route.Service
	Sessions      *session.Service
	Subscriptions *subscription.Service
}
