// Package mail sends transactional email.
package mail

import (
	"context"

	"paceflock/server/internal/apperror"
)

// Message is an email to one recipient. It is plain text, so users' text in it needs no escaping.
type Message struct {
	To      string
	Subject string
	Text    string
}

// Mailer delivers email. Send can take seconds, so call it from a job.
type Mailer interface {
	// CheckAvailable returns a KindUnavailable error when mail is not configured.
	CheckAvailable() error
	Send(ctx context.Context, message Message) error
}

// New returns a Mailer for the SMTP server at smtpURL, or an unavailable one when smtpURL is empty.
func New(smtpURL, from string) (Mailer, error) {
	if smtpURL == "" {
		return Unavailable{}, nil
	}
	return newSMTPMailer(smtpURL, from)
}

// Unavailable is the Mailer of a server without SMTP settings.
type Unavailable struct{}

// CheckAvailable always fails.
func (Unavailable) CheckAvailable() error {
	return apperror.Unavailable("mail_unavailable", "this server is not configured to send email")
}

// Send always fails.
func (u Unavailable) Send(context.Context, Message) error {
	return u.CheckAvailable()
}
