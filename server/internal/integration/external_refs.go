package integration

import (
	"fmt"

	"github.com/google/uuid"

	"tercet/server/internal/access"
	"tercet/server/internal/database"
)

// items.external_refs tells the app which targets an item is synced with.
const (
	hasExternalRef    = `external_refs @> jsonb_build_array(jsonb_build_object('integrationId', @integration ::text))`
	removeExternalRef = `
		UPDATE items SET version = @version, external_refs = jsonb_path_query_array(
			external_refs, @filter, jsonb_build_object('id', @integration ::text))
		WHERE project_id = @project AND ` + hasExternalRef
)

// AddExternalRefs records on the items that they are synced with the integration's target.
func (i Integration) AddExternalRefs(write *access.Write, itemIDs ...uuid.UUID) error {
	arguments := buildExternalRefArguments(write, i.ID, itemIDs)
	arguments["kind"], arguments["name"] = i.Kind, i.TargetName
	return updateExternalRefs(write, arguments, `
		UPDATE items SET version = @version, external_refs = external_refs || jsonb_build_object(
			'integrationId', @integration ::text, 'kind', @kind ::text, 'name', @name ::text)
		WHERE id = ANY(@items ::uuid[]) AND NOT `+hasExternalRef)
}

// RemoveExternalRefs is the reverse of AddExternalRefs.
func (i Integration) RemoveExternalRefs(write *access.Write, itemIDs ...uuid.UUID) error {
	return updateExternalRefs(write, buildExternalRefArguments(write, i.ID, itemIDs), removeExternalRef+" AND id = ANY(@items ::uuid[])")
}

func removeAllExternalRefs(write *access.Write, integrationID uuid.UUID) error {
	return updateExternalRefs(write, buildExternalRefArguments(write, integrationID, nil), removeExternalRef)
}

func buildExternalRefArguments(write *access.Write, integrationID uuid.UUID, itemIDs []uuid.UUID) map[string]any {
	return map[string]any{
		"project":     write.ProjectID,
		"version":     write.Version,
		"integration": integrationID.String(),
		"items":       database.UUIDArray(itemIDs),
		"filter":      `$[*] ? (@.integrationId != $id)`,
	}
}

func updateExternalRefs(write *access.Write, arguments map[string]any, statement string) error {
	if err := write.Tx.Exec(statement, arguments).Error; err != nil {
		return fmt.Errorf("update external references: %w", err)
	}
	return nil
}
