package storage_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"safarsouq/server/api"
	"safarsouq/server/internal/testserver"
)

// The pieces of a form whose boundary is "b".
const (
	formContentType = "multipart/form-data; boundary=b"
	filePartStart   = "--b\r\nContent-Disposition: form-data; name=file; filename=part.pdf\r\n\r\n%PDF-1.7\n"
	fileNamePart    = "--b\r\nContent-Disposition: form-data; name=fileName\r\n\r\nfield.pdf"
	formEnd         = "\r\n--b--\r\n"
)

func postLicenceForm(agent *testserver.Client, form string) *testserver.Response {
	return agent.SendBody(http.MethodPost, "/licence-files", formContentType, strings.NewReader(form))
}

func TestUpload_ReadsFileNameFieldAfterFilePart(t *testing.T) {
	t.Parallel()
	_, agent := startWithAgent(t)

	response := postLicenceForm(agent, filePartStart+"\r\n"+fileNamePart+formEnd)

	assert.Equal(t, "field.pdf", testserver.Decode[api.LicenceFile](response).FileName)
}

func TestUpload_UsesNameOfFilePartWithoutFileNameField(t *testing.T) {
	t.Parallel()
	_, agent := startWithAgent(t)

	response := postLicenceForm(agent, filePartStart+formEnd)

	assert.Equal(t, "part.pdf", testserver.Decode[api.LicenceFile](response).FileName)
}

func TestUpload_RequiresFilePart(t *testing.T) {
	t.Parallel()
	_, agent := startWithAgent(t)

	postLicenceForm(agent, fileNamePart+formEnd).RequireFieldError("file", api.FieldErrorCodeRequired)
}

func TestUpload_RefusesSecondFilePart(t *testing.T) {
	t.Parallel()
	_, agent := startWithAgent(t)

	postLicenceForm(agent, filePartStart+"\r\n"+filePartStart+formEnd).RequireFieldError("file", api.FieldErrorCodeTooMany)
}

func TestUpload_RefusesTruncatedForm(t *testing.T) {
	t.Parallel()
	_, agent := startWithAgent(t)

	postLicenceForm(agent, filePartStart+strings.Repeat("x", 10_000)).RequireFieldError("file", api.FieldErrorCodeInvalid)
}
