package api

import (
	"context"
	"net/http"
	"net/netip"
	"slices"
	"strings"
)

// One IPv6 subscriber holds at least a /64, so its addresses count as one client.
const clientPrefixLength = 64

type clientAddressKey struct{}

// getClientAddress returns the rate-limit subject of a public route's caller.
func getClientAddress(ctx context.Context) string {
	return ctx.Value(clientAddressKey{}).(string)
}

// resolveClientAddress returns the nearest hop that is not in trustedProxies. Entries of
// X-Forwarded-For to the left of that hop were written by the client, and are ignored.
func resolveClientAddress(r *http.Request, trustedProxies []netip.Prefix) string {
	client := parseHop(r.RemoteAddr)
	hops := strings.Split(strings.Join(r.Header.Values("X-Forwarded-For"), ","), ",")
	for _, hop := range slices.Backward(hops) {
		isTrusted := slices.ContainsFunc(trustedProxies, func(proxy netip.Prefix) bool { return proxy.Contains(client) })
		forwarded := parseHop(strings.TrimSpace(hop))
		if !isTrusted || !forwarded.IsValid() {
			break
		}
		client = forwarded
	}
	if client.Is6() {
		return netip.PrefixFrom(client, clientPrefixLength).Masked().String()
	}
	return client.String()
}

// parseHop parses an address with or without a port. The result is invalid for any other text.
func parseHop(hop string) netip.Addr {
	if addressAndPort, err := netip.ParseAddrPort(hop); err == nil {
		return addressAndPort.Addr().Unmap()
	}
	address, _ := netip.ParseAddr(hop)
	return address.Unmap()
}
