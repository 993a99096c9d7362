// Package repository implements the services' storage interfaces on PostgreSQL.
//
// Expiry is computed with the database's clock, so replicas agree on it.
package repository

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
	"gorm.io/gorm/logger"

	"siteslip/server/internal/account"
	"siteslip/server/migrations"
)

const maxConnectionLifetime = 30 * time.Minute

// Repository is the connection pool and the queries over it.
type Repository struct {
	db   *gorm.DB
	pool *sql.DB
}

// Open connects to databaseURL and applies the pending migrations.
func Open(ctx context.Context, databaseURL string, maxConnectionCount int) (*Repository, error) {
	db, err := gorm.Open(postgres.Open(databaseURL), &gorm.Config{
		// GORM's logger prints bound values, such as email addresses. Callers log the errors.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
	})
	if err != nil {
		return nil, fmt.Errorf("open database: %w", err)
	}
	pool, err := db.DB()
	if err != nil {
		return nil, fmt.Errorf("get connection pool: %w", err)
	}
	pool.SetMaxOpenConns(maxConnectionCount)
	pool.SetMaxIdleConns(maxConnectionCount)
	pool.SetConnMaxLifetime(maxConnectionLifetime)
	if err := migrations.Apply(ctx, pool); err != nil {
		return nil, errors.Join(err, pool.Close())
	}
	return &Repository{db: db, pool: pool}, nil
}

// Close releases the connections.
func (r *Repository) Close() error {
	return r.pool.Close()
}

// Ping runs one query.
func (r *Repository) Ping(ctx context.Context) error {
	return r.db.WithContext(ctx).Exec("SELECT 1").Error
}

// DeleteExpiredRows drops the codes, sessions, counters and deleted account ids that have expired.
func (r *Repository) DeleteExpiredRows(ctx context.Context) error {
	var errs []error
	for _, table := range []string{"sign_in_codes", "sessions", "rate_limits", "deleted_accounts"} {
		errs = append(errs, r.db.WithContext(ctx).Exec("DELETE FROM ? WHERE expires_at <= now()", clause.Table{Name: table}).Error)
	}
	return errors.Join(errs...)
}

// transactForAccount runs write while holding the account's row lock, which serializes the
// account's writes with each other and with its deletion.
func (r *Repository) transactForAccount(ctx context.Context, accountID uuid.UUID, write func(tx *gorm.DB) error) error {
	return r.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&accountRow{}, "id = ?", accountID).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return account.ErrDeleted
		}
		if err != nil {
			return err
		}
		return write(tx)
	})
}

// addToNow returns the SQL expression for the database's time plus duration.
func addToNow(duration time.Duration) clause.Expr {
	return gorm.Expr("now() + make_interval(secs => ?)", duration.Seconds())
}

// toUUIDParameter is for the queries of every read. pgx encodes a uuid.UUID through its text form,
// after a first attempt that fails.
func toUUIDParameter(id uuid.UUID) pgtype.UUID {
	return pgtype.UUID{Bytes: id, Valid: true}
}
