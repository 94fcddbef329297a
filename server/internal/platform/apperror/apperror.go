// Package apperror defines the error type that handlers return to refuse a request.
package apperror

import "fmt"

// Kind is the class of a refusal. The middleware maps it to an HTTP status.
type Kind int

// The classes of refusal.
const (
	KindInvalid Kind = iota
	KindUnauthenticated
	KindForbidden
	KindNotFound
	KindConflict
	KindTooLarge
	KindRateLimited
	KindUnavailable
	KindInternal
)

// FieldError names one request field and the rule that it violates.
type FieldError struct {
	Field string
	Code  string
}

// Error is a refusal. Code is stable, and the app maps it to a message. Detail is sent to the client.
type Error struct {
	Kind   Kind
	Code   string
	Title  string
	Detail string
	Fields []FieldError
}

func (e *Error) Error() string { return e.Code + ": " + e.Detail }

// WithTitle replaces the default title, which is the HTTP status text.
func (e *Error) WithTitle(title string) *Error {
	e.Title = title
	return e
}

// New returns a refusal with a formatted detail.
func New(kind Kind, code, format string, args ...any) *Error {
	return &Error{Kind: kind, Code: code, Detail: fmt.Sprintf(format, args...)}
}

// Invalid refuses the value of one request field.
func Invalid(field, code, format string, args ...any) *Error {
	refusal := New(KindInvalid, code, format, args...)
	refusal.Fields = []FieldError{{Field: field, Code: code}}
	return refusal
}

// NotFound reports an object that does not exist or that the caller may not know about.
func NotFound(resource string, id any) *Error {
	return New(KindNotFound, "not_found", "%s %v does not exist", resource, id)
}

// Conflict refuses a valid request that the current state does not allow.
func Conflict(code, format string, args ...any) *Error {
	return New(KindConflict, code, format, args...)
}
