package middleware_test

import (
	"bytes"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/middleware"
)

// sendRequest passes GET /items?search=private through the middleware to handler, and returns the response and the log.
func sendRequest(t *testing.T, handler gin.HandlerFunc) (*httptest.ResponseRecorder, string) {
	document := &openapi3.T{}
	document.AddOperation("/items", http.MethodGet, &openapi3.Operation{Extensions: map[string]any{"x-access": []any{"public"}}})
	operations, err := middleware.IndexOperations(document)
	require.NoError(t, err)
	var log bytes.Buffer
	gin.SetMode(gin.TestMode)
	router := gin.New()
	router.Use(middleware.LogRequests(slog.New(slog.NewJSONHandler(&log, nil))), middleware.RecoverPanics(), middleware.EnforceContract(operations, nil))
	router.GET("/items", handler)
	response := httptest.NewRecorder()
	router.ServeHTTP(response, httptest.NewRequest(http.MethodGet, "/items?search=private", nil))
	return response, log.String()
}

func TestPanicAnswers500WithoutItsValue(t *testing.T) {
	response, _ := sendRequest(t, func(*gin.Context) { panic("index out of range") })

	assert.Equal(t, http.StatusInternalServerError, response.Code)
	assert.NotContains(t, response.Body.String(), "index out of range")
}

func TestPanicIsLogged(t *testing.T) {
	_, log := sendRequest(t, func(*gin.Context) { panic("index out of range") })

	assert.Contains(t, log, "panic: index out of range")
}

func TestLogNamesRouteWithoutQuery(t *testing.T) {
	_, log := sendRequest(t, func(*gin.Context) {})

	assert.Contains(t, log, `"route":"/items"`)
	assert.NotContains(t, log, "private")
}
