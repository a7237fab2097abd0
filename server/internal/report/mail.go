package report

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"paceflock/server/internal/database"
	"paceflock/server/internal/mail"
	"paceflock/server/internal/model"
)

const (
	unmailedCheckInterval = 15 * time.Minute
	maxUnmailedCount      = 500
)

func (s *Service) canMail() bool {
	return s.operatorEmail != "" && s.mailer.CheckAvailable() == nil
}

// mailReport holds the row's lock while it sends, so that two runs of the job send one email.
func (s *Service) mailReport(ctx context.Context, id uuid.UUID) error {
	if !s.canMail() {
		return nil
	}
	return database.Transact(ctx, s.db, func(tx *gorm.DB) error {
		var report model.Report
		result := tx.Clauses(clause.Locking{Strength: "UPDATE", Options: "SKIP LOCKED"}).
			Preload("Reporter").Preload("Author").Find(&report, "id = ? AND mailed_at IS NULL", id)
		if result.Error != nil {
			return fmt.Errorf("lock report: %w", result.Error)
		}
		if result.RowsAffected == 0 {
			return nil
		}
		if err := s.mailer.Send(ctx, formatMessage(s.operatorEmail, report)); err != nil {
			return err
		}
		if err := tx.Model(&model.Report{ID: id}).Update("mailed_at", tx.NowFunc()).Error; err != nil {
			return fmt.Errorf("mark report as mailed: %w", err)
		}
		return nil
	})
}

// enqueueUnmailed covers reports that were made while Redis or mail was down or not configured.
func (s *Service) enqueueUnmailed(ctx context.Context) error {
	if !s.canMail() {
		return nil
	}
	var ids []uuid.UUID
	err := s.db.WithContext(ctx).Model(&model.Report{}).Where("mailed_at IS NULL").
		Order("created_at").Limit(maxUnmailedCount).Pluck("id", &ids).Error
	if err != nil {
		return fmt.Errorf("list unmailed reports: %w", err)
	}
	for _, id := range ids {
		if err := s.mailJob.Enqueue(ctx, id); err != nil {
			return err
		}
	}
	return nil
}

func formatMessage(operatorEmail string, report model.Report) mail.Message {
	lines := []string{
		"Report: " + report.ID.String(),
		"Time: " + report.CreatedAt.Format(time.RFC3339),
		"Reason: " + report.Reason,
		fmt.Sprintf("About: %s %s", report.SubjectType, report.SubjectID),
		fmt.Sprintf("Author: %s %q", report.AuthorID, report.Author.DisplayName),
		fmt.Sprintf("Reporter: %s %q", report.ReporterID, report.Reporter.DisplayName),
		"", "Reported content:", quoteText(report.Quotation),
	}
	if report.Details != "" {
		lines = append(lines, "", "The reporter adds:", quoteText(report.Details))
	}
	return mail.Message{
		To:      operatorEmail,
		Subject: fmt.Sprintf("Paceflock report: %s (%s)", report.SubjectType, report.Reason),
		Text:    strings.Join(lines, "\n"),
	}
}

// quoteText prefixes every line, so that a user's text cannot imitate a line of the report.
func quoteText(text string) string {
	lines := strings.FieldsFunc(text, func(character rune) bool {
		return strings.ContainsRune("\n\v\f\r\u0085\u2028\u2029", character)
	})
	return "> " + strings.Join(lines, "\n> ")
}
