// Package testenv gives a test its own database and loopback servers, and removes them afterwards.
package testenv

import (
	"cmp"
	"context"
	"crypto/sha256"
	"database/sql"
	"fmt"
	"io/fs"
	"net/url"
	"testing"

	"github.com/jackc/pgx/v5"
	_ "github.com/jackc/pgx/v5/stdlib" // Registers the "pgx" driver.
	"github.com/peterldowns/pgtestdb"
	"github.com/stretchr/testify/require"

	"siteslip/server/dev/database"
	"siteslip/server/migrations"
)

// Database is a migrated database that belongs to one test.
type Database struct {
	URL string

	t    *testing.T
	pool *sql.DB
}

// NewDatabase creates a database on the server at DATABASE_URL, whose user must be a superuser.
func NewDatabase(t *testing.T) *Database {
	t.Helper()
	serverURL, err := database.GetURL()
	require.NoError(t, err)
	server, err := pgx.ParseConfig(serverURL.String())
	require.NoError(t, err)

	config := pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      serverURL.Hostname(),
		Port:                      cmp.Or(serverURL.Port(), "5432"),
		User:                      url.PathEscape(server.User),
		Password:                  url.PathEscape(server.Password),
		Database:                  database.MaintenanceName,
		Options:                   serverURL.RawQuery,
		ForceTerminateConnections: true,
	}, migrator{})
	pool, err := config.Connect()
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, pool.Close()) })
	return &Database{URL: config.URL(), t: t, pool: pool}
}

// Exec runs a statement, typically to age rows in place of waiting.
func (d *Database) Exec(statement string, args ...any) {
	d.t.Helper()
	_, err := d.pool.ExecContext(d.t.Context(), statement, args...)
	require.NoError(d.t, err)
}

// CountRows returns the number of rows in table.
func (d *Database) CountRows(table string) int {
	d.t.Helper()
	var rowCount int
	require.NoError(d.t, d.pool.QueryRowContext(d.t.Context(), "SELECT count(*) FROM "+pgx.Identifier{table}.Sanitize()).Scan(&rowCount))
	return rowCount
}

// QueryText returns the single value that query selects.
func (d *Database) QueryText(query string) (text string) {
	d.t.Helper()
	require.NoError(d.t, d.pool.QueryRowContext(d.t.Context(), query).Scan(&text))
	return text
}

// DumpRows returns every row of every table as text.
func (d *Database) DumpRows() string {
	d.t.Helper()
	return d.QueryText("SELECT schema_to_xml('public', false, false, '')::text")
}

// migrator builds pgtestdb's template database.
type migrator struct{}

func (migrator) Hash() (string, error) {
	names, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return "", err
	}
	digest := sha256.New()
	for _, name := range names {
		content, err := migrations.Files.ReadFile(name)
		if err != nil {
			return "", err
		}
		digest.Write(content)
	}
	return fmt.Sprintf("%x", digest.Sum(nil)), nil
}

func (migrator) Migrate(ctx context.Context, db *sql.DB, _ pgtestdb.Config) error {
	return migrations.Apply(ctx, db)
}
