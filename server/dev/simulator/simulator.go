// Package simulator stands in for the fax provider over real HTTP. It always follows the
// provider's documented behaviour; Behavior chooses among readings of what is undocumented, and
// Faults makes an account fail. It shares no code with the client that it tests.
//
// A Simulator is an http.Handler. Its Go methods are also served under /control/; see Client.
package simulator

import (
	"context"
	"errors"
	"net/http"
	"sync"
	"time"
)

// ErrNotFound means that a control method named an unknown account, app ID or fax.
var ErrNotFound = errors.New("not found in the simulator")

// Format is a value of the desired_format parameter.
type Format string

// The formats in which the provider serves a fax.
const (
	FormatPDF  Format = "PDF"
	FormatTIFF Format = "TIFF"
)

// Options configures a Simulator. The zero value keeps state in memory and completes sends at once.
type Options struct {
	Behavior Behavior
	// A send is NEW for NewDuration, then INPROGRESS for InProgressDuration, then finished.
	NewDuration        time.Duration
	InProgressDuration time.Duration
	// Convert turns a PDF into a TIFF or the reverse; see NewConverter. If it is nil or fails,
	// the document is served unchanged for both formats.
	Convert func(ctx context.Context, document []byte, target Format) ([]byte, error)
	// StateDirectory, if set, keeps accounts, tokens and faxes across restarts. Faults are not kept.
	StateDirectory string
	// Now replaces time.Now.
	Now func() time.Time
}

// Simulator is safe for concurrent use.
type Simulator struct {
	options Options
	router  *http.ServeMux
	// conversions maps a document's hash to its bytes in the other format.
	conversions sync.Map
	closed      chan struct{}
	closeOnce   sync.Once

	mutex    sync.Mutex
	behavior Behavior
	apps     map[string]*app
	accounts map[string]*account
	faxes    map[string]*fax
	// documents is keyed by hash, so that identical documents share their bytes.
	documents map[string][]byte
	journal   *journal
}

// New returns a Simulator with the state saved in options.StateDirectory, if any.
func New(options Options) (*Simulator, error) {
	if options.Now == nil {
		options.Now = time.Now
	}
	simulator := &Simulator{
		options:   options,
		router:    http.NewServeMux(),
		closed:    make(chan struct{}),
		apps:      map[string]*app{},
		accounts:  map[string]*account{},
		faxes:     map[string]*fax{},
		documents: map[string][]byte{},
	}
	if err := simulator.SetBehavior(options.Behavior); err != nil {
		return nil, err
	}
	if options.StateDirectory != "" {
		var err error
		if simulator.journal, err = openJournal(options.StateDirectory, simulator.applyChange); err != nil {
			return nil, err
		}
	}
	simulator.addProviderRoutes()
	simulator.addControlRoutes()
	return simulator, nil
}

func (s *Simulator) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	s.router.ServeHTTP(writer, request)
}

// Close releases hanging requests and the state file. Call it before closing the HTTP server,
// which waits for those requests.
func (s *Simulator) Close() {
	s.closeOnce.Do(func() {
		close(s.closed)
		s.mutex.Lock()
		defer s.mutex.Unlock()
		if s.journal != nil {
			s.journal.file.Close()
		}
	})
}

// getNow has the millisecond precision of the provider's timestamps.
func (s *Simulator) getNow() time.Time {
	return s.options.Now().UTC().Truncate(time.Millisecond)
}
