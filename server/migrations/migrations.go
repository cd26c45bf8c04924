// Package migrations embeds the SQL migrations.
package migrations

import "embed"

// Files holds the numbered goose migrations.
//
//go:embed *.sql
var Files embed.FS
