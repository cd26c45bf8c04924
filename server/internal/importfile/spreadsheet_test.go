package importfile_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"tercet/server/internal/api"
	"tercet/server/internal/importfile"
)

func TestSpreadsheetColumnsMapToFields(t *testing.T) {
	draft := parseText(t, readFixture(t, "spreadsheet.csv")).Drafts[0]

	assert.Equal(t, "Book the hall", draft.Title)
	assert.Equal(t, "Ask for the café too", draft.Body)
	assert.Equal(t, "2027-03-15T00:00:00Z", formatUTC(draft.DueAt))
	assert.Equal(t, []string{"venue", "budget"}, draft.Tags)
	assert.Equal(t, []api.ExportedPerson{{Name: "Ana Moreno"}}, draft.Assignees)
}

func TestSavedVariantsReadLikeCleanFile(t *testing.T) {
	const clean = "Title,Due date\nCafé,2027-03-15\nPosters,2027-04-02\n"
	utf16, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(clean)
	require.NoError(t, err)
	variants := map[string]string{
		"BOM and quoted header": "\uFEFF\"Title\"" + strings.TrimPrefix(clean, "Title"),
		"UTF-16":                utf16,
		"semicolons":            strings.ReplaceAll(clean, ",", ";"),
		"tabs":                  strings.ReplaceAll(clean, ",", "\t"),
		"separator line":        "sep=;\n" + strings.ReplaceAll(clean, ",", ";"),
		"CRLF":                  strings.ReplaceAll(clean, "\n", "\r\n"),
		"CR":                    strings.ReplaceAll(clean, "\n", "\r"),
		"header case":           strings.Replace(clean, "Title,Due date", " TITLE ,due_date", 1),
		"empty rows":            strings.ReplaceAll(clean, "\n", "\n,\n\n"),
		"empty columns":         strings.ReplaceAll(clean, "\n", ",,\n"),
		"title above header":    "Task,\nName,Spring Fair\n\n" + clean,
		"title in brackets":     "[Draft] Spring Fair\n" + clean,
		"repeated header":       clean + "Title,Due date\n",
	}
	for name, variant := range variants {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, listItems(parseText(t, clean)), listItems(parseText(t, variant)))
		})
	}
}

func TestDateSpellings(t *testing.T) {
	expectedBySpelling := map[string]string{
		"2027-03-15":                "2027-03-15T00:00:00Z",
		"2027/3/15":                 "2027-03-15T00:00:00Z",
		"20270315":                  "2027-03-15T00:00:00Z",
		"15/03/2027":                "2027-03-15T00:00:00Z",
		"3/15/27":                   "2027-03-15T00:00:00Z",
		"15.3.2027":                 "2027-03-15T00:00:00Z",
		"15-Mar-27":                 "2027-03-15T00:00:00Z",
		"Monday, March 15th, 2027":  "2027-03-15T00:00:00Z",
		"15 Sept. 2027":             "2027-09-15T00:00:00Z",
		"15 march":                  "2027-03-15T00:00:00Z",
		"46461":                     "2027-03-15T00:00:00Z",
		"tomorrow":                  "2027-03-11T00:00:00Z",
		"46461.375":                 "2027-03-15T08:00:00Z",
		"2027-03-15 09:00":          "2027-03-15T08:00:00Z",
		"Mar 15, 2027 at 9:30 pm":   "2027-03-15T20:30:00Z",
		"2027-03-15T09:00:00.000Z":  "2027-03-15T09:00:00Z",
		"2027-03-15T09:00-05:00":    "2027-03-15T14:00:00Z",
		"2027-03-15 09:00:00-05:00": "2027-03-15T14:00:00Z",
		"2027-03-15T09:00:00+05:30": "2027-03-15T03:30:00Z",
	}
	for spelling, expected := range expectedBySpelling {
		t.Run(spelling, func(t *testing.T) {
			draft := parseText(t, "Title;Due\nTask one;"+spelling).Drafts[0]

			require.NotNil(t, draft.DueAt)
			assert.Equal(t, expected, formatUTC(draft.DueAt))
		})
	}
}

func TestLeapDayWithoutYearIsUnreadableInCommonYear(t *testing.T) {
	draft := parseText(t, "Title,Due\nTask one,29 Feb").Drafts[0]

	assert.Nil(t, draft.DueAt)
}

