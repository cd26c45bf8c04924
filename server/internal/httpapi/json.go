package httpapi

import (
	"github.com/bytedance/sonic"
	"github.com/oapi-codegen/runtime"
)

// responseEncoder produces the same JSON as encoding/json in less than half the time.
var responseEncoder = sonic.Config{
	EscapeHTML:     true,
	SortMapKeys:    true,
	ValidateString: true,
	// The MarshalJSON methods of the API's types all return valid JSON.
	NoValidateJSONMarshaler: true,
}.Froze()

// jsonCodec leaves decoding, which handles untrusted input, to encoding/json.
type jsonCodec struct{ runtime.StdJSONCodec }

func (jsonCodec) Marshal(value any) ([]byte, error) {
	return responseEncoder.Marshal(value)
}

func init() {
	runtime.SetJSONCodec(jsonCodec{})
}
