package api

import (
	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/crew"
	"paceflock/server/internal/model"
)

func toCrewFields(update oapi.CrewUpdate) crew.Fields {
	return crew.Fields{
		Name:        update.Name,
		Description: update.Description,
		IsPublic:    update.IsPublic,
		Icon:        (*string)(update.Icon),
		Color:       (*string)(update.Color),
	}
}

func toCrew(view crew.View) oapi.Crew {
	result := oapi.Crew{
		ID:          view.ID,
		Name:        view.Name,
		Description: view.Description,
		IsPublic:    view.IsPublic,
		Icon:        oapi.CrewIcon(view.Icon),
		Color:       oapi.CrewColor(view.Color),
		OwnerID:     view.OwnerID,
		MemberCount: view.MemberCount,
		CreatedAt:   view.CreatedAt,
	}
	if view.OwnerName != nil {
		result.Owner = new(toUserSummary(model.UserSummary{ID: view.OwnerID, DisplayName: *view.OwnerName, AvatarURL: view.OwnerAvatarURL}))
	}
	if view.Role != crew.RoleVisitor {
		result.Role = new(toCrewRole(view.Role == crew.RoleOwner))
		result.InviteCode = &view.InviteCode
		result.SharesPosition = &view.SharesPosition
	}
	return result
}

func toCrewResponse(view crew.View) oapi.CrewResponseJSONResponse {
	return oapi.CrewResponseJSONResponse(toCrew(view))
}

func toCrewPage(views []crew.View, nextCursor *string) oapi.CrewPageResponseJSONResponse {
	return oapi.CrewPageResponseJSONResponse{Items: mapSlice(views, toCrew), NextCursor: toNullable(nextCursor)}
}

func toCrewRole(isOwner bool) oapi.CrewRole {
	if isOwner {
		return oapi.CrewRoleOwner
	}
	return oapi.CrewRoleMember
}

func toCrewMember(member crew.Member) oapi.CrewMember {
	return oapi.CrewMember{
		User:     toUserSummary(member.UserSummary),
		IsHidden: member.IsHidden,
		Role:     toCrewRole(member.IsOwner),
		JoinedAt: member.ListedAt,
	}
}

func toCrewBan(member crew.Member) oapi.CrewBan {
	return oapi.CrewBan{User: toUserSummary(member.UserSummary), IsHidden: member.IsHidden, CreatedAt: member.ListedAt}
}

func toCrewWeekTotals(totals crew.WeekTotals) oapi.CrewWeekTotals {
	return oapi.CrewWeekTotals{
		DistanceM:      totals.DistanceM,
		SessionCount:   totals.SessionCount,
		BestPaceSPerKm: toNullable(totals.BestPaceSPerKm),
	}
}

func toCrewComparisonRow(row crew.ComparisonRow) oapi.CrewComparisonRow {
	return oapi.CrewComparisonRow{User: toUserSummary(row.UserSummary), Rank: toNullable(row.Rank), Totals: toCrewWeekTotals(row.WeekTotals)}
}
