package simulator

import (
	"encoding/json"
	"errors"
	"net/http"
)

// noInput is the input type of a control route without a request body.
type noInput struct{}

// addControlRoutes serves each control method as JSON: its argument is the request body and its
// result the response body. An error is plain text, with status 404 or 400.
func (s *Simulator) addControlRoutes() {
	addControlRoute(s, "POST /control/accounts", func(_ string, added Account) (any, error) {
		return nil, s.AddAccount(added)
	})
	addControlRoute(s, "PUT /control/behavior", func(_ string, behavior Behavior) (any, error) {
		return nil, s.SetBehavior(behavior)
	})
	addControlRoute(s, "PUT /control/apps/{id}/api-key", func(appID, apiKey string) (any, error) {
		return nil, s.SetAPIKey(appID, apiKey)
	})
	addControlRoute(s, "DELETE /control/apps/{id}/token", func(appID string, _ noInput) (any, error) {
		return nil, s.InvalidateToken(appID)
	})
	addControlRoute(s, "POST /control/accounts/{id}/inbound", func(userID string, inbound InboundFax) (any, error) {
		return s.ReceiveFax(userID, inbound)
	})
	addControlRoute(s, "PUT /control/accounts/{id}/faults", func(userID string, faults Faults) (any, error) {
		return nil, s.SetFaults(userID, faults)
	})
	addControlRoute(s, "GET /control/accounts/{id}/transmissions", func(userID string, _ noInput) (any, error) {
		return s.ListTransmissions(userID)
	})
	addControlRoute(s, "GET /control/accounts/{id}/request-counts", func(userID string, _ noInput) (any, error) {
		return s.GetRequestCounts(userID)
	})
	addControlRoute(s, "GET /control/faxes/{id}", func(faxID string, _ noInput) (any, error) {
		return s.GetFaxState(faxID)
	})
}

func addControlRoute[Input any](s *Simulator, pattern string, handler func(id string, input Input) (any, error)) {
	s.router.HandleFunc(pattern, func(writer http.ResponseWriter, request *http.Request) {
		var input Input
		if _, isBodyless := any(input).(noInput); !isBodyless {
			decoder := json.NewDecoder(http.MaxBytesReader(writer, request.Body, maxRequestBytes))
			decoder.DisallowUnknownFields()
			if err := decoder.Decode(&input); err != nil {
				http.Error(writer, "decode request body: "+err.Error(), http.StatusBadRequest)
				return
			}
		}
		result, err := handler(request.PathValue("id"), input)
		switch {
		case errors.Is(err, ErrNotFound):
			http.Error(writer, err.Error(), http.StatusNotFound)
		case err != nil:
			http.Error(writer, err.Error(), http.StatusBadRequest)
		default:
			newJSONResponse(http.StatusOK, result).write(writer, request)
		}
	})
}
