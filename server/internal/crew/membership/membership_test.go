package membership_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"paceflock/server/internal/apitest"
	"paceflock/server/internal/crew/crewtest"
	"paceflock/server/internal/crew/membership"
	"paceflock/server/internal/model"
)

func insertUser(t *testing.T, db *gorm.DB) uuid.UUID {
	t.Helper()
	user := model.User{ID: uuid.New(), Email: uuid.NewString(), Units: "km"}
	require.NoError(t, db.Create(&user).Error)
	return user.ID
}

func TestCrewmatesAreNotTransitive(t *testing.T) {
	t.Parallel()
	db := apitest.NewServer(t).DB
	first, second, third := insertUser(t, db), insertUser(t, db), insertUser(t, db)
	crewtest.Create(t, db, first, second)
	crewtest.Create(t, db, second, third)

	var userIDs []uuid.UUID
	err := db.Model(&model.User{}).Where("id IN (?)", membership.SelectCrewmateIDs(first)).Pluck("id", &userIDs).Error

	require.NoError(t, err)
	assert.ElementsMatch(t, []uuid.UUID{first, second}, userIDs)
}
