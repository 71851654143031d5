// Package storage keeps uploaded files on disk. A file is named by the id of its stored_files row,
// and is reachable only through that row.
package storage

import (
	"fmt"
	"io"
	"log/slog"
	"mime"
	"os"
	"path/filepath"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"safarsouq/server/internal/model"
)

// Store reads and writes the files of one directory, which several server instances may share.
type Store struct {
	db        *gorm.DB
	directory string
	logger    *slog.Logger
}

// NewStore creates directory if it is missing.
func NewStore(db *gorm.DB, directory string, logger *slog.Logger) (*Store, error) {
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return nil, fmt.Errorf("create upload directory: %w", err)
	}
	return &Store{db: db, directory: directory, logger: logger}, nil
}

// Download is an open file. The receiver closes Content.
type Download struct {
	Content            io.ReadCloser
	ContentType        string
	ContentLength      int64
	ContentDisposition string
}

// OpenDownload opens the content of file.
func (s *Store) OpenDownload(file model.StoredFile) (Download, error) {
	content, err := os.Open(s.getPath(file.ID))
	if err != nil {
		return Download{}, fmt.Errorf("open stored file %s: %w", file.ID, err)
	}
	return Download{
		Content:            content,
		ContentType:        file.Mime,
		ContentLength:      file.Size,
		ContentDisposition: mime.FormatMediaType("attachment", map[string]string{"filename": file.FileName}),
	}, nil
}

func (s *Store) getPath(fileID uuid.UUID) string {
	return filepath.Join(s.directory, fileID.String())
}
