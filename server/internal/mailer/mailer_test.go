package mailer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siteslip/server/dev/testenv"
	"siteslip/server/internal/mailer"
)

const recipient, code = "owner@example.com", "042719"

func sendCode(t *testing.T, config mailer.Config, email, language string) error {
	t.Helper()
	sender, err := mailer.New(config)
	require.NoError(t, err)
	return sender.SendSignInCode(t.Context(), email, code, language)
}

func TestCodeIsDeliveredInEachTLSMode(t *testing.T) {
	for _, tlsMode := range []mailer.TLSMode{mailer.StartTLS, mailer.ImplicitTLS, mailer.NoTLS} {
		t.Run(string(tlsMode), func(t *testing.T) {
			server := testenv.NewSMTPServer(t, tlsMode)

			require.NoError(t, sendCode(t, server.Config, recipient, "en"))

			assert.Equal(t, testenv.ReceivedMail{
				Recipient: recipient,
				From:      `"Siteslip" <no-reply@example.com>`,
				Subject:   "Your Siteslip sign-in code",
				Body: "Enter this code in Siteslip to sign in:\n\n042719\n\n" +
					"The code expires in 10 minutes. If you didn't ask for it, you can ignore this email.\n",
			}, testenv.ReceiveValue(t, server.Inbox))
		})
	}
}

func TestEachLanguageHasItsOwnMail(t *testing.T) {
	server := testenv.NewSMTPServer(t, mailer.NoTLS)
	subjects := map[string]bool{}

	for _, language := range []string{"en", "ja", "fr", "es", "de", "it", "pt-BR", "nl", "pl", "tr", "ko", "zh-Hans", "zh-Hant", "id", "vi", "th"} {
		require.NoError(t, sendCode(t, server.Config, recipient, language))
		received := testenv.ReceiveValue(t, server.Inbox)
		subjects[received.Subject] = true
		assert.Regexp(t, `^.+\n\n042719\n\n[^%]*10[^%]*$`, received.Body, language)
	}

	assert.Len(t, subjects, 16)
	assert.Contains(t, subjects, "Siteslip のサインインコード")
}

func TestUnknownLanguageGetsEnglish(t *testing.T) {
	server := testenv.NewSMTPServer(t, mailer.NoTLS)

	require.NoError(t, sendCode(t, server.Config, recipient, "sv\r\nBcc: other@example.com"))

	assert.Equal(t, "Your Siteslip sign-in code", testenv.ReceiveValue(t, server.Inbox).Subject)
}

func TestRejectionIsReportedWithoutTheRecipient(t *testing.T) {
	err := sendCode(t, testenv.NewSMTPServer(t, mailer.NoTLS).Config, testenv.RejectedRecipient, "en")

	require.ErrorContains(t, err, "550")
	assert.NotContains(t, err.Error(), testenv.RejectedRecipient)
}

func TestStartTLSNeverFallsBackToPlainText(t *testing.T) {
	config := testenv.NewSMTPServer(t, mailer.NoTLS).Config
	config.TLS = mailer.StartTLS

	assert.ErrorContains(t, sendCode(t, config, recipient, "en"), "STARTTLS")
}

func TestUntrustedCertificateIsRefused(t *testing.T) {
	config := testenv.NewSMTPServer(t, mailer.StartTLS).Config
	config.RootCAs = nil

	assert.ErrorContains(t, sendCode(t, config, recipient, "en"), "certificate")
}

func TestWrongPasswordIsReported(t *testing.T) {
	config := testenv.NewSMTPServer(t, mailer.StartTLS).Config
	config.Password = "wrong"

	assert.ErrorContains(t, sendCode(t, config, recipient, "en"), "535")
}

func TestNewRefusesInvalidConfig(t *testing.T) {
	const host, from = "127.0.0.1", "no-reply@example.com"
	for expected, config := range map[string]mailer.Config{
		"sender":      {Host: host, Port: 587, TLS: mailer.StartTLS, From: "Siteslip"},
		"TLS mode":    {Host: host, Port: 587, TLS: "ssl", From: from},
		"credentials": {Host: host, Port: 587, TLS: mailer.NoTLS, From: from, Username: "siteslip"},
	} {
		_, err := mailer.New(config)

		assert.ErrorContains(t, err, expected)
	}
}
