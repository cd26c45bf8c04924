package platform_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	contract "tercet/server/api"
	"tercet/server/internal/api"
	"tercet/server/internal/config"
	"tercet/server/test/testserver"
)

func TestMalformedRequestIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUser(t)
	oversized := testserver.JSON{"name": "Spring Fair", "padding": strings.Repeat("a", 1<<20)}
	cases := []struct {
		name, method, path string
		body               any
		status             int
		code               string
	}{
		{"malformed JSON", "POST", "/projects", []byte(`{"name":`), 400, "malformed_request"},
		{"missing body", "POST", "/projects", nil, 400, "malformed_request"},
		{"oversized body", "POST", "/projects", oversized, 413, "body_too_large"},
		{"unknown route", "GET", "/unknown", nil, 404, "not_found"},
		{"unknown method", "PUT", "/projects", nil, 405, "method_not_allowed"},
		{"socket without upgrade", "GET", "/live", nil, 400, "websocket_required"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			user.Send(t, testCase.method, testCase.path, testCase.body).RequireProblem(t, testCase.status, testCase.code)
		})
	}
}

func TestInvalidValueIsRefusedWithItsField(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUser(t)
	cases := []struct {
		name, method, path string
		body               any
		field, code        string
	}{
		{"missing property", "POST", "/projects", testserver.JSON{}, "name", "required"},
		{"wrong type", "POST", "/projects", testserver.JSON{"name": 1}, "name", "invalid"},
		{"array body", "POST", "/projects", []byte("[]"), "body", "invalid"},
		{"long text", "POST", "/projects", testserver.JSON{"name": strings.Repeat("a", 81)}, "name", "too_long"},
		{"nested property", "POST", "/projects", testserver.JSON{"name": "a", "cover": testserver.JSON{"color": "plaid", "pattern": "dots"}}, "cover.color", "invalid"},
		{"nil UUID", "POST", "/projects", testserver.JSON{"name": "a", "id": uuid.Nil}, "id", "invalid"},
		{"NUL in body", "POST", "/projects", testserver.JSON{"name": "a\x00"}, "name", "invalid_character"},
		{"NUL in query", "GET", "/projects?cursor=%00", nil, "cursor", "invalid_character"},
		{"invalid UTF-8 in query", "GET", "/projects?cursor=%FF", nil, "cursor", "invalid_character"},
		{"unknown cursor", "GET", "/projects?cursor=unknown", nil, "cursor", "invalid"},
		{"unknown enum value", "GET", "/projects?role=admin", nil, "role", "invalid"},
		{"malformed path ID", "GET", "/projects/1", nil, "id", "invalid"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			response := user.Send(t, testCase.method, testCase.path, testCase.body)

			assert.Equal(t, testCase.code, response.RequireFieldError(t, testCase.field).Code)
		})
	}
}

func TestPropertyInAnotherLetterCaseIsIgnored(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	body := []byte(`{"name": "Spring Fair", "Visibility": "public"}`)

	project := testserver.SendRequest[api.Project](t, server.CreateUser(t), "POST", "/projects", body)

	assert.Equal(t, api.ProjectVisibilityPrivate, project.Visibility)
}

func TestValidationErrorDoesNotQuoteSubmittedValues(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	response := server.NewAnonymousClient().Send(t, "POST", "/auth/sign-up", testserver.JSON{"password": "hunter2", "code": "secret"})

	response.RequireFieldError(t, "password")
	assert.NotContains(t, string(response.Body), "hunter2")
	assert.NotContains(t, string(response.Body), "secret")
}

func TestInternalErrorIsNotExposed(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUser(t)
	require.NoError(t, server.DB.Exec("ALTER TABLE memberships RENAME TO renamed").Error)

	problem := user.Send(t, "GET", "/projects", nil).RequireProblem(t, 500, "internal_error")

	assert.NotContains(t, problem.Detail, "memberships")
}

func TestEveryOperationButPublicOnesNeedsToken(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	document, err := contract.Load()
	require.NoError(t, err)

	var publicPaths []string
	for path, pathItem := range document.Paths.Map() {
		for method := range pathItem.Operations() {
			if server.NewAnonymousClient().Send(t, method, path, nil).Status != 401 {
				publicPaths = append(publicPaths, path)
			}
		}
	}

	for _, path := range publicPaths {
		assert.Regexp(t, `^/(auth/(codes|sign-up|sign-in|verify-code)$|shared-notes/)`, path)
	}
}

func TestCrossOriginAccessIsLimitedToAllowedOrigins(t *testing.T) {
	t.Parallel()
	server := testserver.New(t, testserver.WithConfig(func(c *config.Config) { c.AllowedOrigins = []string{"https://app.example.com"} }))

	allowed := server.NewAnonymousClient().Send(t, "OPTIONS", "/projects", nil, testserver.WithHeader("Origin", "https://app.example.com"))
	other := server.NewAnonymousClient().Send(t, "OPTIONS", "/projects", nil, testserver.WithHeader("Origin", "https://other.example.com"))

	assert.Equal(t, "https://app.example.com", allowed.RequireSuccess(t).Header.Get("Access-Control-Allow-Origin"))
	assert.Empty(t, other.Header.Get("Access-Control-Allow-Origin"))
}

func TestServerIsReadyWithoutRedis(t *testing.T) {
	t.Parallel()
	server := testserver.New(t, withoutRedis(t))

	for _, path := range []string{"/healthz", "/readyz"} {
		server.NewAnonymousClient().SendToURL(t, "GET", server.URL+path, nil).RequireSuccess(t)
	}
}

func TestInvisibleResourceAnswersLikeMissingOne(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner, nonMember := server.CreateUser(t), server.CreateUser(t)
	task := owner.CreateItem(t, owner.CreateProject(t, api.ProjectVisibilityPrivate))

	invisible := nonMember.Send(t, "PATCH", testserver.GetItemPath(task), testserver.JSON{"title": "Renamed"})
	missing := nonMember.Send(t, "PATCH", "/items/"+uuid.NewString(), testserver.JSON{"title": "Renamed"})

	assert.Equal(t, missing.RequireProblem(t, 404, "not_found"), invisible.RequireProblem(t, 404, "not_found"))
}

func TestRefusalReachesClientThatIsStillSending(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser(t)
	// The body exceeds the socket buffers, and the test client sends "Connection: close".
	body := make([]byte, 16<<20)

	for range 5 {
		user.Send(t, "POST", "/projects", body).RequireProblem(t, 413, "body_too_large")
	}
}
