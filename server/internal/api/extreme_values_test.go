package api_test

import (
	"encoding/base64"
	"encoding/binary"
	"encoding/json"
	"math"
	"slices"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
)

// listExtremeValues returns values at and past the limits of an input's type.
func listExtremeValues(in input) []any {
	var values []any
	switch schema := in.schema; {
	case len(schema.Enum) > 0:
		values = append([]any{"unknown"}, schema.Enum...)
	case schema.Type.Is(openapi3.TypeString):
		values = append(listExtremeStrings(in), "a\x00b", "a\xffb")
	case schema.Type.Is(openapi3.TypeNumber), schema.Type.Is(openapi3.TypeInteger):
		values = listExtremeNumbers(schema)
	case schema.Type.Is(openapi3.TypeBoolean):
		values = []any{true, false}
	case schema.Type.Is(openapi3.TypeArray):
		values = []any{[]any{}, make([]any, 3), make([]int, 5000)}
	}

	switch in.keys[0] {
	case inBody:
		return append(values, nil, map[string]any{})
	case openapi3.ParameterInPath:
		// An empty segment addresses another endpoint.
		return slices.DeleteFunc(values, func(value any) bool { return value == "" })
	}
	return values
}

func listExtremeNumbers(schema *openapi3.Schema) []any {
	values := []any{
		0, -1, math.SmallestNonzeroFloat64, math.MaxInt32 + 1, math.MaxInt64, math.MinInt64,
		math.MaxFloat64, json.Number("1e999"), "NaN",
	}
	for _, limit := range []*float64{schema.Min, schema.Max} {
		if limit != nil {
			values = append(values, *limit)
		}
	}
	return values
}

func listExtremeStrings(in input) []any {
	switch in.schema.Format {
	case "uuid":
		return []any{"", "1", uuid.Nil.String(), uuid.NewString()}
	case "date":
		return []any{"", "0000-01-03", "0001-01-01", "9999-12-27", "9999-12-31", "2026-02-30"}
	case "date-time":
		// In UTC, the offsets give the years -1 and 10000.
		return []any{
			"", "0000-01-01T00:00:00+23:59", "0001-01-01T00:00:00Z", "9999-12-31T23:59:59.999999999-23:59",
			"2026-02-30T00:00:00Z", "2026-06-30T23:59:60Z", "2026-06-12T00:00:00+24:00",
		}
	}

	switch in.keys[len(in.keys)-1] {
	case "cursor":
		return listExtremeCursors()
	case "month":
		return []any{"0000-01", "1000-01", "9999-12", "2026-13"}
	case "polyline":
		return []any{"", "?", "??", "!", strings.Repeat("~", 20) + "??", strings.Repeat("_", 1000), strings.Repeat("_ibE", 400)}
	case "timeZone":
		return []any{"", "Local", "Mars/Olympus", "America", "../UTC", "Factory", "right/UTC", "Pacific/Kiritimati"}
	}

	maxLength := 2000
	if in.schema.MaxLength != nil {
		maxLength = int(*in.schema.MaxLength)
	}
	// An emoji takes four bytes, the most that one character can.
	return []any{"", " \n", `'"%_?@a\`, strings.Repeat("😀", maxLength), strings.Repeat("a", maxLength+1)}
}

func listExtremeCursors() []any {
	cursors := []any{"", "-1", "!", strings.Repeat("A", 200)}
	for _, timeMicros := range []int64{
		math.MinInt64,
		math.MaxInt64,
		time.Date(0, time.January, 1, 0, 0, 0, 0, time.UTC).UnixMicro(),
		time.Date(9999, time.December, 31, 23, 59, 59, 0, time.UTC).UnixMicro(),
	} {
		key := append(binary.BigEndian.AppendUint64(nil, uint64(timeMicros)), uuid.Max[:]...)
		cursors = append(cursors, base64.RawURLEncoding.EncodeToString(key))
	}
	return cursors
}
