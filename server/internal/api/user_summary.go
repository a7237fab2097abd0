package api

import (
	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/model"
)

func toUserSummary(user model.UserSummary) oapi.UserSummary {
	return oapi.UserSummary{ID: user.ID, DisplayName: user.DisplayName, AvatarURL: toNullable(user.AvatarURL)}
}
