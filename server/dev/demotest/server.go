// Package demotest generates requests from the contract and aims them at a test server with the demo data.
package demotest

import (
	"encoding/json"
	"fmt"
	"maps"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"madang/server/dev/seed"
	"madang/server/internal/app"
	"madang/server/internal/middleware"
	"madang/server/internal/platform/principal"
	"madang/server/internal/testutil"
)

// Server has the development data, so that generated requests can name rows of every feature.
type Server struct {
	*testutil.Server
	Demo *seed.Demo
	// sampleIDs maps each table with an id to some of its rows in the first demo complex.
	sampleIDs map[string][]uuid.UUID
}

// NewServer starts a test server and seeds it.
func NewServer(t testing.TB, options ...testutil.Option) Server {
	server := Server{sampleIDs: map[string][]uuid.UUID{}}
	server.Server = testutil.NewServerWithData(t, func(wired *app.App) (err error) {
		server.Demo, err = seed.Load(t.Context(), wired)
		return err
	}, options...)
	tenantTables := testutil.QueryValue[[]string](server.Server, `
		SELECT array_agg(table_name::text) FROM information_schema.columns
		WHERE table_schema = 'public' AND column_name = 'id' AND data_type = 'uuid' AND table_name IN (
			SELECT table_name FROM information_schema.columns WHERE column_name = 'complex_id')`)
	for _, table := range tenantTables {
		server.sampleIDs[table] = testutil.QueryValue[[]uuid.UUID](server.Server,
			`SELECT array(SELECT id FROM `+table+` WHERE complex_id = $1 LIMIT 4)`, server.Demo.ComplexID)
	}
	require.NotEmpty(t, server.sampleIDs["notices"])
	return server
}

// ListCandidateIDs returns rows of the tables that the path's resource name suggests, or of every table.
func (s Server) ListCandidateIDs(path string) []uuid.UUID {
	prefix, _, _ := strings.Cut(path, "/{")
	resource := strings.TrimSuffix(prefix[strings.LastIndexAny(prefix, "/-")+1:], "s")
	var matchingIDs, allIDs []uuid.UUID
	for _, table := range slices.Sorted(maps.Keys(s.sampleIDs)) {
		ids := s.sampleIDs[table]
		allIDs = append(allIDs, ids[:min(1, len(ids))]...)
		if strings.Contains(table, resource) {
			matchingIDs = append(matchingIDs, ids...)
		}
	}
	if len(matchingIDs) == 0 {
		return allIDs
	}
	return matchingIDs
}

// ChooseLogin returns the demo login that may call operation, or "" when none may.
func ChooseLogin(operation middleware.Operation) string {
	for _, access := range []principal.Access{principal.Manager, principal.Resident} {
		if operation.Allows(access) {
			return string(access)
		}
	}
	return ""
}

// BuildURL fills the path and the required query parameters. overrides replaces or adds parameters.
func BuildURL(operation middleware.Operation, id uuid.UUID, overrides map[string]string) string {
	path, query := operation.Route.Path, url.Values{}
	for _, reference := range operation.Route.Operation.Parameters {
		parameter := reference.Value
		value, isOverridden := overrides[parameter.Name]
		if !isOverridden {
			value = fmt.Sprint(buildExample(parameter.Schema.Value))
			if parameter.Schema.Value.Format == "uuid" {
				value = id.String()
			}
		}
		if parameter.In == "path" {
			path = strings.Replace(path, "{"+parameter.Name+"}", url.PathEscape(value), 1)
		} else if parameter.Required || isOverridden {
			query.Set(parameter.Name, value)
		}
	}
	return path + "?" + query.Encode()
}

// BuildBody returns nil for an operation without a JSON body.
func BuildBody(operation middleware.Operation) any {
	if body := operation.Route.Operation.RequestBody; body != nil && body.Value.Content["application/json"] != nil {
		return buildExample(body.Value.Content.Get("application/json").Schema.Value)
	}
	return nil
}

// EncodeJSON returns an empty body for nil.
func EncodeJSON(value any) string {
	if value == nil {
		return ""
	}
	content, _ := json.Marshal(value)
	return string(content)
}
