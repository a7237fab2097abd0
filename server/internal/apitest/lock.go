package apitest

import (
	"sync"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// SendBlocked makes a request overlap another transaction. It runs lock in a transaction, starts send,
// waits until that request is blocked, runs complete in the same transaction and commits. complete
// may be nil.
func (s *Server) SendBlocked(lock clause.Expr, send func() *Response, complete func(tx *gorm.DB) error) *Response {
	s.tb.Helper()
	var response *Response
	var group sync.WaitGroup
	err := s.DB.Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("?", lock).Error; err != nil {
			return err
		}
		group.Go(func() { response = send() })
		s.WaitForBlockedQuery()
		if complete == nil {
			return nil
		}
		return complete(tx)
	})
	group.Wait()
	require.NoError(s.tb, err)
	return response
}

// WaitForBlockedQuery returns once a query of the server's database waits for a lock.
func (s *Server) WaitForBlockedQuery() {
	s.tb.Helper()
	require.Eventually(s.tb, func() bool {
		return s.DB.Exec("SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'").RowsAffected > 0
	}, waitTimeout, 10*time.Millisecond, "no query waited for a lock")
}
