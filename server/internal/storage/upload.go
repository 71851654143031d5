package storage

import (
	"cmp"
	"context"
	"errors"
	"io"
	"mime/multipart"
	"net/http"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/google/uuid"

	"safarsouq/server/api"
	"safarsouq/server/internal/apperror"
	"safarsouq/server/internal/model"
)

// The fields of an upload form. The name has its own field because React Native percent-encodes the
// file part's name.
const (
	fileField     = "file"
	fileNameField = "fileName"
)

const maxFileNameLength = 255

// SaveUpload streams the file of form to disk and passes its unsaved row to insertRow. The file
// stays on disk only if insertRow commits that row.
func (s *Store) SaveUpload(
	ctx context.Context, form *multipart.Reader, uploaderID uuid.UUID, insertRow func(file model.StoredFile) error,
) error {
	file := model.StoredFile{ID: model.NewID(), UploaderID: uploaderID}
	defer s.DiscardOrphans(ctx, file.ID)
	if err := s.readForm(form, &file); err != nil {
		return err
	}
	return insertRow(file)
}

func (s *Store) readForm(form *multipart.Reader, file *model.StoredFile) error {
	var fieldFileName, partFileName string
	for {
		part, err := form.NextPart()
		if err == io.EOF { //nolint:errorlint // A wrapped io.EOF means that the form is truncated.
			break
		}
		if err != nil {
			return newReadError(err)
		}
		switch part.FormName() {
		case fileNameField:
			fieldFileName, err = readFileName(part)
		case fileField:
			partFileName = part.FileName()
			err = s.writeContent(part, file)
		}
		if err != nil {
			return err
		}
	}
	if file.Size == 0 {
		return apperror.NewInvalidField(fileField, api.FieldErrorCodeRequired)
	}
	file.FileName = trimDirectory(cmp.Or(fieldFileName, partFileName))
	return validateFileName(file.FileName)
}

func readFileName(part io.Reader) (string, error) {
	fileName, err := io.ReadAll(io.LimitReader(part, (maxFileNameLength+1)*utf8.UTFMax))
	if err != nil {
		return "", newReadError(err)
	}
	return string(fileName), nil
}

// trimDirectory keeps the last element of a path, because clients save downloads under this name.
func trimDirectory(fileName string) string {
	return strings.TrimSpace(fileName[strings.LastIndexAny(fileName, `/\`)+1:])
}

func validateFileName(fileName string) error {
	var fieldErrors apperror.FieldErrors
	switch {
	case strings.Trim(fileName, ".") == "":
		fieldErrors.Add(fileNameField, api.FieldErrorCodeRequired)
	case utf8.RuneCountInString(fileName) > maxFileNameLength:
		fieldErrors.AddLimit(fileNameField, api.FieldErrorCodeTooLong, maxFileNameLength)
	case !utf8.ValidString(fileName) || strings.ContainsFunc(fileName, unicode.IsControl):
		fieldErrors.Add(fileNameField, api.FieldErrorCodeInvalid)
	}
	return fieldErrors.Err()
}

// newReadError reports a failure to read the request body as the client's error.
func newReadError(cause error) error {
	if _, ok := errors.AsType[*http.MaxBytesError](cause); ok {
		return errFileTooLarge
	}
	return apperror.NewInvalidField(fileField, api.FieldErrorCodeInvalid)
}
