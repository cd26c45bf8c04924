package comment

import (
	"fmt"

	"github.com/google/uuid"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/database"
	"tercet/server/internal/item"
	"tercet/server/internal/optional"
)

// resolveMentions returns the userIDs that see the item, and the others, who are skipped so that a
// comment written offline survives a change of access.
func resolveMentions(
	write *access.Write, itemID uuid.UUID, userIDs []uuid.UUID,
) (mentions []api.Mention, skippedIDs []uuid.UUID, err error) {
	if len(userIDs) == 0 {
		return nil, nil, nil
	}
	if _, err := item.FindRemovedMemberIDs(write, "mentionIds", userIDs); err != nil {
		return nil, nil, err
	}
	err = write.Tx.Raw(`
		SELECT users.id, users.display_name FROM users, items
		WHERE users.id = ANY(?) AND items.id = ? AND `+access.BuildItemVisibilitySQL("users.id")+`
		ORDER BY users.display_name, users.id`,
		database.UUIDArray(userIDs), itemID).Scan(&mentions).Error
	if err != nil {
		return nil, nil, fmt.Errorf("load mentioned users: %w", err)
	}
	return mentions, item.SubtractIDs(userIDs, listMentionIDs(mentions)...), nil
}

func listMentionIDs(mentions []api.Mention) []uuid.UUID {
	return optional.MapList(mentions, func(mention api.Mention) uuid.UUID { return mention.ID })
}
