package demotest

import (
	"encoding/json"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"madang/server/internal/middleware"
	"madang/server/internal/testutil"
)

func TestMain(m *testing.M) { testutil.RunTests(m) }

var extremeParameters = []string{"a\x00b", "-1", "99999999999999999999", "0000-00-00", "0000-01-01", "9999-12-31", "%_\\", "\xff", strings.Repeat("가", 500)}

var extremeValuesByType = map[string][]any{
	"string":  {7, nil, "", "a\x00b", "0000-01-01", "9999-12-31", "0000-01-01T00:00:00Z", "9999-12-31T23:59:59Z", strings.Repeat("가", 20_000)},
	"integer": {"1", -1, 0, 1.5, 1 << 31, json.Number("9223372036854775808")},
	"number":  {"1", -1e308, 1e308},
	"boolean": {"true", nil},
	"array":   {"a", []any{nil}, []any{"a\x00b"}, []any{uuid.NewString()}, slices.Repeat([]any{1}, 2000)},
	"object":  {[]any{}, map[string]any{}},
}

var malformedBodies = []string{"", "{", "null", "[]", `{"unknownField":1}`, strings.Repeat("[", 100_000), `{"a":"` + strings.Repeat("a", 300_000) + `"}`}

type generatedRequest struct{ url, body string }

func generateBadRequests(operation middleware.Operation, id uuid.UUID) []generatedRequest {
	exampleURL, example := BuildURL(operation, id, nil), BuildBody(operation)
	var requests []generatedRequest
	for _, parameter := range operation.Route.Operation.Parameters {
		for _, value := range extremeParameters {
			requests = append(requests, generatedRequest{BuildURL(operation, id, map[string]string{parameter.Value.Name: value}), EncodeJSON(example)})
		}
	}
	if operation.Route.Operation.RequestBody == nil {
		return requests
	}
	for _, body := range malformedBodies {
		requests = append(requests, generatedRequest{exampleURL, body})
	}
	if object, ok := example.(map[string]any); ok {
		for _, body := range mutateProperties(object, operation.Route.Operation.RequestBody.Value.Content.Get("application/json").Schema.Value) {
			requests = append(requests, generatedRequest{exampleURL, EncodeJSON(body)})
		}
	}
	return requests
}

// mutateProperties returns copies of example in which one property is missing, of a wrong type or extreme.
func mutateProperties(example map[string]any, schema *openapi3.Schema) []map[string]any {
	var bodies []map[string]any
	for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
		withoutProperty := maps.Clone(example)
		delete(withoutProperty, name)
		bodies = append(bodies, withoutProperty)
		for _, value := range extremeValuesByType[strings.Join(schema.Properties[name].Value.Type.Slice(), "")] {
			mutated := maps.Clone(example)
			mutated[name] = value
			bodies = append(bodies, mutated)
		}
	}
	return bodies
}

func TestBadInputCausesNoServerErrorAndRefusalsChangeNothing(t *testing.T) {
	t.Parallel()
	server, operations := NewServer(t), testutil.LoadOperations(t)
	for _, name := range slices.Sorted(maps.Keys(operations)) {
		operation := operations[name]
		login := ChooseLogin(operation)
		if login == "" {
			continue
		}
		client := server.NewClientForUser(server.Demo.Accounts[login].UserID)
		server.ExecuteSQL(`DELETE FROM rate_limits`)
		fingerprint := server.getFingerprint()
		// Accepted requests may write, so the fingerprint is compared only when the operation accepted none.
		hasOnlyRefusals := true
		for _, request := range generateBadRequests(operation, server.ListCandidateIDs(operation.Route.Path)[0]) {
			contentType := "application/json"
			if operation.IsUpload {
				contentType = "multipart/form-data; boundary=a"
			}

			response := client.Send(operation.Route.Method, request.url, http.Header{"Content-Type": {contentType}}, []byte(request.body))

			assert.Less(t, response.Status, http.StatusInternalServerError, "%s %.200q with body %.300q", name, request.url, request.body)
			if response.Status < http.StatusBadRequest && operation.Route.Method != http.MethodGet {
				hasOnlyRefusals = false
			}
		}
		if hasOnlyRefusals {
			assert.Equal(t, fingerprint, server.getFingerprint(), name)
		}
	}
}

func TestIdentifierOfAnotherComplexRevealsAndChangesNothing(t *testing.T) {
	t.Parallel()
	server := NewServer(t)
	clients := map[string]*testutil.Client{
		"manager":  server.NewClientForUser(server.Demo.Accounts["other-manager"].UserID),
		"resident": server.NewClientForUser(server.Demo.Accounts["other-resident"].UserID),
	}
	fingerprint := server.getFingerprint()
	for name, operation := range testutil.LoadOperations(t) {
		client := clients[ChooseLogin(operation)]
		if client == nil || !strings.Contains(operation.Route.Path, "{id}") {
			continue
		}
		server.ExecuteSQL(`DELETE FROM rate_limits`)
		send := func(id uuid.UUID) (int, string) {
			response := client.SendJSON(operation.Route.Method, BuildURL(operation, id, nil), BuildBody(operation))
			return response.Status, strings.ReplaceAll(string(response.Body), id.String(), "{id}")
		}
		unknownStatus, unknownBody := send(uuid.New())

		for _, id := range server.ListCandidateIDs(operation.Route.Path) {
			status, body := send(id)

			assert.Equal(t, unknownStatus, status, "%s with id %s", name, id)
			if status < http.StatusBadRequest {
				assert.Equal(t, unknownBody, body, "%s with id %s", name, id)
			}
		}
	}
	assert.Equal(t, fingerprint, server.getFingerprint())
}
