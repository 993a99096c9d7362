// Package app assembles the services from the adapters that an entry point hands in.
package app

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"time"

	"github.com/google/uuid"

	"siteslip/server/internal/account"
	"siteslip/server/internal/asset"
	"siteslip/server/internal/entitlement"
	"siteslip/server/internal/event"
	"siteslip/server/internal/httpapi"
	"siteslip/server/internal/repository"
)

// DefaultPingInterval stays below the 60-second idle timeout of common proxies.
const DefaultPingInterval = 25 * time.Second

// Adapters connects the services to everything outside the process.
type Adapters struct {
	Repository *repository.Repository
	Mailer     account.Mailer
	Objects    asset.ObjectStore
	Verifiers  map[entitlement.Store]entitlement.Verifier
	Purges     account.PurgeScheduler
	// Events must deliver to Hub, and to the hub of every other replica.
	Events event.Publisher
	Hub    *event.Hub
	Logger *slog.Logger
}

// Config holds the settings that do not belong to an adapter.
type Config struct {
	Account        account.Config
	TrustedProxies []string
	PingInterval   time.Duration
}

// App is one replica: its HTTP API and its background jobs.
type App struct {
	Handler http.Handler

	adapters     Adapters
	assets       *asset.Service
	entitlements *entitlement.Service
}

// New assembles a replica.
func New(config Config, adapters Adapters) (*App, error) {
	accounts := &account.Service{
		Config:     config.Account,
		Repository: adapters.Repository,
		Limiter:    adapters.Repository,
		Mailer:     adapters.Mailer,
		Purges:     adapters.Purges,
		Events:     adapters.Events,
	}
	assets := &asset.Service{
		Repository: adapters.Repository,
		Objects:    adapters.Objects,
		Purges:     adapters.Purges,
		Events:     adapters.Events,
	}
	entitlements := &entitlement.Service{
		Repository: adapters.Repository,
		Verifiers:  adapters.Verifiers,
		Limiter:    adapters.Repository,
		Events:     adapters.Events,
		Logger:     adapters.Logger,
	}
	handler, err := httpapi.NewRouter(&httpapi.Handlers{
		Accounts:     accounts,
		Assets:       assets,
		Entitlements: entitlements,
		Hub:          adapters.Hub,
		Database:     adapters.Repository,
		Logger:       adapters.Logger,
		PingInterval: config.PingInterval,
	}, config.TrustedProxies)
	if err != nil {
		return nil, err
	}
	return &App{Handler: handler, adapters: adapters, assets: assets, entitlements: entitlements}, nil
}

// PurgeAccount erases a deleted account's objects. It is idempotent.
func (a *App) PurgeAccount(ctx context.Context, accountID uuid.UUID) error {
	return a.assets.PurgeAccount(ctx, accountID)
}

// Sweep does all the background work that the database records as outstanding. It is idempotent.
func (a *App) Sweep(ctx context.Context) error {
	return errors.Join(
		a.adapters.Repository.DeleteExpiredRows(ctx),
		a.entitlements.AcknowledgePending(ctx),
		a.assets.PurgeDueOrphans(ctx),
	)
}
