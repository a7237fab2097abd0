// Package cursor implements keyset pagination over a (timestamp, UUID) sort key.
package cursor

import (
	"encoding/base64"
	"encoding/binary"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/apperror"
)

const (
	defaultLimit = 20
	timeBytes    = 8
	maxYear      = 9999
)

// Key is the sort key of a row. ID breaks ties between rows with an equal Time.
type Key struct {
	Time time.Time
	ID   uuid.UUID
}

// Page selects the rows that follow a cursor.
type Page struct {
	// After is the key of the last row of the previous page; nil for the first page.
	After *Key
	Limit int
}

// Parse builds a Page from the optional cursor and limit query parameters.
func Parse(encoded *string, limit *int) (Page, error) {
	page := Page{Limit: defaultLimit}
	if limit != nil {
		page.Limit = *limit
	}
	if encoded != nil {
		key, ok := decodeKey(*encoded)
		if !ok {
			return Page{}, apperror.Invalid("cursor", "must be the nextCursor of a previous page")
		}
		page.After = &key
	}
	return page, nil
}

// Descending returns a scope that selects the page, latest first, plus one row for Trim.
// The column names are inserted into SQL and must be constants.
func (p Page) Descending(timeColumn, idColumn string) func(*gorm.DB) *gorm.DB {
	return p.buildScope(timeColumn, idColumn, "<", "DESC")
}

// Ascending is like Descending, with the earliest row first.
func (p Page) Ascending(timeColumn, idColumn string) func(*gorm.DB) *gorm.DB {
	return p.buildScope(timeColumn, idColumn, ">", "ASC")
}

func (p Page) buildScope(timeColumn, idColumn, operator, direction string) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		if p.After != nil {
			db = db.Where(fmt.Sprintf("(%s, %s) %s (?, ?)", timeColumn, idColumn, operator), p.After.Time, p.After.ID)
		}
		return db.Order(timeColumn + " " + direction).Order(idColumn + " " + direction).Limit(p.Limit + 1)
	}
}

// Trim takes up to page.Limit+1 rows and returns those of the page, with the cursor of the next
// page or nil when this is the last one.
func Trim[Row any](page Page, rows []Row, getKey func(Row) Key) ([]Row, *string) {
	if len(rows) <= page.Limit {
		return rows, nil
	}
	return rows[:page.Limit], new(encodeKey(getKey(rows[page.Limit-1])))
}

func encodeKey(key Key) string {
	data := binary.BigEndian.AppendUint64(nil, uint64(key.Time.UnixMicro()))
	return base64.RawURLEncoding.EncodeToString(append(data, key.ID[:]...))
}

func decodeKey(encoded string) (Key, bool) {
	data, err := base64.RawURLEncoding.DecodeString(encoded)
	if err != nil || len(data) != timeBytes+len(uuid.Nil) {
		return Key{}, false
	}
	key := Key{
		Time: time.UnixMicro(int64(binary.BigEndian.Uint64(data))).UTC(),
		ID:   uuid.UUID(data[timeBytes:]),
	}
	// A forged cursor could otherwise hold a timestamp outside PostgreSQL's range.
	return key, key.Time.Year() >= 0 && key.Time.Year() <= maxYear
}
