package exporter

import (
	"encoding/csv"
	"io"
	"strings"
	"time"

	"tercet/server/internal/api"
	"tercet/server/internal/optional"
)

// byteOrderMark makes Excel read the file as UTF-8.
const byteOrderMark = "\uFEFF"

var csvHeader = []string{"Title", "Type", "Status", "Due", "Start", "End", "Assignees", "Tags", "Notes", "Checklist"}

// WriteCSV writes one row for each item, with times in the member's zone.
func (e *Export) WriteCSV(writer io.Writer) error {
	if _, err := io.WriteString(writer, byteOrderMark); err != nil {
		return err
	}
	csvWriter := csv.NewWriter(writer)
	csvWriter.UseCRLF = true
	if err := csvWriter.Write(csvHeader); err != nil {
		return err
	}
	err := e.visitItems(func(exported api.ExportedItem) error {
		return csvWriter.Write(optional.MapList(e.formatCells(exported), escapeFormula))
	})
	if err != nil {
		return err
	}
	csvWriter.Flush()
	return csvWriter.Error()
}

func (e *Export) formatCells(exported api.ExportedItem) []string {
	formatDate := func(date *time.Time) string {
		switch {
		case date == nil:
			return ""
		case exported.AllDay:
			return date.UTC().Format(time.DateOnly)
		default:
			return date.In(e.now.Location()).Format("2006-01-02 15:04")
		}
	}
	status := "Open"
	if exported.IsDone {
		status = "Done"
	}
	names := optional.MapList(exported.Assignees, func(person api.ExportedPerson) string { return person.Name })
	checklist := optional.MapList(exported.Checklist, func(entry api.ExportedChecklistEntry) string {
		if entry.Done {
			return "[x] " + entry.Text
		}
		return "[ ] " + entry.Text
	})
	return []string{
		exported.Title, string(exported.Type), status,
		formatDate(exported.DueAt), formatDate(exported.StartAt), formatDate(exported.EndAt),
		strings.Join(names, ", "), strings.Join(exported.Tags, ", "), exported.Body, strings.Join(checklist, "\n"),
	}
}

// escapeFormula prefixes a cell that a spreadsheet would evaluate, so that it stays text.
func escapeFormula(cell string) string {
	if strings.IndexAny(strings.TrimSpace(cell), "=+-@") == 0 {
		return "'" + cell
	}
	return cell
}
