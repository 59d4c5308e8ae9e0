// Package api serves openapi.yaml. A handler calls one feature and returns its result: decoding,
// access control, validation and error mapping happen around it.
package api

import (
	"log/slog"
	"net/http"
	"net/netip"

	"github.com/jackc/pgx/v5/pgxpool"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/auth"
	"faxroom/server/internal/fax"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/workspace"
)

// Server implements the operations of openapi.yaml.
type Server struct {
	openapi.StrictServerInterface

	// TrustedProxies lists the peers whose X-Forwarded-For header is believed.
	TrustedProxies []netip.Prefix
	// BillingWebhookSecret is empty while store billing is not wired.
	BillingWebhookSecret []byte
	IsPushAvailable      bool

	Logger     *slog.Logger
	Pool       *pgxpool.Pool
	Auth       *auth.Service
	Workspaces *workspace.Service
	Faxes      *fax.Service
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
	return openapi.HandlerWithOptions(operations, openapi.StdHTTPServerOptions{
		BaseRouter:       mux,
		Middlewares:      []openapi.MiddlewareFunc{server.requireAccess},
		ErrorHandlerFunc: server.writeDecodingError,
	})
}
