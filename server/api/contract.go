// Package contract embeds the OpenAPI document.
package contract

import (
	_ "embed"
	"fmt"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

// BasePath prefixes every path of the document.
const BasePath = "/api/v1"

//go:embed openapi.yaml
var source []byte

// Load returns the parsed document, which callers share and must not modify.
var Load = sync.OnceValues(func() (*openapi3.T, error) {
	defineStringFormats()
	document, err := openapi3.NewLoader().LoadFromData(source)
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	// The server authenticates in its own middleware. With a security requirement, the validator
	// would buffer every request body, uploads included.
	document.Security = nil
	return document, nil
})
