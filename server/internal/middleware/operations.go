package middleware

import (
	"fmt"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"

	"madang/server/internal/platform/principal"
)

const (
	maxJSONBytes = 256 << 10
	// maxUploadBytes is a 10 MB file plus the multipart framing and fields.
	maxUploadBytes = 10<<20 + 64<<10
)

var knownAccess = []principal.Access{
	principal.Public, principal.User, principal.Applicant, principal.Incoming,
	principal.Resident, principal.Guard, principal.Manager, principal.Device,
}

// Operation is one operation of the contract with its x-access list.
type Operation struct {
	Route    *routers.Route
	Access   []principal.Access
	IsUpload bool
}

// Operations maps a method and Gin route pattern, such as "GET /notices/:id", to its operation.
type Operations map[string]Operation

var routePatternReplacer = strings.NewReplacer("{", ":", "}", "")

// IndexOperations fails when an operation has no valid x-access list.
func IndexOperations(document *openapi3.T) (Operations, error) {
	operations := Operations{}
	for path, item := range document.Paths.Map() {
		for method, definition := range item.Operations() {
			access, err := parseAccess(definition)
			if err != nil {
				return nil, fmt.Errorf("%s %s: %w", method, path, err)
			}
			operations[method+" "+routePatternReplacer.Replace(path)] = Operation{
				Route:    &routers.Route{Spec: document, Path: path, PathItem: item, Method: method, Operation: copyWithoutSecurity(definition)},
				Access:   access,
				IsUpload: definition.RequestBody != nil && definition.RequestBody.Value.Content["multipart/form-data"] != nil,
			}
		}
	}
	return operations, nil
}

// Allows reports whether a caller with the given access may call the operation.
func (o Operation) Allows(access principal.Access) bool {
	isAccount := access != principal.Public && access != principal.Device
	return slices.Contains(o.Access, principal.Public) || slices.Contains(o.Access, access) ||
		isAccount && slices.Contains(o.Access, principal.User)
}

// copyWithoutSecurity disables kin-openapi's security check, which buffers the body. authorizeRequest replaces it.
func copyWithoutSecurity(definition *openapi3.Operation) *openapi3.Operation {
	duplicate := *definition
	duplicate.Security = openapi3.NewSecurityRequirements()
	return &duplicate
}

func parseAccess(definition *openapi3.Operation) ([]principal.Access, error) {
	values, _ := definition.Extensions["x-access"].([]any)
	if len(values) == 0 {
		return nil, fmt.Errorf("operation %s has no x-access list", definition.OperationID)
	}
	access := make([]principal.Access, len(values))
	for index, value := range values {
		access[index] = principal.Access(fmt.Sprint(value))
		if !slices.Contains(knownAccess, access[index]) {
			return nil, fmt.Errorf("operation %s has unknown x-access value %q", definition.OperationID, value)
		}
	}
	return access, nil
}
