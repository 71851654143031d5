package storage

import (
	"mime/multipart"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"safarsouq/server/internal/model"
)

func FuzzReadForm_AcceptsOnlyAllowedTypeWithPlainName(f *testing.F) {
	f.Add("--boundary\r\nContent-Disposition: form-data; name=\"fileName\"\r\n\r\nscans/رخصة.pdf\r\n" +
		"--boundary\r\nContent-Disposition: form-data; name=\"file\"; filename=\"upload\"\r\n\r\n%PDF-1.7\r\n" +
		"--boundary--\r\n")
	store := &Store{directory: f.TempDir()}
	f.Fuzz(func(t *testing.T, body string) {
		file := model.StoredFile{ID: model.NewID()}
		defer os.Remove(store.getPath(file.ID))
		if err := store.readForm(multipart.NewReader(strings.NewReader(body), "boundary"), &file); err == nil {
			assert.Contains(t, allowedMimeTypes, file.Mime)
			assert.Regexp(t, `^[^/\\\x00-\x1f]{1,255}$`, file.FileName)
		}
	})
}
