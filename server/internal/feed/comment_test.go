package feed_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/notification/notificationtest"
)

func TestCommentsArePagedNewestFirst(t *testing.T) {
	f := setUpFixture(t)
	oldest, middle, newest := f.addComment(f.ben, "1"), f.addComment(f.ana, "2"), f.addComment(f.cleo, "3")

	first := apitest.Decode[oapi.CommentPage](f.ben.Get(f.postPath + "/comments?limit=2"))
	second := apitest.Decode[oapi.CommentPage](f.ben.Get(f.postPath + "/comments?limit=2&cursor=" + first.NextCursor.MustGet()))

	assert.Equal(t, []oapi.Comment{newest, middle}, first.Items)
	assert.Equal(t, []oapi.Comment{oldest}, second.Items)
	assert.Equal(t, newest, f.getPost(f.ben).LatestComment.MustGet())
}

func TestCommentMessageEqualsResponse(t *testing.T) {
	f := setUpFixture(t)
	socket := f.cleo.Connect()

	comment := f.addComment(f.ben, "Nice")

	assert.Equal(t, comment, apitest.Receive[oapi.Comment](socket, "comment.added"))
}

func TestCommentHas1To500Characters(t *testing.T) {
	f := setUpFixture(t)

	for _, text := range []string{"", " \n ", strings.Repeat("a", 501)} {
		f.sendComment(f.ben, apitest.JSON{"text": text}).RequireInvalid("text")
	}
	for _, text := range []string{"a", strings.Repeat("🏃", 500), "<b>it's</b>\n100% @ana ?"} {
		assert.Equal(t, text, f.addComment(f.ben, text).Text)
	}
}

func TestReplayedCommentIsStoredOnce(t *testing.T) {
	f := setUpFixture(t)
	body := apitest.JSON{"id": uuid.New(), "text": "Nice"}
	socket := f.cleo.Connect()

	countByStatus := apitest.SendConcurrently(5, func(int) *apitest.Response { return f.sendComment(f.ben, body) })

	assert.Equal(t, map[int]int{http.StatusCreated: 5}, countByStatus)
	assert.Len(t, f.listComments(f.ana), 1)
	assert.Len(t, socket.Drain(), 1)
}

func TestCommentIDOfAnotherUserIsRefused(t *testing.T) {
	f := setUpFixture(t)
	comment := f.addComment(f.ben, "Nice")

	f.sendComment(f.cleo, apitest.JSON{"id": comment.ID, "text": "Changed"}).RequireInvalid("id")

	assert.Equal(t, []oapi.Comment{comment}, f.listComments(f.ana))
}

func TestCommentRateIsLimited(t *testing.T) {
	f := setUpFixture(t)
	for range 30 {
		f.addComment(f.ben, "Nice")
	}

	refusal := f.sendComment(f.ben, apitest.JSON{"text": "Nice"}).RequireError(http.StatusTooManyRequests, "rate_limited")

	assert.Contains(t, refusal.Message, "30 comments")
}

func TestAuthorAndPostOwnerDeleteCommentWithItsNotification(t *testing.T) {
	f := setUpFixture(t)

	for _, user := range []*apitest.Client{f.ben, f.ana} {
		comment := f.addComment(f.ben, "Nice")

		assert.Zero(t, apitest.Decode[oapi.FeedPost](f.deleteComment(user, comment)).CommentCount)
		assert.Empty(t, notificationtest.ListInbox(f.ana))
		f.deleteComment(user, comment).RequireStatus(http.StatusOK)
	}
}

func TestOtherUserCannotDeleteComment(t *testing.T) {
	f := setUpFixture(t)
	comment := f.addComment(f.ben, "Nice")
	ownPostPath := "/posts/" + f.postRun(f.cleo).ID.String()

	f.deleteComment(f.cleo, comment).RequireError(http.StatusForbidden, "not_comment_author")
	f.cleo.Delete(ownPostPath + "/comments/" + comment.ID.String()).RequireStatus(http.StatusOK)

	assert.Len(t, f.listComments(f.ana), 1)
}
