package importfile

import (
	"cmp"
	"encoding/csv"
	"errors"
	"io"
	"regexp"
	"slices"
	"strings"
)

// maxHeaderIndex bounds the search for a header below a title or other preamble.
const maxHeaderIndex = 20

// maxColumnCount bounds the cost of looking a column up by name, which is paid for every row.
const maxColumnCount = 1000

// maxCellCount bounds the memory of reading, where each delimiter costs about 40 bytes.
const maxCellCount = 5_000_000

var (
	delimiters       = []rune{',', ';', '\t', '|'}
	newlineReplacer  = strings.NewReplacer("\r\n", "\n", "\r", "\n")
	columnSeparators = regexp.MustCompile(`[^\p{L}\p{N}]+`)
	// escapedFormula matches a cell whose apostrophe only stops a spreadsheet from evaluating it.
	escapedFormula = regexp.MustCompile(`^'[=+\-@]`)
)

type record struct {
	row int
	// cells omits the trailing empty cells, which width includes.
	cells []string
	width int
}

// table is a CSV file below its header.
type table struct {
	// headings holds the header's cells as written, and columns their normalized names.
	headings []string
	columns  []string
	records  []record
}

// normalizeColumn makes "Due Date", "due_date" and "DueDate" equal.
func normalizeColumn(heading string) string {
	return columnSeparators.ReplaceAllString(strings.ToLower(heading), "")
}

func (t *table) hasColumns(columns ...string) bool {
	return !slices.ContainsFunc(columns, func(column string) bool { return !slices.Contains(t.columns, column) })
}

// getCell returns the cell of the named column, or "" if the table or the record lacks it.
func (t *table) getCell(record record, column string) string {
	return record.getCell(slices.Index(t.columns, column))
}

func (r record) getCell(index int) string {
	if index < 0 || index >= len(r.cells) {
		return ""
	}
	return r.cells[index]
}

// readTable reads text with the delimiter under which its header has the most known columns, and
// among those the most cells.
func readTable(text string) (*table, error) {
	text = newlineReplacer.Replace(text)
	var delimiter rune
	var header record
	var headerIndex, headerColumnCount int
	for _, candidate := range delimiters {
		if strings.Count(text, string(candidate)) > maxCellCount {
			return nil, newFileError("import_too_many_rows", "file has more than %d cells", maxCellCount)
		}
		records, _ := readRecords(text, candidate, true, maxHeaderIndex)
		index, columnCount := findHeader(records)
		if columnCount > 0 && cmp.Or(columnCount-headerColumnCount, records[index].width-header.width) > 0 {
			delimiter, header, headerIndex, headerColumnCount = candidate, records[index], index, columnCount
		}
	}
	if headerColumnCount == 0 {
		return nil, newFileError("import_no_title_column", "no header row has a title column (%s)", strings.Join(fieldColumns[fieldTitle], ", "))
	}

	// Lazy quoting accepts 5" in an unquoted cell, but also lets an unclosed quote absorb the
	// following rows, so it is used only for the first.
	maxRecordCount := headerIndex + 1 + MaxRowCount
	records, err := readRecords(text, delimiter, false, maxRecordCount+1)
	if errors.Is(err, csv.ErrBareQuote) {
		records, err = readRecords(text, delimiter, true, maxRecordCount+1)
	}
	if err != nil {
		return nil, newFileError("import_malformed", "%v", err)
	}
	if len(records) > maxRecordCount {
		return nil, errTooManyRows
	}

	if len(header.cells) > maxColumnCount {
		return nil, newFileError("import_malformed", "header has more than %d columns", maxColumnCount)
	}

	// The last columns can have values but no heading.
	result := &table{headings: make([]string, min(header.width, maxColumnCount))}
	copy(result.headings, header.cells)
	for _, heading := range result.headings {
		result.columns = append(result.columns, normalizeColumn(heading))
	}
	result.records = slices.DeleteFunc(records[headerIndex+1:], func(record record) bool {
		return slices.Equal(record.cells, header.cells)
	})
	return result, nil
}

// findHeader returns the index of the header and its number of known columns, which is 0 if no
// record has a title column. A row such as "Name,Spring Fair" yields to a wider header below it.
func findHeader(records []record) (headerIndex, knownColumnCount int) {
	for index, record := range records {
		hasTitle, knownCount := false, 0
		for _, cell := range record.cells {
			if field, isKnown := columnFields[normalizeColumn(cell)]; isKnown {
				hasTitle = hasTitle || field == fieldTitle
				knownCount++
			}
		}
		if hasTitle && (knownCount > 1 || len(record.cells) > 2) {
			return index, knownCount
		}
		if hasTitle && knownColumnCount == 0 {
			headerIndex, knownColumnCount = index, knownCount
		}
	}
	return headerIndex, knownColumnCount
}

// readRecords returns up to maxCount non-empty records, trimmed and without trailing empty cells.
func readRecords(text string, delimiter rune, hasLazyQuotes bool, maxCount int) ([]record, error) {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = delimiter
	reader.LazyQuotes = hasLazyQuotes
	reader.FieldsPerRecord = -1
	reader.TrimLeadingSpace = delimiter != '\t'

	var records []record
	embeddedNewlineCount := 0
	for len(records) < maxCount {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return records, err
		}
		line, _ := reader.FieldPos(0)
		row, cellCount := line-embeddedNewlineCount, 0
		for index, cell := range cells {
			embeddedNewlineCount += strings.Count(cell, "\n")
			cell = strings.TrimSpace(cell)
			if escapedFormula.MatchString(cell) {
				cell = cell[1:]
			}
			if cell != "" {
				cellCount = index + 1
			}
			cells[index] = cell
		}
		if cellCount > 0 {
			records = append(records, record{row: row, cells: cells[:cellCount], width: len(cells)})
		}
	}
	return records, nil
}
