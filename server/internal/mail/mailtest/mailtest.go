// Package mailtest runs an SMTP server on loopback that keeps the messages it receives.
package mailtest

import (
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"strings"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/mail"
)

const (
	receiveTimeout = 10 * time.Second
	inboxCapacity  = 1000
)

// Server is a running SMTP server.
type Server struct {
	// Mailer is the production SMTP mailer, configured for this server.
	Mailer mail.Mailer

	tb    testing.TB
	inbox chan mail.Message
}

// NewServer starts a server that stops when the test ends.
func NewServer(tb testing.TB) *Server {
	tb.Helper()
	listener, err := new(net.ListenConfig).Listen(tb.Context(), "tcp", "127.0.0.1:0")
	require.NoError(tb, err)

	inbox := make(chan mail.Message, inboxCapacity)
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{inbox: inbox}, nil
	}))
	go func() { _ = smtpServer.Serve(listener) }()
	tb.Cleanup(func() { require.NoError(tb, listener.Close()) })

	mailer, err := mail.New("smtp://"+listener.Addr().String(), "Paceflock <no-reply@example.com>")
	require.NoError(tb, err)
	return &Server{Mailer: mailer, tb: tb, inbox: inbox}
}

// WaitForMessage removes and returns the oldest unread message, and fails the test if none arrives.
func (s *Server) WaitForMessage() mail.Message {
	s.tb.Helper()
	select {
	case message := <-s.inbox:
		return message
	case <-time.After(receiveTimeout):
		s.tb.Fatalf("no email arrived within %s", receiveTimeout)
		return mail.Message{}
	}
}

// CountUnread returns the number of received messages that WaitForMessage has not returned.
func (s *Server) CountUnread() int {
	return len(s.inbox)
}

type smtpSession struct {
	inbox      chan<- mail.Message
	recipients []string
}

func (s *smtpSession) Reset()                               { s.recipients = nil }
func (s *smtpSession) Logout() error                        { return nil }
func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }

func (s *smtpSession) Rcpt(to string, _ *smtp.RcptOptions) error {
	s.recipients = append(s.recipients, to)
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	parsed, err := netmail.ReadMessage(reader)
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject"))
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(parsed.Body))
	if err != nil {
		return err
	}
	text := strings.TrimSuffix(strings.ReplaceAll(string(body), "\r\n", "\n"), "\n")
	s.inbox <- mail.Message{To: strings.Join(s.recipients, ", "), Subject: subject, Text: text}
	return nil
}
