package middleware

import (
	"errors"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"madang/server/internal/platform/apperror"
)

const maxFieldErrors = 20

func validateRequest(c *gin.Context, operation Operation) error {
	pathParameters := make(map[string]string, len(c.Params))
	for _, parameter := range c.Params {
		pathParameters[parameter.Key] = parameter.Value
	}
	err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		PathParams: pathParameters,
		Route:      operation.Route,
		Options: &openapi3filter.Options{
			MultiError: true, SkipSettingDefaults: true,
			// The generated code binds the validated value instead of decoding the body again.
			KeepValidatedValue: true,
			// Upload handlers stream their body and check it themselves.
			ExcludeRequestBody: operation.IsUpload,
		},
	})
	if err == nil {
		return nil
	}
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return tooLarge
	}
	// The text of err contains the rejected values, passwords included, so only field names and keywords are used.
	fields := collectFieldErrors(err, "body")
	fields = fields[:min(len(fields), maxFieldErrors)]
	refusal := apperror.New(apperror.KindInvalid, "invalid_request", "request violates the contract: %v", fields)
	refusal.Fields = fields
	return refusal
}

//nolint:errorlint // The function walks kin-openapi's error tree one level at a time.
func collectFieldErrors(err error, field string) []apperror.FieldError {
	switch cause := err.(type) {
	case openapi3.MultiError:
		var fields []apperror.FieldError
		for _, child := range cause {
			fields = append(fields, collectFieldErrors(child, field)...)
		}
		return fields
	case *openapi3filter.RequestError:
		if cause.Parameter != nil {
			field = cause.Parameter.Name
		}
		return collectFieldErrors(cause.Err, field)
	case *openapi3.SchemaError:
		if pointer := cause.JSONPointer(); len(pointer) > 0 {
			field = strings.Join(pointer, ".")
		}
		return []apperror.FieldError{{Field: field, Code: cause.SchemaField}}
	default:
		return []apperror.FieldError{{Field: field, Code: "format"}}
	}
}
