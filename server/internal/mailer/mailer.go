// Package mailer sends sign-in codes over SMTP.
package mailer

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/wneessen/go-mail"
)

// phaseTimeout applies separately to connecting, the greeting, the handshake and the transfer.
const phaseTimeout = 6 * time.Second

// TLSMode selects how the connection is encrypted.
type TLSMode string

// The TLS modes.
const (
	StartTLS    TLSMode = "starttls"
	ImplicitTLS TLSMode = "tls"
	NoTLS       TLSMode = "none"
)

// Config describes the SMTP server.
type Config struct {
	Host     string  `env:"HOST,notEmpty"`
	Port     int     `env:"PORT" envDefault:"587"`
	TLS      TLSMode `env:"TLS" envDefault:"starttls"`
	Username string  `env:"USERNAME"`
	Password string  `env:"PASSWORD"`
	From     string  `env:"FROM,notEmpty"`
	// RootCAs, when nil, means the system's certificate authorities.
	RootCAs *x509.CertPool `env:"-"`
}

// Mailer opens one SMTP connection per message.
type Mailer struct {
	client *mail.Client
	from   string
}

// New validates config without contacting the server.
func New(config Config) (*Mailer, error) {
	if err := mail.NewMsg().From(config.From); err != nil {
		return nil, fmt.Errorf("SMTP sender: %w", err)
	}
	options := []mail.Option{
		mail.WithPort(config.Port),
		mail.WithTimeout(phaseTimeout),
		mail.WithTLSConfig(&tls.Config{ServerName: config.Host, RootCAs: config.RootCAs, MinVersion: tls.VersionTLS12}),
	}
	switch config.TLS {
	case StartTLS:
		options = append(options, mail.WithTLSPolicy(mail.TLSMandatory))
	case ImplicitTLS:
		options = append(options, mail.WithSSL())
	case NoTLS:
		options = append(options, mail.WithTLSPolicy(mail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP TLS mode %q is not starttls, tls or none", config.TLS)
	}
	if config.Username != "" {
		if config.TLS == NoTLS {
			return nil, errors.New("SMTP credentials require the TLS mode starttls or tls")
		}
		options = append(options, mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover), mail.WithUsername(config.Username), mail.WithPassword(config.Password))
	}
	client, err := mail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &Mailer{client: client, from: config.From}, nil
}

// SendSignInCode implements account.Mailer.
func (m *Mailer) SendSignInCode(ctx context.Context, email, code, language string) error {
	if err := m.sendMessage(ctx, email, code, language); err != nil {
		// The error is logged, and SMTP errors quote the recipient.
		return errors.New(strings.ReplaceAll(err.Error(), email, "[recipient]"))
	}
	return nil
}

func (m *Mailer) sendMessage(ctx context.Context, email, code, language string) error {
	message := mail.NewMsg(mail.WithNoDefaultUserAgent())
	if err := errors.Join(message.From(m.from), message.To(email)); err != nil {
		return err
	}
	text := getSignInText(language)
	message.Subject(text.subject)
	message.SetBodyString(mail.TypeTextPlain, text.formatBody(code))
	message.SetGenHeader("Auto-Submitted", "auto-generated")

	// An error after the server accepted the message, such as a failed QUIT, does not matter.
	if err := m.client.DialAndSendWithContext(ctx, message); err != nil && !message.IsDelivered() {
		return err
	}
	return nil
}
