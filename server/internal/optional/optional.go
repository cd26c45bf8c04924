// Package optional converts between the representations of absent and null values in API types.
package optional

import (
	"time"

	"github.com/oapi-codegen/nullable"
)

// Get returns the value of pointer, or the zero value for nil.
func Get[T any](pointer *T) T {
	var value T
	Assign(&value, pointer)
	return value
}

// GetOrDefault returns the value of pointer, or defaultValue for nil.
func GetOrDefault[T any](pointer *T, defaultValue T) T {
	if pointer == nil {
		return defaultValue
	}
	return *pointer
}

// Assign stores the value of source in target, unless source is nil.
func Assign[T any](target, source *T) {
	if source != nil {
		*target = *source
	}
}

// AssignNullable stores source in target, with nil for null, unless source is unspecified.
func AssignNullable[T any](target **T, source nullable.Nullable[T]) {
	if source.IsSpecified() {
		*target = FromNullable(source)
	}
}

// FromNullable returns nil for a null or unspecified value.
func FromNullable[T any](source nullable.Nullable[T]) *T {
	if !source.IsSpecified() || source.IsNull() {
		return nil
	}
	return new(source.MustGet())
}

// ToNullable returns an explicit null for nil.
func ToNullable[T any](pointer *T) nullable.Nullable[T] {
	if pointer == nil {
		return nullable.NewNullNullable[T]()
	}
	return nullable.NewNullableWithValue(*pointer)
}

// NewNullableConverter returns a ToNullable that does not allocate for nil, for the rows of hot
// lists. Its nulls can share one map, since the methods of a Nullable never write to theirs.
func NewNullableConverter[T any]() func(pointer *T) nullable.Nullable[T] {
	null := nullable.NewNullNullable[T]()
	return func(pointer *T) nullable.Nullable[T] {
		if pointer == nil {
			return null
		}
		return nullable.NewNullableWithValue(*pointer)
	}
}

// ToNullableTime is the converter of NewNullableConverter for times.
var ToNullableTime = NewNullableConverter[time.Time]()

// ToList returns values as a non-nil slice, which encodes as a JSON array.
func ToList[T any](values []T) []T {
	if values == nil {
		return []T{}
	}
	return values
}

// OmitEmpty returns nil for an empty slice, so that its property is left out.
func OmitEmpty[T any](values []T) *[]T {
	if len(values) == 0 {
		return nil
	}
	return &values
}

// MapList returns the converted values as a non-nil slice.
func MapList[T, R any](values []T, convert func(T) R) []R {
	converted := make([]R, len(values))
	for index, value := range values {
		converted[index] = convert(value)
	}
	return converted
}
