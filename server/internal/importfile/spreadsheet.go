package importfile

import (
	"regexp"
	"slices"
	"strings"

	"tercet/server/internal/api"
)

type field int

const (
	fieldTitle field = iota
	fieldBody
	fieldType
	fieldStatus
	fieldDue
	fieldDueTime
	fieldStart
	fieldStartTime
	fieldEnd
	fieldEndTime
	fieldAssignees
	fieldTags
	fieldChecklist
	fieldCount
)

// fieldColumns lists the normalized column names of each field, the preferred one first.
var fieldColumns = [fieldCount][]string{
	fieldTitle:     {"title", "task", "taskname", "tasktitle", "subject", "summary", "todo", "item", "event", "name", "content"},
	fieldBody:      {"description", "notes", "note", "body", "details"},
	fieldType:      {"type"},
	fieldStatus:    {"status", "done", "completed", "complete"},
	fieldDue:       {"due", "duedate", "dueat", "dueon", "deadline", "date"},
	fieldDueTime:   {"duetime", "time"},
	fieldStart:     {"start", "startdate", "startat", "starts"},
	fieldStartTime: {"starttime"},
	fieldEnd:       {"end", "enddate", "endat", "ends"},
	fieldEndTime:   {"endtime"},
	fieldAssignees: {"assignees", "assignee", "assignedto", "owner", "responsible", "who"},
	fieldTags:      {"tags", "tag", "labels", "label", "category"},
	fieldChecklist: {"checklist"},
}

var columnFields = func() map[string]field {
	fields := map[string]field{}
	for index, columns := range fieldColumns {
		for _, column := range columns {
			fields[column] = field(index)
		}
	}
	return fields
}()

var (
	doneStatuses  = []string{"done", "completed", "complete", "closed", "finished", "read", "yes", "y", "true", "x", "1", "✓", "✔"}
	openStatuses  = []string{"", "open", "to do", "todo", "not started", "unread", "no", "n", "false", "0"}
	checklistMark = regexp.MustCompile(`^\[[xX ]\]`)
)

// spreadsheetRow holds a record's cells by field.
type spreadsheetRow [fieldCount]string

func (r *Result) addSpreadsheetRows(table *table, dates *dateParser) {
	r.Format = api.ImportFormatSpreadsheet
	var columnIndexes [fieldCount]int
	for field, columns := range fieldColumns {
		columnIndexes[field] = -1
		if index := slices.IndexFunc(columns, func(column string) bool { return table.hasColumns(column) }); index >= 0 {
			columnIndexes[field] = slices.Index(table.columns, columns[index])
		}
	}

	for _, record := range table.records {
		var row spreadsheetRow
		for field, index := range columnIndexes {
			row[field] = record.getCell(index)
		}
		row.trimZeroClocks(columnIndexes)
		draft := newTaskDraft(record.row, row[fieldTitle], row[fieldBody])
		draft.Tags = splitList(row[fieldTags])
		draft.Assignees = parsePeople(row[fieldAssignees])
		draft.Checklist = parseChecklist(row[fieldChecklist])
		draft.setSpreadsheetStatus(row[fieldStatus])
		draft.setSpreadsheetDates(row, dates)
		draft.setSpreadsheetType(row[fieldType])
		for index, cell := range record.cells {
			if !slices.Contains(columnIndexes[:], index) {
				draft.appendToBody(table.headings[index], cell)
			}
		}
		r.Drafts = append(r.Drafts, draft)
	}
}

func (d *Draft) setSpreadsheetStatus(text string) {
	status := collapseSpaces(strings.ToLower(text))
	d.IsDone = slices.Contains(doneStatuses, status)
	if !d.IsDone && !slices.Contains(openStatuses, status) {
		d.AppendToBody(api.ImportProblemCodeUnreadableValue, "Status", text)
	}
}

// setSpreadsheetType applies the type cell. Without one, a row with a start and no due date is an event.
func (d *Draft) setSpreadsheetType(text string) {
	if itemType := api.ItemType(strings.ToLower(text)); itemType.Valid() {
		d.Type = itemType
		return
	}
	d.appendToBody("Type", text)
	if d.StartAt != nil && d.DueAt == nil {
		d.Type = api.ItemTypeEvent
	}
}

func splitList(text string) []string {
	return strings.FieldsFunc(text, func(character rune) bool { return strings.ContainsRune(",;\n", character) })
}

func parsePeople(text string) []api.ExportedPerson {
	var people []api.ExportedPerson
	for _, name := range splitList(text) {
		if name = collapseSpaces(name); name != "" {
			people = append(people, api.ExportedPerson{Name: name})
		}
	}
	return people
}

// parseChecklist reads one entry a line, each optionally marked "[x]" or "[ ]".
func parseChecklist(text string) []api.ExportedChecklistEntry {
	var checklist []api.ExportedChecklistEntry
	for line := range strings.Lines(text) {
		mark := checklistMark.FindString(line)
		checklist = append(checklist, api.ExportedChecklistEntry{Text: strings.TrimPrefix(line, mark), Done: strings.EqualFold(mark, "[x]")})
	}
	return checklist
}
