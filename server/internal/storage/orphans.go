package storage

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"safarsouq/server/internal/model"
)

const (
	// minOrphanAge protects uploads in progress, which have no row yet.
	minOrphanAge   = time.Hour
	sweepBatchSize = 1000
)

// DeleteRows deletes the stored_files rows that query selects and returns their ids. Pass them to
// DiscardOrphans after the commit.
func DeleteRows(query *gorm.DB) ([]uuid.UUID, error) {
	var files []model.StoredFile
	if err := query.Clauses(clause.Returning{}).Delete(&files).Error; err != nil {
		return nil, fmt.Errorf("delete stored files: %w", err)
	}
	fileIDs := make([]uuid.UUID, len(files))
	for index, file := range files {
		fileIDs[index] = file.ID
	}
	return fileIDs, nil
}

// DiscardOrphans removes from disk those of fileIDs that have no row, even if ctx is cancelled. It
// only logs a failure, which SweepOrphans repairs.
func (s *Store) DiscardOrphans(ctx context.Context, fileIDs ...uuid.UUID) {
	if err := s.removeOrphans(context.WithoutCancel(ctx), fileIDs); err != nil {
		s.logger.ErrorContext(ctx, "discarding orphan files failed", "error", err)
	}
}

// SweepOrphans removes the files that a crash or a database outage left without a row.
func (s *Store) SweepOrphans(ctx context.Context) error {
	entries, err := os.ReadDir(s.directory)
	if err != nil {
		return fmt.Errorf("list upload directory: %w", err)
	}
	var fileIDs []uuid.UUID
	for _, entry := range entries {
		fileID, err := uuid.Parse(entry.Name())
		if err != nil {
			continue
		}
		// Modification times follow the system clock, not the injected one.
		if info, err := entry.Info(); err == nil && time.Since(info.ModTime()) > minOrphanAge {
			fileIDs = append(fileIDs, fileID)
		}
	}
	return s.removeOrphans(ctx, fileIDs)
}

func (s *Store) removeOrphans(ctx context.Context, fileIDs []uuid.UUID) error {
	for batch := range slices.Chunk(fileIDs, sweepBatchSize) {
		var storedIDs []uuid.UUID
		err := s.db.WithContext(ctx).Model(&model.StoredFile{}).Where("id IN ?", batch).Pluck("id", &storedIDs).Error
		if err != nil {
			return fmt.Errorf("find %d stored files: %w", len(batch), err)
		}
		for _, fileID := range batch {
			if slices.Contains(storedIDs, fileID) {
				continue
			}
			if err := os.Remove(s.getPath(fileID)); err != nil && !errors.Is(err, fs.ErrNotExist) {
				return fmt.Errorf("remove orphan file %s: %w", fileID, err)
			}
		}
	}
	return nil
}
