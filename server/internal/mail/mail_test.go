package mail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/mail"
	"paceflock/server/internal/mail/mailtest"
)

func TestMessageArrivesUnchanged(t *testing.T) {
	server := mailtest.NewServer(t)
	message := mail.Message{To: "ana@example.com", Subject: "Grüße 🏃", Text: "<b>1 & 2</b>\n.\na=b ✓"}

	require.NoError(t, server.Mailer.Send(t.Context(), message))

	assert.Equal(t, message, server.WaitForMessage())
}

func TestLineBreakInSubjectAddsNoHeader(t *testing.T) {
	server := mailtest.NewServer(t)
	message := mail.Message{To: "ana@example.com", Subject: "Report\r\nBcc: ben@example.com", Text: "Text"}

	require.NoError(t, server.Mailer.Send(t.Context(), message))

	assert.Equal(t, message, server.WaitForMessage())
}

func TestConcurrentSendsAllArrive(t *testing.T) {
	server := mailtest.NewServer(t)

	var group errgroup.Group
	for range 10 {
		group.Go(func() error {
			return server.Mailer.Send(t.Context(), mail.Message{To: "ana@example.com", Text: "Text"})
		})
	}

	require.NoError(t, group.Wait())
	assert.Equal(t, 10, server.CountUnread())
}

func TestMailerWithoutURLIsUnavailable(t *testing.T) {
	mailer, err := mail.New("", "")

	require.NoError(t, err)
	assert.True(t, apperror.HasKind(mailer.CheckAvailable(), apperror.KindUnavailable))
	assert.True(t, apperror.HasKind(mailer.Send(t.Context(), mail.Message{}), apperror.KindUnavailable))
}

func TestMalformedURLIsRejectedWithoutQuotingPassword(t *testing.T) {
	for _, url := range []string{"http://user:s3cret@mail.test:25", "smtp://user:s3cret@mail.test", "smtp://user:s3cret@[:25"} {
		_, err := mail.New(url, "no-reply@example.com")

		require.ErrorContains(t, err, "SMTP_URL")
		assert.NotContains(t, err.Error(), "s3cret")
	}
}

func TestSenderIsRequired(t *testing.T) {
	_, err := mail.New("smtp://mail.test:587", "")

	assert.ErrorContains(t, err, "MAIL_FROM")
}