func TestAmbiguousDateIsReported(t *testing.T) {
	result := parseText(t, "Title,Due\nFirst,03/04/2027")

	assert.Equal(t, "03/04/2027", result.AmbiguousDate)
}

func TestLaterRowSettlesDateOrder(t *testing.T) {
	result := parseText(t, "Title,Due\nFirst,03/04/2027\nSecond,03/25/2027")

	assert.Empty(t, result.AmbiguousDate)
	assert.Equal(t, "2027-03-04T00:00:00Z", formatUTC(result.Drafts[0].DueAt))
}

func TestChosenDateOrderIsApplied(t *testing.T) {
	monthFirst := importfile.Options{Now: options.Now, DateOrder: api.DateOrderMonthFirst}

	result, err := importfile.Parse([]byte("Title,Due\nFirst,03/04/2027"), monthFirst)

	require.NoError(t, err)
	assert.Equal(t, "2027-03-04T00:00:00Z", formatUTC(result.Drafts[0].DueAt))
}

func TestUnreadableDateIsKeptInBodyAndReported(t *testing.T) {
	draft := parseText(t, "Title,Due\nFirst,after Easter").Drafts[0]

	assert.Equal(t, "Due: after Easter", draft.Body)
	assert.Equal(t, api.ImportProblemCodeUnreadableDate, draft.Adjustments[0].Code)
}

func TestDateWithStartAndEndTimesIsEvent(t *testing.T) {
	draft := parseText(t, "Subject,Date,Start time,End time\nBriefing,2027-03-15,9:00,10:30").Drafts[0]

	assert.Equal(t, api.ItemTypeEvent, draft.Type)
	assert.Equal(t, "2027-03-15T08:00:00Z", formatUTC(draft.StartAt))
	assert.Equal(t, "2027-03-15T09:30:00Z", formatUTC(draft.EndAt))
}

func TestUnknownColumnIsKeptInBody(t *testing.T) {
	draft := parseText(t, "Title,Cost\nNails 5\" long,12").Drafts[0]

	assert.Equal(t, "Cost: 12", draft.Body)
}

func TestColumnWithoutHeadingIsKeptInBody(t *testing.T) {
	result := parseText(t, "Title,,Due,\nBook the hall,large,,ask Sam")

	require.Len(t, result.Drafts, 1)
	assert.Equal(t, "large\nask Sam", result.Drafts[0].Body)
}

func TestSemicolonIsFoundBesideOneKnownHeading(t *testing.T) {
	draft := parseText(t, "#;Task\n1;Book the hall").Drafts[0]

	assert.Equal(t, "Book the hall", draft.Title)
}

func TestStartAndEndColumnsCanHoldOnlyTimes(t *testing.T) {
	expected := listItems(parseText(t, "Title,Date,Start time,End time\nBriefing,2027-03-15,9:00,10:30"))

	actual := listItems(parseText(t, "Title,Date,Start,End\nBriefing,2027-03-15,9:00,10:30"))

	assert.Equal(t, expected, actual)
}

func TestTimeColumnsCanHoldDates(t *testing.T) {
	expected := listItems(parseText(t, "Title,Start,End\nBriefing,2027-03-15 9:00,2027-03-15 10:30"))

	actual := listItems(parseText(t, "Title,Start time,End time\nBriefing,2027-03-15 9:00,2027-03-15 10:30"))

	assert.Equal(t, expected, actual)
}

func TestUnreadableTimeKeepsItsDate(t *testing.T) {
	draft := parseText(t, "Title,Date,Time\nBriefing,2027-03-15,TBD").Drafts[0]

	require.NotNil(t, draft.DueAt)
	assert.Equal(t, "2027-03-15T00:00:00Z", formatUTC(draft.DueAt))
	assert.Equal(t, "Time: TBD", draft.Body)
}

func TestOutOfRangeTimeKeepsItsDate(t *testing.T) {
	for _, clock := range []string{"24:00", "14:30 PM"} {
		t.Run(clock, func(t *testing.T) {
			draft := parseText(t, "Title,Date,Time\nBriefing,2027-03-15,"+clock).Drafts[0]

			require.NotNil(t, draft.DueAt)
			assert.Equal(t, "2027-03-15T00:00:00Z", formatUTC(draft.DueAt))
			assert.Equal(t, "Time: "+clock, draft.Body)
		})
	}
}

