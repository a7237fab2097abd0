package account_test

import (
	"net/http"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"paceflock/server/internal/account"
	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/model"
)

func updateMe(client *apitest.Client, body apitest.JSON) oapi.User {
	return apitest.Decode[oapi.User](client.Patch("/me", body))
}

func getMe(client *apitest.Client) oapi.User {
	return apitest.Decode[oapi.User](client.Get("/me"))
}

func TestUpdateKeepsOmittedProperties(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignUp("Ana")
	expected := updateMe(ana, apitest.JSON{
		"avatarUrl":         ana.UploadImage(),
		"shareLiveLocation": true,
		"privacyZone":       oapi.PrivacyZone{Lat: 47.1234567, Lng: 8.7654321, RadiusM: 400},
	})

	updateMe(ana, apitest.JSON{"units": "mi"})

	expected.Units = oapi.UnitsMi
	assert.Equal(t, expected, getMe(ana))
}

func TestUpdateTurnsSettingsOff(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignUp("Ana")
	expected := getMe(ana)
	updateMe(ana, apitest.JSON{"avatarUrl": ana.UploadImage(), "shareLiveLocation": true, "privacyZone": oapi.PrivacyZone{RadiusM: 400}})

	updateMe(ana, apitest.JSON{"avatarUrl": nil, "shareLiveLocation": false, "privacyZone": nil})

	assert.Equal(t, expected, getMe(ana))
}

func TestOwnerSeesChosenZoneAndNotHiddenCircle(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignUp("Ana")
	zone := oapi.PrivacyZone{Lat: 47.1234567, Lng: 8.7654321, RadiusM: 400}

	updateMe(ana, apitest.JSON{"privacyZone": zone})

	assert.Equal(t, zone, getMe(ana).PrivacyZone.MustGet())
}

func TestDisplayNameIsTrimmed(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignUp("  Ana <&\"> ")

	assert.Equal(t, `Ana <&">`, getMe(ana).DisplayName)
}

func TestDisplayNameLengthCountsCharacters(t *testing.T) {
	t.Parallel()
	displayName := strings.Repeat("🏃", 40)

	ana := apitest.NewServer(t).SignUp(displayName)

	assert.Equal(t, displayName, getMe(ana).DisplayName)
}

func TestUpdateRejectsInvalidValues(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignUp("Ana")

	for _, displayName := range []any{"", "   ", "two\nlines", strings.Repeat("a", 41), nil, 7} {
		ana.Patch("/me", apitest.JSON{"displayName": displayName}).RequireInvalid("displayName")
	}
	ana.Patch("/me", apitest.JSON{"units": "yards"}).RequireInvalid("units")
	ana.Patch("/me", apitest.JSON{"privacyZone": oapi.PrivacyZone{Lat: 91, RadiusM: 400}}).RequireInvalid("privacyZone.lat")
	ana.Patch("/me", apitest.JSON{"privacyZone": oapi.PrivacyZone{RadiusM: 5}}).RequireInvalid("privacyZone.radiusM")
}

func TestPremiumIsReadOnly(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignUp("Ana")

	ana.Patch("/me", apitest.JSON{"premium": true}).RequireError(http.StatusBadRequest, "validation_failed")

	assert.False(t, getMe(ana).Premium)
}

func TestAvatarMustBeOwnUpload(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana, ben := server.SignUp("Ana"), server.SignUp("Ben")

	for _, url := range []string{ben.UploadImage(), "https://example.com" + ana.UploadImage(), ""} {
		ana.Patch("/me", apitest.JSON{"avatarUrl": url}).RequireInvalid("avatarUrl")
	}
}

func TestReplacedAvatarIsDeleted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")
	previousURL := ana.UploadImage()
	updateMe(ana, apitest.JSON{"avatarUrl": previousURL})

	updateMe(ana, apitest.JSON{"avatarUrl": ana.UploadImage()})

	ana.Get(previousURL).RequireStatus(http.StatusNotFound)
	files, err := os.ReadDir(server.Config.MediaDirectory)
	require.NoError(t, err)
	assert.Len(t, files, 1)
}

func TestRepeatedAvatarUpdateKeepsImage(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignUp("Ana")
	url := ana.UploadImage()

	updateMe(ana, apitest.JSON{"avatarUrl": url})
	updateMe(ana, apitest.JSON{"avatarUrl": url})

	ana.Get(url).RequireStatus(http.StatusOK)
}

func TestFailingProfileHookRollsBackUpdate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")
	var observedNames []string
	server.Services.Accounts.OnProfileUpdate(func(_ *gorm.DB, previous, updated *model.User) error {
		observedNames = []string{previous.DisplayName, updated.DisplayName}
		return assert.AnError
	})

	_, err := server.Services.Accounts.UpdateProfile(t.Context(), ana.ID, account.ProfileUpdate{DisplayName: new("Anna")})

	require.ErrorIs(t, err, assert.AnError)
	assert.Equal(t, []string{"Ana", "Anna"}, observedNames)
	assert.Equal(t, "Ana", getMe(ana).DisplayName)
}
