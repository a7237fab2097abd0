package account_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"paceflock/server/internal/apitest"
	"paceflock/server/internal/mail/mailtest"
	"paceflock/server/internal/realtime"
)

const newPassword = "a new password"

// mailFixture is a server that sends mail to inbox, and one user.
type mailFixture struct {
	*apitest.Server
	inbox *mailtest.Server
	ana   *apitest.Client
}

func setUpMail(t *testing.T, overrides ...apitest.Option) mailFixture {
	t.Helper()
	t.Parallel()
	inbox := mailtest.NewServer(t)
	server := apitest.NewServer(t, append(overrides, apitest.WithMailer(inbox.Mailer))...)
	return mailFixture{Server: server, inbox: inbox, ana: server.SignUp("Ana")}
}

func (f mailFixture) postCodeRequest(email string) *apitest.Response {
	return f.Anonymous().Post("/auth/reset-code", apitest.JSON{"email": email})
}

func (f mailFixture) requestCode() string {
	f.postCodeRequest(f.ana.Email).RequireStatus(http.StatusNoContent)
	return regexp.MustCompile(`\d{8}`).FindString(f.inbox.WaitForMessage().Text)
}

func (f mailFixture) postReset(email, code string) *apitest.Response {
	return f.Anonymous().Post("/auth/reset-password", apitest.JSON{"email": email, "code": code, "newPassword": newPassword})
}

func (f mailFixture) requireCodeRejected(code string) {
	f.postReset(f.ana.Email, code).RequireError(http.StatusUnauthorized, "invalid_reset_code")
}

func changeFirstDigit(code string) string {
	if code[0] == '0' {
		return "1" + code[1:]
	}
	return "0" + code[1:]
}

func putPassword(client *apitest.Client, currentPassword string) *apitest.Response {
	return client.Put("/me/password", apitest.JSON{"currentPassword": currentPassword, "newPassword": newPassword})
}

func TestPasswordChangeReplacesPasswordAndMailsUser(t *testing.T) {
	f := setUpMail(t)

	putPassword(f.ana, apitest.Password).RequireStatus(http.StatusOK)

	postLogIn(f.Server, f.ana.Email, apitest.Password).RequireStatus(http.StatusUnauthorized)
	postLogIn(f.Server, f.ana.Email, newPassword).RequireStatus(http.StatusOK)
	assert.Equal(t, "Your Paceflock password was changed", f.inbox.WaitForMessage().Subject)
}

func TestPasswordChangeSignsOutOnlyOtherDevices(t *testing.T) {
	f := setUpMail(t)
	otherDevice, ben := f.LogIn(f.ana.Email), f.SignUp("Ben")
	socket := otherDevice.Connect()

	putPassword(f.ana, apitest.Password).RequireStatus(http.StatusOK)

	socket.RequireClose(realtime.CloseUnauthorized)
	requireRefreshRejected(f.Server, otherDevice.RefreshToken)
	f.ana.Get("/me").RequireStatus(http.StatusOK)
	ben.Get("/me").RequireStatus(http.StatusOK)
}

