package platform_test

import (
	"log/slog"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tercet/server/test/testserver"
)

// lineWriter sends each log record to a channel.
type lineWriter chan string

func (w lineWriter) Write(line []byte) (int, error) {
	w <- string(line)
	return len(line), nil
}

func TestRequestLogHasRequestIDAndNoRequestValues(t *testing.T) {
	t.Parallel()
	lines := make(lineWriter, 100)
	server := testserver.New(t, func(s *testserver.Server) { s.Dependencies.Logger = slog.New(slog.NewJSONHandler(lines, nil)) })

	response := server.NewAnonymousClient().Send(t, "PATCH", "/projects/secret-path?query=secret-query", testserver.JSON{"name": "secret-body"},
		testserver.WithHeader("Authorization", "Bearer secret-token"))

	line := <-lines
	for !strings.Contains(line, `"msg":"request"`) {
		line = <-lines
	}
	assert.Contains(t, line, `"requestId":"`+response.Header.Get("X-Request-Id")+`"`)
	assert.Contains(t, line, `"route":"/api/v1/projects/:id"`)
	assert.NotContains(t, line, "secret")
}