func TestEndTimeTakesItsDayFromTimedStart(t *testing.T) {
	expected := listItems(parseText(t, "Title,Start,End\nBriefing,2027-03-15 9:00,2027-03-15 10:30"))

	actual := listItems(parseText(t, "Title,Start,End\nBriefing,2027-03-15 9:00,10:30"))

	assert.Equal(t, expected, actual)
}

func TestTimeRangeIsNotReadAsUTCOffset(t *testing.T) {
	draft := parseText(t, "Title,Date,Time\nBriefing,2027-03-15,9:00-10:00").Drafts[0]

	assert.Equal(t, "Time: 9:00-10:00", draft.Body)
}

func TestChecklistMarkIgnoresLetterCase(t *testing.T) {
	draft := parseText(t, "Title,Checklist\nBook the hall,[X] Call").Drafts[0]

	assert.Equal(t, []api.ExportedChecklistEntry{{Text: "Call", Done: true}}, draft.Checklist)
}

func TestZeroTimeOfDateIsIgnoredBesideTimeColumn(t *testing.T) {
	filesByName := map[string]string{
		"time":            "Title,Date,Time\nBriefing,DATE,14:30",
		"empty time":      "Title,Date,Time\nBriefing,DATE,",
		"unreadable time": "Title,Date,Time\nBriefing,DATE,TBD",
		"one date":        "Title,Date,Start time,End time\nBriefing,DATE,9:00,10:30",
		"two dates":       "Title,Start date,Start time,End date,End time\nBriefing,DATE,9:00,DATE,10:30",
		"start and end":   "Title,Date,Start,End\nBriefing,DATE,9:00,10:30",
	}
	for name, file := range filesByName {
		for _, clock := range []string{" 00:00:00", " 0:00", " 12:00:00 AM", "T00:00:00.000Z"} {
			t.Run(name+"/"+clock, func(t *testing.T) {
				expected := listItems(parseText(t, strings.ReplaceAll(file, "DATE", "2027-03-15")))

				actual := listItems(parseText(t, strings.ReplaceAll(file, "DATE", "2027-03-15"+clock)))

				assert.Equal(t, expected, actual)
			})
		}
	}
}

func TestZeroTimeIsMidnightWithoutTimeColumn(t *testing.T) {
	draft := parseText(t, "Title,Start,End\nParty,2027-03-15 20:00:00,2027-03-16 00:00:00").Drafts[0]

	assert.Equal(t, "2027-03-15T23:00:00Z", formatUTC(draft.EndAt))
}

func TestOvernightRowEndsOnNextDay(t *testing.T) {
	expectedEndsByCells := map[string]string{
		"2027-03-15,22:00,01:00": "2027-03-16T00:00:00Z",
		"2027-03-15,8 pm,12 am":  "2027-03-15T23:00:00Z",
	}
	for cells, expectedEnd := range expectedEndsByCells {
		t.Run(cells, func(t *testing.T) {
			draft := parseText(t, "Title,Date,Start time,End time\nNight shift,"+cells).Drafts[0]

			assert.Equal(t, expectedEnd, formatUTC(draft.EndAt))
		})
	}
}

func TestOvernightRowKeepsItsEndTimeWhenDSTStarts(t *testing.T) {
	berlin, err := time.LoadLocation("Europe/Berlin")
	require.NoError(t, err)
	content := []byte("Title,Date,Start time,End time\nNight shift,2027-03-27,22:00,06:00")

	result, err := importfile.Parse(content, importfile.Options{Now: options.Now.In(berlin)})

	require.NoError(t, err)
	assert.Equal(t, "2027-03-28T04:00:00Z", formatUTC(result.Drafts[0].EndAt))
}

func TestEndBeforeStartIsReportedUnlessOvernight(t *testing.T) {
	for _, cells := range []string{"9:00,,5:00", "12:00,,1:00", "15:00,,14:00", "22:00,2027-03-15,01:00"} {
		t.Run(cells, func(t *testing.T) {
			draft := parseText(t, "Title,Date,Start time,End date,End time\nShift,2027-03-15,"+cells).Drafts[0]

			require.Len(t, draft.Adjustments, 1)
			assert.Equal(t, api.ImportProblemCodeInvalidSchedule, draft.Adjustments[0].Code)
		})
	}
}
