package event

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"paceflock/server/internal/calendar"
	"paceflock/server/internal/database"
	"paceflock/server/internal/model"
)

const (
	week = calendar.DaysPerWeek * 24 * time.Hour
	// seriesLookahead is how far ahead the occurrences of a series exist and take RSVPs.
	seriesLookahead = 4 * week
)

// computeOccurrenceStart adds calendar days, so the local time survives daylight saving. It counts
// from the anchor, so a week in which that local time does not exist shifts no later week.
func computeOccurrenceStart(series *model.EventSeries, weekIndex int) (time.Time, error) {
	location, err := time.LoadLocation(series.TimeZone)
	if err != nil {
		return time.Time{}, fmt.Errorf("load time zone of series: %w", err)
	}
	return calendar.AddWeeks(series.AnchorStartAt.In(location), weekIndex-series.AnchorWeekIndex), nil
}

// createSeries makes first, which the caller then inserts, week 0 of a new series.
func (s *Service) createSeries(tx *gorm.DB, first *model.Event) error {
	series := model.EventSeries{ID: uuid.New(), EventDetails: first.EventDetails, AnchorStartAt: first.StartAt, NextWeekIndex: 1}
	if err := tx.Create(&series).Error; err != nil {
		return fmt.Errorf("insert series: %w", err)
	}
	first.SeriesID = &series.ID
	return s.extendSeries(tx, &series)
}

func lockSeries(tx *gorm.DB, id uuid.UUID) (*model.EventSeries, error) {
	err := tx.Exec("SELECT FROM crews WHERE id = (SELECT crew_id FROM event_series WHERE id = ?) FOR SHARE", id).Error
	if err != nil {
		return nil, fmt.Errorf("lock crew: %w", err)
	}
	var series model.EventSeries
	if err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Take(&series, id).Error; err != nil {
		return nil, fmt.Errorf("lock series: %w", err)
	}
	return &series, nil
}

// extendSeries inserts the missing occurrences within seriesLookahead, and saves series.
func (s *Service) extendSeries(tx *gorm.DB, series *model.EventSeries) error {
	now := s.Clock.Now()
	for ; ; series.NextWeekIndex++ {
		var err error
		if series.NextStartAt, err = computeOccurrenceStart(series, series.NextWeekIndex); err != nil {
			return err
		}
		if series.NextStartAt.After(now.Add(seriesLookahead)) {
			break
		}
		if series.NextStartAt.Before(now) {
			continue
		}
		occurrence := model.Event{
			ID:           uuid.New(),
			EventDetails: series.EventDetails,
			StartAt:      series.NextStartAt,
			SeriesID:     &series.ID,
			WeekIndex:    series.NextWeekIndex,
		}
		if err := tx.Create(&occurrence).Error; err != nil {
			return fmt.Errorf("insert occurrence: %w", err)
		}
	}
	if err := tx.Save(series).Error; err != nil {
		return fmt.Errorf("save series: %w", err)
	}
	return nil
}

func (s *Service) extendAllSeries(ctx context.Context) error {
	var ids []uuid.UUID
	err := s.DB.WithContext(ctx).Model(&model.EventSeries{}).
		Where("next_start_at <= ?", s.Clock.Now().Add(seriesLookahead)).Pluck("id", &ids).Error
	if err != nil {
		return fmt.Errorf("list series to extend: %w", err)
	}

	var errs []error
	for _, id := range ids {
		err := database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
			series, err := lockSeries(tx, id)
			if err != nil {
				return err
			}
			return s.extendSeries(tx, series)
		})
		// A series that is not found has ended since it was listed.
		if !errors.Is(err, gorm.ErrRecordNotFound) {
			errs = append(errs, err)
		}
	}
	return errors.Join(errs...)
}
