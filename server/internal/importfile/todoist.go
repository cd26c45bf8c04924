package importfile

import (
	"regexp"
	"strconv"
	"strings"
	"time"

	"tercet/server/internal/api"
)

var (
	todoistLabel    = regexp.MustCompile(`(?:^|\s)@(\S+)`)
	todoistPersonID = regexp.MustCompile(`\s*\(\d+\)$`)
)

// addTodoistRows imports sections, labels and priorities as tags, indented tasks as checklist
// entries of the top-level task above them, and notes as its comments.
func (r *Result) addTodoistRows(table *table, dates *dateParser) {
	r.Format = api.ImportFormatTodoist
	var section string
	var parent *Draft
	for _, record := range table.records {
		content := table.getCell(record, "content")
		switch strings.ToLower(table.getCell(record, "type")) {
		case "meta":
		case "section":
			section, parent = content, nil
		case "note":
			if parent == nil {
				r.SkipRow(record.row, content, api.ImportProblemCodeNoParent)
				continue
			}
			authorName := todoistPersonID.ReplaceAllString(table.getCell(record, "author"), "")
			parent.Comments = append(parent.Comments, api.ExportedComment{AuthorName: authorName, Text: content})
		default:
			draft := readTodoistTask(table, record, dates)
			if indent, _ := strconv.ParseFloat(table.getCell(record, "indent"), 64); indent > 1 && parent != nil {
				parent.addSubtask(draft)
				continue
			}
			draft.Tags = append(draft.Tags, section)
			parent = draft
			r.Drafts = append(r.Drafts, draft)
		}
	}
}

func readTodoistTask(table *table, record record, dates *dateParser) *Draft {
	content := table.getCell(record, "content")
	title := strings.TrimSpace(todoistLabel.ReplaceAllString(content, ""))
	draft := newTaskDraft(record.row, title, table.getCell(record, "description"))
	for _, match := range todoistLabel.FindAllStringSubmatch(content, -1) {
		draft.Tags = append(draft.Tags, match[1])
	}
	// In a CSV file 1 is the highest priority and 4 is the default.
	if priority, _ := strconv.ParseFloat(table.getCell(record, "priority"), 64); priority >= 1 && priority <= 3 {
		draft.Tags = append(draft.Tags, "p"+strconv.Itoa(int(priority)))
	}
	if name := todoistPersonID.ReplaceAllString(table.getCell(record, "responsible"), ""); name != "" {
		draft.Assignees = []api.ExportedPerson{{Name: name}}
	}

	location := dates.loadLocation(table.getCell(record, "timezone"))
	date, deadline := table.getCell(record, "date"), table.getCell(record, "deadline")
	if date == "" {
		date, deadline = deadline, ""
	}
	draft.appendToBody("Deadline", deadline)
	if rule, firstOccurrence := parseRepeatingDate(date, dates.now.In(location)); rule != nil {
		rule.TimeZone = new(location.String())
		draft.Recurrence = rule
		draft.setDueDate(firstOccurrence)
	} else {
		draft.setDueDate(dates.readDate(draft, "Due", date, location))
	}
	return draft
}

// loadLocation returns the named zone, or the user's when name is empty or unknown.
func (p *dateParser) loadLocation(name string) *time.Location {
	if p.locations[name] == nil {
		location, err := time.LoadLocation(name)
		if err != nil || name == "" || name == "Local" {
			location = p.now.Location()
		}
		p.locations[name] = location
	}
	return p.locations[name]
}
