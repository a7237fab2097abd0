package main

import (
	"context"
	"fmt"

	"paceflock/server/internal/mail"
)

// consoleMailer prints each email instead of sending it.
type consoleMailer struct{}

func (consoleMailer) CheckAvailable() error {
	return nil
}

func (consoleMailer) Send(_ context.Context, message mail.Message) error {
	_, err := fmt.Printf("Email to %s: %s\n%s\n", message.To, message.Subject, message.Text)
	return err
}
