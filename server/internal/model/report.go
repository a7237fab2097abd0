package model

import (
	"time"

	"github.com/google/uuid"
)

// ReportSubjectType is the kind of resource that a report is about.
type ReportSubjectType string

// The resources that a user can report.
const (
	ReportPost    ReportSubjectType = "post"
	ReportComment ReportSubjectType = "comment"
	ReportEvent   ReportSubjectType = "event"
	ReportUser    ReportSubjectType = "user"
)

// Report is one user's complaint about one subject.
type Report struct {
	ID          uuid.UUID
	ReporterID  uuid.UUID
	SubjectType ReportSubjectType
	SubjectID   uuid.UUID
	AuthorID    uuid.UUID
	// Quotation is the subject's text at the time of the report.
	Quotation string
	Reason    string
	Details   string
	CreatedAt time.Time
	MailedAt  *time.Time

	Reporter UserSummary
	Author   UserSummary
}
