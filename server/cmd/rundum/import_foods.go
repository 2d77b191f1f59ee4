package main

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"os"
	"slices"

	"rundum/server/internal/catalog"
)

func runImportFoods(ctx context.Context, filePath string) error {
	input := os.Stdin
	if filePath != "-" {
		file, err := os.Open(filePath)
		if err != nil {
			return err
		}
		defer file.Close()
		input = file
	}
	pool, err := connectMigratedDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()

	store := catalog.Store{Pool: pool}
	report, err := store.ImportFoods(ctx, input, func(rowCount int64) {
		fmt.Fprintf(os.Stderr, "%d rows read\n", rowCount)
	})
	if err == nil || errors.Is(err, catalog.ErrNoProducts) {
		printImportReport(report)
	}
	if err != nil {
		return fmt.Errorf("the catalog is unchanged: %w", err)
	}
	return nil
}

func printImportReport(report catalog.ImportReport) {
	fmt.Printf("Imported: %d\n", report.ImportedCount)
	fmt.Printf("  with unknown energy: %d\n", report.UnknownKcalCount)
	fmt.Printf("  with unknown protein: %d\n", report.UnknownProteinCount)
	fmt.Printf("Skipped: %d\n", report.RowCount-report.ImportedCount)
	for _, reason := range slices.Sorted(maps.Keys(report.SkippedCounts)) {
		fmt.Printf("  %s: %d", reason, report.SkippedCounts[reason])
		if lineNumber, ok := report.FirstSkippedLines[reason]; ok {
			fmt.Printf(" (first in line %d)", lineNumber)
		}
		fmt.Println()
	}
}
