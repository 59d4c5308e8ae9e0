// Package api serves openapi.yaml. A handler calls one feature and returns its result: decoding,
// access control, validation and error mapping happen around it.
package api

import (
	"log/slog"
	"net/http"
	"net/netip"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/auth"
	"faxroom/server/internal/bulletin"
	"faxroom/server/internal/fax"
	"faxroom/server/internal/notification"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/support"
	"faxroom/server/internal/workspace"
)

// Server implements the operations of openapi.yaml.
type Server struct {
	// TrustedProxies lists the peers whose X-Forwarded-For header is believed.
	TrustedProxies []netip.Prefix
	// BillingWebhookSecret is empty while store billing is not wired.
	BillingWebhookSecret []byte
	IsPushAvailable      bool

	Logger        *slog.Logger
	Metrics       *prometheus.Registry
	Pool          *pgxpool.Pool
	Auth          *auth.Service
	Workspaces    *workspace.Service
	Faxes         *fax.Service
	Bulletins     *bulletin.Service
	Support       *support.Service
	Notifications *notification.Service

	uploads uploadBudget
}

// NewHandler returns the HTTP handler of the whole API.
func NewHandler(server *Server) http.Handler {
	mux := http.NewServeMux()
	mux.HandleFunc("/", func(w http.ResponseWriter, r *http.Request) {
		server.writeError(w, r, apperror.New(apperror.CodeNotFound, "There is nothing at this address."))
	})
	operations := openapi.NewStrictHandlerWithOptions(server, []openapi.StrictMiddlewareFunc{validateRequests},
		openapi.StrictHTTPServerOptions{
			RequestErrorHandlerFunc:  server.writeDecodingError,
			ResponseErrorHandlerFunc: server.writeError,
		})
	routes := openapi.HandlerWithOptions(operations, openapi.StdHTTPServerOptions{
		BaseRouter: mux,
		// The last one runs first.
		Middlewares:      []openapi.MiddlewareFunc{server.admitUploads, server.requireAccess, server.limitRequests},
		ErrorHandlerFunc: server.writeDecodingError,
	})
	return server.observeRequests(server.recoverPanics(routes))
}
