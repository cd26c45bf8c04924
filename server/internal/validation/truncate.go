package validation

// TruncateText returns text within maxLength code points, with an ellipsis where it was cut.
func TruncateText(text string, maxLength int) string {
	if codePoints := []rune(text); len(codePoints) > maxLength {
		return string(codePoints[:maxLength-1]) + "…"
	}
	return text
}
