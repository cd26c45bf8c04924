package accounts_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tercet/server/internal/api"
	"tercet/server/test/testserver"
)

func TestProfileUpdateChangesOnlyGivenFields(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUser(t, testserver.JSON{"displayName": "Ana"})

	updated := testserver.Request[api.User](t, user, "PATCH", "/me", testserver.JSON{"timeZone": "Asia/Tokyo"})

	assert.Equal(t, "Asia/Tokyo", updated.TimeZone)
	assert.Equal(t, "Ana", updated.DisplayName)
}
