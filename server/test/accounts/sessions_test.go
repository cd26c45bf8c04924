package accounts_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tercet/server/internal/realtime"
	"tercet/server/test/testserver"
)

func TestSignOutRevokesSessionAndClosesItsSocket(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUser(t)
	socket := user.ConnectLive(t)

	user.Send(t, "POST", "/auth/sign-out", nil).RequireSuccess(t)

	requireSignedOut(t, user)
	assert.Equal(t, realtime.CloseUnauthenticated, socket.WaitForClose(t))
}

func TestSignOutKeepsOtherSessions(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUser(t)
	otherDevice := user.CreateSession(t)

	user.Send(t, "POST", "/auth/sign-out", nil).RequireSuccess(t)

	otherDevice.Send(t, "GET", "/me", nil).RequireSuccess(t)
}

func TestUnusedSessionExpires(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUser(t)

	server.Clock.Advance(90 * day)

	requireSignedOut(t, user)
}

func TestUseRenewsSession(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUser(t)

	for range 3 {
		server.Clock.Advance(60 * day)
		user.Send(t, "GET", "/me", nil).RequireSuccess(t)
	}
}

func TestTokenWithoutValidSignatureIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUser(t)

	user.Token = user.Token[:strings.LastIndex(user.Token, ".")+1]

	requireSignedOut(t, user)
}

func TestExpiredCodesSessionsAndCountersAreDeleted(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.CreateUser(t)
	server.RequestCode(t, testserver.CreateEmail())

	server.Clock.Advance(90 * day)
	server.RunJobs(t)

	for _, table := range []string{"sessions", "sign_in_codes", "rate_limits"} {
		assert.Zero(t, server.CountRows(t, table), table)
	}
}
