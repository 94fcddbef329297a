package demotest

import (
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"madang/server/internal/middleware"
	"madang/server/internal/platform/principal"
	"madang/server/internal/testutil"
)

// gateCameraSecret belongs to the demo entry camera. Gate events are the only operation for devices alone.
const gateCameraSecret = "device_madang-dev-gate-entry"

func TestMain(m *testing.M) { testutil.RunTests(m) }

// newAllowedClient returns a caller from the first demo complex who passes the operation's access list.
func (s Server) newAllowedClient(operation middleware.Operation) *testutil.Client {
	for _, access := range []principal.Access{principal.Manager, principal.Resident, principal.Guard, principal.Applicant} {
		if operation.Allows(access) {
			return s.NewClientForUser(s.Demo.Accounts[string(access)].UserID)
		}
	}
	return s.NewClientWithToken(gateCameraSecret)
}

// newForeignClients returns the callers of the second demo complex, by the result of ChooseLogin.
func (s Server) newForeignClients() map[string]*testutil.Client {
	defer s.takeWrites()
	return map[string]*testutil.Client{
		"manager":  s.NewClientForUser(s.Demo.Accounts["other-manager"].UserID),
		"resident": s.NewClientForUser(s.Demo.Accounts["other-resident"].UserID),
	}
}

func TestBadInputCausesNoServerErrorAndRefusalsChangeNothing(t *testing.T) {
	t.Parallel()
	server, operations := newServerWithWriteLog(t), testutil.LoadOperations(t)
	for _, name := range slices.Sorted(maps.Keys(operations)) {
		operation := operations[name]
		client := server.newAllowedClient(operation)
		server.takeWrites()
		for _, request := range generateBadRequests(t, operation, server.ListCandidateIDs(operation.Route.Path)[0]) {
			response := client.Send(operation.Route.Method, request.url, http.Header{"Content-Type": {request.contentType}}, []byte(request.body))

			writes := server.takeWrites()
			assert.Less(t, response.Status, http.StatusInternalServerError, "%s %.200q with body %.300q", name, request.url, request.body)
			assert.NotRegexp(t, `"(unauthenticated|wrong_role|verification_required)"`, string(response.Body), "%s: the caller must reach validation", name)
			if response.Status >= http.StatusBadRequest {
				assert.Empty(t, writes, "%s %.200q with body %.300q", name, request.url, request.body)
			}
		}
	}
}

func TestPathIdentifierOfAnotherComplexRevealsAndChangesNothing(t *testing.T) {
	t.Parallel()
	server := newServerWithWriteLog(t)
	clients := server.newForeignClients()
	for name, operation := range testutil.LoadOperations(t) {
		client := clients[ChooseLogin(operation)]
		if client == nil || !strings.Contains(operation.Route.Path, "{id}") {
			continue
		}
		send := func(id uuid.UUID) (int, string) {
			response := client.SendJSON(operation.Route.Method, BuildURL(operation, id, nil), BuildBody(operation))
			assert.Empty(t, server.takeWrites(), "%s with id %s", name, id)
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
}

// buildBodiesWithID returns an example body for each property of the operation that takes an id or a list of ids.
func buildBodiesWithID(operation middleware.Operation, id uuid.UUID) []map[string]any {
	if BuildBody(operation) == nil {
		return nil
	}
	schema := operation.Route.Operation.RequestBody.Value.Content[jsonType].Schema.Value
	var bodies []map[string]any
	for name, property := range schema.Properties {
		if property.Value.Format == "uuid" {
			bodies = append(bodies, buildObjectWith(schema, name, id))
		} else if items := property.Value.Items; items != nil && items.Value.Format == "uuid" {
			bodies = append(bodies, buildObjectWith(schema, name, []any{id}))
		}
	}
	return bodies
}

func TestBodyIdentifierOfAnotherComplexRevealsAndChangesNothing(t *testing.T) {
	t.Parallel()
	server := newServerWithWriteLog(t)
	clients, tablesByID := server.newForeignClients(), map[uuid.UUID]string{}
	for table, ids := range server.sampleIDs {
		if len(ids) > 0 {
			tablesByID[ids[0]] = table
		}
	}
	for name, operation := range testutil.LoadOperations(t) {
		client := clients[ChooseLogin(operation)]
		if client == nil || strings.Contains(operation.Route.Path, "{id}") {
			continue
		}
		for id, table := range tablesByID {
			for _, body := range buildBodiesWithID(operation, id) {
				response := client.SendJSON(operation.Route.Method, BuildURL(operation, id, nil), body)

				writes := server.takeWrites()
				for _, write := range writes {
					assert.NotEqual(t, server.Demo.ComplexID.String(), write.ComplexID, "%s with an id from %s wrote to %s", name, table, write.Table)
				}
				// A create that succeeds without a write has taken the foreign row for its own earlier attempt, and returned it.
				if body["id"] == id && response.Status < http.StatusBadRequest {
					assert.NotEmpty(t, writes, "%s with an id from %s returned %s", name, table, response.Body)
				}
			}
		}
	}
}
