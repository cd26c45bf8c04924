package httpapi

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
)

func TestResponsesEncodeAsEncodingJSONDoes(t *testing.T) {
	instant := time.Date(2027, 3, 1, 9, 30, 0, 123_456_000, time.FixedZone("", -3*60*60))
	responsesByName := map[string]any{
		"invalid UTF-8":   api.Item{Title: "a\xffb\xe2\x82"},
		"HTML characters": api.Item{Title: "<b>&\"\\\u2028\u2029\n\x01会議"},
		"nil slices":      api.ItemPage{},
		"empty slices":    api.ExportedItem{Tags: []string{}, Reminders: []api.ExportedReminder{}},
		"times":           api.Item{CreatedAt: instant, DueAt: nullable.NewNullableWithValue(instant)},
		"null and absent": api.Item{DueAt: nullable.NewNullNullable[time.Time]()},
		"IDs":             api.Item{ID: uuid.Max, TagIds: []uuid.UUID{uuid.Max}},
		"a response type": api.GetItem200JSONResponse{Title: "Book the hall"},
	}
	for name, response := range responsesByName {
		t.Run(name, func(t *testing.T) {
			expected, err := json.Marshal(response)
			require.NoError(t, err)

			actual, err := jsonCodec{}.Marshal(response)

			require.NoError(t, err)
			assert.Equal(t, string(expected), string(actual))
		})
	}
}
