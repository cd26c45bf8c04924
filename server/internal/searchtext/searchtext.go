// Package searchtext normalizes text for substring search that ignores case and accents.
package searchtext

import (
	"slices"
	"sort"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"
)

// Lengths of an excerpt, in code points.
const (
	excerptLength       = 160
	excerptPrefixLength = 40
)

// undecomposedLetters maps accented letters that have no Unicode decomposition to their base.
var undecomposedLetters = map[rune]rune{'ø': 'o', 'ł': 'l', 'đ': 'd', 'ı': 'i'}

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// Normalize returns the value of a search_text column for the given fields.
func Normalize(fields ...string) string {
	folded := cases.Fold().String(norm.NFKD.String(strings.Join(fields, "\n")))
	return norm.NFC.String(strings.Map(removeAccent, folded))
}

// removeAccent drops only the Combining Diacritical Marks block. Other marks, such as Japanese
// voicing marks and Indic vowel signs, distinguish words.
func removeAccent(r rune) rune {
	if r >= 0x0300 && r <= 0x036F {
		return -1
	}
	if base, ok := undecomposedLetters[r]; ok {
		return base
	}
	return r
}

// Query holds the normalized words of a search. A match contains all of them, in any order.
type Query []string

// ParseQuery splits text into normalized words.
func ParseQuery(text string) Query {
	return strings.Fields(Normalize(text))
}

// BuildCondition returns an SQL condition on the normalized column, and its arguments.
// The query must not be empty.
func (q Query) BuildCondition(column string) (string, []any) {
	patterns := make([]any, len(q))
	for index, word := range q {
		patterns[index] = "%" + likeEscaper.Replace(word) + "%"
	}
	return strings.Join(slices.Repeat([]string{column + " LIKE ?"}, len(q)), " AND "), patterns
}

// Matches reports whether the fields contain every word.
func (q Query) Matches(fields ...string) bool {
	normalized := Normalize(fields...)
	return !slices.ContainsFunc(q, func(word string) bool { return !strings.Contains(normalized, word) })
}

// BuildExcerpt returns one line of text around the first word found in it, or the start of text.
func (q Query) BuildExcerpt(text string) string {
	runes := []rune(strings.Join(strings.Fields(text), " "))
	start := max(0, min(q.findMatch(runes)-excerptPrefixLength, len(runes)-excerptLength))
	end := min(len(runes), start+excerptLength)

	excerpt := string(runes[start:end])
	if start > 0 {
		excerpt = "…" + excerpt
	}
	if end < len(runes) {
		excerpt += "…"
	}
	return excerpt
}

// findMatch returns the approximate index of a match in runes, or 0. Normalization changes lengths,
// so it searches for the shortest prefix that matches.
func (q Query) findMatch(runes []rune) int {
	normalized := Normalize(string(runes))
	for _, word := range q {
		if strings.Contains(normalized, word) {
			end := sort.Search(len(runes), func(length int) bool {
				return strings.Contains(Normalize(string(runes[:length])), word)
			})
			return end - utf8.RuneCountInString(word)
		}
	}
	return 0
}
