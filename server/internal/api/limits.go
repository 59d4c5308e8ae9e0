package api

import (
	"errors"
	"fmt"
	"net/http"
	"time"

	"faxroom/server/internal/apperror"
)

const (
	maxJSONBytes = 256 << 10

	maxAttachmentMegabytes = 20
	// maxUploadBytes adds 1 MB for the form's other parts.
	maxUploadBytes = (maxAttachmentMegabytes + 1) << 20
)

var (
	errRequestTooLarge = apperror.New(apperror.CodeTooLarge, "This request is too large.")
	errUploadTooLarge  = &apperror.Error{
		Code: apperror.CodeTooLarge, Field: "attachments",
		Message: fmt.Sprintf("Attachments can be up to %d MB in total. Remove one and try again.", maxAttachmentMegabytes),
	}
)

// routeLimits replaces the defaults for one route. A zero timeout keeps the http.Server's.
type routeLimits struct {
	maxBodyBytes int64
	readTimeout  time.Duration
	writeTimeout time.Duration
}

var (
	uploadLimits   = routeLimits{maxBodyBytes: maxUploadBytes, readTimeout: 2 * time.Minute, writeTimeout: 4 * time.Minute}
	documentLimits = routeLimits{writeTimeout: 5 * time.Minute}
	exportLimits   = routeLimits{writeTimeout: 30 * time.Minute}
)

var limitsByRoute = map[string]routeLimits{
	"POST /outbound-faxes":               uploadLimits,
	"POST /outbound-previews":            uploadLimits,
	"GET /faxes/{id}/download":           documentLimits,
	"GET /faxes/{id}/pages/{pageNumber}": documentLimits,
	"GET /activity/export":               exportLimits,
	"GET /deleted-faxes/export":          exportLimits,
}

// limitRequests applies the route's size and time limits. A declared excess is refused unread.
func (s *Server) limitRequests(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		limits := limitsByRoute[r.Pattern]
		maxBodyBytes := max(limits.maxBodyBytes, maxJSONBytes)
		if r.ContentLength > maxBodyBytes {
			s.writeError(w, r, &http.MaxBytesError{Limit: maxBodyBytes})
			return
		}
		// A declared length is enforced by net/http.
		if r.ContentLength < 0 {
			r.Body = http.MaxBytesReader(w, r.Body, maxBodyBytes)
		}
		// Setting a deadline fails only on a closed connection, which the handler will notice.
		if limits.readTimeout != 0 {
			_ = http.NewResponseController(w).SetReadDeadline(time.Now().Add(limits.readTimeout))
		}
		if limits.writeTimeout != 0 {
			_ = http.NewResponseController(w).SetWriteDeadline(time.Now().Add(limits.writeTimeout))
		}
		next.ServeHTTP(w, r)
	})
}

// getSizeRefusal returns nil unless err comes from a body that exceeded its limit.
func getSizeRefusal(err error) *apperror.Error {
	cause, ok := errors.AsType[*http.MaxBytesError](err)
	switch {
	case !ok:
		return nil
	case cause.Limit == maxUploadBytes:
		return errUploadTooLarge
	default:
		return errRequestTooLarge
	}
}
