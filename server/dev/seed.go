package main

import (
	"context"
	"errors"
	"fmt"

	"golang.org/x/crypto/bcrypt"

	"paceflock/server/dev/seed"
	"paceflock/server/internal/app"
	"paceflock/server/internal/clock/clocktest"
	"paceflock/server/internal/model"
)

// seedEmptyDatabase adds the demo data to a database without users. It uses an instance of its own,
// whose clock the seed moves to date rows in the past.
func seedEmptyDatabase(ctx context.Context, options app.Options) error {
	seedClock := clocktest.New(options.Clock.Now())
	options.Clock = seedClock
	options.Config.BcryptCost = bcrypt.MinCost
	application, err := app.New(ctx, options)
	if err != nil {
		return err
	}
	defer application.Close()

	var userCount int64
	if err := application.DB.WithContext(ctx).Model(&model.User{}).Count(&userCount).Error; err != nil {
		return fmt.Errorf("count users: %w", err)
	}
	if userCount > 0 {
		return nil
	}
	if err := seed.Run(ctx, application, seedClock); err != nil {
		// Without this, the next start would take the partial demo data for a finished seed.
		cleanupErr := application.DB.Exec("TRUNCATE users CASCADE").Error
		return errors.Join(fmt.Errorf("seed demo data: %w", err), cleanupErr)
	}
	return nil
}
