// Package quicknote stores rich-text notes, with their permissions, share links and history.
// Clients merge concurrent edits; the server refuses a save whose version is stale.
package quicknote

import "tercet/server/internal/platform"

// Service implements the quick-note operations.
type Service struct {
	platform *platform.Platform
}

// NewService returns a Service.
func NewService(p *platform.Platform) *Service {
	return &Service{platform: p}
}
