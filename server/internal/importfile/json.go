package importfile

import (
	"bytes"
	"encoding/json"
	"errors"
	"time"

	"tercet/server/internal/api"
	"tercet/server/internal/validation"
)

// ExportVersion is the format version of Tercet's JSON export.
const ExportVersion = 1

// maxJSONValueCount bounds the memory of decoding, where each "{}," becomes a struct of about 100
// bytes. A real export of MaxSizeBytes has fewer values.
const maxJSONValueCount = 2_000_000

var errUnknownFormat = newFileError("import_unknown_format", "JSON file is neither a Trello board nor a Tercet export")

func parseJSON(text []byte) (*Result, error) {
	if text[0] == '[' {
		return nil, errUnknownFormat
	}
	if validation.HasEscapedNUL(text) {
		return nil, newFileError("import_malformed", "JSON file contains a NUL character")
	}
	if bytes.Count(text, []byte(",")) > maxJSONValueCount {
		return nil, newFileError("import_too_many_rows", "file has more than %d values", maxJSONValueCount)
	}

	// The empty structs count the rows without holding them.
	var outline struct {
		TercetExportVersion            int
		Cards, Items, QuickNotes, Tags []struct{}
	}
	if err := decodeJSON(text, &outline); err != nil {
		return nil, err
	}
	switch {
	case len(outline.Cards)+len(outline.Items)+len(outline.QuickNotes)+len(outline.Tags) > MaxRowCount:
		return nil, errTooManyRows
	case outline.TercetExportVersion > ExportVersion:
		return nil, newFileError("import_newer_version", "tercetExportVersion %d is newer than %d", outline.TercetExportVersion, ExportVersion)
	case outline.TercetExportVersion > 0:
		return parseTercetExport(text)
	case outline.Cards != nil:
		return parseTrelloBoard(text)
	default:
		return nil, errUnknownFormat
	}
}

func decodeJSON(text []byte, destination any) error {
	err := json.Unmarshal(text, destination)
	if syntaxError, isSyntaxError := errors.AsType[*json.SyntaxError](err); isSyntaxError {
		line := bytes.Count(text[:syntaxError.Offset], []byte("\n")) + 1
		return newFileError("import_malformed", "parse error on line %d: %v", line, err)
	}
	if err != nil {
		return newFileError("import_malformed", "%v", err)
	}
	return nil
}

func parseTercetExport(text []byte) (*Result, error) {
	var export api.ProjectExport
	if err := decodeJSON(text, &export); err != nil {
		return nil, err
	}
	result := &Result{Format: api.ImportFormatTercet, QuickNotes: export.QuickNotes}
	for _, tag := range export.Tags {
		result.Tags = append(result.Tags, api.ExportedTag{Name: collapseSpaces(tag.Name), Color: tag.Color})
	}
	for index, item := range export.Items {
		draft := &Draft{Row: index + 1, ExportedItem: item}
		if !draft.Type.Valid() {
			draft.AppendToBody(api.ImportProblemCodeUnreadableValue, "Type", string(draft.Type))
			draft.Type = api.ItemTypeTask
		}
		for _, date := range []*time.Time{draft.DueAt, draft.StartAt, draft.EndAt, draft.SeriesAnchor, draft.PostponedFrom} {
			if date != nil && draft.AllDay {
				*date = getCalendarDate(*date)
			}
		}
		result.Drafts = append(result.Drafts, draft)
	}
	return result, nil
}
