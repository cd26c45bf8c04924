package badinput_test

import (
	"encoding/json"
	"fmt"
	"net/url"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"tercet/server/test/testserver"
)

// generatePath returns a path and a query, relative to the API's base path.
func (g *generator) generatePath(tested operation) string {
	path, query := tested.path, url.Values{}
	for _, reference := range tested.parameters {
		parameter := reference.Value
		if parameter.In == openapi3.ParameterInPath {
			path = strings.Replace(path, "{"+parameter.Name+"}", url.PathEscape(g.generatePathSegment(tested, parameter)), 1)
			continue
		}
		if !g.shouldInclude(parameter.Required, 0.6) {
			continue
		}
		value := g.generateValue(parameter.Name, parameter.Schema.Value)
		elements, isArray := value.([]any)
		if !isArray {
			elements = []any{value}
		}
		for _, element := range elements {
			query.Add(parameter.Name, fmt.Sprint(element))
		}
	}
	return path + "?" + query.Encode()
}

// generatePathSegment seldom returns a wrong ID, which would hide the rest of the request.
func (g *generator) generatePathSegment(tested operation, parameter *openapi3.Parameter) string {
	resourceIDs := g.fixture.idsByResource[strings.Split(tested.path, "/")[1]]
	if parameter.Name == "id" && len(resourceIDs) > 0 && !g.drawBool(g.invalidRate) {
		return chooseValue(g, resourceIDs...).String()
	}
	return fmt.Sprint(g.generateValue(parameter.Name, parameter.Schema.Value))
}

func (g *generator) generateBody(t *testing.T, tested operation) ([]byte, []testserver.RequestOption) {
	if tested.RequestBody == nil {
		return nil, nil
	}
	if g.drawBool(g.invalidRate / 2) {
		return []byte(chooseValue(g, invalidBodies...)), nil
	}
	if content := tested.RequestBody.Value.Content["application/json"]; content != nil {
		body, err := json.Marshal(g.generateValue("", content.Schema.Value))
		require.NoError(t, err)
		return body, nil
	}

	fileName, file := "tasks.csv", "Title\nBook the hall"
	if g.drawBool(g.extremeRate) {
		fileName, file = chooseValue(g, fileName, chooseValue(g, extremeTexts...)), chooseValue(g, extremeFiles...)
	}
	body, withContentType := testserver.EncodeFileUpload(t, fileName, []byte(file))
	if g.drawBool(g.invalidRate) {
		body = body[:g.random.IntN(len(body))]
	}
	return body, []testserver.RequestOption{withContentType}
}

func (g *generator) generateHeaders() (options []testserver.RequestOption) {
	if g.drawBool(g.invalidRate / 2) {
		options = append(options, testserver.WithHeader("Content-Type", chooseValue(g, invalidContentTypes...)))
	}
	if g.drawBool(g.extremeRate / 3) {
		header := chooseValue(g, extremeHeaders...)
		options = append(options, testserver.WithHeader(header[0], header[1]))
	}
	return options
}
