package calendarsync

import (
	"time"

	"tercet/server/internal/integration/calendar"
)

type mergeResult struct {
	// imported are the fields that the item takes from the event.
	imported fieldSet
	// isItemOverwritten and isEventOverwritten name the loser, when both sides changed one field.
	isItemOverwritten  bool
	isEventOverwritten bool
}

// merge compares both sides with the last synced version, field by field, and makes event the new
// last synced version. A field that the item keeps then differs from it, and is pushed.
func (l *link) merge(itemFields calendar.Fields, itemUpdatedAt time.Time, event calendar.Event) (result mergeResult) {
	itemDigest := computeDigest(itemFields)
	eventDigest := computeDigest(event.Fields)
	limitedDigest := computeDigest(enforceItemLimits(event.Fields))

	for field := range fieldCount {
		if eventDigest[field] == l.EventDigest[field] {
			continue
		}
		isOwnWrite := eventDigest[field] == l.SentDigest[field]
		isItemChanged := itemDigest[field] != l.ItemDigest[field] || l.SentDigest[field] != ""
		switch {
		case isOwnWrite || limitedDigest[field] == itemDigest[field]:
		case !isItemChanged:
			result.imported[field] = true
		case event.UpdatedAt.After(itemUpdatedAt):
			result.imported[field], result.isItemOverwritten = true, true
		default:
			result.isEventOverwritten = true
		}
		l.ItemDigest[field] = limitedDigest[field]
	}
	l.EventDigest, l.SentDigest, l.UnmergedEvent = eventDigest, digest{}, nil
	return result
}
