package accounts_test

import (
	"context"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/config"
	"tercet/server/internal/mail"
	"tercet/server/test/testserver"
)

func TestCodeWorksOnce(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUser(t)
	code := server.RequestCode(t, user.Email)
	verifyCode(t, server, user.Email, code).RequireSuccess(t)

	verifyCode(t, server, user.Email, code).RequireProblem(t, 401, "invalid_code")
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUser(t)
	code := server.RequestCode(t, user.Email)

	server.Clock.Advance(10 * time.Minute)

	verifyCode(t, server, user.Email, code).RequireProblem(t, 401, "invalid_code")
}

func TestCodeSurvivesFourWrongAttempts(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUser(t)
	code := server.RequestCode(t, user.Email)

	for range 4 {
		verifyCode(t, server, user.Email, getIncorrectCode(code))
	}

	verifyCode(t, server, user.Email, code).RequireSuccess(t)
}

func TestCodeIsVoidAfterFiveConcurrentWrongAttempts(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUser(t)
	code := server.RequestCode(t, user.Email)

	var attempts sync.WaitGroup
	for range 5 {
		attempts.Go(func() { verifyCode(t, server, user.Email, getIncorrectCode(code)) })
	}
	attempts.Wait()

	verifyCode(t, server, user.Email, code).RequireProblem(t, 401, "invalid_code")
}

func TestCodeIsNotStoredInPlainText(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	code := server.RequestCode(t, "ana@example.com")

	var codeHash string
	require.NoError(t, server.DB.Raw("SELECT code_hash FROM sign_in_codes").Scan(&codeHash).Error)

	assert.NotContains(t, codeHash, code)
	assert.Zero(t, server.CountRows(t, "outbox"))
}

func TestCodeRequestAnswersAlikeForKnownAndUnknownEmails(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUser(t)

	known, unknown := requestCode(t, server, user.Email), requestCode(t, server, testserver.CreateEmail())

	assert.Equal(t, []int{204, 204}, []int{known.Status, unknown.Status})
}

func TestCodeRequestsAreLimitedPerEmailUntilRetryAfter(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	for range 5 {
		server.RequestCode(t, "ana@example.com")
	}

	refused := requestCode(t, server, "ANA@example.com")

	refused.RequireProblem(t, 429, "rate_limited")
	assert.Equal(t, "900", refused.Header.Get("Retry-After"))
	server.Clock.Advance(900 * time.Second)
	requestCode(t, server, "ana@example.com").RequireSuccess(t)
}

func TestConcurrentCodeRequestsAreLimitedPerEmail(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	var requests sync.WaitGroup
	for range 12 {
		requests.Go(func() { requestCode(t, server, "ana@example.com") })
	}
	requests.Wait()

	assert.Len(t, server.Mail.ListMessages("ana@example.com"), 5)
}

func TestCodeRequestsAreLimitedToTwentyPerDay(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	for range 20 {
		server.RequestCode(t, "ana@example.com")
		server.Clock.Advance(15 * time.Minute)
	}

	requestCode(t, server, "ana@example.com").RequireProblem(t, 429, "rate_limited")
}

func TestCodeRequestReportsMailOutage(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.Mail.IsUnavailable.Store(true)

	requestCode(t, server, "ana@example.com").RequireProblem(t, 503, "mail_unavailable")
}

func TestCodeRequestReportsRejectedAddress(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.Mail.RejectsRecipients.Store(true)

	fieldError := requestCode(t, server, "ana@example.com").RequireFieldError(t, "email")

	assert.Equal(t, "undeliverable", fieldError.Code)
}

func TestCodeRequestsToRejectedAddressCountTowardEmailLimits(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.Mail.RejectsRecipients.Store(true)
	for range 5 {
		requestCode(t, server, "ana@example.com").RequireFieldError(t, "email")
	}

	requestCode(t, server, "ana@example.com").RequireProblem(t, 429, "rate_limited")
}

func TestCodeRequestsDuringMailOutageDoNotCountTowardEmailLimits(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.Mail.IsUnavailable.Store(true)
	for range 20 {
		requestCode(t, server, "ana@example.com").RequireProblem(t, 503, "mail_unavailable")
	}
	server.Mail.IsUnavailable.Store(false)

	requestCode(t, server, "ana@example.com").RequireSuccess(t)
}

// cancelingSender fails like an SMTP server that does not answer before the client disconnects.
type cancelingSender struct{ cancelRequest context.CancelFunc }

func (s cancelingSender) Send(context.Context, mail.Message) error {
	s.cancelRequest()
	return context.DeadlineExceeded
}

func TestCodeRequestsCanceledDuringMailOutageDoNotCountTowardEmailLimits(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	workingSender := server.App.Mailer
	for range 5 {
		ctx, cancel := context.WithCancel(t.Context())
		server.App.Mailer = cancelingSender{cancelRequest: cancel}
		require.ErrorContains(t, server.App.API.Accounts.RequestCode(ctx, "192.0.2.1", "ana@example.com"), "mail_unavailable")
	}
	server.App.Mailer = workingSender

	assert.NoError(t, server.App.API.Accounts.RequestCode(t.Context(), "192.0.2.1", "ana@example.com"))
}

func TestCodeRequestDuringMailOutageKeepsEarlierCodeValid(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUser(t)
	code := server.RequestCode(t, user.Email)
	server.Mail.IsUnavailable.Store(true)

	requestCode(t, server, user.Email).RequireProblem(t, 503, "mail_unavailable")

	verifyCode(t, server, user.Email, code).RequireSuccess(t)
}

func TestForwardedAddressIsIgnoredWithoutTrustedProxy(t *testing.T) {
	t.Parallel()
	server := testserver.New(t, testserver.WithConfig(func(c *config.Config) { c.AuthRequestsPerIP = 1 }))
	requestCode(t, server, testserver.CreateEmail(), testserver.WithHeader("X-Forwarded-For", "192.0.2.1")).RequireSuccess(t)

	response := requestCode(t, server, testserver.CreateEmail(), testserver.WithHeader("X-Forwarded-For", "192.0.2.2"))

	response.RequireProblem(t, 429, "rate_limited")
}

func TestForwardedAddressIsUsedBehindTrustedProxy(t *testing.T) {
	t.Parallel()
	server := testserver.New(t, testserver.WithConfig(func(c *config.Config) {
		c.AuthRequestsPerIP, c.TrustedProxies = 1, []string{"127.0.0.1"}
	}))
	requestCode(t, server, testserver.CreateEmail(), testserver.WithHeader("X-Forwarded-For", "192.0.2.1")).RequireSuccess(t)

	response := requestCode(t, server, testserver.CreateEmail(), testserver.WithHeader("X-Forwarded-For", "192.0.2.2"))

	response.RequireSuccess(t)
}
