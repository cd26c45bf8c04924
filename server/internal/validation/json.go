package validation

import "bytes"

var escapedNUL = []byte(`\u0000`)

// HasEscapedNUL reports whether JSON text encodes a NUL, which PostgreSQL refuses. An escaped
// backslash before "u0000" does not.
func HasEscapedNUL(encoded []byte) bool {
	// The first test keeps a large file without the sequence from being copied.
	return bytes.Contains(encoded, escapedNUL) && bytes.Contains(bytes.ReplaceAll(encoded, []byte(`\\`), []byte("_")), escapedNUL)
}
