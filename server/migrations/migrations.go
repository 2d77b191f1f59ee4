// Package migrations embeds the schema migrations, so that the binary needs no files beside it.
package migrations

import "embed"

// Files holds the migrations, named as golang-migrate expects.
//
//go:embed *.sql
var Files embed.FS
