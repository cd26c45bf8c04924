package dropboxsync

import (
	"bytes"
	"fmt"
	"io"
	"net/http"
	"strings"
	"unicode"
	"unicode/utf16"
)

const argumentHeader = "Dropbox-API-Arg"

// sdkTransport adds what the SDK lacks: it escapes argumentHeader, makes a JSON body resendable
// after a token refresh, and classifies error responses, of which the SDK drops the headers.
type sdkTransport struct {
	base http.RoundTripper
}

// RoundTrip implements http.RoundTripper.
func (t sdkTransport) RoundTrip(original *http.Request) (*http.Response, error) {
	request := original.Clone(original.Context())
	if argument := request.Header.Get(argumentHeader); argument != "" {
		request.Header.Set(argumentHeader, escapeNonASCII(argument))
	} else if request.Body != nil {
		body, err := io.ReadAll(request.Body)
		if err != nil {
			return nil, err
		}
		request.GetBody = func() (io.ReadCloser, error) { return io.NopCloser(bytes.NewReader(body)), nil }
		request.Body = io.NopCloser(bytes.NewReader(body))
	}

	response, err := t.base.RoundTrip(request)
	if err != nil || response.StatusCode == http.StatusOK {
		return response, err
	}
	defer func() { _ = response.Body.Close() }()
	return nil, parseErrorResponse(response)
}

// escapeNonASCII makes JSON safe for a header. The SDK's HTTPHeaderSafeJSON omits surrogate pairs.
func escapeNonASCII(encoded string) string {
	var escaped strings.Builder
	for _, codeUnit := range utf16.Encode([]rune(encoded)) {
		if codeUnit < unicode.MaxASCII {
			escaped.WriteRune(rune(codeUnit))
		} else {
			fmt.Fprintf(&escaped, `\u%04x`, codeUnit)
		}
	}
	return escaped.String()
}
