package api

import (
	"bytes"
	"context"
	"mime/multipart"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apperror"
	"paceflock/server/internal/media"
)

func (s *server) UploadMedia(c context.Context, request oapi.UploadMediaRequestObject) (oapi.UploadMediaResponseObject, error) {
	ctx, user := unwrapContext(c)
	file, err := findPart(request.Body, "file")
	if err != nil {
		return nil, err
	}
	id, err := s.Media.Store(ctx, user.ID, file)
	if err != nil {
		return nil, err
	}
	return oapi.UploadMedia201JSONResponse{URL: media.FormatURL(id)}, nil
}

func (s *server) GetMedia(c context.Context, request oapi.GetMediaRequestObject) (oapi.GetMediaResponseObject, error) {
	ctx, _ := unwrapContext(c)
	data, err := s.Media.Read(ctx, media.ParseURL(media.URLPrefix+request.FileName))
	if err != nil {
		return nil, err
	}
	return oapi.GetMedia200ImageJpegResponse{
		Body:          bytes.NewReader(data),
		ContentLength: int64(len(data)),
		// "private" keeps shared caches from serving an image after its owner deletes it.
		Headers: oapi.GetMedia200ResponseHeaders{CacheControl: "private, max-age=31536000, immutable"},
	}, nil
}

func findPart(reader *multipart.Reader, name string) (*multipart.Part, error) {
	for {
		part, err := reader.NextPart()
		if err != nil {
			return nil, apperror.Invalid(name, "is missing from the multipart body")
		}
		if part.FormName() == name {
			return part, nil
		}
	}
}
