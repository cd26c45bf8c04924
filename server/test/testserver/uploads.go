package testserver

import (
	"bytes"
	"mime/multipart"
	"testing"

	"github.com/stretchr/testify/require"
)

// EncodeFileUpload returns a multipart body with one field named "file", and its Content-Type.
func EncodeFileUpload(t testing.TB, fileName string, content []byte) ([]byte, RequestOption) {
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", fileName)
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return body.Bytes(), WithHeader("Content-Type", form.FormDataContentType())
}
