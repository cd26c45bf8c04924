package importfile_test

import (
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
	"tercet/server/internal/importfile"
)

// options places the importing user on Wednesday 10 March 2027, one hour east of UTC.
var options = importfile.Options{Now: time.Date(2027, time.March, 10, 12, 0, 0, 0, time.FixedZone("CET", 3600))}

func readFixture(t testing.TB, fileName string) string {
	t.Helper()
	content, err := os.ReadFile(filepath.Join("testdata", fileName))
	require.NoError(t, err)
	return string(content)
}

func parseText(t *testing.T, text string) *importfile.Result {
	t.Helper()
	result, err := importfile.Parse([]byte(text), options)
	require.NoError(t, err)
	return result
}

func listItems(result *importfile.Result) []api.ExportedItem {
	var items []api.ExportedItem
	for _, draft := range result.Drafts {
		items = append(items, draft.ExportedItem)
	}
	return items
}

func formatUTC(date *time.Time) string {
	return date.UTC().Format(time.RFC3339)
}

func TestUnreadableFileNamesItsCause(t *testing.T) {
	cases := map[string]struct{ content, expectedCode string }{
		"blank":             {" \n", "import_empty"},
		"Windows-1252":      {"Title\nCaf\xe9\n", "import_not_utf8"},
		"NUL byte":          {"Title\na\x00b\n", "import_not_utf8"},
		"no title column":   {"Price,Colour\n1,red\n", "import_no_title_column"},
		"unclosed quote":    {"Title\n\"First\nSecond\n", "import_malformed"},
		"truncated JSON":    {`{"cards": [`, "import_malformed"},
		"escaped NUL":       {`{"cards": [{"name": "a\u0000"}]}`, "import_malformed"},
		"other JSON":        {`{"todos": []}`, "import_unknown_format"},
		"newer export":      {`{"tercetExportVersion": 2}`, "import_newer_version"},
		"too many rows":     {"Title\n" + strings.Repeat("a\n", importfile.MaxRowCount+1), "import_too_many_rows"},
		"too many columns":  {"Title" + strings.Repeat(",a", 1000), "import_malformed"},
		"too many comments": {`{"tercetExportVersion": 1, "items": [{"comments": [` + strings.Repeat("{},", 100_000) + "{}]}]}", "import_too_many_rows"},
		"too many cells":    {"Title\n" + strings.Repeat(",", 5_000_001), "import_too_many_rows"},
		"too many values":   {`{"cards": [], "actions": [` + strings.Repeat("{},", 2_000_000) + "{}]}", "import_too_many_rows"},
		"JSON array":        {`[{"name": "a"}]`, "import_unknown_format"},
		"too many cards":    {`{"cards": [` + strings.Repeat("{},", importfile.MaxRowCount) + "{}]}", "import_too_many_rows"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			_, err := importfile.Parse([]byte(testCase.content), options)

			var fileError *importfile.FileError
			require.ErrorAs(t, err, &fileError)
			assert.Equal(t, testCase.expectedCode, fileError.Code)
		})
	}
}

func TestFileAtRowLimitIsRead(t *testing.T) {
	result := parseText(t, "Title\n"+strings.Repeat("a\n", importfile.MaxRowCount))

	assert.Len(t, result.Drafts, importfile.MaxRowCount)
}

func TestLongTitleIsShortenedAndKeptInBody(t *testing.T) {
	title := strings.Repeat("é", 201)

	draft := parseText(t, "Title\n"+title).Drafts[0]

	assert.Equal(t, 200, utf8.RuneCountInString(draft.Title))
	assert.Contains(t, draft.Body, title)
}

func TestSkippedRowHasItsSpreadsheetRowAndReason(t *testing.T) {
	result := parseText(t, "Title,Notes\nFirst,\"two\nlines\"\n\n,No title\nThird,one,extra\nLong,"+strings.Repeat("a", 20_001))

	assert.Equal(t, []api.ImportProblem{
		{Row: 4, Title: "No title", Code: api.ImportProblemCodeMissingTitle},
		{Row: 5, Title: "Third", Code: api.ImportProblemCodeExtraCells},
		{Row: 6, Title: "Long", Code: api.ImportProblemCodeBodyTooLong},
	}, result.SkippedRows)
}

func FuzzParse(f *testing.F) {
	for _, fileName := range []string{"spreadsheet.csv", "todoist.csv", "asana.csv", "trello.json"} {
		f.Add([]byte(readFixture(f, fileName)))
	}
	f.Fuzz(func(t *testing.T, content []byte) {
		result, err := importfile.Parse(content, options)
		if err != nil {
			require.ErrorAs(t, err, new(*importfile.FileError))
			return
		}
		for _, draft := range result.Drafts {
			require.NotEmpty(t, draft.Title)
			require.LessOrEqual(t, utf8.RuneCountInString(draft.Title), 200)
			require.NotContains(t, draft.Title+draft.Body, "\x00")
			require.Equal(t, draft.Type == api.ItemTypeEvent, draft.StartAt != nil && draft.EndAt != nil)
		}
	})
}
