// Package filter implements saved filters and each user's default filter.
package filter

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/database"
	"tercet/server/internal/item"
	"tercet/server/internal/optional"
)

// Filter is a row of the filters table.
type Filter struct {
	ID             uuid.UUID
	SequenceNumber int64 `gorm:"->"`
	// ProjectID is nil for a personal filter across projects.
	ProjectID    *uuid.UUID
	OwnerID      uuid.UUID
	Scope        api.FilterScope
	Name         string
	Types        []api.ItemType     `gorm:"serializer:json"`
	Statuses     []api.ItemStatus   `gorm:"serializer:json"`
	TagIDs       database.UUIDArray `gorm:"column:tag_ids"`
	AssignedToMe bool
	CreatedAt    time.Time `gorm:"autoCreateTime:false"`

	// The remaining fields are filled by queryVisible, for its user.
	TagNames                database.TextArray `gorm:"->"`
	IsDefault               bool               `gorm:"->"`
	ProjectOwnerID          uuid.UUID          `gorm:"->"`
	CanManageProjectFilters bool               `gorm:"->"`
}

// queryVisible selects the personal filters of userID, and the project filters of their projects.
func queryVisible(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Table("filters").
		Select(`filters.*, projects.owner_id AS project_owner_id, memberships.can_manage_project_filters,
			default_filters.user_id IS NOT NULL AS is_default,
			ARRAY(SELECT name FROM tags WHERE id = ANY(filters.tag_ids) AND project_id = ANY(?)
				ORDER BY normalized_name) AS tag_names`, access.SelectProjectIDs(userID)).
		Joins("LEFT JOIN projects ON projects.id = filters.project_id").
		Joins("LEFT JOIN memberships ON memberships.project_id = filters.project_id AND memberships.user_id = ?", userID).
		Joins("LEFT JOIN default_filters ON default_filters.filter_id = filters.id AND default_filters.user_id = ?", userID).
		Where("(filters.project_id = ANY(?) OR (filters.project_id IS NULL AND filters.owner_id = ?))",
			access.SelectProjectIDs(userID), userID).
		Where("(filters.scope = 'project' OR filters.owner_id = ?)", userID)
}

func loadVisible(db *gorm.DB, userID, filterID uuid.UUID) (Filter, error) {
	var loaded Filter
	if err := queryVisible(db, userID).Where("filters.id = ?", filterID).Take(&loaded).Error; err != nil {
		return Filter{}, fmt.Errorf("load filter %s: %w", filterID, err)
	}
	return loaded, nil
}

// FindDefault returns the default filter of userID, and whether there is one.
func FindDefault(db *gorm.DB, userID uuid.UUID) (Filter, bool, error) {
	var found Filter
	result := queryVisible(database.CachePlans(db), userID).Where("default_filters.user_id IS NOT NULL").Find(&found)
	if result.Error != nil {
		return Filter{}, false, fmt.Errorf("load default filter of user %s: %w", userID, result.Error)
	}
	return found, result.RowsAffected > 0, nil
}

// ToAPI converts a filter that was loaded for userID.
func (f Filter) ToAPI(userID uuid.UUID) api.Filter {
	member := access.Member{UserID: userID, OwnerID: f.ProjectOwnerID, CanManageProjectFilters: f.CanManageProjectFilters}
	return api.Filter{
		ID:           f.ID,
		ProjectID:    optional.ToNullable(f.ProjectID),
		OwnerID:      f.OwnerID,
		Scope:        f.Scope,
		Name:         f.Name,
		Types:        f.Types,
		Statuses:     f.Statuses,
		TagIds:       f.TagIDs,
		TagNames:     optional.ToList(f.TagNames),
		AssignedToMe: f.AssignedToMe,
		IsDefault:    f.IsDefault,
		CanEdit:      f.Scope == api.FilterScopePersonal || member.Permissions().CanManageProjectFilters,
		CreatedAt:    f.CreatedAt,
	}
}

// BuildCriteria returns the filter's criteria across all projects of userID.
func (f Filter) BuildCriteria(db *gorm.DB, userID uuid.UUID) (item.Criteria, error) {
	tagIDs, err := expandTagsByName(db, userID, f.TagIDs)
	criteria := item.Criteria{Types: f.Types, Statuses: f.Statuses, TagIDs: tagIDs}
	if f.AssignedToMe {
		criteria.AssigneeID = &userID
	}
	return criteria, err
}

// expandTagsByName adds the equally named tags of the user's other projects. It keeps the IDs of
// deleted tags, since an empty result would select every item.
func expandTagsByName(db *gorm.DB, userID uuid.UUID, tagIDs []uuid.UUID) ([]uuid.UUID, error) {
	if len(tagIDs) == 0 {
		return nil, nil
	}
	projectIDs := access.SelectProjectIDs(userID)
	var equallyNamedIDs []uuid.UUID
	err := db.Raw(`
		SELECT id FROM tags WHERE project_id = ANY(?) AND normalized_name IN (
			SELECT normalized_name FROM tags WHERE id = ANY(?) AND project_id = ANY(?))`,
		projectIDs, database.UUIDArray(tagIDs), projectIDs).Scan(&equallyNamedIDs).Error
	if err != nil {
		return nil, fmt.Errorf("match tags by name: %w", err)
	}
	return append(equallyNamedIDs, tagIDs...), nil
}
