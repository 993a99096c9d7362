// Command server is the production API. docs/server.md lists its settings.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/redis/go-redis/v9"
	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/errgroup"

	"siteslip/server/internal/account"
	"siteslip/server/internal/app"
	"siteslip/server/internal/config"
	"siteslip/server/internal/event"
	"siteslip/server/internal/repository"
	"siteslip/server/internal/task"
)

const sweepSchedule = "*/5 * * * *"

func main() {
	if err := run(); err != nil {
		fmt.Fprintln(os.Stderr, "server:", err)
		os.Exit(1)
	}
}

func run() error {
	settings, err := config.Parse(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel}))
	redis.SetLogger(redisLogger{logger})

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.ListenAddress)
	if err != nil {
		return err
	}
	return runReplica(ctx, settings, listener, logger)
}

// runReplica serves requests, forwards events and processes tasks until ctx ends.
func runReplica(ctx context.Context, settings config.Config, listener net.Listener, logger *slog.Logger) error {
	adapters, err := newVendorAdapters(ctx, settings)
	if err != nil {
		return err
	}
	redisClient, err := newRedisClient(settings.RedisURL)
	if err != nil {
		return err
	}
	defer redisClient.Close()
	repo, err := repository.Open(ctx, settings.DatabaseURL, settings.DatabaseMaxConnections)
	if err != nil {
		return err
	}
	defer repo.Close()

	bus := &event.RedisBus{Redis: redisClient, Hub: event.NewHub(), Logger: logger}
	queue := &task.Queue{Redis: redisClient, Name: settings.TaskQueue, SweepSchedule: sweepSchedule, Logger: logger}
	adapters.Repository = repo
	adapters.Purges = queue
	adapters.Events = bus
	adapters.Hub = bus.Hub
	adapters.Logger = logger
	application, err := app.New(app.Config{
		Account: account.Config{
			TokenSecret:       []byte(settings.TokenSecret),
			BcryptCost:        bcrypt.DefaultCost,
			CodesPerIPPerHour: settings.CodesPerIPPerHour,
		},
		TrustedProxies: settings.TrustedProxies,
		PingInterval:   app.DefaultPingInterval,
	}, adapters)
	if err != nil {
		return err
	}

	logger.InfoContext(ctx, "listening", "address", listener.Addr().String())
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return application.Serve(ctx, listener) })
	group.Go(func() error { return queue.Run(ctx, application) })
	group.Go(func() error { bus.Run(ctx); return nil })
	return group.Wait()
}
