// Package database creates and drops local databases on a running PostgreSQL server.
package database

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	// defaultURL names no user, so PGUSER or the operating system's user applies.
	defaultURL = "postgres://127.0.0.1:5432/siteslip_dev?sslmode=disable"
	// MaintenanceName is the database that every PostgreSQL server has.
	MaintenanceName = "postgres"

	connectTimeout = 5 * time.Second

	sqlStateMissingDatabase   = "3D000"
	sqlStateDuplicateDatabase = "42P04"
	sqlStateUniqueViolation   = "23505"
)

// GetURL returns DATABASE_URL, or the local default.
func GetURL() (*url.URL, error) {
	text := os.Getenv("DATABASE_URL")
	if text == "" {
		text = defaultURL
	}
	databaseURL, err := url.Parse(text)
	if err != nil || !strings.HasPrefix(databaseURL.Scheme, "postgres") || GetName(databaseURL) == "" {
		return nil, errors.New("DATABASE_URL must have the form postgres://user:password@host:port/database")
	}
	return databaseURL, nil
}

// GetName returns the database that databaseURL names.
func GetName(databaseURL *url.URL) string {
	return strings.TrimPrefix(databaseURL.Path, "/")
}

// WithName returns the URL of another database on the same server.
func WithName(databaseURL *url.URL, name string) *url.URL {
	renamed := *databaseURL
	renamed.Path = "/" + name
	return &renamed
}

// WithUniqueName returns the URL of a database, not yet created, that nothing else uses.
func WithUniqueName(databaseURL *url.URL) *url.URL {
	return WithName(databaseURL, "siteslip_temporary_"+strings.ToLower(rand.Text()))
}

// CreateIfMissing creates the database. Its errors are single lines for the console.
func CreateIfMissing(ctx context.Context, databaseURL *url.URL) error {
	err := executeStatement(ctx, databaseURL, "SELECT 1")
	if getSQLState(err) == sqlStateMissingDatabase {
		err = executeStatement(ctx, WithName(databaseURL, MaintenanceName), "CREATE DATABASE "+quoteName(databaseURL))
	}
	// These two states mean that another process created it first.
	if state := getSQLState(err); err == nil || state == sqlStateDuplicateDatabase || state == sqlStateUniqueViolation {
		return nil
	}
	if refusal, isRefusal := errors.AsType[*pgconn.PgError](err); isRefusal {
		return fmt.Errorf("PostgreSQL at %s refused: %s; check DATABASE_URL", databaseURL.Host, refusal.Message)
	}
	return fmt.Errorf("cannot reach PostgreSQL at %s; start it or set DATABASE_URL", databaseURL.Host)
}

// Drop removes the database and ends its connections.
func Drop(ctx context.Context, databaseURL *url.URL) error {
	return executeStatement(ctx, WithName(databaseURL, MaintenanceName), "DROP DATABASE "+quoteName(databaseURL)+" WITH (FORCE)")
}

func executeStatement(ctx context.Context, databaseURL *url.URL, statement string) error {
	connectCtx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	conn, err := pgx.Connect(connectCtx, databaseURL.String())
	if err != nil {
		return err
	}
	_, err = conn.Exec(ctx, statement)
	return errors.Join(err, conn.Close(ctx))
}

func quoteName(databaseURL *url.URL) string {
	return pgx.Identifier{GetName(databaseURL)}.Sanitize()
}

func getSQLState(err error) string {
	if serverErr, isServerErr := errors.AsType[*pgconn.PgError](err); isServerErr {
		return serverErr.Code
	}
	return ""
}
