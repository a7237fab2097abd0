package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"paceflock/server/internal/database"
	"paceflock/server/internal/mail"
	"paceflock/server/internal/model"
)

const mailRetryDelay = time.Minute

const resetCodeText = `Enter this code in Paceflock to choose a new password:

%s

It works once, within %d minutes of your request.

If you didn't ask for it, ignore this email. Your password stays the same.`

const passwordChangedText = `The password of your Paceflock account was changed, and your other devices were signed out.

If that wasn't you, open Paceflock and tap "Forgot password?" to take your account back.`

const accountDeletedText = `Your Paceflock account is deleted. Your profile, sessions, routes and comments are no longer visible to anyone, and they will be erased from our servers within 30 days.

If you had Paceflock Premium, cancel it under Subscriptions in your phone's app store. We can't do that for you.

Thanks for the miles. You can sign up again with this address at any time.`

// queueMail stores an email in tx and sends it after the commit. A server without mail skips it.
func (s *Service) queueMail(tx *gorm.DB, userID uuid.UUID, kind model.AccountMailKind) error {
	if canMail := s.Mailer.CheckAvailable() == nil; !canMail {
		return nil
	}
	unsent := model.AccountMail{ID: uuid.New(), UserID: userID, Kind: kind, RetryAt: s.Clock.Now().Add(mailRetryDelay)}
	if err := tx.Create(&unsent).Error; err != nil {
		return fmt.Errorf("insert account mail: %w", err)
	}
	s.mailJob.EnqueueAfterCommit(tx, unsent.ID)
	return nil
}

// sendMail holds the row's lock while it sends, so that two runs of the job send one email.
func (s *Service) sendMail(ctx context.Context, id uuid.UUID) error {
	return database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		var unsent model.AccountMail
		result := tx.Clauses(clause.Locking{Strength: "UPDATE", Options: "SKIP LOCKED"}).Preload("User").Find(&unsent, "id = ?", id)
		if result.Error != nil {
			return fmt.Errorf("lock account mail: %w", result.Error)
		}
		if result.RowsAffected == 0 {
			return nil
		}
		if err := tx.Delete(&unsent).Error; err != nil {
			return fmt.Errorf("delete account mail: %w", err)
		}

		message, err := s.composeMessage(tx, unsent)
		if errors.Is(err, gorm.ErrRecordNotFound) {
			// The reset code stopped working before it could be sent.
			return nil
		}
		if err != nil {
			return err
		}
		return s.Mailer.Send(ctx, message)
	})
}

func (s *Service) composeMessage(tx *gorm.DB, unsent model.AccountMail) (mail.Message, error) {
	message := mail.Message{To: unsent.User.Email}
	switch unsent.Kind {
	case model.MailResetCode:
		var reset model.PasswordReset
		if err := s.selectUsableResets(tx).Take(&reset, "user_id = ?", unsent.UserID).Error; err != nil {
			return mail.Message{}, fmt.Errorf("find password reset: %w", err)
		}
		message.Subject = "Your Paceflock reset code"
		message.Text = fmt.Sprintf(resetCodeText, s.deriveResetCode(reset.ID), int(resetCodeTTL.Minutes()))
	case model.MailPasswordChanged:
		message.Subject, message.Text = "Your Paceflock password was changed", passwordChangedText
	case model.MailAccountDeleted:
		message.Subject, message.Text = "Your Paceflock account is deleted", accountDeletedText
	}
	return message, nil
}

// enqueueUnsentMail covers an outage of Redis or SMTP. A mail waits as long as it has existed before
// its next attempt, so an address that always fails is tried less and less often.
func (s *Service) enqueueUnsentMail(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	if err := db.Delete(&model.AccountMail{}, "created_at <= ?", now.Add(-purgeDelay)).Error; err != nil {
		return fmt.Errorf("delete undeliverable account mails: %w", err)
	}
	var dueMails []model.AccountMail
	err := db.Model(&dueMails).Clauses(clause.Returning{}).Where("retry_at <= ?", now).
		Update("retry_at", gorm.Expr("created_at + 2 * (?::timestamptz - created_at)", now)).Error
	if err != nil {
		return fmt.Errorf("reschedule account mails: %w", err)
	}
	for _, unsent := range dueMails {
		if err := s.mailJob.Enqueue(ctx, unsent.ID); err != nil {
			return err
		}
	}
	return nil
}
