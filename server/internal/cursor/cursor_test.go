package cursor_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/cursor"
	"paceflock/server/internal/storetest"
)

type scopeBuilder func(page cursor.Page, timeColumn, idColumn string) func(*gorm.DB) *gorm.DB

func getKey(key cursor.Key) cursor.Key { return key }

func readAllPages(t *testing.T, db *gorm.DB, buildScope scopeBuilder) []cursor.Key {
	t.Helper()
	var allRows []cursor.Key
	var next *string
	for {
		page, err := cursor.Parse(next, new(3))
		require.NoError(t, err)
		var rows []cursor.Key
		require.NoError(t, db.Table("items").Scopes(buildScope(page, "time", "id")).Find(&rows).Error)
		rows, next = cursor.Trim(page, rows, getKey)
		allRows = append(allRows, rows...)
		if next == nil {
			return allRows
		}
	}
}

func TestPagesHoldEachRowOnceDespiteEqualTimes(t *testing.T) {
	db := storetest.OpenDatabase(t)
	require.NoError(t, db.Exec(`CREATE TABLE items AS
		SELECT now() + n % 2 * interval '1 microsecond' AS time, gen_random_uuid() AS id FROM generate_series(1, 10) n`).Error)
	var expected []cursor.Key
	require.NoError(t, db.Table("items").Order("time, id").Find(&expected).Error)

	assert.Equal(t, expected, readAllPages(t, db, cursor.Page.Ascending))
	slices.Reverse(expected)
	assert.Equal(t, expected, readAllPages(t, db, cursor.Page.Descending))
}

func TestFullLastPageHasNoCursor(t *testing.T) {
	_, next := cursor.Trim(cursor.Page{Limit: 2}, make([]cursor.Key, 2), getKey)

	assert.Nil(t, next)
}

func TestParseRejectsForgedCursor(t *testing.T) {
	for _, encoded := range []string{"", "not base64", "AAAA", "g" + strings.Repeat("A", 31)} {
		_, err := cursor.Parse(&encoded, nil)

		assert.True(t, apperror.HasKind(err, apperror.KindInvalid), encoded)
	}
}
