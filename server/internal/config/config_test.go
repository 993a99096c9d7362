package config_test

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siteslip/server/internal/config"
	"siteslip/server/internal/mailer"
)

func newRequiredEnvironment() map[string]string {
	return map[string]string{
		"TOKEN_SECRET":         "token-secret-of-the-configuration-tests",
		"DATABASE_URL":         "postgres://database.example.com/siteslip",
		"REDIS_URL":            "redis://redis.example.com",
		"SMTP_HOST":            "mail.example.com",
		"SMTP_FROM":            "no-reply@example.com",
		"S3_ENDPOINT":          "https://s3.example.com",
		"S3_REGION":            "us-east-1",
		"S3_BUCKET":            "siteslip",
		"S3_ACCESS_KEY_ID":     "test",
		"S3_SECRET_ACCESS_KEY": "test",
	}
}

func TestDefaultsAreSafe(t *testing.T) {
	settings, err := config.Parse(newRequiredEnvironment())

	require.NoError(t, err)
	assert.Equal(t, mailer.StartTLS, settings.SMTP.TLS)
	assert.Nil(t, settings.SMTP.RootCAs)
	assert.Empty(t, settings.TrustedProxies)
	assert.Zero(t, settings.AppStore)
	assert.Zero(t, settings.GooglePlay)
}

func TestMissingSettingIsNamed(t *testing.T) {
	for name := range newRequiredEnvironment() {
		environment := newRequiredEnvironment()
		delete(environment, name)

		_, err := config.Parse(environment)

		assert.ErrorContains(t, err, name)
	}
}

func TestWeakSettingIsNamed(t *testing.T) {
	for _, setting := range []struct{ name, value string }{
		{"TOKEN_SECRET", "shorter-than-thirty-two-bytes"},
		{"TOKEN_SECRET", strings.Repeat("secret", 10)},
		{"TRUSTED_PROXIES", "192.0.2.0/24,0.0.0.0/0"},
		{"CODES_PER_IP_PER_HOUR", "0"},
		{"DATABASE_MAX_CONNECTIONS", "0"},
		{"GOOGLE_PLAY_PACKAGE_NAME", "com.example.siteslip"},
	} {
		environment := newRequiredEnvironment()
		environment[setting.name] = setting.value

		_, err := config.Parse(environment)

		assert.ErrorContains(t, err, setting.name, setting.value)
	}
}

func TestServiceAccountKeyIsReadFromItsFile(t *testing.T) {
	path := filepath.Join(t.TempDir(), "key.json")
	require.NoError(t, os.WriteFile(path, []byte("key text"), 0o600))
	environment := newRequiredEnvironment()
	environment["GOOGLE_PLAY_PACKAGE_NAME"] = "com.example.siteslip"
	environment["GOOGLE_PLAY_SERVICE_ACCOUNT_FILE"] = path

	settings, err := config.Parse(environment)

	require.NoError(t, err)
	assert.Equal(t, "key text", settings.GooglePlay.ServiceAccountKey)
}
