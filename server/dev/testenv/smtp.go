package testenv

import (
	"crypto/tls"
	"crypto/x509"
	"io"
	"log"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/http"
	"net/http/httptest"
	"net/mail"
	"strings"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"siteslip/server/internal/mailer"
)

// RejectedRecipient is the address that an SMTPServer refuses.
const RejectedRecipient = "rejected@example.com"

const smtpUsername, smtpPassword = "siteslip", "test"

// ReceivedMail is a decoded message.
type ReceivedMail struct {
	Recipient string
	From      string
	Subject   string
	Body      string
}

// SMTPServer speaks SMTP on loopback. With TLS, it requires authentication.
type SMTPServer struct {
	Config mailer.Config
	Inbox  chan ReceivedMail
}

// NewSMTPServer starts a server that uses tlsMode.
func NewSMTPServer(t *testing.T, tlsMode mailer.TLSMode) *SMTPServer {
	t.Helper()
	listener := ListenOnLoopback(t)
	address, isTCP := listener.Addr().(*net.TCPAddr)
	require.True(t, isTCP)
	result := &SMTPServer{
		Config: mailer.Config{Host: "127.0.0.1", Port: address.Port, TLS: tlsMode, From: "Siteslip <no-reply@example.com>"},
		Inbox:  make(chan ReceivedMail, 100),
	}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{inbox: result.Inbox, isAuthorized: tlsMode == mailer.NoTLS}, nil
	}))
	server.ErrorLog = log.New(io.Discard, "", 0)
	if tlsMode != mailer.NoTLS {
		server.TLSConfig, result.Config.RootCAs = getLoopbackCertificate()
		result.Config.Username, result.Config.Password = smtpUsername, smtpPassword
	}
	if tlsMode == mailer.ImplicitTLS {
		listener = tls.NewListener(listener, server.TLSConfig)
	}
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return result
}

// getLoopbackCertificate returns httptest's certificate for 127.0.0.1, and a pool that trusts it.
func getLoopbackCertificate() (*tls.Config, *x509.CertPool) {
	server := httptest.NewTLSServer(http.NotFoundHandler())
	defer server.Close()
	roots := x509.NewCertPool()
	roots.AddCert(server.Certificate())
	return &tls.Config{Certificates: server.TLS.Certificates, MinVersion: tls.VersionTLS12}, roots
}

type smtpSession struct {
	inbox        chan<- ReceivedMail
	isAuthorized bool
	recipient    string
}

func (s *smtpSession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if username != smtpUsername || password != smtpPassword {
			return smtp.ErrAuthFailed
		}
		s.isAuthorized = true
		return nil
	}), nil
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthorized {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == RejectedRecipient {
		return &smtp.SMTPError{Code: 550, Message: "no mailbox for " + recipient}
	}
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	message, err := mail.ReadMessage(reader)
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	if err != nil {
		return err
	}
	s.inbox <- ReceivedMail{
		Recipient: s.recipient,
		From:      message.Header.Get("From"),
		Subject:   subject,
		Body:      strings.ReplaceAll(string(body), "\r\n", "\n"),
	}
	return nil
}

func (s *smtpSession) Reset()        {}
func (s *smtpSession) Logout() error { return nil }
