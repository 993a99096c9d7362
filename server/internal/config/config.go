// Package config reads the production settings from the environment.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/netip"
	"slices"

	"github.com/caarlos0/env/v11"

	"siteslip/server/internal/appstore"
	"siteslip/server/internal/mailer"
	"siteslip/server/internal/objectstore"
	"siteslip/server/internal/playstore"
)

const (
	minSecretLength            = 32
	minSecretDistinctByteCount = 10
	// minConnectionCount leaves a connection free while migrations hold their lock on another.
	minConnectionCount = 2
)

// Config holds every setting of the production server.
type Config struct {
	ListenAddress          string     `env:"LISTEN_ADDRESS" envDefault:":8080"`
	LogLevel               slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	TrustedProxies         []string   `env:"TRUSTED_PROXIES"`
	TokenSecret            string     `env:"TOKEN_SECRET,notEmpty"`
	CodesPerIPPerHour      int        `env:"CODES_PER_IP_PER_HOUR" envDefault:"60"`
	DatabaseURL            string     `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int        `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
	RedisURL               string     `env:"REDIS_URL,notEmpty"`
	TaskQueue              string     `env:"TASK_QUEUE" envDefault:"siteslip"`

	SMTP       mailer.Config      `envPrefix:"SMTP_"`
	S3         objectstore.Config `envPrefix:"S3_"`
	AppStore   appstore.Config    `envPrefix:"APP_STORE_"`
	GooglePlay playstore.Config   `envPrefix:"GOOGLE_PLAY_"`
}

// Parse reads the settings from environment, and refuses missing or weak ones.
func Parse(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	return config, config.validate()
}

func (c Config) validate() error {
	var errs []error
	if len(c.TokenSecret) < minSecretLength || countDistinctBytes(c.TokenSecret) < minSecretDistinctByteCount {
		errs = append(errs, fmt.Errorf("TOKEN_SECRET must be at least %d random bytes, such as the output of `openssl rand -base64 48`", minSecretLength))
	}
	if c.CodesPerIPPerHour < 1 {
		errs = append(errs, fmt.Errorf("CODES_PER_IP_PER_HOUR is %d, expected at least 1", c.CodesPerIPPerHour))
	}
	if c.DatabaseMaxConnections < minConnectionCount {
		errs = append(errs, fmt.Errorf("DATABASE_MAX_CONNECTIONS is %d, expected at least %d", c.DatabaseMaxConnections, minConnectionCount))
	}
	for _, proxy := range c.TrustedProxies {
		if prefix, err := netip.ParsePrefix(proxy); err == nil && prefix.Bits() == 0 {
			errs = append(errs, fmt.Errorf("TRUSTED_PROXIES contains %s, which lets any client choose its own address", proxy))
		}
	}
	if (c.GooglePlay.PackageName == "") != (c.GooglePlay.ServiceAccountKey == "") {
		errs = append(errs, errors.New("GOOGLE_PLAY_PACKAGE_NAME and GOOGLE_PLAY_SERVICE_ACCOUNT_FILE must be set together"))
	}
	return errors.Join(errs...)
}

func countDistinctBytes(text string) int {
	return len(slices.Compact(slices.Sorted(slices.Values([]byte(text)))))
}
