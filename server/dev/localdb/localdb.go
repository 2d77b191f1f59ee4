// Package localdb creates databases on the developer's PostgreSQL server, for the dev server, tests and benchmarks.
package localdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"net/url"
	"os"
	"slices"
	"strings"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

	"rundum/server/internal/postgres"
)

const defaultURL = "postgres://localhost:5432/rundum_dev"

// GetURL returns DATABASE_URL, or the address of the default development database.
func GetURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultURL)
}

// NewTemporaryURL returns the address of a database with a random name, on the server that GetURL names.
func NewTemporaryURL() (string, error) {
	databaseURL, err := url.Parse(GetURL())
	if err != nil || databaseURL.Scheme == "" {
		return "", errors.New("DATABASE_URL must be a postgres:// URL")
	}
	databaseURL.Path = "/rundum_test_" + strings.ToLower(rand.Text())
	// A dbname parameter would override the path, and Drop would then delete the developer's own database.
	if databaseURL.Query().Has("dbname") || databaseURL.Query().Has("database") {
		return "", errors.New("DATABASE_URL must name its database in the path, not in a parameter")
	}
	return databaseURL.String(), nil
}

// Open connects to databaseURL, and creates the database first if it is missing.
func Open(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	pool, err := postgres.Connect(ctx, databaseURL)
	if !hasErrorCode(err, pgerrcode.InvalidCatalogName) {
		return pool, err
	}
	err = executeDatabaseStatement(ctx, databaseURL, "CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'")
	// Either code means that another process has just created the database.
	if err != nil && !hasErrorCode(err, pgerrcode.DuplicateDatabase, pgerrcode.UniqueViolation) {
		return nil, err
	}
	return postgres.Connect(ctx, databaseURL)
}

// Drop deletes the database that databaseURL names.
func Drop(ctx context.Context, databaseURL string) error {
	return executeDatabaseStatement(ctx, databaseURL, "DROP DATABASE IF EXISTS {name} WITH (FORCE)")
}

// executeDatabaseStatement runs statement on the maintenance database, with {name} set to databaseURL's database.
func executeDatabaseStatement(ctx context.Context, databaseURL, statement string) error {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	name := pgx.Identifier{cmp.Or(connectionConfig.Database, connectionConfig.User)}.Sanitize()
	connectionConfig.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, strings.Replace(statement, "{name}", name, 1))
	return err
}

func hasErrorCode(err error, codes ...string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && slices.Contains(codes, postgresError.Code)
}