func TestPasswordChangeLimitsGuessesOfCurrentPassword(t *testing.T) {
	f := setUpMail(t)

	for range 10 {
		putPassword(f.ana, "").RequireError(http.StatusForbidden, "incorrect_password")
	}

	putPassword(f.ana, apitest.Password).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestPasswordChangeRevokesResetCode(t *testing.T) {
	f := setUpMail(t)
	code := f.requestCode()

	putPassword(f.ana, apitest.Password).RequireStatus(http.StatusOK)

	f.requireCodeRejected(code)
}

func TestResetSignsInAndSignsOutOtherDevices(t *testing.T) {
	f := setUpMail(t)

	device := f.NewClient(f.postReset(" "+strings.ToUpper(f.ana.Email), f.requestCode()))

	assert.Equal(t, f.ana.ID, getMe(device).ID)
	requireRefreshRejected(f.Server, f.ana.RefreshToken)
	postLogIn(f.Server, f.ana.Email, apitest.Password).RequireStatus(http.StatusUnauthorized)
}

func TestResetEndsSignInLockout(t *testing.T) {
	f := setUpMail(t)
	for range 10 {
		postLogIn(f.Server, f.ana.Email, "incorrect")
	}

	f.postReset(f.ana.Email, f.requestCode()).RequireStatus(http.StatusOK)

	postLogIn(f.Server, f.ana.Email, newPassword).RequireStatus(http.StatusOK)
}

func TestResetCodeWorksOnceAmongConcurrentRequests(t *testing.T) {
	f := setUpMail(t)
	code := f.requestCode()

	statuses := apitest.SendConcurrently(5, func(int) *apitest.Response { return f.postReset(f.ana.Email, code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnauthorized: 4}, statuses)
}

func TestResetCodeExpiresAfterThirtyMinutes(t *testing.T) {
	f := setUpMail(t)
	code := f.requestCode()

	f.Clock.Advance(30 * time.Minute)

	f.requireCodeRejected(code)
}

func TestResetCodeDoesNotWorkForAnotherAccount(t *testing.T) {
	f := setUpMail(t)
	code, ben := f.requestCode(), f.SignUp("Ben")
	f.postCodeRequest(ben.Email).RequireStatus(http.StatusNoContent)

	f.postReset(ben.Email, code).RequireError(http.StatusUnauthorized, "invalid_reset_code")
}

func TestResetCodeWorksOnFifthAttempt(t *testing.T) {
	f := setUpMail(t)
	code := f.requestCode()

	apitest.SendConcurrently(4, func(int) *apitest.Response { return f.postReset(f.ana.Email, changeFirstDigit(code)) })

	f.postReset(f.ana.Email, code).RequireStatus(http.StatusOK)
}

func TestResetCodeIsRejectedAfterFiveAttempts(t *testing.T) {
	f := setUpMail(t)
	code := f.requestCode()

	apitest.SendConcurrently(5, func(int) *apitest.Response { return f.postReset(f.ana.Email, changeFirstDigit(code)) })

	f.requireCodeRejected(code)
}

func TestRejectedPasswordCostsNoResetAttempt(t *testing.T) {
	f := setUpMail(t)
	code := f.requestCode()

	for range 5 {
		body := apitest.JSON{"email": f.ana.Email, "code": code, "newPassword": strings.Repeat("é", 37)}
		f.Anonymous().Post("/auth/reset-password", body).RequireInvalid("newPassword")
	}

	f.postReset(f.ana.Email, code).RequireStatus(http.StatusOK)
}

func TestNewResetCodeReplacesPreviousOne(t *testing.T) {
	f := setUpMail(t)
	firstCode := f.requestCode()
	f.Clock.Advance(time.Minute)

	secondCode := f.requestCode()

	f.requireCodeRejected(firstCode)
	f.postReset(f.ana.Email, secondCode).RequireStatus(http.StatusOK)
}

func TestRepeatedRequestWithinOneMinuteKeepsResetCode(t *testing.T) {
	f := setUpMail(t)
	code := f.requestCode()

	f.postCodeRequest(f.ana.Email).RequireStatus(http.StatusNoContent)

	f.WaitForJobs()
	assert.Zero(t, f.inbox.CountUnread())
	f.postReset(f.ana.Email, code).RequireStatus(http.StatusOK)
}

func TestResetResponsesDoNotRevealAccount(t *testing.T) {
	f := setUpMail(t)
	collectResponses := func(email string) (responses []string) {
		// The sixth round passes both the limit of codes and the limit of attempts.
		for range 6 {
			responses = append(responses, f.postCodeRequest(email).String(), f.postReset(email, "00000000").String())
		}
		return responses
	}

	responses := collectResponses("nobody@example.com")

	assert.Equal(t, collectResponses(f.ana.Email), responses)
	assert.Contains(t, responses[10], "the limit is 5 reset codes")
}

func TestResetIsUnavailableWithoutMail(t *testing.T) {
	t.Parallel()

	response := apitest.NewServer(t).Anonymous().Post("/auth/reset-code", apitest.JSON{"email": "ana@example.com"})

	response.RequireError(http.StatusServiceUnavailable, "mail_unavailable")
}

func TestResetCodeThatExpiredDuringOutageIsNotMailed(t *testing.T) {
	f := setUpMail(t)
	client := f.StartInstance(apitest.WithRedisDown(t)).Anonymous()
	client.Post("/auth/reset-code", apitest.JSON{"email": f.ana.Email}).RequireStatus(http.StatusNoContent)

	f.Clock.Advance(time.Hour)
	f.RunPeriodicJob("account.enqueue_unsent_mail")

	assert.Zero(t, f.inbox.CountUnread())
	assert.Zero(t, countRows(t, f.Server, "account_mails"))
}
