package importer

import (
	"fmt"
	"regexp"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tercet/server/internal/api"
	"tercet/server/internal/importfile"
	"tercet/server/internal/tag"
)

// maxUndeclaredTagCount keeps a column of unique values from flooding a project with tags. The tags
// that an export declares count as rows instead.
const maxUndeclaredTagCount = 200

var (
	hexColor = regexp.MustCompile(`^#[0-9A-Fa-f]{6}$`)
	// newTagColors are assigned in turn to tags whose file gives no color.
	newTagColors = []string{tag.DefaultColor, "#F4C724", "#C3B5FF", "#5FD3A2", "#FFA45C", "#8CC8FF", "#F5A3D7", "#FF9A94"}
)

// tagIndex resolves tag names to a project's tags, and plans the missing ones.
type tagIndex struct {
	idsByNormalizedName map[string]uuid.UUID
	colorsByName        map[string]string
	created             []api.Tag
}

func loadTagIndex(db *gorm.DB, projectID uuid.UUID, declaredTags []api.ExportedTag) (*tagIndex, error) {
	var tags []api.Tag
	if err := db.Where("project_id = ?", projectID).Find(&tags).Error; err != nil {
		return nil, fmt.Errorf("load tags of project %s: %w", projectID, err)
	}
	index := &tagIndex{idsByNormalizedName: map[string]uuid.UUID{}, colorsByName: map[string]string{}}
	for _, declared := range declaredTags {
		index.colorsByName[declared.Name] = declared.Color
	}
	for _, existing := range tags {
		index.idsByNormalizedName[tag.NormalizeName(existing.Name)] = existing.ID
	}
	return index, nil
}

// resolveID returns the ID of the tag with name, and plans that tag if the project lacks it.
func (i *tagIndex) resolveID(name string) (tagID uuid.UUID, isRetained bool) {
	normalizedName := tag.NormalizeName(name)
	if tagID, exists := i.idsByNormalizedName[normalizedName]; exists {
		return tagID, true
	}
	isValidName := strings.TrimSpace(name) != "" && utf8.RuneCountInString(name) <= importfile.MaxTagLength
	if !isValidName || len(i.created) == len(i.colorsByName)+maxUndeclaredTagCount {
		return uuid.Nil, false
	}

	created := api.Tag{ID: uuid.New(), Name: name, Color: i.colorsByName[name]}
	if !hexColor.MatchString(created.Color) {
		created.Color = newTagColors[len(i.idsByNormalizedName)%len(newTagColors)]
	}
	i.idsByNormalizedName[normalizedName] = created.ID
	i.created = append(i.created, created)
	return created.ID, true
}
