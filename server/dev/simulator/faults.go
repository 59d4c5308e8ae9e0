package simulator

import (
	"fmt"
	"math/rand/v2"
	"slices"
	"time"
)

// SendFault is how an account's sends fail.
type SendFault string

// An empty SendFault is SendFaultNone.
const (
	SendFaultNone SendFault = "none"
	// SendFaultDropResponse accepts the fax, then closes the connection without a response.
	SendFaultDropResponse SendFault = "drop_response"
	// SendFaultBusy accepts the fax, which ends in ERROR with code E41.
	SendFaultBusy SendFault = "busy"
	// SendFaultServerError accepts the fax and answers 500.
	SendFaultServerError SendFault = "server_error"
	// SendFaultServerErrorUnaccepted answers 500 without accepting the fax.
	SendFaultServerErrorUnaccepted SendFault = "server_error_unaccepted"
	// SendFaultRateLimit answers 429 without accepting the fax.
	SendFaultRateLimit SendFault = "rate_limit"
)

// Faults makes an account fail until the next SetFaults. Token requests have no user ID, so they
// suffer the faults of the first account of their app ID.
type Faults struct {
	SendFault SendFault `json:"sendFault,omitempty"`
	// Outage answers every request with 503.
	Outage bool `json:"outage,omitempty"`
	// Hang holds every request until the client gives up or SetFaults is called.
	Hang bool `json:"hang,omitempty"`
	// RefuseCredentials refuses the API key and every token.
	RefuseCredentials bool         `json:"refuseCredentials,omitempty"`
	Random            RandomFaults `json:"random,omitzero"`
}

// RandomFaults gives each fault's probability per request; they sum to at most 1. The same Seed
// gives the same sequence. A timeout or a 500 comes after the request took effect half of the time.
type RandomFaults struct {
	Seed                  uint64  `json:"seed"`
	TimeoutRate           float64 `json:"timeoutRate"`
	DropResponseRate      float64 `json:"dropResponseRate"`
	RateLimitRate         float64 `json:"rateLimitRate"`
	ServerErrorRate       float64 `json:"serverErrorRate"`
	TokenInvalidationRate float64 `json:"tokenInvalidationRate"`
	// TimeoutMilliseconds ends a timeout by closing the connection; 0 waits for the client.
	TimeoutMilliseconds int `json:"timeoutMilliseconds"`
}

type faultKind int

const (
	faultNone faultKind = iota
	faultHang
	faultDropResponse
	faultRateLimit
	faultServerError
	faultOutage
	faultTokenInvalidation
)

// fault is what happens to one request.
type fault struct {
	kind faultKind
	// isAfterEffect means that the request is carried out and only its response is lost.
	isAfterEffect bool
	// A faultHang ends when released is closed, or after hangDuration if that is not 0.
	released     <-chan struct{}
	hangDuration time.Duration
}

var sendFaults = map[SendFault]fault{
	"":                             {},
	SendFaultNone:                  {},
	SendFaultBusy:                  {},
	SendFaultDropResponse:          {kind: faultDropResponse, isAfterEffect: true},
	SendFaultServerError:           {kind: faultServerError, isAfterEffect: true},
	SendFaultServerErrorUnaccepted: {kind: faultServerError},
	SendFaultRateLimit:             {kind: faultRateLimit},
}

// SetFaults replaces every fault of the account with userID, and ends its hanging requests.
func (s *Simulator) SetFaults(userID string, faults Faults) error {
	if _, isKnown := sendFaults[faults.SendFault]; !isKnown {
		return fmt.Errorf("unknown sendFault %q", faults.SendFault)
	}
	if err := faults.Random.validate(); err != nil {
		return err
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	owner, err := s.getAccount(userID)
	if err != nil {
		return err
	}
	owner.faults = faults
	owner.random = rand.New(rand.NewPCG(faults.Random.Seed, 0))
	close(owner.faultsChanged)
	owner.faultsChanged = make(chan struct{})
	return nil
}

// listRates is in the order of randomFaultKinds.
func (r RandomFaults) listRates() []float64 {
	return []float64{r.TimeoutRate, r.DropResponseRate, r.RateLimitRate, r.ServerErrorRate, r.TokenInvalidationRate}
}

var randomFaultKinds = []faultKind{faultHang, faultDropResponse, faultRateLimit, faultServerError, faultTokenInvalidation}

func (r RandomFaults) validate() error {
	const roundingTolerance = 1e-9
	sum := 0.0
	for _, rate := range r.listRates() {
		sum += rate
	}
	if slices.Min(r.listRates()) < 0 || sum > 1+roundingTolerance {
		return fmt.Errorf("random fault rates %v must be non-negative and sum to at most 1", r.listRates())
	}
	return nil
}

// chooseFault requires Simulator.mutex.
func (a *account) chooseFault(kind requestKind) fault {
	switch sendFault := sendFaults[a.faults.SendFault]; {
	case a.faults.Hang:
		return fault{kind: faultHang, released: a.faultsChanged}
	case a.faults.Outage:
		return fault{kind: faultOutage}
	case kind == requestSend && sendFault.kind != faultNone:
		return sendFault
	case a.random == nil:
		return fault{}
	}
	return a.drawRandomFault()
}

func (a *account) drawRandomFault() fault {
	draw, isAfterEffect := a.random.Float64(), a.random.IntN(2) == 0
	for index, rate := range a.faults.Random.listRates() {
		if draw -= rate; draw < 0 {
			kind := randomFaultKinds[index]
			return fault{
				kind:          kind,
				isAfterEffect: kind == faultDropResponse || (isAfterEffect && kind != faultRateLimit),
				released:      a.faultsChanged,
				hangDuration:  time.Duration(a.faults.Random.TimeoutMilliseconds) * time.Millisecond,
			}
		}
	}
	return fault{}
}
