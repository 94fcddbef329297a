package middleware_test

import (
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"

	"madang/server/internal/middleware"
)

func TestIndexOperationsRejectsOperationWithoutAccessList(t *testing.T) {
	document := &openapi3.T{}
	document.AddOperation("/secrets", "GET", &openapi3.Operation{OperationID: "listSecrets"})

	_, err := middleware.IndexOperations(document)

	assert.ErrorContains(t, err, "listSecrets has no x-access")
}
