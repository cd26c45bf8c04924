package accounts_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tercet/server/internal/api"
	"tercet/server/test/testserver"
)

func TestSignUpCreatesAccountWithMailedCode(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	code := server.RequestCode(t, "ana@example.com")

	response := signUp(t, server, " Ana@Example.com ", code, testserver.JSON{"displayName": " Ana Moreno "})

	user := testserver.DecodeBody[api.Session](t, response.RequireSuccess(t)).User
	assert.Equal(t, api.User{ID: user.ID, Email: "ana@example.com", DisplayName: "Ana Moreno", TimeZone: "Europe/Madrid", CreatedAt: testserver.StartTime}, user)
}

func TestSignUpWithPasswordStillNeedsCorrectCode(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	code := server.RequestCode(t, "ana@example.com")

	response := signUp(t, server, "ana@example.com", getIncorrectCode(code), testserver.JSON{"password": password})

	response.RequireProblem(t, 401, "invalid_code")
	assert.Zero(t, server.CountRows(t, "users"))
}

func TestSignUpRefusesCodeOfAnotherEmail(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	code := server.RequestCode(t, "luis@example.com")

	response := signUp(t, server, "ana@example.com", code, nil)

	response.RequireProblem(t, 401, "invalid_code")
}

func TestSignUpWithTakenEmailKeepsCodeForSignIn(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUser(t)
	code := server.RequestCode(t, user.Email)

	signUp(t, server, user.Email, code, nil).RequireProblem(t, 409, "email_taken")

	verifyCode(t, server, user.Email, code).RequireSuccess(t)
}

func TestCodeForUnknownEmailStaysValidForSignUp(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	code := server.RequestCode(t, "ana@example.com")

	verifyCode(t, server, "ana@example.com", code).RequireProblem(t, 409, "sign_up_required")

	signUp(t, server, "ana@example.com", code, nil).RequireSuccess(t)
}

func TestSignUpNamesInvalidField(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	code := server.RequestCode(t, "ana@example.com")
	cases := []struct{ name, field, value string }{
		{"blank name", "displayName", "   "},
		{"long name", "displayName", strings.Repeat("a", 81)},
		{"unknown zone", "timeZone", "Mars/Olympus"},
		{"host zone", "timeZone", "Local"},
		{"short password", "password", "short"},
		{"password past 72 bytes", "password", strings.Repeat("é", 37)},
		{"email with a name", "email", "Ana <ana@example.com>"},
		{"email with a header", "email", "ana@example.com\r\nBcc: luis@example.com"},
		{"short code", "code", "123"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			response := signUp(t, server, "ana@example.com", code, testserver.JSON{testCase.field: testCase.value})

			response.RequireFieldError(t, testCase.field)
		})
	}
}

func TestNonASCIIEmailIsRefusedWithItsReason(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	response := requestCode(t, server, "josé@example.com")

	assert.Contains(t, response.RequireFieldError(t, "email").Detail, "ASCII")
}
