// Command dev runs the API for development. It needs only PostgreSQL.
//
// It reads HOST (default 127.0.0.1), PORT (default 8080) and DATABASE_URL.
package main

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/url"
	"os"
	"os/signal"
	"path/filepath"
	"syscall"

	"siteslip/server/dev/database"
	"siteslip/server/dev/standin"
	"siteslip/server/internal/repository"
)

const maxConnectionCount = 10

func main() {
	if err := run(); err != nil {
		fmt.Fprintln(os.Stderr, "Siteslip dev server:", err)
		os.Exit(1)
	}
}

func run() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	databaseURL, err := database.GetURL()
	if err != nil {
		return err
	}
	if err := database.CreateIfMissing(ctx, databaseURL); err != nil {
		return err
	}
	repo, err := repository.Open(ctx, databaseURL.String(), maxConnectionCount)
	if err != nil {
		return err
	}
	defer repo.Close()

	objectDirectory, err := createObjectDirectory(database.GetName(databaseURL))
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn}))
	server, err := standin.NewServer(repo, objectDirectory, os.Stdout, logger)
	if err != nil {
		return err
	}
	server.App.Handler = addDevRoutes(server.App.Handler, server.Outbox)

	address := net.JoinHostPort(cmp.Or(os.Getenv("HOST"), "127.0.0.1"), cmp.Or(os.Getenv("PORT"), "8080"))
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("%w; free the port, or set PORT or HOST", err)
	}
	fmt.Printf("Siteslip dev server listening on http://%s\n", address)
	return server.Run(ctx, listener)
}

// createObjectDirectory gives each database its own directory in the user's cache.
func createObjectDirectory(databaseName string) (string, error) {
	cacheDirectory, err := os.UserCacheDir()
	if err != nil {
		return "", fmt.Errorf("locate cache directory: %w", err)
	}
	directory := filepath.Join(cacheDirectory, "siteslip-dev", url.PathEscape(databaseName))
	return directory, os.MkdirAll(directory, 0o700)
}
