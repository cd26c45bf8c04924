package importfile

import (
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"

	"tercet/server/internal/api"
	"tercet/server/internal/recurrence"
)

var (
	intervalPhrase = regexp.MustCompile(`^every!? (?:(\d{1,3}|other) )?(day|week|month|year)s?$`)
	weekdaysPhrase = regexp.MustCompile(`^every!? (.+)$`)
	listSeparators = regexp.MustCompile(`\s*,\s*| and `)

	unitFrequencies = map[string]api.RecurrenceFrequency{
		"day":   api.RecurrenceFrequencyDaily,
		"week":  api.RecurrenceFrequencyWeekly,
		"month": api.RecurrenceFrequencyMonthly,
		"year":  api.RecurrenceFrequencyYearly,
	}
	isoWeekdayNames = []string{"monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"}
)

// parseRepeatingDate reads an English phrase such as "every 2 weeks" or "every mon, fri at 9am",
// and returns the rule with its first occurrence from the day of now. The rule is nil for other text.
func parseRepeatingDate(text string, now time.Time) (*api.Recurrence, *dateValue) {
	phrase, clock, offset := splitClock(collapseSpaces(strings.ToLower(text)))
	rule := parseRecurrence(phrase)
	if rule == nil {
		return nil, nil
	}
	day := getCalendarDate(now)
	for rule.Weekdays != nil && !slices.Contains(*rule.Weekdays, (int(day.Weekday())+6)%7+1) {
		day = day.AddDate(0, 0, 1)
	}
	firstOccurrence, isValid := combineDayAndClock(day, clock, offset, now.Location())
	if !isValid {
		return nil, nil
	}
	return rule, &firstOccurrence
}

func parseRecurrence(phrase string) *api.Recurrence {
	if frequency := api.RecurrenceFrequency(phrase); frequency.Valid() {
		return &api.Recurrence{Frequency: frequency, Interval: 1}
	}
	if match := intervalPhrase.FindStringSubmatch(phrase); match != nil {
		interval := 1
		if match[1] == "other" {
			interval = 2
		} else if match[1] != "" {
			interval, _ = strconv.Atoi(match[1]) // intervalPhrase admits only digits here.
		}
		if interval < 1 || interval > recurrence.MaxInterval {
			return nil
		}
		return &api.Recurrence{Frequency: unitFrequencies[match[2]], Interval: interval}
	}
	if match := weekdaysPhrase.FindStringSubmatch(phrase); match != nil {
		if weekdays := parseWeekdays(match[1]); weekdays != nil {
			return &api.Recurrence{Frequency: api.RecurrenceFrequencyWeekly, Interval: 1, Weekdays: &weekdays}
		}
	}
	return nil
}

// parseWeekdays returns the ISO numbers of a list of weekday names, or nil for other text.
func parseWeekdays(text string) []int {
	if text == "weekday" || text == "workday" {
		return []int{1, 2, 3, 4, 5}
	}
	var weekdays []int
	for _, word := range listSeparators.Split(text, -1) {
		index := slices.IndexFunc(isoWeekdayNames, func(name string) bool { return strings.HasPrefix(name, word) })
		if index < 0 || len(word) < len("mon") {
			return nil
		}
		weekdays = append(weekdays, index+1)
	}
	slices.Sort(weekdays)
	return slices.Compact(weekdays)
}
