package main

import (
	"context"
	_ "embed"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5/pgxpool"

	"rundum/server/internal/account"
	"rundum/server/internal/catalog"
)

const (
	testLoginEmail    = "demo@rundum.test"
	testLoginPassword = "rundum-demo-password"
)

// exampleFoods holds invented products in the format of the Open Food Facts export.
//
//go:embed example_foods.tsv
var exampleFoods string

// seedDatabase adds the example foods and the test login, whose password it restores if that was reset.
func seedDatabase(ctx context.Context, pool *pgxpool.Pool) error {
	passwordHash, err := account.HashPassword(ctx, testLoginPassword)
	if err != nil {
		return err
	}
	_, err = pool.Exec(ctx, `
		INSERT INTO users (email, password_hash) VALUES ($1, $2)
		ON CONFLICT (email) DO UPDATE SET password_hash = excluded.password_hash`, testLoginEmail, passwordHash)
	if err != nil {
		return fmt.Errorf("create the test login: %w", err)
	}
	store := catalog.Store{Pool: pool}
	if _, err := store.ImportFoods(ctx, strings.NewReader(exampleFoods), func(int64) {}); err != nil {
		return fmt.Errorf("import the example foods: %w", err)
	}
	return nil
}
