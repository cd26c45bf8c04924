package accounts_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tercet/server/internal/api"
	"tercet/server/internal/realtime"
	"tercet/server/test/testserver"
)

func TestSignInIgnoresLetterCaseOfEmail(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUser(t, testserver.JSON{"password": password})

	response := signIn(t, server, strings.ToUpper(user.Email), password)

	assert.Equal(t, user.ID, testserver.DecodeBody[api.Session](t, response.RequireSuccess(t)).User.ID)
}

func TestSignInAnswersAlikeForWrongPasswordAndUnknownEmail(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	withPassword, withoutPassword := server.CreateUser(t, testserver.JSON{"password": password}), server.CreateUser(t)

	expected := signIn(t, server, withPassword.Email, "wrong").RequireProblem(t, 401, "invalid_credentials")

	for _, email := range []string{withoutPassword.Email, testserver.CreateEmail()} {
		assert.Equal(t, expected, testserver.DecodeBody[api.Problem](t, signIn(t, server, email, "wrong")))
	}
}

func TestSignInRefusesSuffixPastSeventyTwoBytes(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	longestPassword := strings.Repeat("a", 72)
	user := server.CreateUser(t, testserver.JSON{"password": longestPassword})

	signIn(t, server, user.Email, longestPassword+"b").RequireProblem(t, 401, "invalid_credentials")
}

func TestSignInIsLimitedAfterTenFailures(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUser(t, testserver.JSON{"password": password})
	for range 10 {
		signIn(t, server, user.Email, "wrong")
	}

	signIn(t, server, user.Email, password).RequireProblem(t, 429, "rate_limited")
}

func TestSuccessfulSignInsAreNotLimited(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUser(t, testserver.JSON{"password": password})

	for range 11 {
		signIn(t, server, user.Email, password).RequireSuccess(t)
	}
}

func TestForgottenPasswordIsReplacedAfterCodeSignIn(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUser(t, testserver.JSON{"password": "forgotten password"})
	server.Clock.Advance(day)

	user.CreateSession(t).Send(t, "PATCH", "/me", testserver.JSON{"password": password}).RequireSuccess(t)

	signIn(t, server, user.Email, password).RequireSuccess(t)
	signIn(t, server, user.Email, "forgotten password").RequireProblem(t, 401, "invalid_credentials")
}

func TestOlderSessionNeedsCurrentPasswordToChangeIt(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUser(t, testserver.JSON{"password": password})
	server.Clock.Advance(16 * time.Minute)

	response := user.Send(t, "PATCH", "/me", testserver.JSON{"password": "another password"})

	assert.Equal(t, "required", response.RequireFieldError(t, "currentPassword").Code)
}

func TestPasswordChangeRefusesWrongCurrentPassword(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUser(t, testserver.JSON{"password": password})
	server.Clock.Advance(16 * time.Minute)

	response := user.Send(t, "PATCH", "/me", testserver.JSON{"password": "another password", "currentPassword": "wrong"})

	assert.Equal(t, "incorrect", response.RequireFieldError(t, "currentPassword").Code)
}

func TestPasswordChangeAcceptsCorrectCurrentPassword(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUser(t, testserver.JSON{"password": password})
	server.Clock.Advance(16 * time.Minute)

	response := user.Send(t, "PATCH", "/me", testserver.JSON{"password": "another password", "currentPassword": password})

	response.RequireSuccess(t)
}

func TestFirstPasswordNeedsNoCurrentPassword(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUser(t)
	server.Clock.Advance(day)

	updated := testserver.SendRequest[api.User](t, user, "PATCH", "/me", testserver.JSON{"password": password})

	assert.True(t, updated.HasPassword)
}

func TestPasswordChangeRevokesOnlyOtherSessions(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUser(t)
	otherDevice := user.CreateSession(t)
	socket := otherDevice.ConnectLive(t)

	user.Send(t, "PATCH", "/me", testserver.JSON{"password": password}).RequireSuccess(t)

	requireSignedOut(t, otherDevice)
	assert.Equal(t, realtime.CloseUnauthenticated, socket.WaitForClose(t))
	user.Send(t, "GET", "/me", nil).RequireSuccess(t)
}
