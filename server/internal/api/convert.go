package api

import (
	"github.com/oapi-codegen/nullable"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/model"
)

// toNullable converts nil to an explicit JSON null.
func toNullable[T any](value *T) nullable.Nullable[T] {
	if value == nil {
		return nullable.NewNullNullable[T]()
	}
	return nullable.NewNullableWithValue(*value)
}

// fromNullable converts both null and an absent property to nil.
func fromNullable[T any](value nullable.Nullable[T]) *T {
	if !value.IsSpecified() || value.IsNull() {
		return nil
	}
	return new(value.MustGet())
}

// getOrZero converts an absent property to its type's zero value.
func getOrZero[T any](value *T) T {
	if value == nil {
		value = new(T)
	}
	return *value
}

// mapSlice never returns nil, which JSON would encode as null instead of an empty array.
func mapSlice[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}

func toUserSummary(user model.UserSummary) oapi.UserSummary {
	return oapi.UserSummary{ID: user.ID, DisplayName: user.DisplayName, AvatarURL: toNullable(user.AvatarURL)}
}
