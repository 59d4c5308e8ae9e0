// Package apperror defines the one error type whose message may be shown to a user.
// Every other error is internal: it is logged and answered with a generic message.
package apperror

import (
	"errors"
	"fmt"
)

// Code classifies an Error. The api package maps each Code to an HTTP status.
type Code string

// The values match the ErrorCode schema in openapi.yaml.
const (
	CodeMalformed            Code = "malformed"
	CodeUnauthenticated      Code = "unauthenticated"
	CodeSubscriptionRequired Code = "subscription_required"
	CodeForbidden            Code = "forbidden"
	CodeNoWorkspace          Code = "no_workspace"
	CodeNotFound             Code = "not_found"
	CodeConflict             Code = "conflict"
	CodeAlreadyReplied       Code = "already_replied"
	CodeAlreadyAssigned      Code = "already_assigned"
	CodeUnconfirmedSend      Code = "unconfirmed_send"
	CodeCredentials          Code = "credentials"
	CodeProtectedNumber      Code = "protected_number"
	CodeTooLarge             Code = "too_large"
	CodeInvalid              Code = "invalid"
	CodeUnreadableDocument   Code = "unreadable_document"
	CodeRateLimited          Code = "rate_limited"
	CodeUnavailable          Code = "unavailable"
	CodeInternal             Code = "internal"
)

// Error is a refusal. Message is written for the user; Field names the request field at fault.
type Error struct {
	Code    Code
	Message string
	Field   string
}

// Error omits Message, which can quote a user's input, so that the result is safe to log.
func (e *Error) Error() string {
	return fmt.Sprintf("request refused: code=%s field=%q", e.Code, e.Field)
}

// New returns an Error that names no field.
func New(code Code, message string) *Error {
	return &Error{Code: code, Message: message}
}

// NewInvalid returns a CodeInvalid Error for the request field with the JSON name field.
func NewInvalid(field, message string) *Error {
	return &Error{Code: CodeInvalid, Message: message, Field: field}
}

// HasCode reports whether err wraps an Error with the given code.
func HasCode(err error, code Code) bool {
	appError, ok := errors.AsType[*Error](err)
	return ok && appError.Code == code
}
