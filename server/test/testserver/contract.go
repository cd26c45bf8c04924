package testserver

import (
	"bytes"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/stretchr/testify/require"

	contract "tercet/server/api"
)

// routeHandler lets a ServeMux, whose patterns have OpenAPI's syntax, find an operation.
type routeHandler struct {
	http.Handler
	route *routers.Route
}

var loadRoutes = sync.OnceValues(func() (*http.ServeMux, error) {
	document, err := contract.Load()
	if err != nil {
		return nil, err
	}
	mux := http.NewServeMux()
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			route := &routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: operation}
			mux.Handle(method+" "+contract.BasePath+path, routeHandler{route: route})
		}
	}
	return mux, nil
})

// FindOperationID returns the ID of the operation that serves request, or "" if there is none.
func FindOperationID(t testing.TB, request *http.Request) string {
	t.Helper()
	if route := findRoute(t, request); route != nil {
		return route.Operation.OperationID
	}
	return ""
}

func findRoute(t testing.TB, request *http.Request) *routers.Route {
	t.Helper()
	mux, err := loadRoutes()
	require.NoError(t, err)
	handler, _ := mux.Handler(request)
	matched, _ := handler.(routeHandler)
	return matched.route
}

func validateResponse(t testing.TB, request *http.Request, response Response) {
	t.Helper()
	route := findRoute(t, request)
	if route == nil {
		return
	}
	definition := route.Operation.Responses.Status(response.Status)
	if response.Status < http.StatusBadRequest {
		require.NotNil(t, definition, "%s does not declare status %d", route.Operation.OperationID, response.Status)
	}
	contentType := response.Header.Get("Content-Type")
	isJSON := strings.HasPrefix(contentType, "application/problem+json") ||
		(definition != nil && definition.Value.Content["application/json"] != nil)
	err := openapi3filter.ValidateResponse(t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options:                &openapi3filter.Options{ExcludeResponseBody: !isJSON},
	})
	require.NoError(t, err, "the response of %s violates the contract", route.Operation.OperationID)
}
