package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/storetest"
)

// Without an index, deleting the referenced row scans the whole referencing table.
func TestEveryForeignKeyHasIndex(t *testing.T) {
	t.Parallel()
	var unindexedKeys []string

	err := storetest.OpenDatabase(t).Raw(`
		SELECT conname FROM pg_constraint
		WHERE contype = 'f' AND NOT EXISTS (SELECT FROM pg_index WHERE indrelid = conrelid AND indkey[0] = ANY (conkey))`,
	).Scan(&unindexedKeys).Error

	require.NoError(t, err)
	assert.Empty(t, unindexedKeys)
}

func TestNoIndexIsDuplicated(t *testing.T) {
	t.Parallel()
	var duplicates []string

	err := storetest.OpenDatabase(t).Raw(`
		SELECT string_agg(indexname, ', ') FROM pg_indexes WHERE schemaname = 'public'
		GROUP BY split_part(indexdef, ' ON ', 2) HAVING count(*) > 1`,
	).Scan(&duplicates).Error

	require.NoError(t, err)
	assert.Empty(t, duplicates)
}
