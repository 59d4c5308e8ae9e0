package main

import (
	"encoding/json"
	"net/http"

	"faxroom/server/internal/openapi"
)

// newHandler adds the /dev routes to the API, and lets the browser preview call both.
func newHandler(dev routes) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/", dev.App.Handler)
	mux.Handle("GET /dev/sample", jsonHandler(dev.getSample))
	mux.Handle("GET /dev/mail", jsonHandler(dev.listMail))
	mux.Handle("GET /dev/pushes", jsonHandler(dev.listPushes))
	mux.Handle("POST /dev/sessions", jsonHandler(dev.createSession))
	mux.Handle("POST /dev/provider-accounts", jsonHandler(dev.createProviderAccount))
	mux.Handle("POST /dev/workspaces", jsonHandler(dev.createWorkspace))
	mux.Handle("POST /dev/workspaces/{id}/inbound", dev.withWorkspace(dev.receiveFax))
	mux.Handle("GET /dev/workspaces/{id}/transmissions", dev.withWorkspace(dev.listTransmissions))
	mux.Handle("PUT /dev/workspaces/{id}/faults", dev.withWorkspace(dev.setFaults))
	mux.Handle("PUT /dev/workspaces/{id}/subscription", dev.withWorkspace(dev.setSubscription))
	return allowCrossOrigin(mux)
}

// jsonHandler answers with the returned value, or with 400 and the error's text.
type jsonHandler func(*http.Request) (any, error)

func (handle jsonHandler) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	w.Header().Set("Content-Type", "application/json")
	result, err := handle(r)
	if err != nil {
		w.WriteHeader(http.StatusBadRequest)
		result = openapi.Error{Code: openapi.ErrorCodeMalformed, Message: err.Error()}
	}
	_ = json.NewEncoder(w).Encode(result) // A failed write means that the client has gone.
}

func allowCrossOrigin(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("Access-Control-Allow-Origin", "*")
		w.Header().Set("Access-Control-Expose-Headers", "*")
		if r.Method != http.MethodOptions {
			next.ServeHTTP(w, r)
			return
		}
		w.Header().Set("Access-Control-Allow-Methods", "*")
		w.Header().Set("Access-Control-Allow-Headers", r.Header.Get("Access-Control-Request-Headers"))
		w.Header().Set("Access-Control-Max-Age", "7200")
		w.WriteHeader(http.StatusNoContent)
	})
}
