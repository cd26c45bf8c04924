package member

import (
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/apperror"
	"tercet/server/internal/database"
)

// AnnounceNameChange makes the members of each of the user's projects refetch what shows the name.
// It locks those projects, so call it before updating the users row.
func (s *Service) AnnounceNameChange(tx *database.Tx, userID uuid.UUID) error {
	return s.writeUserProjects(tx, userID, func(write *access.Write) error {
		return write.MarkChanged(api.ProjectResourceMembers, api.ProjectResourceProject, api.ProjectResourceQuickNotes)
	})
}

// writeUserProjects locks every project of the user in ID order, deleted ones included, and runs
// operation on each.
func (s *Service) writeUserProjects(tx *database.Tx, userID uuid.UUID, operation func(write *access.Write) error) error {
	var projectIDs []uuid.UUID
	err := tx.Table("memberships").Where("user_id = ? AND status = 'active'", userID).Order("project_id").Pluck("project_id", &projectIDs).Error
	if err != nil {
		return fmt.Errorf("list projects of user %s: %w", userID, err)
	}
	for _, projectID := range projectIDs {
		write, err := s.platform.Locker.Lock(tx, projectID)
		if err == nil {
			write.Member, err = access.LoadMemberIncludingDeleted(tx.DB, projectID, userID)
		}
		if apperror.HasStatus(err, http.StatusNotFound) {
			// The project was purged, or the user removed, since it was listed.
			continue
		}
		if err != nil {
			return err
		}
		if err := operation(write); err != nil {
			return err
		}
	}
	return nil
}
