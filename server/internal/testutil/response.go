package testutil

import (
	"encoding/json"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	contract "madang/server/api"
	"madang/server/internal/api"
	"madang/server/internal/middleware"
)

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := contract.Load()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(document)
})

// LoadOperations returns every operation of the contract.
func LoadOperations(t testing.TB) middleware.Operations {
	document, err := contract.Load()
	require.NoError(t, err)
	operations, err := middleware.IndexOperations(document)
	require.NoError(t, err)
	return operations
}

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// Decode requires a 2xx status and returns the JSON body.
func Decode[Body any](response Response) Body {
	response.t.Helper()
	response.RequireSuccess()
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// RequireSuccess requires a 2xx status.
func (r Response) RequireSuccess() {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, "response body: %s", r.Body)
}

// RequireProblem requires a problem response with the given status and code, and returns it.
func (r Response) RequireProblem(status int, code string) api.Problem {
	r.t.Helper()
	require.Equal(r.t, status, r.Status, "response body: %s", r.Body)
	var problem api.Problem
	require.NoError(r.t, json.Unmarshal(r.Body, &problem))
	require.Equal(r.t, code, problem.Code, "detail: %s", problem.Detail)
	return problem
}

// RequireNotFound requires a 404.
func (r Response) RequireNotFound() {
	r.t.Helper()
	r.RequireProblem(http.StatusNotFound, "not_found")
}

func (r Response) validateAgainstContract(request *http.Request) {
	router, err := loadContractRouter()
	require.NoError(r.t, err)
	route, pathParameters, err := router.FindRoute(request)
	require.NoError(r.t, err, "%s %s is not in the contract", request.Method, request.URL.Path)
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 r.Status,
		Header:                 r.Header,
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true, ExcludeResponseBody: !strings.Contains(r.Header.Get("Content-Type"), "json"),
		},
	}
	require.NoError(r.t, openapi3filter.ValidateResponse(r.t.Context(), input.SetBodyBytes(r.Body)))
}
