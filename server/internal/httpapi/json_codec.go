package httpapi

import (
	"encoding/json"
	"io"

	"github.com/bytedance/sonic"
	"github.com/oapi-codegen/runtime"
)

// ValidateString replaces invalid UTF-8, as encoding/json does.
var responseJSON = sonic.Config{ValidateString: true, NoValidateJSONMarshaler: true, NoEncoderNewline: true}.Froze()

// jsonCodec makes the generated handlers encode with sonic, which is faster than encoding/json.
// Decoding, whose input is untrusted, stays with encoding/json.
type jsonCodec struct {
	runtime.StdJSONCodec
}

var _ runtime.StreamingJSONCodec = jsonCodec{}

func (jsonCodec) Marshal(value any) ([]byte, error) {
	return responseJSON.Marshal(value)
}

func (jsonCodec) MarshalWrite(writer io.Writer, value any) error {
	return responseJSON.NewEncoder(writer).Encode(value)
}

func (jsonCodec) UnmarshalRead(reader io.Reader, value any) error {
	return json.NewDecoder(reader).Decode(value)
}
