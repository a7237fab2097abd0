package mail

import (
	"context"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/url"
	"strconv"

	gomail "github.com/wneessen/go-mail"
)

// errInvalidURL does not quote the URL, which holds a password.
var errInvalidURL = errors.New("SMTP_URL must have the form smtp[s]://[user:password@]host:port")

type smtpMailer struct {
	client *gomail.Client
	from   *netmail.Address
}

func newSMTPMailer(smtpURL, from string) (Mailer, error) {
	fromAddress, err := netmail.ParseAddress(from)
	if err != nil {
		return nil, fmt.Errorf("MAIL_FROM must be an email address when SMTP_URL is set, got %q", from)
	}
	serverURL, err := url.Parse(smtpURL)
	if err != nil || (serverURL.Scheme != "smtp" && serverURL.Scheme != "smtps") {
		return nil, errInvalidURL
	}
	port, err := strconv.Atoi(serverURL.Port())
	if err != nil {
		return nil, errInvalidURL
	}

	options := []gomail.Option{gomail.WithPort(port), selectEncryption(serverURL)}
	if password, hasPassword := serverURL.User.Password(); hasPassword {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(serverURL.User.Username()),
			gomail.WithPassword(password))
	}
	client, err := gomail.NewClient(serverURL.Hostname(), options...)
	if err != nil {
		return nil, fmt.Errorf("apply SMTP_URL: %w", err)
	}
	return &smtpMailer{client: client, from: fromAddress}, nil
}

// selectEncryption requires TLS, except for a relay on the same host.
func selectEncryption(serverURL *url.URL) gomail.Option {
	switch host := serverURL.Hostname(); {
	case serverURL.Scheme == "smtps":
		return gomail.WithSSL()
	case host == "localhost" || net.ParseIP(host).IsLoopback():
		return gomail.WithTLSPolicy(gomail.NoTLS)
	default:
		return gomail.WithTLSPolicy(gomail.TLSMandatory)
	}
}

func (m *smtpMailer) CheckAvailable() error {
	return nil
}

func (m *smtpMailer) Send(ctx context.Context, message Message) error {
	msg := gomail.NewMsg()
	msg.FromMailAddress(m.from)
	msg.ToMailAddress(&netmail.Address{Address: message.To})
	msg.Subject(message.Subject)
	msg.SetBodyString(gomail.TypeTextPlain, message.Text)

	err := m.client.DialAndSendWithContext(ctx, msg)
	if sendErr, ok := errors.AsType[*gomail.SendError](err); ok {
		// The text of sendErr names the recipient, and would be kept in logs and with the failed job.
		return fmt.Errorf("send mail: %s: SMTP status %d", sendErr.Reason, sendErr.ErrorCode())
	}
	if err != nil {
		return fmt.Errorf("send mail: %w", err)
	}
	return nil
}
