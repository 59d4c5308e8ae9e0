package api

import (
	"crypto/rand"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strconv"
	"strings"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

const (
	requestIDHeader = "X-Request-Id"
	// syncRoute separates held polls from lists, whose durations they would hide.
	syncRoute   = "GET /faxes?since"
	healthRoute = "GET /healthz"
)

// statusRecorder remembers the status, which is 0 until the response has started.
type statusRecorder struct {
	http.ResponseWriter
	status int
}

func (w *statusRecorder) WriteHeader(status int) {
	w.status = status
	w.ResponseWriter.WriteHeader(status)
}

// Unwrap lets http.ResponseController reach the connection.
func (w *statusRecorder) Unwrap() http.ResponseWriter { return w.ResponseWriter }

// observeRequests gives each response its request ID and security headers, then records its metrics
// and log line. Both name the route's pattern, because a URL can hold a secret or a search.
func (s *Server) observeRequests(next http.Handler) http.Handler {
	durations := promauto.With(s.Metrics).NewHistogramVec(prometheus.HistogramOpts{
		Name: "faxroom_http_request_duration_seconds", Help: "Time to answer an API request.",
	}, []string{"route", "status"})
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		startedAt, requestID, recorder := time.Now(), rand.Text(), &statusRecorder{ResponseWriter: w}
		header := w.Header()
		header.Set(requestIDHeader, requestID)
		header.Set("Cache-Control", "no-store")
		header.Set("X-Content-Type-Options", "nosniff")
		header.Set("Referrer-Policy", "no-referrer")
		header.Set("Content-Security-Policy", "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'")

		next.ServeHTTP(recorder, r)

		route, duration := r.Pattern, time.Since(startedAt)
		if route == "GET /faxes" && strings.Contains(r.URL.RawQuery, "since=") {
			route = syncRoute
		}
		durations.WithLabelValues(route, strconv.Itoa(recorder.status)).Observe(duration.Seconds())
		isPoll := route == syncRoute || route == healthRoute
		if !isPoll || (recorder.status != http.StatusOK && recorder.status != statusClientClosedRequest) {
			s.Logger.LogAttrs(r.Context(), slog.LevelInfo, "request", slog.String("request_id", requestID),
				slog.String("route", route), slog.Int("status", recorder.status), slog.Int64("duration_ms", duration.Milliseconds()))
		}
	})
}

// recoverPanics turns a handler's panic into a logged internal error.
func (s *Server) recoverPanics(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			switch value := recover(); value {
			case nil:
			case http.ErrAbortHandler:
				panic(value)
			default:
				s.writeError(w, r, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
			}
		}()
		next.ServeHTTP(w, r)
	})
}
