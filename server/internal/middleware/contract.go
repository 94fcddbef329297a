package middleware

import (
	"context"
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"madang/server/internal/api"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/principal"
)

const (
	requestTimeout = 30 * time.Second
	uploadTimeout  = 2 * time.Minute
)

// AuthenticateFunc resolves a bearer token to its caller.
type AuthenticateFunc func(ctx context.Context, token string) (principal.Principal, error)

// EnforceContract applies, in this order, the body limit, authentication, the access list and request validation.
func EnforceContract(operations Operations, authenticate AuthenticateFunc) gin.HandlerFunc {
	return func(c *gin.Context) {
		operation := operations[c.Request.Method+" "+c.FullPath()]
		bodyLimit, timeout := int64(maxJSONBytes), requestTimeout
		if operation.IsUpload {
			bodyLimit, timeout = maxUploadBytes, uploadTimeout
		}
		c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, bodyLimit)
		ctx, cancel := context.WithTimeout(c.Request.Context(), timeout)
		defer cancel()

		caller, err := authorizeRequest(ctx, c.GetHeader("Authorization"), operation, authenticate)
		if err != nil {
			WriteProblem(c, err)
			return
		}
		caller.ClientIP = c.ClientIP()
		c.Request = c.Request.WithContext(principal.NewContext(ctx, caller))
		if err := validateRequest(c, operation); err != nil {
			WriteProblem(c, err)
			return
		}
		c.Next()
	}
}

// DetachContext hands handlers a copy of the pooled *gin.Context, because pgx reads
// the context after a cancelled request has returned.
func DetachContext(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) { return next(c.Copy(), request) }
}

func authorizeRequest(ctx context.Context, header string, operation Operation, authenticate AuthenticateFunc) (principal.Principal, error) {
	if operation.Allows(principal.Public) {
		return principal.Principal{Access: principal.Public}, nil
	}
	token, ok := strings.CutPrefix(header, "Bearer ")
	if !ok {
		return principal.Principal{}, apperror.New(apperror.KindUnauthenticated, "unauthenticated", "Authorization header has no bearer token")
	}
	caller, err := authenticate(ctx, token)
	if err != nil || operation.Allows(caller.Access) {
		return caller, err
	}
	code := "wrong_role"
	if caller.Access == principal.User || caller.Access == principal.Applicant {
		code = "verification_required"
	}
	return caller, apperror.New(apperror.KindForbidden, code, "access %q is not one of %v", caller.Access, operation.Access)
}
