package export_test

import (
	"archive/zip"
	"bytes"
	"io"
	"io/fs"
	"maps"
	"net/http"
	"path"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/crew/crewtest"
	"paceflock/server/internal/export"
	"paceflock/server/internal/privacy/privacytest"
	"paceflock/server/internal/session/sessiontest"
	"paceflock/server/internal/track/tracktest"
)

// downloadArchive returns the content of each file by its name.
func downloadArchive(t *testing.T, client *apitest.Client) map[string]string {
	t.Helper()
	response := client.Get("/me/archive")
	response.RequireStatus(http.StatusOK)
	archive, err := zip.NewReader(bytes.NewReader(response.Body), int64(len(response.Body)))
	require.NoError(t, err)
	files := map[string]string{}
	for _, file := range archive.File {
		content, err := fs.ReadFile(archive, file.Name)
		require.NoError(t, err)
		files[file.Name] = string(content)
	}
	return files
}

func TestEveryTableIsExportedOrExcluded(t *testing.T) {
	t.Parallel()
	exclusionReasons := map[string]string{
		"track_batches":           "exported as GPX files",
		"media_files":             "exported as images",
		"refresh_tokens":          "secret",
		"push_tokens":             "secret",
		"password_resets":         "secret",
		"deleted_account_tokens":  "secret",
		"apple_authorizations":    "secret",
		"account_mails":           "an outbox",
		"session_uploads":         "the state of the upload protocol",
		"clipped_sessions":        "derived from sessions",
		"badge_weeks":             "derived from sessions",
		"session_crewmate_counts": "derived from sessions",
		"shared_routes":           "derived from routes",
		"leaderboard_histogram":   "derived from leaderboard_entries",
		"post_crews":              "derived from posts and crew_members",
		"goose_db_version":        "no user data",
		"spatial_ref_sys":         "no user data",
	}
	knownTables := slices.Collect(maps.Keys(exclusionReasons))
	for _, dataset := range export.ListDatasets() {
		knownTables = append(knownTables, dataset.Table)
	}

	tables, err := apitest.NewServer(t).DB.Migrator().GetTables()

	require.NoError(t, err)
	assert.ElementsMatch(t, knownTables, tables, "add each new table to export.ListDatasets or to exclusionReasons")
}

func TestArchiveHoldsSessionsRoutesAndPhotos(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignUp("Ana")
	session := uploadRun(ana, 1)
	route := createRoute(ana, session.ID, false)
	photoURL := ana.UploadImage()

	files := downloadArchive(t, ana)

	for name, endpoint := range map[string]string{
		"sessions/2026-06-01-run-" + session.ID.String() + ".gpx": sessiontest.GetPath(session.ID) + "/gpx",
		"routes/" + route.ID.String() + ".gpx":                    getRoutePath(route) + "/gpx",
		"photos/" + path.Base(photoURL):                           photoURL,
	} {
		assert.Equal(t, string(ana.Get(endpoint).Body), files[name], name)
	}
	assert.Contains(t, files["data/sessions.json"], `"movingTimeS": 300`)
}

func TestArchiveHoldsNoSecret(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")
	privacytest.SetHomeZone(t, server, ana)
	crewtest.Create(t, server.DB, ana.ID)

	files := downloadArchive(t, ana)

	assert.Contains(t, files["data/profile.json"], ana.Email)
	for name, content := range files {
		assert.NotRegexp(t, `(?i)hash|token|hidden|inviteCode`, content, name)
	}
}

func TestArchiveHoldsOnlyTheUsersOwnRows(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana, ben := server.SignUp("Ana"), server.SignUp("Ben")
	crewtest.Create(t, server.DB, ben.ID, ana.ID)
	session := privacytest.ShareHomeRun(ben, getStart(1), oapi.SessionVisibilityCrew)
	createRoute(ben, session.ID, true)
	apitest.Decode[apitest.JSON](ben.Post("/posts", apitest.JSON{"sessionId": session.ID}))
	commentsPath := "/posts/" + session.ID.String() + "/comments"
	apitest.Decode[apitest.JSON](ben.Post(commentsPath, apitest.JSON{"text": "Windy today"}))
	apitest.Decode[apitest.JSON](ana.Post(commentsPath, apitest.JSON{"text": "Fast & steady <3"}))

	files := downloadArchive(t, ana)

	assert.Contains(t, files["data/comments.json"], "Fast & steady <3")
	assert.Len(t, files, len(export.ListDatasets())+1)
	assert.JSONEq(t, "[]", files["data/sessions.json"])
	for name, content := range files {
		assert.NotContains(t, content, ben.ID.String(), name)
	}
}

func TestArchiveOmitsASavedRouteThatWasWithdrawn(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana, ben := server.SignUp("Ana"), server.SignUp("Ben")
	route := createRoute(ben, uploadRun(ben, 1).ID, true)
	fileName := "routes/" + route.ID.String() + ".gpx"
	ana.Put(getRoutePath(route)+"/save", nil)
	require.Contains(t, downloadArchive(t, ana), fileName)

	ben.Patch(getRoutePath(route), apitest.JSON{"isPublic": false}).RequireStatus(http.StatusOK)

	assert.NotContains(t, downloadArchive(t, ana), fileName)
}

func TestArchiveIsRateLimited(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignUp("Ana")
	for range 5 {
		ana.Get("/me/archive").RequireStatus(http.StatusOK)
	}

	ana.Get("/me/archive").RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestFailureWhileStreamingFailsTheDownload(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")
	sessiontest.NewUpload(tracktest.Run(10_000, 3000), getStart(1)).Send(ana)
	damaged := uploadRun(ana, 2)
	require.NoError(t, server.DB.Exec(`UPDATE track_batches SET points = '\xff' WHERE upload_id = ?`, damaged.ID).Error)
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, server.URL+"/me/archive", http.NoBody)
	require.NoError(t, err)
	request.Header.Set("Authorization", "Bearer "+ana.AccessToken)

	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	_, err = io.Copy(io.Discard, response.Body)

	require.NoError(t, response.Body.Close())
	assert.ErrorIs(t, err, io.ErrUnexpectedEOF)
}

// BenchmarkArchive writes the archive of 100 one-hour runs.
func BenchmarkArchive(b *testing.B) {
	server := apitest.NewServer(b)
	ana := server.SignUp("Ana")
	for day := range 100 {
		sessiontest.NewUpload(tracktest.Run(11_000, 3600), getStart(-day)).Send(ana)
	}
	// The service is called directly, because the endpoint allows five archives an hour.
	service := &export.Service{DB: server.DB, Clock: server.Clock}

	apitest.MeasureLatency(b, func() { require.NoError(b, service.WriteArchive(b.Context(), ana.ID, io.Discard)) })
}
