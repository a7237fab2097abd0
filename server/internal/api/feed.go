package api

import (
	"context"

	"github.com/google/uuid"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/cursor"
	"paceflock/server/internal/feed"
	"paceflock/server/internal/model"
)

func (s *server) ListFeed(c context.Context, request oapi.ListFeedRequestObject) (oapi.ListFeedResponseObject, error) {
	ctx, user := unwrapContext(c)
	page, err := cursor.Parse(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	views, nextCursor, err := s.Feed.ListFeed(ctx, user.ID, page)
	if err != nil {
		return nil, err
	}
	return oapi.ListFeed200JSONResponse{Items: mapSlice(views, toFeedPost), NextCursor: toNullable(nextCursor)}, nil
}

func (s *server) CreatePost(c context.Context, request oapi.CreatePostRequestObject) (oapi.CreatePostResponseObject, error) {
	ctx, user := unwrapContext(c)
	view, err := s.Feed.CreatePost(ctx, user.ID, request.Body.SessionID)
	if err != nil {
		return nil, err
	}
	return oapi.CreatePost201JSONResponse(toFeedPost(view)), nil
}

func (s *server) GetPost(c context.Context, request oapi.GetPostRequestObject) (oapi.GetPostResponseObject, error) {
	ctx, user := unwrapContext(c)
	view, err := s.Feed.GetPost(ctx, user.ID, request.ID)
	if err != nil {
		return nil, err
	}
	return oapi.GetPost200JSONResponse(toFeedPost(view)), nil
}

func (s *server) DeletePost(c context.Context, request oapi.DeletePostRequestObject) (oapi.DeletePostResponseObject, error) {
	ctx, user := unwrapContext(c)
	if err := s.Feed.DeletePost(ctx, user.ID, request.ID); err != nil {
		return nil, err
	}
	return oapi.DeletePost204Response{}, nil
}

func (s *server) AddCheer(c context.Context, request oapi.AddCheerRequestObject) (oapi.AddCheerResponseObject, error) {
	ctx, user := unwrapContext(c)
	view, err := s.Feed.SetCheer(ctx, user.Summary(), request.ID, true)
	if err != nil {
		return nil, err
	}
	return oapi.AddCheer200JSONResponse(toFeedPost(view)), nil
}

func (s *server) RemoveCheer(c context.Context, request oapi.RemoveCheerRequestObject) (oapi.RemoveCheerResponseObject, error) {
	ctx, user := unwrapContext(c)
	view, err := s.Feed.SetCheer(ctx, user.Summary(), request.ID, false)
	if err != nil {
		return nil, err
	}
	return oapi.RemoveCheer200JSONResponse(toFeedPost(view)), nil
}

func (s *server) ListComments(c context.Context, request oapi.ListCommentsRequestObject) (oapi.ListCommentsResponseObject, error) {
	ctx, user := unwrapContext(c)
	page, err := cursor.Parse(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	comments, nextCursor, err := s.Feed.ListComments(ctx, user.ID, request.ID, page)
	if err != nil {
		return nil, err
	}
	return oapi.ListComments200JSONResponse{Items: mapSlice(comments, toComment), NextCursor: toNullable(nextCursor)}, nil
}

func (s *server) CreateComment(c context.Context, request oapi.CreateCommentRequestObject) (oapi.CreateCommentResponseObject, error) {
	ctx, user := unwrapContext(c)
	commentID := uuid.New()
	if request.Body.ID != nil {
		commentID = *request.Body.ID
	}
	comment, err := s.Feed.CreateComment(ctx, user.ID, request.ID, commentID, request.Body.Text)
	if err != nil {
		return nil, err
	}
	return oapi.CreateComment201JSONResponse(toComment(comment)), nil
}

func (s *server) DeleteComment(c context.Context, request oapi.DeleteCommentRequestObject) (oapi.DeleteCommentResponseObject, error) {
	ctx, user := unwrapContext(c)
	view, err := s.Feed.DeleteComment(ctx, user.ID, request.ID, request.CommentID)
	if err != nil {
		return nil, err
	}
	return oapi.DeleteComment200JSONResponse(toFeedPost(view)), nil
}

func toFeedPost(view feed.PostView) oapi.FeedPost {
	var latestComment *oapi.Comment
	if view.LatestComment != nil {
		latestComment = new(toComment(*view.LatestComment))
	}
	return oapi.FeedPost{
		ID:             view.Session.ID,
		SessionID:      view.Session.ID,
		UserID:         view.Owner.ID,
		User:           toUserSummary(view.Owner),
		CrewName:       toNullable(view.CrewName),
		Session:        toSharedSession(view.Session),
		CreatedAt:      view.PostedAt,
		CheerCount:     view.CheerCount,
		CommentCount:   view.CommentCount,
		IsCheered:      view.IsCheered,
		LatestCheerers: mapSlice(view.LatestCheerers, toUserSummary),
		LatestComment:  toNullable(latestComment),
	}
}

func toComment(comment model.Comment) oapi.Comment {
	return oapi.Comment{
		ID:        comment.ID,
		PostID:    comment.PostID,
		UserID:    comment.UserID,
		User:      toUserSummary(comment.User),
		Text:      comment.Text,
		CreatedAt: comment.CreatedAt,
	}
}
