package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/redis/go-redis/v9"

	"siteslip/server/internal/app"
	"siteslip/server/internal/appstore"
	"siteslip/server/internal/config"
	"siteslip/server/internal/entitlement"
	"siteslip/server/internal/mailer"
	"siteslip/server/internal/objectstore"
	"siteslip/server/internal/playstore"
)

// newVendorAdapters returns the adapters for SMTP, S3 and the stores. None needs closing.
func newVendorAdapters(ctx context.Context, settings config.Config) (app.Adapters, error) {
	smtpMailer, mailerErr := mailer.New(settings.SMTP)
	objects, objectsErr := objectstore.NewS3(settings.S3)
	verifiers, verifiersErr := newVerifiers(ctx, settings)
	return app.Adapters{Mailer: smtpMailer, Objects: objects, Verifiers: verifiers}, errors.Join(mailerErr, objectsErr, verifiersErr)
}

// newVerifiers returns a verifier for each configured store.
func newVerifiers(ctx context.Context, settings config.Config) (map[entitlement.Store]entitlement.Verifier, error) {
	verifiers := map[entitlement.Store]entitlement.Verifier{}
	if settings.AppStore.BundleID != "" {
		verifiers[entitlement.AppStore] = &appstore.Verifier{Config: settings.AppStore, RootFingerprint: appstore.AppleRootFingerprint}
	}
	if settings.GooglePlay.PackageName != "" {
		client, err := playstore.NewClient(ctx, settings.GooglePlay, playstore.GoogleBaseURL)
		if err != nil {
			return nil, err
		}
		verifiers[entitlement.GooglePlay] = client
	}
	return verifiers, nil
}

// newRedisClient connects lazily, so a replica can start during a Redis outage.
func newRedisClient(redisURL string) (*redis.Client, error) {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		// The parser's error quotes the URL, password included.
		return nil, errors.New("REDIS_URL must have the form redis://user:password@host:port/database, or rediss:// for TLS")
	}
	options.ContextTimeoutEnabled = true
	return redis.NewClient(options), nil
}

// redisLogger sends the Redis client's messages to the structured log.
type redisLogger struct {
	logger *slog.Logger
}

func (l redisLogger) Printf(ctx context.Context, format string, args ...any) {
	l.logger.WarnContext(ctx, fmt.Sprintf(format, args...))
}
