// Package middleware enforces the contract around the handlers: limits, access, validation and error responses.
package middleware

import (
	"context"
	"errors"
	"io"
	"net"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgconn"

	"madang/server/internal/api"
	"madang/server/internal/platform/apperror"
)

// statusClientClosedRequest is nginx's status for a request that the client cancelled.
const statusClientClosedRequest = 499

var statusByKind = map[apperror.Kind]int{
	apperror.KindInvalid:         http.StatusBadRequest,
	apperror.KindUnauthenticated: http.StatusUnauthorized,
	apperror.KindForbidden:       http.StatusForbidden,
	apperror.KindNotFound:        http.StatusNotFound,
	apperror.KindConflict:        http.StatusConflict,
	apperror.KindTooLarge:        http.StatusRequestEntityTooLarge,
	apperror.KindRateLimited:     http.StatusTooManyRequests,
	apperror.KindUnavailable:     http.StatusServiceUnavailable,
	apperror.KindInternal:        http.StatusInternalServerError,
}

// WriteProblem aborts the request with the problem response for err, unless the client has cancelled it.
// The cause of a 5xx goes to the log only.
func WriteProblem(c *gin.Context, err error) {
	if errors.Is(c.Request.Context().Err(), context.Canceled) {
		c.AbortWithStatus(statusClientClosedRequest)
		return
	}
	abortWithProblem(c, err)
}

// WriteBindingProblem answers a parameter or body that the generated code could not decode.
// It omits the decoder's message, which can contain the value.
func WriteBindingProblem(c *gin.Context, _ error) {
	WriteProblem(c, apperror.New(apperror.KindInvalid, "invalid_request", "a parameter or the body does not match the type in the contract"))
}

func abortWithProblem(c *gin.Context, err error) {
	refusal := classifyError(err)
	problem := api.Problem{Status: statusByKind[refusal.Kind], Code: refusal.Code, Title: refusal.Title, Detail: refusal.Detail}
	if problem.Title == "" {
		problem.Title = http.StatusText(problem.Status)
	}
	if len(refusal.Fields) > 0 {
		fields := make([]api.FieldError, len(refusal.Fields))
		for index, field := range refusal.Fields {
			fields[index] = api.FieldError{Field: field.Field, Code: field.Code}
		}
		problem.Errors = &fields
	}
	if problem.Status >= http.StatusInternalServerError {
		c.Errors = append(c.Errors, &gin.Error{Err: err})
	}
	c.Header("Content-Type", "application/problem+json")
	c.AbortWithStatusJSON(problem.Status, problem)
}

func classifyError(err error) *apperror.Error {
	if refusal, ok := errors.AsType[*apperror.Error](err); ok {
		return refusal
	}
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(apperror.KindTooLarge, "too_large", "request body exceeds %d bytes", tooLarge.Limit)
	}
	if hasSQLStatePrefix(err, "22") {
		return apperror.New(apperror.KindInvalid, "invalid_request", "a value is out of range or contains a NUL character")
	}
	if hasSQLStatePrefix(err, "40") {
		return apperror.Conflict("concurrent_update", "the transaction conflicted with another one and changed nothing")
	}
	if isConnectionFailure(err) {
		return apperror.New(apperror.KindUnavailable, "unavailable", "a backing service did not answer")
	}
	return apperror.New(apperror.KindInternal, "internal", "unexpected server error")
}

func isConnectionFailure(err error) bool {
	_, isNetworkError := errors.AsType[net.Error](err)
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	return isNetworkError || isConnectError || errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, pgconn.ErrConnClosed) ||
		hasSQLStatePrefix(err, "08") || hasSQLStatePrefix(err, "57")
}

func hasSQLStatePrefix(err error, prefix string) bool {
	serverError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && strings.HasPrefix(serverError.Code, prefix)
}
