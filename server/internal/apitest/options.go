package apitest

import (
	"paceflock/server/internal/app"
	"paceflock/server/internal/mail"
)

// Option changes a setting or replaces an external boundary before the server starts.
type Option func(*app.Options)

// WithMailer makes mail available, usually through the Mailer of a mailtest.Server.
func WithMailer(mailer mail.Mailer) Option {
	return func(options *app.Options) { options.Mailer = mailer }
}
