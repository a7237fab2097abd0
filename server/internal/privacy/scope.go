package privacy

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"paceflock/server/internal/database"
	"paceflock/server/internal/model"
)

// MatchVisibleUser returns the condition that the user in userColumn has not requested deletion
// and has no block with the viewer in either direction. Pass it to Where, or as an argument of
// Raw. userColumn is inserted into SQL and must be a constant, qualified by its table.
func MatchVisibleUser(viewerID uuid.UUID, userColumn string) clause.Expr {
	return gorm.Expr(fmt.Sprintf(`(
		NOT EXISTS (SELECT FROM users deleted WHERE deleted.id = %[1]s AND deleted.deletion_requested_at IS NOT NULL)
		AND %[1]s NOT IN (%[2]s)
	)`, userColumn, blockedIDsQuery), viewerID, viewerID)
}

// MatchVisibleSession returns the condition that the viewer may see a row of table, which is the
// constant name or alias of sessions or shared_sessions. It includes MatchVisibleUser.
func MatchVisibleSession(viewerID uuid.UUID, table string) clause.Expr {
	return gorm.Expr(fmt.Sprintf(`(? AND (
		%[1]s.user_id = ? OR %[1]s.visibility = 'public' OR (%[1]s.visibility = 'crew' AND EXISTS (
			SELECT FROM crew_members viewer_membership JOIN crew_members owner_membership USING (crew_id)
			WHERE viewer_membership.user_id = ? AND owner_membership.user_id = %[1]s.user_id
		))
	))`, table), MatchVisibleUser(viewerID, table+".user_id"), viewerID, viewerID)
}

const blockedIDsQuery = `
	SELECT blocked_id FROM blocks WHERE blocker_id = ? UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = ?`

// SelectHiddenUserIDs returns a subquery of the users whom MatchVisibleUser excludes. An ID may
// appear more than once.
func SelectHiddenUserIDs(viewerID uuid.UUID) clause.Expr {
	return gorm.Expr("SELECT id FROM users WHERE deletion_requested_at IS NOT NULL UNION ALL"+blockedIDsQuery, viewerID, viewerID)
}

// FindVisibleUser returns a user whom the viewer may see, or a not-found error.
func FindVisibleUser(db *gorm.DB, viewerID, userID uuid.UUID) (*model.User, error) {
	var user model.User
	err := db.Where(MatchVisibleUser(viewerID, "users.id")).Take(&user, "id = ?", userID).Error
	if err != nil {
		return nil, database.WrapFindError(err, "user")
	}
	return &user, nil
}
