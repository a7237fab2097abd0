package api

import "github.com/oapi-codegen/nullable"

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
