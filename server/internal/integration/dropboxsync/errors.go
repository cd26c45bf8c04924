package dropboxsync

import (
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"time"

	"tercet/server/internal/integration/provider"
)

var errCursorReset = errors.New("cursor has expired")

// errorsByTag classifies the union tags that are not outages.
var errorsByTag = map[string]error{
	"invalid_access_token": provider.ErrGrantRevoked,
	"user_suspended":       provider.ErrGrantRevoked,
	"missing_scope":        provider.ErrGrantRevoked,

	"not_found":           provider.ErrTargetMissing,
	"not_folder":          provider.ErrTargetMissing,
	"no_write_permission": provider.ErrTargetForbidden,
	"team_folder":         provider.ErrTargetForbidden,
	"insufficient_space":  provider.ErrStorageFull,

	"conflict":           provider.ErrRejected,
	"disallowed_name":    provider.ErrRejected,
	"malformed_path":     provider.ErrRejected,
	"restricted_content": provider.ErrRejected,
	"unsupported_file":   provider.ErrRejected,

	"reset":                     errCursorReset,
	"too_many_write_operations": &provider.RateLimitError{},
}

// errorUnion holds the nesting of the errors in use: a lookup's cause is under "path", and an
// upload's under "reason".
type errorUnion struct {
	Tag               string      `json:".tag"`
	Path              *errorUnion `json:"path"`
	Reason            *errorUnion `json:"reason"`
	RetryAfterSeconds int         `json:"retry_after"`
}

func (u errorUnion) findInnermostTag() string {
	switch {
	case u.Path != nil:
		return u.Path.findInnermostTag()
	case u.Reason != nil:
		return u.Reason.findInnermostTag()
	default:
		return u.Tag
	}
}

func parseErrorResponse(response *http.Response) error {
	var body struct{ Error errorUnion }
	// A plain-text body has no tag, which leaves the status to decide.
	_ = json.NewDecoder(response.Body).Decode(&body)

	if response.StatusCode == http.StatusTooManyRequests {
		rateLimit := provider.NewRateLimitError(response.Header)
		rateLimit.RetryAfter = max(rateLimit.RetryAfter, time.Duration(body.Error.RetryAfterSeconds)*time.Second)
		return rateLimit
	}
	tag := body.Error.findInnermostTag()
	if classified := errorsByTag[tag]; classified != nil {
		return fmt.Errorf("%w: %s", classified, tag)
	}
	return fmt.Errorf("unexpected Dropbox response: status %d, tag %q", response.StatusCode, tag)
}
