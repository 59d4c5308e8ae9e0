package api

import (
	"net/http"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestClientAddressIsNearestUntrustedHop(t *testing.T) {
	trustedProxies := []netip.Prefix{netip.MustParsePrefix("10.0.0.0/8")}
	for name, testCase := range map[string]struct {
		peer         string
		forwardedFor []string
		expected     string
	}{
		"no header":               {"10.0.0.1:443", nil, "10.0.0.1"},
		"untrusted peer":          {"192.0.2.1:443", []string{"192.0.2.9"}, "192.0.2.1"},
		"entry written by client": {"10.0.0.1:443", []string{"192.0.2.9, 192.0.2.1"}, "192.0.2.1"},
		"two proxies and headers": {"10.0.0.1:443", []string{"192.0.2.1:5000", "10.0.0.2"}, "192.0.2.1"},
		"invalid entry":           {"10.0.0.1:443", []string{"192.0.2.9, unknown"}, "10.0.0.1"},
		"IPv4-mapped peer":        {"[::ffff:10.0.0.1]:443", []string{"192.0.2.1"}, "192.0.2.1"},
		"IPv6 network":            {"[2001:db8::1234]:443", nil, "2001:db8::/64"},
	} {
		request := &http.Request{RemoteAddr: testCase.peer, Header: http.Header{"X-Forwarded-For": testCase.forwardedFor}}

		assert.Equal(t, testCase.expected, resolveClientAddress(request, trustedProxies), name)
	}
}
