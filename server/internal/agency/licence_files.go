package agency

import (
	"context"
	"fmt"
	"mime/multipart"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"safarsouq/server/api"
	"safarsouq/server/internal/apperror"
	"safarsouq/server/internal/database"
	"safarsouq/server/internal/model"
	"safarsouq/server/internal/storage"
)

// maxUnsubmittedFiles bounds the disk space of an agent who uploads without submitting.
const maxUnsubmittedFiles = 5

// UploadLicenceFile stores a licence for the actor's next registration or resubmission.
func (s *Service) UploadLicenceFile(ctx context.Context, actor model.Actor, form *multipart.Reader) (api.LicenceFile, error) {
	if err := requireSubmitter(actor); err != nil {
		return api.LicenceFile{}, err
	}
	var licenceFile api.LicenceFile
	var deletedFileIDs []uuid.UUID
	err := s.files.SaveUpload(ctx, form, actor.UserID, func(file model.StoredFile) error {
		licenceFile = toLicenceFile(file)
		return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
			deletedFileIDs, err = insertLicenceFile(tx, file)
			return err
		})
	})
	s.files.DiscardOrphans(ctx, deletedFileIDs...)
	return licenceFile, err
}

// DownloadLicenceFile opens a licence for its uploader or a reviewer.
func (s *Service) DownloadLicenceFile(ctx context.Context, actor model.Actor, fileID uuid.UUID) (storage.Download, error) {
	file, err := findLicenceFile(s.db.WithContext(ctx), fileID)
	if err != nil {
		return storage.Download{}, err
	}
	if file.UploaderID != actor.UserID && actor.Role != api.RoleReviewer {
		return storage.Download{}, apperror.NewForbidden(api.ProblemCodeForbidden, "licence file %s belongs to another user", fileID)
	}
	return s.files.OpenDownload(file)
}

func requireSubmitter(actor model.Actor) error {
	if err := actor.RequireProfile(api.RoleAgent); err != nil {
		return err
	}
	if actor.AgencyID != uuid.Nil && actor.AgencyStatus != api.AgencyStatusRejected {
		return apperror.NewConflict(api.ProblemCodeAgencyExists, "agency %s is %s", actor.AgencyID, actor.AgencyStatus)
	}
	return nil
}

func insertLicenceFile(tx *gorm.DB, file model.StoredFile) (deletedFileIDs []uuid.UUID, err error) {
	if _, err := database.LockActiveUser(tx, file.UploaderID); err != nil {
		return nil, err
	}
	if err := tx.Create(&file).Error; err != nil {
		return nil, fmt.Errorf("insert licence file %s: %w", file.ID, err)
	}
	return deleteUnsubmittedFiles(tx, file.UploaderID, maxUnsubmittedFiles)
}

// deleteUnsubmittedFiles deletes all but the newest keepCount of the agent's licence files that no
// agency refers to.
func deleteUnsubmittedFiles(tx *gorm.DB, agentID uuid.UUID, keepCount int) ([]uuid.UUID, error) {
	fileIDs := selectLicenceFiles(tx).Select("id").
		Where("uploader_id = ? AND NOT EXISTS (SELECT FROM agencies WHERE licence_file_id = stored_files.id)", agentID).
		Order("created_at DESC, id DESC").Offset(keepCount)
	return storage.DeleteRows(tx.Where("id IN (?)", fileIDs))
}

func findLicenceFile(tx *gorm.DB, fileID uuid.UUID) (model.StoredFile, error) {
	return database.TakeRow[model.StoredFile](selectLicenceFiles(tx).Where("id = ?", fileID), "licence file", fileID)
}

// selectLicenceFiles excludes attachments, which share the table and which reviewers must not read.
func selectLicenceFiles(tx *gorm.DB) *gorm.DB {
	return tx.Model(&model.StoredFile{}).Where("NOT EXISTS (SELECT FROM attachments WHERE file_id = stored_files.id)")
}

func toLicenceFile(file model.StoredFile) api.LicenceFile {
	return api.LicenceFile{ID: file.ID, FileName: file.FileName, Mime: file.Mime, Size: file.Size}
}
