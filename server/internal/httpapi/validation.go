package httpapi

import (
	"bytes"
	"cmp"
	"errors"
	"io"
	"net/http"
	"slices"
	"strconv"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"tercet/server/internal/api"
	"tercet/server/internal/apperror"
)

const maxFieldErrorCount = 20

var fieldErrorCodesByKeyword = map[string]string{
	"required":  "required",
	"minLength": "too_short",
	"maxLength": "too_long",
	"minItems":  "too_few",
	"maxItems":  "too_many",
	"minimum":   "too_small",
	"maximum":   "too_large",
}

// validateRequest checks the parameters and a JSON body against the contract. Other bodies stream
// to their handler, limited only in size.
func (s *Server) validateRequest(c *gin.Context, requested operation) error {
	request := c.Request
	request.Body = http.MaxBytesReader(c.Writer, request.Body, requested.maxBodyBytes)
	if requested.hasJSONBody {
		if err := bufferBody(c, requested.maxBodyBytes); err != nil {
			return classifyDecodingError(err)
		}
	} else if request.ContentLength != 0 {
		request.Body = s.Timeouts.limitReadStalls(c)
	}

	pathParameters := make(map[string]string, len(c.Params))
	for _, parameter := range c.Params {
		pathParameters[parameter.Key] = parameter.Value
	}
	input := &openapi3filter.RequestValidationInput{
		Request:    request,
		PathParams: pathParameters,
		Route:      requested.route,
		Options: &openapi3filter.Options{
			MultiError:          true,
			SkipSettingDefaults: true,
			ExcludeRequestBody:  !requested.hasJSONBody,
			// Otherwise encoding/json would bind "Name", which the schema ignores, to "name".
			KeepValidatedValue: true,
		},
	}
	if err := openapi3filter.ValidateRequest(request.Context(), input); err != nil {
		fieldErrors := collectFieldErrors(err, nil)
		if len(fieldErrors) == 0 {
			return classifyDecodingError(err)
		}
		return apperror.InvalidFields(fieldErrors[:min(len(fieldErrors), maxFieldErrorCount)])
	}
	return rejectUnstorableText(input)
}

func bufferBody(c *gin.Context, maxBytes int64) error {
	if c.Request.ContentLength > maxBytes {
		return &http.MaxBytesError{Limit: maxBytes}
	}
	body, err := io.ReadAll(c.Request.Body)
	c.Request.Body = io.NopCloser(bytes.NewReader(body))
	return err
}

// collectFieldErrors never uses the Error method of a validation error, which quotes the whole
// submitted value, passwords included.
func collectFieldErrors(err error, path []string) []api.FieldError {
	switch typed := err.(type) { //nolint:errorlint // Each level of wrapping contributes to the path.
	case openapi3.MultiError:
		var fieldErrors []api.FieldError
		for _, element := range typed[:min(len(typed), maxFieldErrorCount)] {
			fieldErrors = append(fieldErrors, collectFieldErrors(element, path)...)
		}
		return fieldErrors
	case *openapi3filter.RequestError:
		if typed.Parameter == nil {
			return collectFieldErrors(typed.Err, path)
		}
		if fieldErrors := collectFieldErrors(typed.Err, []string{typed.Parameter.Name}); len(fieldErrors) > 0 {
			return fieldErrors
		}
		if errors.Is(typed.Err, openapi3filter.ErrInvalidRequired) {
			return []api.FieldError{{Field: typed.Parameter.Name, Code: "required", Detail: "parameter is missing"}}
		}
		return []api.FieldError{{Field: typed.Parameter.Name, Code: "invalid", Detail: "parameter is malformed"}}
	case *openapi3.SchemaError:
		return []api.FieldError{{
			Field:  cmp.Or(strings.Join(slices.Concat(path, typed.JSONPointer()), "."), "body"),
			Code:   cmp.Or(fieldErrorCodesByKeyword[typed.SchemaField], "invalid"),
			Detail: cmp.Or(typed.Reason, "value does not match "+typed.SchemaField),
		}}
	default:
		return nil
	}
}

// rejectUnstorableText refuses NUL and invalid UTF-8, which PostgreSQL cannot store.
func rejectUnstorableText(input *openapi3filter.RequestValidationInput) error {
	values := map[string]any{}
	for name, value := range input.PathParams {
		values[name] = value
	}
	for name, repeated := range input.GetQueryParams() {
		values[name] = strings.Join(repeated, ",")
	}
	path, found := findUnstorableText(values)
	if body, ok := input.Request.Body.(interface{ ValidatedValue() any }); ok && !found {
		path, found = findUnstorableText(body.ValidatedValue())
	}
	if found {
		return apperror.InvalidField(strings.Join(path, "."), "invalid_character", "must be UTF-8 without NUL")
	}
	return nil
}

func findUnstorableText(value any) (path []string, found bool) {
	switch typed := value.(type) {
	case string:
		return nil, strings.ContainsRune(typed, 0) || !utf8.ValidString(typed)
	case []any:
		for index, element := range typed {
			if path, found := findUnstorableText(element); found {
				return slices.Insert(path, 0, strconv.Itoa(index)), true
			}
		}
	case map[string]any:
		for name, property := range typed {
			if path, found := findUnstorableText(property); found || strings.ContainsRune(name, 0) {
				return slices.Insert(path, 0, name), true
			}
		}
	}
	return nil, false
}
