package efax

import (
	"errors"
	"fmt"
	"net/http"
	"strconv"
	"time"
)

// Every error from a Client call wraps exactly one of these classes; test with errors.Is.
var (
	// ErrTokenRefused means that the app ID or the API key is wrong. The provider does not say which.
	ErrTokenRefused = errors.New("app ID or API key refused")
	// ErrUnauthorized (401) means that the token expired or that a newer one replaced it.
	ErrUnauthorized = errors.New("token not accepted")
	// ErrForbidden (403) means that the user ID is wrong or lacks a permission. On a call that
	// names a fax, it can also mean that the fax is unknown.
	ErrForbidden = errors.New("user ID not accepted")
	// ErrNotFound (404) is also possible for a fax that was sent moments ago.
	ErrNotFound = errors.New("fax not found")
	// ErrConflict (409) means that the fax to cancel has already finished.
	ErrConflict = errors.New("fax already finished")
	// ErrRateLimited (429) may carry a delay; see GetRetryAfter.
	ErrRateLimited = errors.New("rate limit exceeded")
	// ErrRejected (any other 4xx) means that the same request would fail again.
	ErrRejected = errors.New("request rejected")
	// ErrUnreachable means that no connection was made, so the provider saw nothing.
	ErrUnreachable = errors.New("provider unreachable")
	// ErrUncertain (a timeout, a dropped connection, a 5xx or an unusable response) means that
	// the provider may have carried out the request. Repeat a read, but never a Send.
	ErrUncertain = errors.New("outcome uncertain")
)

const maxRetryAfter = time.Hour

// statusError holds no part of the response body, which could echo a secret or a fax number.
type statusError struct {
	class      error
	statusCode int
	retryAfter time.Duration
}

func (e *statusError) Error() string {
	return fmt.Sprintf("%v: HTTP status %d", e.class, e.statusCode)
}

func (e *statusError) Unwrap() error { return e.class }

// IsSafeToResend reports whether a Send that failed with err was certainly not accepted and may
// succeed later: no connection was made, or the provider answered 401 or 429.
func IsSafeToResend(err error) bool {
	return errors.Is(err, ErrUnreachable) || errors.Is(err, ErrUnauthorized) || errors.Is(err, ErrRateLimited)
}

// GetRetryAfter returns the delay that the provider asked for (at most an hour), or 0 for none.
func GetRetryAfter(err error) time.Duration {
	if failure, ok := errors.AsType[*statusError](err); ok {
		return failure.retryAfter
	}
	return 0
}

func classifyStatus(statusCode int) error {
	switch statusCode {
	case http.StatusUnauthorized:
		return ErrUnauthorized
	case http.StatusForbidden:
		return ErrForbidden
	case http.StatusNotFound:
		return ErrNotFound
	case http.StatusConflict:
		return ErrConflict
	case http.StatusTooManyRequests:
		return ErrRateLimited
	case http.StatusRequestTimeout:
		return ErrUncertain
	}
	if statusCode >= 400 && statusCode < 500 {
		return ErrRejected
	}
	return ErrUncertain
}

// parseRetryAfter accepts both forms of the header: seconds and an HTTP date.
func parseRetryAfter(header string) time.Duration {
	var delay time.Duration
	if seconds, err := strconv.ParseUint(header, 10, 32); err == nil {
		delay = time.Duration(seconds) * time.Second
	} else if date, err := http.ParseTime(header); err == nil {
		delay = time.Until(date)
	}
	return min(max(delay, 0), maxRetryAfter)
}
