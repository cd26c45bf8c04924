package permissions_test

import (
	"testing"

	"tercet/server/test/testserver"
)

var accountCases = []permissionCase{
	{"requestCode", allowEveryone(204), func(*testing.T, *fixture) request {
		return request{method: "POST", path: "/auth/codes", body: testserver.JSON{"email": testserver.CreateEmail()}}
	}},
	// A session token is no substitute for the account's own code or password.
	{"signUp", allowEveryone(401), sendTo("POST", "/auth/sign-up",
		testserver.JSON{"email": "ana@example.com", "code": "000000", "displayName": "Ana", "timeZone": "UTC"})},
	{"signIn", allowEveryone(401), func(_ *testing.T, f *fixture) request {
		return request{method: "POST", path: "/auth/sign-in", body: testserver.JSON{"email": f.owner.Email, "password": "wrong"}}
	}},
	{"verifyCode", allowEveryone(401), func(_ *testing.T, f *fixture) request {
		return request{method: "POST", path: "/auth/verify-code", body: testserver.JSON{"email": f.owner.Email, "code": "000000"}}
	}},
	{"signOut", allowEveryone(204), sendTo("POST", "/auth/sign-out", nil)},
	{"getMe", allowEveryone(200), sendTo("GET", "/me", nil)},
	{"updateMe", allowEveryone(200), sendTo("PATCH", "/me", testserver.JSON{"displayName": "Ana"})},
	{"deleteMe", statuses{409, 204, 204, 204, 204, 204, 204}, sendTo("DELETE", "/me", nil)},
}
