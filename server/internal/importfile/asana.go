package importfile

import (
	"cmp"
	"slices"

	"tercet/server/internal/api"
)

// asanaColumns lists the columns that are mapped to a field or hold only Asana's bookkeeping.
// Any other column, such as a custom field, is appended to the body.
var asanaColumns = []string{
	"taskid", "createdat", "completedat", "lastmodified", "name", "sectioncolumn", "assignee",
	"assigneeemail", "duedate", "tags", "notes", "projects", "parenttask",
}

// addAsanaRows imports sections as tags, and subtasks as checklist entries of their top-level task.
func (r *Result) addAsanaRows(table *table, dates *dateParser) {
	r.Format = api.ImportFormatAsana
	drafts := make([]*Draft, len(table.records))
	indexesByTitle := map[string][]int{}
	for index, record := range table.records {
		drafts[index] = readAsanaTask(table, record, dates)
		indexesByTitle[drafts[index].Title] = append(indexesByTitle[drafts[index].Title], index)
	}

	parentIndexes := map[int]int{}
	for index, record := range table.records {
		parentTitle := table.getCell(record, "parenttask")
		if candidates := indexesByTitle[parentTitle]; parentTitle != "" && len(candidates) > 0 {
			// Parents are given by name. Among namesakes the nearest above is taken, else the first.
			position, _ := slices.BinarySearch(candidates, index)
			parentIndexes[index] = candidates[max(position-1, 0)]
		} else {
			drafts[index].appendToBody("Parent task", parentTitle)
		}
	}

	for index, draft := range drafts {
		if rootIndex := findRootIndex(parentIndexes, index); rootIndex != index {
			drafts[rootIndex].addSubtask(draft)
		} else {
			r.Drafts = append(r.Drafts, draft)
		}
	}
}

// findRootIndex follows parentIndexes to a top-level task. It returns index itself for a cycle.
func findRootIndex(parentIndexes map[int]int, index int) int {
	const maxDepth = 20
	rootIndex := index
	for range maxDepth {
		parentIndex, hasParent := parentIndexes[rootIndex]
		if !hasParent {
			return rootIndex
		}
		rootIndex = parentIndex
	}
	return index
}

func readAsanaTask(table *table, record record, dates *dateParser) *Draft {
	location := dates.now.Location()
	draft := newTaskDraft(record.row, table.getCell(record, "name"), table.getCell(record, "notes"))
	draft.setDueDate(dates.readDate(draft, "Due", table.getCell(record, "duedate"), location))

	completedAt := table.getCell(record, "completedat")
	draft.IsDone = completedAt != ""
	if date, isValid := dates.parseDate(completedAt, location); isValid {
		const noonMinute = 12 * 60
		draft.DoneAt = date.getInstant(noonMinute, location)
	}

	draft.Tags = splitList(table.getCell(record, "tags"))
	if section := table.getCell(record, "sectioncolumn"); section != "Untitled section" {
		draft.Tags = append(draft.Tags, section)
	}
	email := table.getCell(record, "assigneeemail")
	if name := cmp.Or(table.getCell(record, "assignee"), email); name != "" {
		draft.Assignees = []api.ExportedPerson{{Name: name, Email: email}}
	}
	for index, cell := range record.cells {
		if !slices.Contains(asanaColumns, table.columns[index]) {
			draft.appendToBody(table.headings[index], cell)
		}
	}
	return draft
}
