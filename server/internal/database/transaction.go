package database

import (
	"context"
	"time"

	"gorm.io/gorm"
)

// afterCommitTimeout bounds the delay that an unresponsive Redis adds to a committed request.
const afterCommitTimeout = 2 * time.Second

type callbacksKey struct{}

type callbackList []func(context.Context) error

// Transact runs work in a transaction, which commits when work returns nil, and then runs the
// callbacks that work registered with AfterCommit. db must not be a transaction itself.
func Transact(ctx context.Context, db *gorm.DB, work func(tx *gorm.DB) error) error {
	var callbacks callbackList
	if err := db.WithContext(context.WithValue(ctx, callbacksKey{}, &callbacks)).Transaction(work); err != nil {
		return err
	}

	// The change is committed, so its side effects run even if the client has disconnected.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), afterCommitTimeout)
	defer cancel()
	for _, callback := range callbacks {
		if err := callback(ctx); err != nil {
			db.Logger.Error(ctx, "after-commit callback failed", err.Error())
		}
	}
	return nil
}

// AfterCommit registers a side effect, such as publishing a message or enqueuing a job, that runs
// only if tx commits. Its error is logged and does not fail the request. tx must come from
// Transact and keep its context.
func AfterCommit(tx *gorm.DB, callback func(ctx context.Context) error) {
	callbacks, ok := tx.Statement.Context.Value(callbacksKey{}).(*callbackList)
	if !ok {
		panic("database.AfterCommit: tx does not have the context set by database.Transact")
	}
	*callbacks = append(*callbacks, callback)
}
