package postgres

import (
	"context"
	"errors"
	"fmt"
	"io/fs"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivermigrate"

	"rundum/server/migrations"
)

// ErrPendingMigrations reports a schema that is older than the binary.
var ErrPendingMigrations = errors.New("the database has pending migrations; run `rundum migrate`")

// Migrate applies the pending migrations of the server and of River. Concurrent calls run one after another.
func Migrate(ctx context.Context, pool *pgxpool.Pool) error {
	// River's migrator takes no lock of its own. Closing the connection releases this one.
	lockConnection, err := pgx.ConnectConfig(ctx, pool.Config().ConnConfig)
	if err != nil {
		return fmt.Errorf("connect for the migration lock: %w", err)
	}
	defer lockConnection.Close(ctx)
	if _, err := lockConnection.Exec(ctx, `SELECT pg_advisory_lock(hashtext('rundum migrate'))`); err != nil {
		return fmt.Errorf("acquire the migration lock: %w", err)
	}

	if err := migrateServerTables(pool); err != nil {
		return fmt.Errorf("migrate the server's tables: %w", err)
	}
	riverMigrator, err := rivermigrate.New(riverpgxv5.New(pool), nil)
	if err != nil {
		return err
	}
	if _, err := riverMigrator.Migrate(ctx, rivermigrate.DirectionUp, nil); err != nil {
		return fmt.Errorf("migrate River's tables: %w", err)
	}
	return nil
}

// CheckSchema returns ErrPendingMigrations unless every migration of this binary has been applied.
// A newer schema is accepted, so that instances of the previous release can restart during a deployment.
func CheckSchema(ctx context.Context, pool *pgxpool.Pool) error {
	riverMigrator, err := rivermigrate.New(riverpgxv5.New(pool), nil)
	if err != nil {
		return err
	}
	riverResult, err := riverMigrator.Validate(ctx, nil)
	if err != nil {
		return fmt.Errorf("read River's schema version: %w", err)
	}
	if !riverResult.OK {
		return ErrPendingMigrations
	}

	// Migrations are numbered from 1 without gaps, so their count is the latest version.
	fileNames, err := fs.Glob(migrations.Files, "*.up.sql")
	if err != nil {
		return err
	}
	var version int
	err = pool.QueryRow(ctx, `SELECT coalesce(max(version), 0) FROM schema_migrations WHERE NOT dirty`).Scan(&version)
	if err != nil {
		return fmt.Errorf("read the schema version: %w", err)
	}
	if version < len(fileNames) {
		return ErrPendingMigrations
	}
	return nil
}

func migrateServerTables(pool *pgxpool.Pool) error {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return err
	}
	driver, err := migratepgx.WithInstance(stdlib.OpenDB(*pool.Config().ConnConfig), &migratepgx.Config{})
	if err != nil {
		return err
	}
	defer driver.Close()
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", driver)
	if err != nil {
		return err
	}
	if err := migrator.Up(); !errors.Is(err, migrate.ErrNoChange) {
		return err
	}
	return nil
}
