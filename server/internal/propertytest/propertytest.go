// Package propertytest runs rapid's property tests with a fixed seed, so that every run tries the
// same cases. Pass -rapid.seed to go test for other cases, or -rapid.seed=0 for random ones.
package propertytest

import (
	"flag"
	"strconv"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

// flagMutex guards rapid's flags, which are its only settings.
var flagMutex sync.Mutex

// init runs before the command line is parsed, so the command line wins.
func init() {
	if err := flag.Set("rapid.seed", "1"); err != nil {
		panic(err)
	}
}

// Check tests property on caseCount generated cases.
func Check(t *testing.T, caseCount int, property func(*rapid.T)) {
	t.Helper()
	flagMutex.Lock()
	defer flagMutex.Unlock()
	require.NoError(t, flag.Set("rapid.checks", strconv.Itoa(caseCount)))
	rapid.Check(t, property)
}
