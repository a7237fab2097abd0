package feed_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/model"
	"paceflock/server/internal/privacy/privacytest"
)

func TestZoneAddedAfterPostingHidesHomeInEveryResponseAndMessage(t *testing.T) {
	f := setUpFixture(t)
	socket := f.ben.Connect()
	run := privacytest.ShareHomeRun(f.ana, f.server.Clock.Now().AddDate(0, 0, -1), oapi.SessionVisibilityCrew)
	f.postPath = "/posts/" + apitest.Decode[oapi.FeedPost](sendPost(f.ana, run.ID)).ID.String()

	hidden := privacytest.SetHomeZone(t, f.server, f.ana)

	for _, response := range []*apitest.Response{
		f.ben.Get("/feed"),
		f.ben.Get(f.postPath),
		f.ben.Put(f.postPath+"/cheer", nil),
		f.ben.Delete(f.postPath + "/cheer"),
		f.deleteComment(f.ben, f.addComment(f.ben, "Nice")),
		sendPost(f.ana, run.ID),
	} {
		privacytest.RequireClipped(t, hidden, response.Body)
		assert.NotRegexp(t, `:(8120|2456)[,.}]`, string(response.Body), "the exact distance or duration")
	}
	var types []string
	for _, message := range socket.Drain() {
		privacytest.RequireNothingInside(t, hidden, []byte(message.JSON))
		types = append(types, message.Type)
	}
	assert.Subset(t, types, []string{"post.added", "feed.changed", "cheer.added", "cheer.removed", "comment.added", "post.changed"})
}

func TestHiddenPostIsNotFoundAtEveryEndpoint(t *testing.T) {
	for name, getViewer := range map[string]func(*testing.T, *fixture) *apitest.Client{
		"outside the crew": func(_ *testing.T, f *fixture) *apitest.Client { return f.server.SignUp("Dev") },
		"blocked by the owner": func(_ *testing.T, f *fixture) *apitest.Client {
			f.ana.BlockUser(f.ben)
			return f.ben
		},
		"blocking the owner": func(_ *testing.T, f *fixture) *apitest.Client {
			f.ben.BlockUser(f.ana)
			return f.ben
		},
		"after the owner requests deletion": func(t *testing.T, f *fixture) *apitest.Client {
			f.markDeleted(t, f.ana)
			return f.ben
		},
	} {
		t.Run(name, func(t *testing.T) {
			f := setUpFixture(t)
			comment := f.addComment(f.cleo, "Nice")
			viewer := getViewer(t, f)

			assert.Empty(t, listFeedIDs(viewer))
			for _, response := range []*apitest.Response{
				viewer.Get(f.postPath),
				viewer.Put(f.postPath+"/cheer", nil),
				viewer.Delete(f.postPath + "/cheer"),
				viewer.Get(f.postPath + "/comments"),
				f.sendComment(viewer, apitest.JSON{"text": "Hello"}),
				f.deleteComment(viewer, comment),
				sendReport(viewer, model.ReportPost, f.post.ID),
				sendReport(viewer, model.ReportComment, comment.ID),
			} {
				response.RequireError(http.StatusNotFound, "not_found")
			}
		})
	}
}

func TestHiddenUserIsNeitherListedNorCounted(t *testing.T) {
	for name, hideCleo := range map[string]func(*testing.T, *fixture){
		"blocked": func(_ *testing.T, f *fixture) { f.ben.BlockUser(f.cleo) },
		"deleted": func(t *testing.T, f *fixture) { f.markDeleted(t, f.cleo) },
	} {
		t.Run(name, func(t *testing.T) {
			f := setUpFixture(t)
			visibleComment := f.addComment(f.ana, "Thanks")
			f.addCheer(f.cleo)
			f.addComment(f.cleo, "Nice")

			hideCleo(t, f)

			post := f.getPost(f.ben)
			assert.Zero(t, post.CheerCount)
			assert.Empty(t, post.LatestCheerers)
			assert.Equal(t, 1, post.CommentCount)
			assert.Equal(t, visibleComment, post.LatestComment.MustGet())
			assert.Equal(t, []oapi.Comment{visibleComment}, f.listComments(f.ben))
		})
	}
}

func TestBlockStopsMessagesOnOpenSocket(t *testing.T) {
	for name, getBlocked := range map[string]func(*fixture) *apitest.Client{
		"with the owner": func(f *fixture) *apitest.Client { return f.ana },
		"with the actor": func(f *fixture) *apitest.Client { return f.cleo },
	} {
		t.Run(name, func(t *testing.T) {
			f := setUpFixture(t)
			socket := f.ben.Connect()
			getBlocked(f).BlockUser(f.ben)
			require.Contains(t, drainMessageTypes(socket), "feed.changed")

			f.addCheer(f.cleo)
			f.addComment(f.cleo, "Nice")

			assert.Empty(t, socket.Drain())
		})
	}
}

func TestReportsQuotePostAndComment(t *testing.T) {
	f := setUpFixture(t)
	f.ana.Patch("/sessions/"+f.post.SessionID.String(), apitest.JSON{"title": "Buy now"}).RequireStatus(http.StatusOK)

	sendReport(f.ben, model.ReportPost, f.post.ID).RequireStatus(http.StatusNoContent)
	sendReport(f.ben, model.ReportComment, f.addComment(f.cleo, "Too slow").ID).RequireStatus(http.StatusNoContent)

	var reports []model.Report
	require.NoError(t, f.server.DB.Select("author_id", "quotation").Find(&reports).Error)
	assert.ElementsMatch(t, []model.Report{
		{AuthorID: f.ana.ID, Quotation: "Buy now (run)"},
		{AuthorID: f.cleo.ID, Quotation: "Too slow"},
	}, reports)
}

func (f *fixture) markDeleted(t *testing.T, user *apitest.Client) {
	t.Helper()
	require.NoError(t, f.server.DB.Model(&model.User{ID: user.ID}).Update("deletion_requested_at", f.server.Clock.Now()).Error)
}

func sendReport(reporter *apitest.Client, subjectType model.ReportSubjectType, subjectID uuid.UUID) *apitest.Response {
	return reporter.Post("/reports", apitest.JSON{"subjectType": subjectType, "subjectId": subjectID, "reason": "spam"})
}
