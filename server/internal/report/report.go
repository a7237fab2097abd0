// Package report stores users' reports of abuse and mails them to the operator.
package report

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/database"
	"paceflock/server/internal/jobs"
	"paceflock/server/internal/mail"
	"paceflock/server/internal/model"
	"paceflock/server/internal/ratelimit"
)

// Subject is a reported resource as its domain describes it.
type Subject struct {
	// AuthorID is the user who is responsible for the resource.
	AuthorID uuid.UUID
	// Quotation is the text that the operator judges. It must hold no coordinate.
	Quotation string
}

// SubjectFinder returns the subject with the given ID, or a not-found error when the reporter may
// not see it.
type SubjectFinder func(db *gorm.DB, reporterID, id uuid.UUID) (Subject, error)

// Service holds the rules for reports.
type Service struct {
	db            *gorm.DB
	limiter       *ratelimit.Limiter
	mailer        mail.Mailer
	operatorEmail string
	mailJob       *jobs.Job[uuid.UUID]
	finders       map[model.ReportSubjectType]SubjectFinder
}

// NewService returns a Service that accepts reports of users, and registers its jobs. With an
// empty operatorEmail, reports are stored and not mailed.
func NewService(db *gorm.DB, limiter *ratelimit.Limiter, runner *jobs.Runner, mailer mail.Mailer, operatorEmail string) *Service {
	s := &Service{
		db:            db,
		limiter:       limiter,
		mailer:        mailer,
		operatorEmail: operatorEmail,
		finders:       map[model.ReportSubjectType]SubjectFinder{model.ReportUser: findUser},
	}
	s.mailJob = jobs.Register(runner, "report.mail", s.mailReport)
	runner.RegisterPeriodic("report.enqueue_unmailed", unmailedCheckInterval, s.enqueueUnmailed)
	return s
}

// RegisterSubject makes a domain's resources reportable. Call it during wiring only.
func (s *Service) RegisterSubject(subjectType model.ReportSubjectType, finder SubjectFinder) {
	s.finders[subjectType] = finder
}

// Input is what a reporter sends.
type Input struct {
	SubjectType model.ReportSubjectType
	SubjectID   uuid.UUID
	Reason      string
	Details     string
}

// CreateReport stores a report. An identical report of unchanged text is stored only once.
func (s *Service) CreateReport(ctx context.Context, reporterID uuid.UUID, input Input) error {
	rule := ratelimit.Rule{Name: "reports", Count: 20, Period: time.Hour}
	if err := s.limiter.Allow(ctx, rule, reporterID.String()); err != nil {
		return err
	}
	findSubject, isRegistered := s.finders[input.SubjectType]
	if !isRegistered {
		return apperror.NotFound(string(input.SubjectType))
	}

	return database.Transact(ctx, s.db, func(tx *gorm.DB) error {
		subject, err := findSubject(tx, reporterID, input.SubjectID)
		if err != nil {
			return err
		}
		if subject.AuthorID == reporterID {
			return apperror.Invalid("subjectId", "must not belong to the signed-in user")
		}
		report := model.Report{
			ID:          uuid.New(),
			ReporterID:  reporterID,
			SubjectType: input.SubjectType,
			SubjectID:   input.SubjectID,
			AuthorID:    subject.AuthorID,
			Quotation:   subject.Quotation,
			Reason:      input.Reason,
			Details:     strings.TrimSpace(input.Details),
		}
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&report)
		if result.Error != nil {
			return fmt.Errorf("insert report: %w", result.Error)
		}
		if result.RowsAffected > 0 {
			s.mailJob.EnqueueAfterCommit(tx, report.ID)
		}
		return nil
	})
}

// findUser ignores blocks: otherwise a user could avoid a report by blocking the reporter first.
func findUser(db *gorm.DB, _, id uuid.UUID) (Subject, error) {
	var user model.UserSummary
	err := db.Take(&user, "id = ? AND deletion_requested_at IS NULL", id).Error
	if err != nil {
		return Subject{}, database.WrapFindError(err, "user")
	}
	quotation := user.DisplayName
	if user.AvatarURL != nil {
		quotation += "\nPhoto: " + *user.AvatarURL
	}
	return Subject{AuthorID: user.ID, Quotation: quotation}, nil
}
