package access

import "github.com/google/uuid"

// SeesIntegration reports whether the member may see, sync and disconnect an integration.
func (m Member) SeesIntegration(installerID uuid.UUID) bool {
	return m.IsOwner() || m.UserID == installerID
}

// RequireIntegrationConfiguration guards browsing the provider account and choosing the target.
func (a Actor) RequireIntegrationConfiguration(installerID uuid.UUID) error {
	return require(a.ID == installerID, "only its installer may configure an integration")
}
