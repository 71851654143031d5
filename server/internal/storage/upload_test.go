package storage_test

import (
	"mime"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"safarsouq/server/api"
	"safarsouq/server/internal/testserver"
)

const maxFileSize = 20 << 20

func startWithAgent(t *testing.T) (*testserver.Server, *testserver.Client) {
	t.Helper()
	server := testserver.New(t)
	return server, server.CreateUser(api.RoleAgent)
}

func newPDF(size int) []byte {
	content := make([]byte, size)
	copy(content, testserver.PDFContent)
	return content
}

func TestUpload_KeepsFileNameThroughDownload(t *testing.T) {
	t.Parallel()
	_, agent := startWithAgent(t)
	for _, expected := range []string{"رخصة.pdf", `100% "final" <b>'s.pdf`} {
		file := testserver.Decode[api.LicenceFile](agent.Upload("/licence-files", expected, testserver.PDFContent))

		_, parameters, err := mime.ParseMediaType(agent.Get("/licence-files/" + file.ID.String()).Header.Get("Content-Disposition"))

		require.NoError(t, err)
		assert.Equal(t, expected, file.FileName)
		assert.Equal(t, expected, parameters["filename"])
	}
}

func TestDownload_ReturnsUploadedContent(t *testing.T) {
	t.Parallel()
	_, agent := startWithAgent(t)
	content := newPDF(10_000)
	file := testserver.Decode[api.LicenceFile](agent.Upload("/licence-files", "licence.pdf", content))

	response := agent.Get("/licence-files/" + file.ID.String())

	assert.Equal(t, "application/pdf", response.Header.Get("Content-Type"))
	assert.Equal(t, content, response.Body)
}

func TestUpload_StoresFileUnderItsID(t *testing.T) {
	t.Parallel()
	server, agent := startWithAgent(t)

	file := testserver.Decode[api.LicenceFile](agent.Upload("/licence-files", "licence.pdf", testserver.PDFContent))

	assert.Equal(t, []string{file.ID.String()}, server.ListStoredFiles())
}

func TestUpload_DropsDirectoryFromFileName(t *testing.T) {
	t.Parallel()
	_, agent := startWithAgent(t)

	file := testserver.Decode[api.LicenceFile](agent.Upload("/licence-files", `../scans\licence.pdf`, testserver.PDFContent))

	assert.Equal(t, "licence.pdf", file.FileName)
}

func TestUpload_TakesTypeFromContent(t *testing.T) {
	t.Parallel()
	_, agent := startWithAgent(t)
	contentByType := map[string]string{
		"image/heic": "\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic",
		"image/heif": "\x00\x00\x00\x18ftypmif1\x00\x00\x00\x00mif1miaf",
		"image/png":  "\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR",
		"image/jpeg": "\xff\xd8\xff\xe0\x00\x10JFIF\x00",
		"image/webp": "RIFF\x24\x00\x00\x00WEBPVP8 ",
	}
	for expected, content := range contentByType {
		file := testserver.Decode[api.LicenceFile](agent.Upload("/licence-files", "photo.jpg", []byte(content)))

		assert.Equal(t, expected, file.Mime)
	}
}

func TestUpload_RefusesInvalidFileAndLeavesNothingOnDisk(t *testing.T) {
	t.Parallel()
	server, agent := startWithAgent(t)
	cases := []struct {
		fileName string
		content  []byte
		field    string
		code     api.FieldErrorCode
	}{
		{"page.pdf", []byte("<!doctype html><p>Licence</p>"), "file", api.FieldErrorCodeUnsupportedFileType},
		{"empty.pdf", nil, "file", api.FieldErrorCodeFileEmpty},
		{"nul\x00.pdf", testserver.PDFContent, "fileName", api.FieldErrorCodeInvalid},
		{strings.Repeat("ر", 256), testserver.PDFContent, "fileName", api.FieldErrorCodeTooLong},
		{"..", testserver.PDFContent, "fileName", api.FieldErrorCodeRequired},
	}
	for _, testCase := range cases {
		agent.Upload("/licence-files", testCase.fileName, testCase.content).RequireFieldError(testCase.field, testCase.code)

		assert.Empty(t, server.ListStoredFiles(), testCase.fileName)
	}
}

func TestUpload_AcceptsFileAtSizeLimit(t *testing.T) {
	t.Parallel()
	_, agent := startWithAgent(t)

	file := testserver.Decode[api.LicenceFile](agent.Upload("/licence-files", "scan.pdf", newPDF(maxFileSize)))

	assert.EqualValues(t, maxFileSize, file.Size)
}

func TestUpload_RefusesOversizedFileAndLeavesNothingOnDisk(t *testing.T) {
	t.Parallel()
	server, agent := startWithAgent(t)

	response := agent.Upload("/licence-files", "scan.pdf", newPDF(maxFileSize+1))

	problem := response.RequireProblem(http.StatusRequestEntityTooLarge, api.ProblemCodeFileTooLarge)
	assert.Equal(t, new(maxFileSize), problem.Limit)
	assert.Empty(t, server.ListStoredFiles())
}
