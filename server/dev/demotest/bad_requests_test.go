package demotest

import (
	"bytes"
	"encoding/json"
	"fmt"
	"maps"
	"mime/multipart"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"madang/server/internal/middleware"
)

const jsonType, formType, multipartType = "application/json", "application/x-www-form-urlencoded", "multipart/form-data"

var extremeParameters = []string{"a\x00b", "-1", "99999999999999999999", "0000-00-00", "0000-01-01", "9999-12-31", "%_\\", "\xff", strings.Repeat("가", 500)}

var extremeValuesByType = map[string][]any{
	"string":  {7, nil, "", "a\x00b", "0000-01-01", "9999-12-31", "0000-01-01T00:00:00Z", "9999-12-31T23:59:59Z", strings.Repeat("가", 20_000)},
	"integer": {"1", -1, 0, 1.5, 1 << 31, json.Number("9223372036854775808")},
	"number":  {"1", -1e308, 1e308},
	"boolean": {"true", nil},
	"array":   {"a", []any{nil}, []any{uuid.NewString()}, slices.Repeat([]any{1}, 2000)},
	"object":  {[]any{}, map[string]any{}},
}

var malformedBodies = []string{"", "{", "null", "[]", strings.Repeat("[", 100_000), `{"a":"` + strings.Repeat("a", 300_000) + `"}`}

// exampleSpreadsheet has the columns of every import.
const exampleSpreadsheet = "동,호,일반관리비,이름,주소\n101,1203,1000,한빛의원,한빛로 1\n"

type generatedRequest struct{ url, contentType, body string }

func generateBadRequests(t *testing.T, operation middleware.Operation, id uuid.UUID) []generatedRequest {
	exampleURL := BuildURL(operation, id, nil)
	var requests []generatedRequest
	for _, parameter := range operation.Route.Operation.Parameters {
		for _, value := range extremeParameters {
			badURL := BuildURL(operation, id, map[string]string{parameter.Value.Name: value})
			requests = append(requests, generatedRequest{badURL, jsonType, EncodeJSON(BuildBody(operation))})
		}
	}
	if operation.Route.Operation.RequestBody == nil {
		return requests
	}
	for contentType, media := range operation.Route.Operation.RequestBody.Value.Content {
		for _, body := range malformedBodies {
			requests = append(requests, generatedRequest{exampleURL, contentType + "; boundary=a", body})
		}
		for _, value := range mutateValue(media.Schema.Value) {
			fields, isObject := value.(map[string]any)
			switch {
			case contentType == jsonType:
				requests = append(requests, generatedRequest{exampleURL, jsonType, EncodeJSON(value)})
			case contentType == formType && isObject:
				requests = append(requests, generatedRequest{exampleURL, formType, convertToForm(fields).Encode()})
			case contentType == multipartType && isObject:
				requests = append(requests, buildMultipartRequest(t, exampleURL, convertToForm(fields)))
			}
		}
	}
	return requests
}

// mutateValue returns examples of schema in which one value, at any depth, is missing, extra, of a wrong type or extreme.
func mutateValue(schema *openapi3.Schema) []any {
	values := slices.Clone(extremeValuesByType[strings.Join(schema.Type.Slice(), "")])
	if schema.Items != nil {
		for _, item := range mutateValue(schema.Items.Value) {
			values = append(values, slices.Repeat([]any{item}, max(1, int(schema.MinItems))))
		}
	}
	if len(schema.Properties) == 0 {
		return values
	}
	values = append(values, buildObjectWith(schema, "unknownField", 1))
	for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
		withoutProperty := buildObjectWith(schema, name, nil)
		delete(withoutProperty, name)
		values = append(values, withoutProperty)
		for _, value := range mutateValue(schema.Properties[name].Value) {
			values = append(values, buildObjectWith(schema, name, value))
		}
	}
	return values
}

func buildObjectWith(schema *openapi3.Schema, name string, value any) map[string]any {
	object := buildExample(schema).(map[string]any)
	object[name] = value
	return object
}

func convertToForm(fields map[string]any) url.Values {
	form := url.Values{}
	for name, value := range fields {
		form.Set(name, fmt.Sprint(value))
	}
	return form
}

// buildMultipartRequest uses the value of the field "file" as the name of exampleSpreadsheet.
func buildMultipartRequest(t *testing.T, requestURL string, form url.Values) generatedRequest {
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	for name := range form {
		if name != "file" {
			require.NoError(t, writer.WriteField(name, form.Get(name)))
			continue
		}
		part, err := writer.CreateFormFile(name, url.PathEscape(form.Get(name)))
		require.NoError(t, err)
		_, err = part.Write([]byte(exampleSpreadsheet))
		require.NoError(t, err)
	}
	require.NoError(t, writer.Close())
	return generatedRequest{requestURL, writer.FormDataContentType(), body.String()}
}
