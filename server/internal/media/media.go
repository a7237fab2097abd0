// Package media stores uploaded images in the media directory and records who owns them.
package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"strings"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/database"
	"paceflock/server/internal/model"
	"paceflock/server/internal/ratelimit"
)

const (
	// MaxFileBytes is the size limit of an uploaded image.
	MaxFileBytes = 10 << 20
	// URLPrefix precedes the file name in the URL of an image.
	URLPrefix = "/media/"

	fileExtension = ".jpg"
	// A decoded image at the pixel limit occupies 200 MB.
	maxConcurrentDecodes = 2
)

// Service stores, opens and deletes images.
type Service struct {
	db              *gorm.DB
	limiter         *ratelimit.Limiter
	directory       string
	decodeSemaphore *semaphore.Weighted
}

// NewService returns a Service that keeps its files in directory, which must exist.
func NewService(db *gorm.DB, limiter *ratelimit.Limiter, directory string) *Service {
	return &Service{
		db:              db,
		limiter:         limiter,
		directory:       directory,
		decodeSemaphore: semaphore.NewWeighted(maxConcurrentDecodes),
	}
}

// FormatURL returns the URL of an image, relative to the API address.
func FormatURL(id uuid.UUID) string {
	return URLPrefix + id.String() + fileExtension
}

// ParseURL is the inverse of FormatURL. For any other url it returns uuid.Nil, which no image has.
func ParseURL(url string) uuid.UUID {
	id, err := uuid.Parse(strings.TrimSuffix(strings.TrimPrefix(url, URLPrefix), fileExtension))
	if err != nil || FormatURL(id) != url {
		return uuid.Nil
	}
	return id
}

// Store re-encodes the image in source, saves it and returns its random ID.
func (s *Service) Store(ctx context.Context, ownerID uuid.UUID, source io.Reader) (uuid.UUID, error) {
	rule := ratelimit.Rule{Name: "image uploads", Count: 100, Period: time.Hour}
	if err := s.limiter.Allow(ctx, rule, ownerID.String()); err != nil {
		return uuid.Nil, err
	}
	original, err := readUpload(source)
	if err != nil {
		return uuid.Nil, err
	}

	if err := s.decodeSemaphore.Acquire(ctx, 1); err != nil {
		return uuid.Nil, fmt.Errorf("wait to decode image: %w", err)
	}
	defer s.decodeSemaphore.Release(1)
	encoded, err := reencodeImage(original)
	if err != nil {
		return uuid.Nil, err
	}

	// The row is written first: a file without a row would outlive its owner's account.
	file := model.MediaFile{ID: uuid.New(), OwnerID: ownerID}
	if err := s.db.WithContext(ctx).Create(&file).Error; err != nil {
		return uuid.Nil, fmt.Errorf("insert media file: %w", err)
	}
	if err := os.WriteFile(s.getPath(file.ID), encoded, 0o600); err != nil {
		return uuid.Nil, fmt.Errorf("write media file: %w", err)
	}
	return file.ID, nil
}

// Read returns the JPEG data of an image, unless its owner has deleted their account.
func (s *Service) Read(ctx context.Context, id uuid.UUID) ([]byte, error) {
	err := s.db.WithContext(ctx).
		Joins("JOIN users ON users.id = media_files.owner_id AND users.deletion_requested_at IS NULL").
		Take(&model.MediaFile{}, "media_files.id = ?", id).Error
	if err != nil {
		return nil, database.WrapFindError(err, "image")
	}

	data, err := os.ReadFile(s.getPath(id))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, apperror.NotFound("image")
	}
	if err != nil {
		return nil, fmt.Errorf("read media file: %w", err)
	}
	return data, nil
}

// CheckOwner returns a validation error for field unless ownerID uploaded the image.
func CheckOwner(tx *gorm.DB, field string, id, ownerID uuid.UUID) error {
	err := tx.Take(&model.MediaFile{}, "id = ? AND owner_id = ?", id, ownerID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return apperror.Invalid(field, "must be the URL of an image that this user uploaded")
	}
	if err != nil {
		return fmt.Errorf("find media file: %w", err)
	}
	return nil
}

// Delete deletes the rows of the images in tx, and their files once tx commits.
func (s *Service) Delete(tx *gorm.DB, ids ...uuid.UUID) error {
	return s.deleteMatching(tx.Where("id IN ?", ids))
}

// DeleteByOwner is like Delete for every image of a user.
func (s *Service) DeleteByOwner(tx *gorm.DB, ownerID uuid.UUID) error {
	return s.deleteMatching(tx.Where("owner_id = ?", ownerID))
}

func (s *Service) deleteMatching(tx *gorm.DB) error {
	var files []model.MediaFile
	if err := tx.Clauses(clause.Returning{}).Delete(&files).Error; err != nil {
		return fmt.Errorf("delete media files: %w", err)
	}
	for _, file := range files {
		database.AfterCommit(tx, func(context.Context) error { return os.RemoveAll(s.getPath(file.ID)) })
	}
	return nil
}

func (s *Service) getPath(id uuid.UUID) string {
	return filepath.Join(s.directory, id.String()+fileExtension)
}
