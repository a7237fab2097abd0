package api

import "github.com/oapi-codegen/nullable"

// toNullable converts nil to an explicit JSON null.
func toNullable[T any](value *T) nullable.Nullable[T] {
	if value == nil {
		return nullable.NewNullNullable[T]()
	}
	return nullable.NewNullableWithValue(*value)
}
