package api_test

import (
	"cmp"
	"encoding/json"
	"fmt"
	"net/http"
	"net/url"
	"path"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/apitest"
)

const (
	inBody = "body"
	// lastItemKey stands for the last item of an array in input.keys.
	lastItemKey = "[last]"
)

// operation is an operation of the OpenAPI document.
type operation struct {
	id, method, path         string
	hasJSONBody, isMultipart bool
	inputs                   []input
}

// input is a parameter, or a property of a JSON body at any depth.
type input struct {
	// keys locate the input in request.values, such as ["body", "privacyZone", "lat"].
	keys   []string
	schema *openapi3.Schema
}

func (i input) String() string {
	return strings.Join(i.keys, ".")
}

// listOperations returns every operation, with deletions last.
func listOperations(t *testing.T) []operation {
	t.Helper()
	document, err := openapi3.NewLoader().LoadFromFile("../../openapi.yaml")
	require.NoError(t, err)

	var operations []operation
	for template, pathItem := range document.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			op := operation{id: definition.OperationID, method: method, path: template}
			for _, reference := range slices.Concat(pathItem.Parameters, definition.Parameters) {
				parameter := reference.Value
				op.inputs = append(op.inputs, input{[]string{parameter.In, parameter.Name}, parameter.Schema.Value})
			}
			if definition.RequestBody != nil {
				content := definition.RequestBody.Value.Content
				op.isMultipart = content["multipart/form-data"] != nil
				if body := content["application/json"]; body != nil {
					op.hasJSONBody = true
					op.inputs = append(op.inputs, listNestedInputs(input{[]string{inBody}, body.Schema.Value})...)
				}
			}
			operations = append(operations, op)
		}
	}
	methodOrder := []string{http.MethodPatch, http.MethodPut, http.MethodPost, http.MethodGet, http.MethodDelete}
	slices.SortFunc(operations, func(a, b operation) int {
		// In descending order of path, a nested resource is deleted before its parent.
		return cmp.Or(slices.Index(methodOrder, a.method)-slices.Index(methodOrder, b.method), cmp.Compare(b.path, a.path))
	})
	return operations
}

func listNestedInputs(parent input) []input {
	children := parent.schema.Properties
	if parent.schema.Items != nil {
		children = openapi3.Schemas{lastItemKey: parent.schema.Items}
	}
	var inputs []input
	for key, schema := range children {
		child := input{slices.Concat(parent.keys, []string{key}), schema.Value}
		inputs = append(append(inputs, child), listNestedInputs(child)...)
	}
	for _, part := range parent.schema.AllOf {
		inputs = append(inputs, listNestedInputs(input{parent.keys, part.Value})...)
	}
	slices.SortFunc(inputs, func(a, b input) int { return slices.Compare(a.keys, b.keys) })
	return inputs
}

// request is an operation's example, whose inputs a test may replace before it is sent.
type request struct {
	t      *testing.T
	op     operation
	sender *apitest.Client
	// values holds decoded JSON under the keys "path", "query" and "body".
	values apitest.JSON
}

func (f *fixture) buildRequest(op operation) *request {
	f.meetPreconditions(op.id)
	return f.buildExample(op)
}

func (f *fixture) buildExample(op operation) *request {
	r := &request{t: f.t, op: op, sender: f.getSender(op.id), values: apitest.JSON{}}
	for _, in := range op.inputs {
		switch location, name := in.keys[0], in.keys[1]; location {
		case openapi3.ParameterInPath:
			prefix, _, _ := strings.Cut(op.path, "{"+name+"}")
			r.setValue(in, fmt.Sprint(f.getPathValue(op.id, path.Base(prefix))))
		case openapi3.ParameterInQuery:
			r.setValue(in, f.getQueryValue(name))
		}
	}
	if op.hasJSONBody {
		var body any
		require.NoError(f.t, json.Unmarshal(encodeJSON(f.t, f.buildBody(op.id)), &body))
		r.values[inBody] = body
	}
	return r
}

func (r *request) getValue(in input) any {
	var value any = r.values
	for _, key := range in.keys {
		object, _ := value.(apitest.JSON)
		value = object[key]
	}
	return value
}

func (r *request) setValue(in input, value any) {
	replaceNestedValue(r.values, in.keys, value)
}

// replaceNestedValue replaces the last item of an array, and creates missing objects.
func replaceNestedValue(container any, keys []string, value any) any {
	if len(keys) == 0 {
		return value
	}
	if keys[0] == lastItemKey {
		items, _ := container.([]any)
		if len(items) == 0 {
			items = []any{nil}
		}
		items[len(items)-1] = replaceNestedValue(items[len(items)-1], keys[1:], value)
		return items
	}
	object, isObject := container.(apitest.JSON)
	if !isObject {
		object = apitest.JSON{}
	}
	object[keys[0]] = replaceNestedValue(object[keys[0]], keys[1:], value)
	return object
}

func (r *request) buildURL() string {
	target, query := r.op.path, url.Values{}
	for _, in := range r.op.inputs {
		switch location, name, value := in.keys[0], in.keys[1], r.getValue(in); {
		case location == openapi3.ParameterInPath:
			target = strings.Replace(target, "{"+name+"}", url.PathEscape(fmt.Sprint(value)), 1)
		case location == openapi3.ParameterInQuery && value != nil:
			query.Set(name, fmt.Sprint(value))
		}
	}
	return target + "?" + query.Encode()
}

func (r *request) send() *apitest.Response {
	switch {
	case r.op.isMultipart:
		return r.sender.UploadFile(r.sender.Get(r.sender.UploadImage()).Body)
	case r.op.hasJSONBody:
		return r.sender.Send(r.op.method, r.buildURL(), jsonHeader, encodeJSON(r.t, r.values[inBody]))
	}
	return r.sender.Send(r.op.method, r.buildURL(), nil, nil)
}

func encodeJSON(t *testing.T, value any) []byte {
	t.Helper()
	data, err := json.Marshal(value)
	require.NoError(t, err)
	return data
}
