package app

import (
	"paceflock/server/internal/account"
	"paceflock/server/internal/analysis"
	"paceflock/server/internal/api"
	"paceflock/server/internal/athlete"
	"paceflock/server/internal/badge"
	"paceflock/server/internal/crew"
	"paceflock/server/internal/event"
	"paceflock/server/internal/export"
	"paceflock/server/internal/feed"
	"paceflock/server/internal/goal"
	"paceflock/server/internal/media"
	"paceflock/server/internal/model"
	"paceflock/server/internal/notification"
	"paceflock/server/internal/plan"
	"paceflock/server/internal/presence"
	"paceflock/server/internal/privacy"
	"paceflock/server/internal/report"
	"paceflock/server/internal/route"
	"paceflock/server/internal/session"
	"paceflock/server/internal/subscription"
)

// buildServices creates the domain services, each after those that it depends on.
func (a *App) buildServices() api.Services {
	var s api.Services
	s.Media = media.NewService(a.DB, a.Limiter, a.Config.MediaDirectory)
	s.Accounts = &account.Service{
		DB:             a.DB,
		Clock:          a.Clock,
		Limiter:        a.Limiter,
		Hub:            a.Hub,
		Media:          s.Media,
		Mailer:         a.Mailer,
		Verifier:       a.IdentityVerifier,
		AppleClient:    a.AppleClient,
		JWTSecret:      []byte(a.Config.JWTSecret),
		AccessTokenTTL: a.Config.AccessTokenTTL,
		BcryptCost:     a.Config.BcryptCost,
	}
	s.Accounts.RegisterJobs(a.Jobs)
	s.Notifications = notification.NewService(a.DB, a.Clock, a.Hub, a.Jobs, a.PushGateway)
	s.Sessions = session.NewService(a.DB)
	s.Privacy = privacy.NewService(a.DB)
	s.Accounts.OnProfileUpdate(s.Privacy.HandleProfileUpdate)
	s.Sessions.AddHook(privacy.HandleSessionChange)
	s.Routes = route.NewService(a.DB, s.Sessions, s.Notifications)
	s.Sessions.AddHook(route.HandleSessionChange)
	s.Privacy.OnZoneChange(s.Routes.HandleZoneChange)
	s.Presence = presence.NewService(a.DB, a.Redis, a.Config.RedisPrefix, a.Hub, a.Jobs, a.Clock)
	s.Accounts.OnProfileUpdate(s.Presence.HandleProfileUpdate)
	s.Privacy.OnBlockChange(s.Presence.HandleBlockChange)
	s.Crews = &crew.Service{DB: a.DB, Limiter: a.Limiter, Hub: a.Hub, Notifications: s.Notifications, Presence: s.Presence}
	s.Athletes = athlete.NewService(a.DB)
	s.Reports = report.NewService(a.DB, a.Limiter, a.Jobs, a.Mailer, a.Config.OperatorEmail)
	s.Events = &event.Service{DB: a.DB, Clock: a.Clock, Limiter: a.Limiter, Hub: a.Hub, Notifications: s.Notifications, Routes: s.Routes}
	s.Events.RegisterJobs(a.Jobs)
	s.Routes.AddAccessRule(s.Events.MatchHostedRoute)
	s.Crews.AddHook(crew.Hook{OnMemberExit: s.Events.HandleMemberExit, OnDelete: s.Events.HandleCrewDeletion})
	s.Reports.RegisterSubject(model.ReportEvent, s.Events.FindReportedEvent)
	s.Privacy.OnBlockChange(s.Events.HandleBlockChange)
	s.Subscriptions = &subscription.Service{DB: a.DB, Clock: a.Clock, Limiter: a.Limiter, Hub: a.Hub, Verifier: a.ReceiptVerifier}
	s.Subscriptions.RegisterJobs(a.Jobs)
	s.Badges = badge.NewService(a.DB)
	s.Sessions.AddHook(badge.HandleSessionChange)
	s.Analysis = analysis.NewService(a.DB, a.Clock)
	s.Goals = &goal.Service{DB: a.DB, Clock: a.Clock, Hub: a.Hub}
	s.Sessions.AddHook(s.Goals.HandleSessionChange)
	s.Plans = &plan.Service{DB: a.DB, Clock: a.Clock, Hub: a.Hub, Routes: s.Routes}
	s.Sessions.AddHook(s.Plans.HandleSessionChange)
	s.Feed = &feed.Service{DB: a.DB, Limiter: a.Limiter, Hub: a.Hub, Notifications: s.Notifications}
	s.Sessions.AddHook(s.Feed.HandleSessionChange)
	s.Privacy.OnZoneChange(s.Feed.HandleZoneChange)
	s.Privacy.OnBlockChange(s.Feed.HandleBlockChange)
	s.Reports.RegisterSubject(model.ReportPost, feed.FindReportedPost)
	s.Reports.RegisterSubject(model.ReportComment, feed.FindReportedComment)
	// Crews are locked first, in the order that database.LockUser states. They are left last, because
	// the other hooks read the user's memberships.
	s.Accounts.OnDeletion(crew.LockJoinedCrews,
		s.Feed.HandleAccountDeletion, route.HandleAccountDeletion, s.Events.HandleAccountDeletion, s.Crews.LeaveAll)
	s.Accounts.OnPurge(event.HandleAccountPurge)
	s.Exports = &export.Service{DB: a.DB, Clock: a.Clock, Limiter: a.Limiter, Media: s.Media, Routes: s.Routes}
	return s
}
