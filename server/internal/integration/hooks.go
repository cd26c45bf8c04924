package integration

import (
	"gorm.io/gorm"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/lifecycle"
)

func registerHooks(hooks *lifecycle.Hooks) {
	hooks.MemberRemoved = append(hooks.MemberRemoved, disconnectRemovedMember)
	hooks.PermissionsChanged = append(hooks.PermissionsChanged, disconnectForbiddenKinds)
	hooks.RemovalPreview = append(hooks.RemovalPreview, countMemberIntegrations)
	hooks.ItemAccessChanged = append(hooks.ItemAccessChanged, func(write *access.Write) error {
		return RequestProjectSync(write, access.AllProviders...)
	})
}

func disconnectRemovedMember(write *access.Write, removal lifecycle.MemberRemoval) error {
	return deleteIntegrations(write, selectInstalledBy(write.Tx.DB, access.Member{ProjectID: write.ProjectID, UserID: removal.UserID}))
}

func disconnectForbiddenKinds(write *access.Write, member access.Member) error {
	var forbiddenKinds []api.IntegrationProvider
	for _, kind := range access.AllProviders {
		if member.RequireIntegrationInstall(kind) != nil {
			forbiddenKinds = append(forbiddenKinds, kind)
		}
	}
	if err := deleteIntegrations(write, selectInstalledBy(write.Tx.DB, member).Where("kind IN ?", forbiddenKinds)); err != nil {
		return err
	}
	// The overview says which providers the member may install.
	return write.MarkChanged(api.ProjectResourceIntegrations)
}

func countMemberIntegrations(db *gorm.DB, _, member access.Member, preview *api.RemovalPreview) error {
	var count int64
	err := selectInstalledBy(db, member).Count(&count).Error
	preview.IntegrationCount = int(count)
	return err
}
