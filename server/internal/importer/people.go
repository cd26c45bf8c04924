package importer

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tercet/server/internal/api"
	"tercet/server/internal/tag"
)

// personIndex holds the IDs of a project's members, by normalized email and by normalized name.
type personIndex map[string][]uuid.UUID

func loadPersonIndex(db *gorm.DB, projectID uuid.UUID) (personIndex, error) {
	var members []struct {
		ID                 uuid.UUID
		Email, DisplayName string
	}
	err := db.Raw(`
		SELECT users.id, users.email, users.display_name FROM memberships JOIN users ON users.id = user_id
		WHERE project_id = ? AND status = 'active'`, projectID).Scan(&members).Error
	if err != nil {
		return nil, fmt.Errorf("load members of project %s: %w", projectID, err)
	}
	index := personIndex{}
	for _, member := range members {
		email, name := tag.NormalizeName(member.Email), tag.NormalizeName(member.DisplayName)
		index[email] = append(index[email], member.ID)
		if name != email {
			index[name] = append(index[name], member.ID)
		}
	}
	return index, nil
}

// findUserID matches by email, or else by a name that exactly one member has.
func (i personIndex) findUserID(person api.ExportedPerson) (userID uuid.UUID, isMember bool) {
	for _, key := range []string{person.Email, person.Name} {
		if userIDs := i[tag.NormalizeName(key)]; len(userIDs) == 1 {
			return userIDs[0], true
		}
	}
	return uuid.Nil, false
}
