package phone

import (
	"strings"
	"sync"

	"github.com/nyaruka/phonenumbers"
)

const maxCachedNumberCount = 20_000

// formatCache exists because libphonenumber takes longer to format a number than an export takes
// for the rest of its row, and the same numbers recur.
var formatCache = struct {
	sync.Mutex
	textByNumber map[string]string
}{textByNumber: map[string]string{}}

// Format returns number for display, such as "+1 415 555 0100". Text that is not a number is
// returned unchanged.
func Format(number string) string {
	formatCache.Lock()
	defer formatCache.Unlock()
	if text, isCached := formatCache.textByNumber[number]; isCached {
		return text
	}
	parsed, err := phonenumbers.Parse(number, phonenumbers.UNKNOWN_REGION)
	if err != nil {
		return number
	}
	if len(formatCache.textByNumber) == maxCachedNumberCount {
		clear(formatCache.textByNumber)
	}
	text := strings.ReplaceAll(phonenumbers.Format(parsed, phonenumbers.INTERNATIONAL), "-", " ")
	formatCache.textByNumber[number] = text
	return text
}
