package importfile

import (
	"slices"

	"tercet/server/internal/api"
)

func parseCSV(text string, options Options) (*Result, error) {
	table, err := readTable(text)
	if err != nil {
		return nil, err
	}

	dates := newDateParser(options.Now, options.DateOrder)
	result := convertTable(table, dates)
	if options.DateOrder != "" || dates.ambiguousDate == "" {
		return result, nil
	}
	if order, isKnown := dates.inferOrder(); isKnown {
		return convertTable(table, newDateParser(options.Now, order)), nil
	}
	result.AmbiguousDate = dates.ambiguousDate
	return result, nil
}

func convertTable(source *table, dates *dateParser) *Result {
	result := &Result{}
	// A record wider than the header has an unquoted delimiter, so its cells are misaligned.
	aligned := *source
	aligned.records = slices.DeleteFunc(slices.Clone(source.records), func(record record) bool {
		isMisaligned := len(record.cells) > len(source.columns)
		if isMisaligned {
			result.SkipRow(record.row, record.cells[0], api.ImportProblemCodeExtraCells)
		}
		return isMisaligned
	})

	switch {
	case source.hasColumns("type", "content", "indent"):
		result.addTodoistRows(&aligned, dates)
	case source.hasColumns("taskid", "name", "completedat"):
		result.addAsanaRows(&aligned, dates)
	default:
		result.addSpreadsheetRows(&aligned, dates)
	}
	return result
}
