package api

import (
	"encoding/json"
	"errors"
	"net/http"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/database"
	"faxroom/server/internal/openapi"
)

var statusByCode = map[apperror.Code]int{
	apperror.CodeMalformed:            http.StatusBadRequest,
	apperror.CodeUnauthenticated:      http.StatusUnauthorized,
	apperror.CodeSubscriptionRequired: http.StatusPaymentRequired,
	apperror.CodeForbidden:            http.StatusForbidden,
	apperror.CodeNoWorkspace:          http.StatusForbidden,
	apperror.CodeNotFound:             http.StatusNotFound,
	apperror.CodeConflict:             http.StatusConflict,
	apperror.CodeAlreadyReplied:       http.StatusConflict,
	apperror.CodeAlreadyAssigned:      http.StatusConflict,
	apperror.CodeUnconfirmedSend:      http.StatusConflict,
	apperror.CodeCredentials:          http.StatusConflict,
	apperror.CodeTooLarge:             http.StatusRequestEntityTooLarge,
	apperror.CodeInvalid:              http.StatusUnprocessableEntity,
	apperror.CodeProtectedNumber:      http.StatusUnprocessableEntity,
	apperror.CodeUnreadableDocument:   http.StatusUnprocessableEntity,
	apperror.CodeRateLimited:          http.StatusTooManyRequests,
	apperror.CodeInternal:             http.StatusInternalServerError,
	apperror.CodeUnavailable:          http.StatusServiceUnavailable,
}

// statusClientClosedRequest keeps an abandoned request out of the 5xx counts. No client receives it.
const statusClientClosedRequest = 499

// writeError answers with the refusal in err. Any other error is logged and answered with 500.
func (s *Server) writeError(w http.ResponseWriter, r *http.Request, err error) {
	refusal := toRefusal(err)
	status := statusByCode[refusal.Code]
	if status >= http.StatusInternalServerError {
		if r.Context().Err() != nil {
			status = statusClientClosedRequest
		} else {
			s.Logger.ErrorContext(r.Context(), "request failed", "request_id", w.Header().Get(requestIDHeader), "route", r.Pattern, "error", err)
		}
	}
	if recorder, ok := w.(*statusRecorder); ok && recorder.status != 0 {
		// Only a broken connection tells the client that a started response is incomplete.
		panic(http.ErrAbortHandler)
	}
	body := openapi.Error{Code: openapi.ErrorCode(refusal.Code), Message: refusal.Message}
	if refusal.Field != "" {
		body.Field = &refusal.Field
	}
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	_ = json.NewEncoder(w).Encode(body) // A failed write means that the client has gone.
}

func toRefusal(err error) *apperror.Error {
	if refusal, ok := errors.AsType[*apperror.Error](err); ok {
		return refusal
	}
	if refusal := getSizeRefusal(err); refusal != nil {
		return refusal
	}
	if database.IsInvalidText(err) {
		return apperror.New(apperror.CodeInvalid, "The text contains a character that can't be saved.")
	}
	return apperror.New(apperror.CodeInternal, "Something went wrong on our side. Try again in a moment.")
}

// writeDecodingError answers a request whose parameters or body the generated code cannot decode.
func (s *Server) writeDecodingError(w http.ResponseWriter, r *http.Request, err error) {
	if refusal := getSizeRefusal(err); refusal != nil {
		s.writeError(w, r, refusal)
		return
	}
	refusal := apperror.New(apperror.CodeMalformed, "The request's body is missing or isn't in the expected format.")
	if refusal.Field = getUndecodableField(err); refusal.Field != "" {
		refusal.Message = "The request's " + refusal.Field + " is missing or isn't in the expected format."
	}
	s.writeError(w, r, refusal)
}

func getUndecodableField(err error) string {
	if cause, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		return cause.Field
	}
	if cause, ok := errors.AsType[*openapi.InvalidParamFormatError](err); ok {
		return cause.ParamName
	}
	if cause, ok := errors.AsType[*openapi.RequiredParamError](err); ok {
		return cause.ParamName
	}
	if cause, ok := errors.AsType[*openapi.RequiredHeaderError](err); ok {
		return cause.ParamName
	}
	return ""
}
