package calendarsync

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"tercet/server/internal/access"
	"tercet/server/internal/database"
)

// updateExternalRefs makes exactly the linked items name this calendar, which the app shows before
// it deletes one.
func (r *syncRun) updateExternalRefs(ctx context.Context) error {
	var outdated []struct {
		ItemID   uuid.UUID
		IsLinked bool
	}
	err := r.session.Transact(ctx, func(tx *database.Tx, installer access.Member) error {
		isLinked := "(state = 'linked' AND items.type = 'event' AND ?)"
		return r.selectLinks(tx.DB).Joins("JOIN items ON items.id = item_id").
			Select("item_id, "+isLinked+" AS is_linked", installer.VisibleItem()).
			Where(isLinked+" <> (external_refs @> jsonb_build_array(jsonb_build_object('integrationId', ?::text)))",
				installer.VisibleItem(), r.session.ID.String()).
			Scan(&outdated).Error
	})
	if err != nil {
		return fmt.Errorf("list outdated external references: %w", err)
	}

	for batch := range slices.Chunk(outdated, batchSize) {
		idsByIsLinked := map[bool][]uuid.UUID{}
		for _, row := range batch {
			idsByIsLinked[row.IsLinked] = append(idsByIsLinked[row.IsLinked], row.ItemID)
		}
		err := r.session.Write(ctx, func(write *access.Write) error {
			return r.writeExternalRefs(write, idsByIsLinked[true], idsByIsLinked[false])
		})
		if err != nil {
			return err
		}
	}
	return nil
}

func (r *syncRun) writeExternalRefs(write *access.Write, linkedIDs, unlinkedIDs []uuid.UUID) error {
	// The items' new version holds nothing to push, so links that were up to date stay so.
	err := write.Tx.Exec(`
		UPDATE calendar_links SET item_version = ?
		WHERE item_id IN ? AND kind = ? AND calendar_key = ?
			AND item_version = (SELECT version FROM items WHERE items.id = item_id)`,
		write.Version, slices.Concat(linkedIDs, unlinkedIDs), r.session.Kind, r.calendarKey).Error
	if err != nil {
		return fmt.Errorf("advance link versions: %w", err)
	}
	if err := r.session.AddExternalRefs(write, linkedIDs...); err != nil {
		return err
	}
	return r.session.RemoveExternalRefs(write, unlinkedIDs...)
}
