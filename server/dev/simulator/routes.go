package simulator

import (
	"io"
	"net/http"
	"time"
)

// maxRequestBytes is the provider's limit for a whole payload.
const maxRequestBytes = 100 << 20

type requestKind int

const (
	requestOther requestKind = iota
	requestToken
	requestList
	requestImage
	requestSend
)

// call is one request to a provider route.
type call struct {
	*http.Request
	body []byte
	// owner is nil if the request names no known account.
	owner *account
}

// providerHandler runs with Simulator.mutex held.
type providerHandler func(call) response

func (s *Simulator) addProviderRoutes() {
	s.router.HandleFunc("GET /health", func(writer http.ResponseWriter, request *http.Request) {
		newJSONResponse(http.StatusOK, object{"status": "UP"}).write(writer, request)
	})
	s.addProviderRoute("POST /tokens", requestToken, s.issueToken)
	s.addProviderRoute("GET /faxes/received", requestList, s.requireToken(s.listReceived))
	s.addProviderRoute("GET /faxes/sent", requestList, s.requireToken(s.listSent))
	s.addProviderRoute("POST /faxes", requestSend, s.requireToken(s.sendFax))
	s.addProviderRoute("GET /faxes/{faxID}/image", requestImage, s.requireFax(s.getImage))
	s.addProviderRoute("GET /faxes/{faxID}/metadata", requestOther, s.requireFax(s.getMetadata))
	s.addProviderRoute("PATCH /faxes/{faxID}/metadata", requestOther, s.requireFax(s.updateMetadata))
	s.addProviderRoute("POST /faxes/{faxID}/cancel", requestOther, s.requireFax(s.cancelFax))
	s.addProviderRoute("DELETE /faxes/{faxID}", requestOther, s.requireFax(s.deleteFax))
}

func (s *Simulator) addProviderRoute(pattern string, kind requestKind, handler providerHandler) {
	s.router.HandleFunc(pattern, func(writer http.ResponseWriter, request *http.Request) {
		// Reading the whole body first also lets net/http notice a client that gives up on a hang.
		body, err := io.ReadAll(http.MaxBytesReader(writer, request.Body, maxRequestBytes))
		if err != nil {
			newErrorResponse(http.StatusRequestEntityTooLarge, "body is incomplete or over 100 MB").write(writer, request)
			return
		}
		result, injected := s.handleCall(call{Request: request, body: body}, kind, handler)
		if injected.kind == faultHang {
			s.waitForRelease(request, injected)
		}
		if injected.kind == faultHang || injected.kind == faultDropResponse {
			panic(http.ErrAbortHandler) // net/http closes the connection without a response.
		}
		result.write(writer, request)
	})
}

func (s *Simulator) handleCall(current call, kind requestKind, handler providerHandler) (response, fault) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	current.owner = s.findOwner(current.Request, kind)
	if current.owner == nil {
		return handler(current), fault{}
	}
	current.owner.counts.increment(kind)
	injected := current.owner.chooseFault(kind)
	if injected.kind == faultTokenInvalidation {
		if err := s.updateApp(s.apps[current.owner.AppID], func(updated *app) { updated.Token = "" }); err != nil {
			return newInternalErrorResponse(err), fault{}
		}
		injected = fault{}
	}
	if injected.kind == faultNone || injected.isAfterEffect {
		// A refusal, such as a 401, has no effect whose response could be lost.
		if result := handler(current); injected.kind == faultNone || result.statusCode >= http.StatusBadRequest {
			return result, fault{}
		}
	}
	return s.newFaultResponse(injected.kind), injected
}

func (s *Simulator) findOwner(request *http.Request, kind requestKind) *account {
	if kind != requestToken {
		return s.accounts[request.Header.Get("user-id")]
	}
	if appID, _, _ := request.BasicAuth(); s.apps[appID] != nil {
		return s.accounts[s.apps[appID].FirstUserID]
	}
	return nil
}

func (s *Simulator) newFaultResponse(kind faultKind) response {
	switch kind {
	case faultOutage:
		return newHTMLResponse(http.StatusServiceUnavailable)
	case faultRateLimit:
		result := newErrorResponse(http.StatusTooManyRequests, "rate limit exceeded")
		if s.behavior.has(RateLimitRetryAfter) {
			result.retryAfter = "1"
		}
		return result
	}
	return newErrorResponse(http.StatusInternalServerError, "injected fault")
}

func (s *Simulator) waitForRelease(request *http.Request, hang fault) {
	var timeout <-chan time.Time
	if hang.hangDuration > 0 {
		timeout = time.After(hang.hangDuration)
	}
	select {
	case <-timeout:
	case <-hang.released:
	case <-request.Context().Done():
	case <-s.closed:
	}
}

func (c *RequestCounts) increment(kind requestKind) {
	switch kind {
	case requestToken:
		c.Token++
	case requestList:
		c.List++
	case requestImage:
		c.Image++
	case requestSend:
		c.Send++
	case requestOther:
		c.Other++
	}
}
