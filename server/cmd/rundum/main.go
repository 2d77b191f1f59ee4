// Command rundum is the production server and its maintenance tasks.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"slices"

	"github.com/jackc/pgx/v5/pgxpool"

	"rundum/server/internal/config"
	"rundum/server/internal/postgres"
)

const usage = `Usage:
  rundum migrate              apply pending database migrations
  rundum serve                serve the HTTP API
  rundum import-foods FILE    import the Open Food Facts export; FILE "-" is standard input

Every command reads DATABASE_URL. serve also needs TOKEN_SECRET, SMTP_HOST and SMTP_FROM.`

var errUsage = errors.New("invalid arguments")

func main() {
	err := runCommand(context.Background(), os.Args[1:])
	if errors.Is(err, errUsage) {
		fmt.Fprintln(os.Stderr, usage)
		os.Exit(2)
	}
	if err != nil {
		fmt.Fprintln(os.Stderr, "rundum:", err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string) error {
	switch {
	case len(arguments) == 1 && arguments[0] == "migrate":
		return runMigrate(ctx)
	case len(arguments) == 1 && arguments[0] == "serve":
		return runServe(ctx)
	case len(arguments) == 2 && arguments[0] == "import-foods":
		return runImportFoods(ctx, arguments[1])
	case len(arguments) == 1 && slices.Contains([]string{"help", "-h", "--help"}, arguments[0]):
		fmt.Println(usage)
		return nil
	default:
		return errUsage
	}
}

func runMigrate(ctx context.Context) error {
	pool, err := connectDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := postgres.Migrate(ctx, pool); err != nil {
		return err
	}
	fmt.Println("The database schema is up to date.")
	return nil
}

func connectDatabase(ctx context.Context) (*pgxpool.Pool, error) {
	settings, err := config.LoadDatabase(os.Environ())
	if err != nil {
		return nil, err
	}
	return postgres.Connect(ctx, settings.URL)
}

// connectMigratedDatabase fails if the database has pending migrations.
func connectMigratedDatabase(ctx context.Context) (*pgxpool.Pool, error) {
	pool, err := connectDatabase(ctx)
	if err != nil {
		return nil, err
	}
	if err := postgres.CheckSchema(ctx, pool); err != nil {
		pool.Close()
		return nil, err
	}
	return pool, nil
}
