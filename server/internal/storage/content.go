package storage

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"net/http"
	"os"

	"github.com/gabriel-vasile/mimetype"

	"safarsouq/server/api"
	"safarsouq/server/internal/apperror"
	"safarsouq/server/internal/model"
)

const maxFileSize = 20 << 20

// MaxFormSize is the size limit of an upload's body, in bytes: the file, its name and the part headers.
const MaxFormSize = maxFileSize + 64<<10

// headerSize is the number of leading bytes from which the type is detected.
const headerSize = 3072

var allowedMimeTypes = []string{"application/pdf", "image/jpeg", "image/png", "image/webp", "image/heic", "image/heif"}

var errFileTooLarge = apperror.New(
	http.StatusRequestEntityTooLarge, api.ProblemCodeFileTooLarge, "file exceeds %d bytes", maxFileSize,
).WithLimit(maxFileSize)

// writeContent writes content to disk and sets the Mime and Size of file.
func (s *Store) writeContent(content io.Reader, file *model.StoredFile) error {
	if file.Size > 0 {
		return apperror.NewInvalidField(fileField, api.FieldErrorCodeTooMany)
	}
	header, err := io.ReadAll(io.LimitReader(content, headerSize))
	if err != nil {
		return newReadError(err)
	}
	if len(header) == 0 {
		return apperror.NewInvalidField(fileField, api.FieldErrorCodeFileEmpty)
	}
	file.Mime = mimetype.Detect(header).String()
	if !mimetype.EqualsAny(file.Mime, allowedMimeTypes...) {
		return apperror.NewInvalidField(fileField, api.FieldErrorCodeUnsupportedFileType)
	}

	source := io.LimitReader(io.MultiReader(bytes.NewReader(header), content), maxFileSize+1)
	file.Size, err = writeFile(s.getPath(file.ID), source)
	if _, isDiskError := errors.AsType[*fs.PathError](err); isDiskError {
		return fmt.Errorf("write stored file %s: %w", file.ID, err)
	}
	if err != nil {
		return newReadError(err)
	}
	if file.Size > maxFileSize {
		return errFileTooLarge
	}
	return nil
}

// writeFile syncs before it returns, so a committed row never names content that is not on disk.
func writeFile(path string, source io.Reader) (size int64, err error) {
	destination, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return 0, err
	}
	defer func() { err = errors.Join(err, destination.Close()) }()
	if size, err = io.Copy(destination, source); err != nil {
		return 0, err
	}
	return size, destination.Sync()
}
