package database_test

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"paceflock/server/internal/database"
	"paceflock/server/internal/storetest"
)

const insertUserSQL = "INSERT INTO users (email) VALUES ('ana@example.com')"

func TestInstancesCanMigrateConcurrently(t *testing.T) {
	t.Parallel()
	db := storetest.OpenDatabase(t)
	require.NoError(t, db.Exec("DROP SCHEMA public CASCADE; CREATE SCHEMA public").Error)
	pool, err := db.DB()
	require.NoError(t, err)

	var group errgroup.Group
	for range 2 {
		group.Go(func() error { return database.Migrate(t.Context(), pool) })
	}

	require.NoError(t, group.Wait())
	assert.NoError(t, db.Exec(insertUserSQL).Error)
}

func TestCallbackSeesCommittedRows(t *testing.T) {
	t.Parallel()
	db := storetest.OpenDatabase(t)
	var userCount int64

	err := database.Transact(t.Context(), db, func(tx *gorm.DB) error {
		database.AfterCommit(tx, func(context.Context) error { return db.Table("users").Count(&userCount).Error })
		return tx.Exec(insertUserSQL).Error
	})

	require.NoError(t, err)
	assert.EqualValues(t, 1, userCount)
}

func TestRollbackSkipsCallbacks(t *testing.T) {
	t.Parallel()
	hasRun := false

	err := database.Transact(t.Context(), storetest.OpenDatabase(t), func(tx *gorm.DB) error {
		database.AfterCommit(tx, func(context.Context) error { hasRun = true; return nil })
		return assert.AnError
	})

	require.ErrorIs(t, err, assert.AnError)
	assert.False(t, hasRun)
}

func TestFailedCallbackAffectsNeitherResultNorLaterCallbacks(t *testing.T) {
	t.Parallel()
	hasRun := false

	err := database.Transact(t.Context(), storetest.OpenDatabase(t), func(tx *gorm.DB) error {
		database.AfterCommit(tx, func(context.Context) error { return assert.AnError })
		database.AfterCommit(tx, func(context.Context) error { hasRun = true; return nil })
		return nil
	})

	require.NoError(t, err)
	assert.True(t, hasRun)
}

func TestCallbackOutlivesCanceledRequest(t *testing.T) {
	t.Parallel()
	requestCtx, cancelRequest := context.WithCancel(t.Context())
	defer cancelRequest()
	isActive := false

	err := database.Transact(requestCtx, storetest.OpenDatabase(t), func(tx *gorm.DB) error {
		database.AfterCommit(tx, func(ctx context.Context) error {
			cancelRequest()
			isActive = ctx.Err() == nil
			return nil
		})
		return nil
	})

	require.NoError(t, err)
	assert.True(t, isActive)
}

func TestAfterCommitPanicsOutsideTransact(t *testing.T) {
	t.Parallel()
	db := storetest.OpenDatabase(t)

	assert.Panics(t, func() { database.AfterCommit(db, func(context.Context) error { return nil }) })
}
