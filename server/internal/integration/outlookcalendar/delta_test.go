package outlookcalendar_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/integration/calendar"
	"tercet/server/internal/integration/outlookcalendar"
	"tercet/server/internal/integration/provider"
)

func TestCursorOutsideAPIURLIsNotRequested(t *testing.T) {
	requestCount := 0
	server := httptest.NewServer(http.HandlerFunc(func(http.ResponseWriter, *http.Request) { requestCount++ }))
	defer server.Close()
	outlook := outlookcalendar.New(provider.Credentials{}, outlookcalendar.Endpoints{APIURL: server.URL + "/v1.0"})
	client, err := outlook.OpenCalendar(t.Context(), server.Client(), "calendar")
	require.NoError(t, err)

	_, err = client.ListChanges(t.Context(), server.URL+"/v1.0-other/delta", calendar.Window{})

	require.ErrorIs(t, err, calendar.ErrCursorExpired)
	assert.Zero(t, requestCount)
}
