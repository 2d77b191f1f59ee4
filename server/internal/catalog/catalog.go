// Package catalog imports products from the Open Food Facts export and looks them up by barcode.
package catalog

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"rundum/server/internal/problem"
)

// Food is a product of the catalog. A nil field is unknown.
type Food struct {
	Barcode       string   `json:"barcode"`
	Name          string   `json:"name"`
	Brand         *string  `json:"brand"`
	KcalPer100    *float64 `json:"kcalPer100"`
	ProteinPer100 *float64 `json:"proteinPer100"`
}

// Store reads and writes the catalog.
type Store struct {
	Pool *pgxpool.Pool
}

// FindFood returns the product with the scanned code, or an InvalidRequest or NotFound problem.
func (s *Store) FindFood(ctx context.Context, code string) (Food, error) {
	barcode, ok := normalizeBarcode(code)
	if !ok {
		return Food{}, problem.Errorf(problem.InvalidRequest, "code must be 8, 12 or 13 digits, got %.40q", code)
	}
	food := Food{Barcode: barcode}
	err := s.Pool.QueryRow(ctx,
		`SELECT name, brand, kcal_per_100, protein_per_100 FROM catalog_foods WHERE barcode = $1`, barcode).
		Scan(&food.Name, &food.Brand, &food.KcalPer100, &food.ProteinPer100)
	if errors.Is(err, pgx.ErrNoRows) {
		return Food{}, problem.Errorf(problem.NotFound, "the catalog has no product with barcode %s", barcode)
	}
	if err != nil {
		return Food{}, fmt.Errorf("read catalog food: %w", err)
	}
	return food, nil
}
