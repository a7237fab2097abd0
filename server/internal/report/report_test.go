package report_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/app"
	"paceflock/server/internal/apperror"
	"paceflock/server/internal/mail/mailtest"
	"paceflock/server/internal/model"
	"paceflock/server/internal/report"
)

const operatorEmail = "safety@example.com"

type fixture struct {
	server           *apitest.Server
	inbox            *mailtest.Server
	reporter, author *apitest.Client
}

func withOperatorInbox(inbox *mailtest.Server) apitest.Option {
	return func(options *app.Options) {
		options.Mailer, options.Config.OperatorEmail = inbox.Mailer, operatorEmail
	}
}

func setUpFixture(t *testing.T, options ...apitest.Option) fixture {
	t.Helper()
	t.Parallel()
	inbox := mailtest.NewServer(t)
	server := apitest.NewServer(t, append([]apitest.Option{withOperatorInbox(inbox)}, options...)...)
	return fixture{server, inbox, server.SignUp("Ana"), server.SignUp("Ben")}
}

func sendReport(reporter *apitest.Client, subjectType oapi.ReportSubjectType, id uuid.UUID, details string) *apitest.Response {
	return reporter.Post("/reports", oapi.ReportInput{SubjectType: subjectType, SubjectID: id, Reason: "spam", Details: details})
}

func (f fixture) reportAuthor(details string) {
	sendReport(f.reporter, "user", f.author.ID, details).RequireStatus(http.StatusNoContent)
}

func TestReportIsStoredAndMailedToOperator(t *testing.T) {
	f := setUpFixture(t)

	f.reportAuthor("Sells shoes in every crew")

	message := f.inbox.WaitForMessage()
	var stored model.Report
	require.NoError(t, f.server.DB.Take(&stored, "reporter_id = ? AND author_id = ?", f.reporter.ID, f.author.ID).Error)
	assert.Equal(t, operatorEmail, message.To)
	assert.Equal(t, "Paceflock report: user (spam)", message.Subject)
	assert.Contains(t, message.Text, "Report: "+stored.ID.String())
	assert.Contains(t, message.Text, "Author: "+f.author.ID.String()+` "Ben"`)
	assert.Contains(t, message.Text, "> Sells shoes in every crew")
}

func TestDetailsCannotImitateLinesOfReport(t *testing.T) {
	f := setUpFixture(t)

	f.reportAuthor("first\r\nAuthor: someone else")

	assert.Contains(t, f.inbox.WaitForMessage().Text, "> first\n> Author: someone else")
}

func TestReplayedReportIsMailedOnce(t *testing.T) {
	f := setUpFixture(t)

	f.reportAuthor("")
	f.reportAuthor("")
	f.server.RunPeriodicJob("report.enqueue_unmailed")
	f.server.WaitForJobs()

	assert.Equal(t, 1, f.inbox.CountUnread())
}

func TestReportWithNewDetailsIsMailedAgain(t *testing.T) {
	f := setUpFixture(t)

	f.reportAuthor("")
	f.reportAuthor("It has not stopped")
	f.server.WaitForJobs()

	assert.Equal(t, 2, f.inbox.CountUnread())
}

func TestReportMadeWithoutMailIsSentOnceMailIsConfigured(t *testing.T) {
	f := setUpFixture(t, func(options *app.Options) { options.Config.OperatorEmail = "" })
	f.reportAuthor("")
	f.server.WaitForJobs()
	f.server.Stop()
	require.Zero(t, f.inbox.CountUnread())

	f.server.StartInstance(withOperatorInbox(f.inbox)).RunPeriodicJob("report.enqueue_unmailed")

	assert.Equal(t, operatorEmail, f.inbox.WaitForMessage().To)
}

func TestUserWhoBlockedReporterCanBeReported(t *testing.T) {
	f := setUpFixture(t)
	f.author.BlockUser(f.reporter)

	f.reportAuthor("")

	assert.Contains(t, f.inbox.WaitForMessage().Text, "> Ben")
}

func TestDomainDecidesVisibilityAndQuotation(t *testing.T) {
	f := setUpFixture(t)
	f.server.Services.Reports.RegisterSubject(model.ReportComment, func(_ *gorm.DB, reporterID, _ uuid.UUID) (report.Subject, error) {
		if reporterID != f.reporter.ID {
			return report.Subject{}, apperror.NotFound("comment")
		}
		return report.Subject{AuthorID: f.author.ID, Quotation: "Buy my shoes"}, nil
	})

	sendReport(f.server.SignUp("Cleo"), "comment", uuid.New(), "").RequireError(http.StatusNotFound, "not_found")
	sendReport(f.reporter, "comment", uuid.New(), "").RequireStatus(http.StatusNoContent)

	assert.Contains(t, f.inbox.WaitForMessage().Text, "> Buy my shoes")
}

func TestUnknownSubjectIsNotFound(t *testing.T) {
	f := setUpFixture(t)

	for _, subjectType := range []oapi.ReportSubjectType{"post", "comment", "event", "user"} {
		sendReport(f.reporter, subjectType, uuid.New(), "").RequireError(http.StatusNotFound, "not_found")
	}
}

func TestReportingOneselfIsRejected(t *testing.T) {
	f := setUpFixture(t)

	sendReport(f.reporter, "user", f.reporter.ID, "").RequireInvalid("subjectId")
}

func TestDetailsPastLimitAreRejected(t *testing.T) {
	f := setUpFixture(t)

	f.reportAuthor(strings.Repeat("語", 1000))
	sendReport(f.reporter, "user", f.author.ID, strings.Repeat("語", 1001)).RequireInvalid("details")
}

func TestReportsAreRateLimited(t *testing.T) {
	f := setUpFixture(t)
	for range 20 {
		f.reportAuthor("")
	}

	sendReport(f.reporter, "user", f.author.ID, "").RequireError(http.StatusTooManyRequests, "rate_limited")
}
