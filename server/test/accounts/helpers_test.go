package accounts_test

import (
	"maps"
	"testing"
	"time"

	"tercet/server/test/testserver"
)

const (
	password = "correct horse battery"
	day      = 24 * time.Hour
)

func signUp(t *testing.T, server *testserver.Server, email, code string, overrides testserver.JSON) testserver.Response {
	t.Helper()
	body := testserver.JSON{"email": email, "code": code, "displayName": "Ana", "timeZone": "Europe/Madrid"}
	maps.Copy(body, overrides)
	return server.NewAnonymousClient().Send(t, "POST", "/auth/sign-up", body)
}

func signIn(t *testing.T, server *testserver.Server, email, password string) testserver.Response {
	t.Helper()
	return server.NewAnonymousClient().Send(t, "POST", "/auth/sign-in", testserver.JSON{"email": email, "password": password})
}

func verifyCode(t *testing.T, server *testserver.Server, email, code string) testserver.Response {
	t.Helper()
	return server.NewAnonymousClient().Send(t, "POST", "/auth/verify-code", testserver.JSON{"email": email, "code": code})
}

func requestCode(t *testing.T, server *testserver.Server, email string, options ...testserver.RequestOption) testserver.Response {
	t.Helper()
	return server.NewAnonymousClient().Send(t, "POST", "/auth/codes", testserver.JSON{"email": email}, options...)
}

func getIncorrectCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func requireSignedOut(t *testing.T, client *testserver.Client) {
	t.Helper()
	client.Send(t, "GET", "/me", nil).RequireProblem(t, 401, "unauthenticated")
}
