package event

import (
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/report"
)

// FindReportedEvent returns the host and the texts of an event that the reporter may see.
func (s *Service) FindReportedEvent(db *gorm.DB, reporterID, id uuid.UUID) (report.Subject, error) {
	view, err := s.findView(db, reporterID, id)
	if err != nil {
		return report.Subject{}, err
	}
	quotation := strings.Join([]string{view.Title, view.MeetLabel, view.Description}, "\n")
	return report.Subject{AuthorID: view.HostID, Quotation: quotation}, nil
}
