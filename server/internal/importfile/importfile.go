// Package importfile reads the export files of Todoist, Asana, Trello, spreadsheets and Tercet
// into item drafts. It does not touch the database.
package importfile

import (
	"bytes"
	"encoding/json"
	"fmt"
	"time"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"tercet/server/internal/api"
)

const (
	// MaxSizeBytes is the size limit of a file.
	MaxSizeBytes = 20 << 20
	// MaxRowCount is the limit on data rows, cards or items in a file.
	MaxRowCount = 20_000
	// maxChildCount is the limit on comments and reminders. It bounds how long an import holds the
	// project lock.
	maxChildCount = 100_000
)

// Options holds what a file does not say about itself.
type Options struct {
	// Now resolves relative dates. Its location is the zone of times that have no offset.
	Now time.Time
	// DateOrder is empty when the user has not chosen one.
	DateOrder api.DateOrder
}

// Result is the content of a file.
type Result struct {
	Format     api.ImportFormat
	Drafts     []*Draft
	QuickNotes []api.ExportedQuickNote
	// SkippedRows lists the rows that have no draft.
	SkippedRows []api.ImportProblem
	// Tags lists the tags that the file declares, whether or not anything uses them.
	Tags []api.ExportedTag
	// AmbiguousDate is set when the drafts' dates are a guess until Options.DateOrder is given.
	AmbiguousDate string
}

// FileError reports a file that cannot be read at all.
type FileError struct {
	Code   string
	Detail string
}

func (e *FileError) Error() string { return e.Detail }

func newFileError(code, format string, arguments ...any) *FileError {
	return &FileError{Code: code, Detail: fmt.Sprintf(format, arguments...)}
}

var errTooManyRows = newFileError("import_too_many_rows", "file has more than %d rows", MaxRowCount)

// Parse reads content in whichever supported format it has. Every error is a *FileError.
func Parse(content []byte, options Options) (*Result, error) {
	decoder := transform.Chain(unicode.BOMOverride(transform.Nop), encoding.UTF8Validator)
	text, _, err := transform.Bytes(decoder, content)
	if err != nil || bytes.ContainsRune(text, 0) {
		return nil, newFileError("import_not_utf8", "file is not UTF-8 text; save it as CSV UTF-8")
	}

	var result *Result
	switch trimmed := bytes.TrimSpace(text); {
	case len(trimmed) == 0:
		return nil, newFileError("import_empty", "file is empty")
	// A spreadsheet can start with a title such as "[Draft] Plan".
	case trimmed[0] == '{' || (trimmed[0] == '[' && json.Valid(trimmed)):
		result, err = parseJSON(trimmed)
	default:
		result, err = parseCSV(string(text), options)
	}
	if err != nil {
		return nil, err
	}
	if result.countChildren() > maxChildCount {
		return nil, newFileError("import_too_many_rows", "file has more than %d comments and reminders", maxChildCount)
	}
	result.applyLimits()
	return result, nil
}

// SkipRow records that a row is not imported.
func (r *Result) SkipRow(row int, title string, code api.ImportProblemCode) {
	r.SkippedRows = append(r.SkippedRows, newProblem(row, title, code, ""))
}

func (r *Result) countChildren() (childCount int) {
	for _, draft := range r.Drafts {
		childCount += len(draft.Comments) + len(draft.Reminders)
	}
	return childCount
}
