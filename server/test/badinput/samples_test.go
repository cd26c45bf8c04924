package badinput_test

import (
	"encoding/json"
	"strings"
)

// Extreme values have the right type, and mostly pass the contract's validation.
var (
	extremeTexts = []string{
		"", " ", "\n\t", "\u200b", "\u0301", "😀", "ﷺ", "İ", "\u202e", "\x01\x7f", `\`, `\u0000`, "%", "_", "?", "@name", "'", `"`,
		"{}", "$1", "../", "/", "#", ".", "..", "a b ", "=1+1", "<p>", "<ul><li>", "&#0;", "a@b", "Local", "a\r\nBcc: b@example.com",
	}
	extremeTimes = []string{
		"1000-01-01T00:00:00Z", "1000-01-01T00:00:00+23:59", "9998-12-31T00:00:00Z", "9998-12-31T23:59:59.999999999-23:59",
		"1969-12-31T23:59:59Z", "2028-02-29T00:00:00Z", "2027-03-01T12:00:00Z", "2027-03-28T02:30:00+01:00",
	}
	extremeDates = []string{"0000-01-01", "0001-01-01", "1000-01-01", "9998-12-31", "9999-12-31", "2027-02-31"}
	// extremeCursorKeys are encoded as cursors. Each list reads a number, a string or some of these fields.
	extremeCursorKeys = []string{
		`null`, `{}`, `[]`, `0`, `-1`, `2147483648`, `9223372036854775807`, `-9223372036854775808`, `""`, `"\u0000"`, `"\ud800"`,
		`"ffffffff-ffff-ffff-ffff-ffffffffffff"`, `{"d":true}`, `{"p":true,"k":-9223372036854775808}`,
		`{"t":"0000-01-01T00:00:00+23:59"}`, `{"d":true,"t":"9999-12-31T23:59:59-23:59"}`, `{"v":9223372036854775807}`,
	}
	extremeFiles = []string{
		"", "\x00", "\xff\xfe\x00", "\x89PNG\r\n\x1a\n", "PK\x03\x04", "{", "[]", `{"cards":[null],"lists":[null]}`, strings.Repeat("[", 20_000),
		"Title\n\"unclosed", "Title\na\x00b", "Title\n\xff", "Title,Due\na,0000-01-01\nb,9999-12-31T23:59:59-23:59",
		"Title,Tags\n" + strings.Repeat("ﷺ", 300) + "," + strings.Repeat("İ", 300), strings.Repeat(",", 20_000),
	}
)

// Invalid values violate most schemas.
var (
	invalidValues = []any{
		nil, true, -1, 1.5, json.Number("1e400"), json.Number("1.0"), json.Number("9223372036854775808"), "", "a\x00b", "\xff",
		json.RawMessage(`"\ud800"`), []any{}, []any{nil}, JSON{}, JSON{"\x00": 1}, "00000000-0000-0000-0000-000000000000",
		"0000-01-01T00:00:00Z", "2027-02-30T25:00:00Z", strings.Repeat("x", 5000),
	}
	invalidBodies       = []string{"", "null", "[]", "{", "{}{}", "\xff", `{"a":1,"a":2}`, strings.Repeat("[", 20_000)}
	invalidContentTypes = []string{"", "text/plain", "application/json", "application/json; charset", "multipart/form-data", "multipart/form-data; boundary=x"}
	extremeHeaders      = [][2]string{
		{"Idempotency-Key", "repeated"}, {"Idempotency-Key", "repeated"}, {"Idempotency-Key", "\xff"}, {"Idempotency-Key", strings.Repeat("k", 256)},
		{"Authorization", "Bearer a.b.c"}, {"X-Forwarded-For", "unknown"},
	}
)
