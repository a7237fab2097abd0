package session

import (
	"fmt"

	"github.com/fxamacker/cbor/v2"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/model"
	"paceflock/server/internal/track"
)

// LoadTrack returns every point of a session. It performs no access check.
func LoadTrack(db *gorm.DB, sessionID uuid.UUID) (track.Track, error) {
	rows, err := loadBatches(db, sessionID)
	if err != nil {
		return nil, err
	}
	return decodeBatches(rows)
}

func loadBatches(db *gorm.DB, uploadID uuid.UUID) ([]model.TrackBatch, error) {
	var rows []model.TrackBatch
	if err := db.Where("upload_id = ?", uploadID).Order("index").Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("load batches: %w", err)
	}
	return rows, nil
}

func decodeBatches(rows []model.TrackBatch) (track.Track, error) {
	points := make(track.Track, 0, len(rows)*track.MaxBatchPointCount)
	for _, row := range rows {
		var batch track.Batch
		if err := cbor.Unmarshal(row.Points, &batch); err != nil {
			return nil, fmt.Errorf("decode batch %d: %w", row.Index, err)
		}
		points = append(points, batch.ToTrack()...)
	}
	return points, nil
}

func encodeBatch(batch track.Batch) ([]byte, error) {
	encoded, err := cbor.Marshal(batch)
	if err != nil {
		return nil, fmt.Errorf("encode batch: %w", err)
	}
	return encoded, nil
}

func deleteBatches(tx *gorm.DB, uploadID uuid.UUID) error {
	if err := tx.Where("upload_id = ?", uploadID).Delete(&model.TrackBatch{}).Error; err != nil {
		return fmt.Errorf("delete batches: %w", err)
	}
	return nil
}

func replaceBatches(tx *gorm.DB, sessionID uuid.UUID, points track.Track) error {
	if err := deleteBatches(tx, sessionID); err != nil {
		return err
	}
	for index, batch := range points.SplitBatches() {
		encoded, err := encodeBatch(batch)
		if err != nil {
			return err
		}
		if err := tx.Create(&model.TrackBatch{UploadID: sessionID, Index: index, Points: encoded}).Error; err != nil {
			return fmt.Errorf("create batch %d: %w", index, err)
		}
	}
	return nil
}
