package api_test

import (
	"regexp"
	"testing"

	"paceflock/server/internal/apitest"
	"paceflock/server/internal/identity/identitytest"
	"paceflock/server/internal/mail/mailtest"
	"paceflock/server/internal/notification/notificationtest"
	"paceflock/server/internal/subscription/subscriptiontest"
)

// exampleServer has every external boundary configured, so that no operation is unavailable.
type exampleServer struct {
	*apitest.Server
	store *subscriptiontest.Store
	keys  *identitytest.KeyServer
	inbox *mailtest.Server
}

func startExampleServer(t *testing.T) *exampleServer {
	t.Helper()
	s := &exampleServer{store: subscriptiontest.NewStore(), keys: identitytest.NewKeyServer(t), inbox: mailtest.NewServer(t)}
	s.Server = apitest.NewServer(t,
		s.store.SetAsVerifier, s.keys.Install, apitest.WithMailer(s.inbox.Mailer), new(notificationtest.Gateway).Install)
	return s
}

func (s *exampleServer) waitForResetCode(email string) string {
	for {
		message := s.inbox.WaitForMessage()
		if code := regexp.MustCompile(`\b\d{8}\b`).FindString(message.Text); message.To == email && code != "" {
			return code
		}
	}
}
