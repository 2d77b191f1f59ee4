package httpapi

import (
	"net/http"
	"net/netip"
	"slices"
	"strings"
)

// ipv6ClientPrefixBits is the size of the network that one IPv6 subscriber controls.
const ipv6ClientPrefixBits = 64

// identifyClient returns the client's IPv4 address or IPv6 network. It follows X-Forwarded-For from the right
// only while the sender is in trustedProxies, because the client can write the entries further left.
func identifyClient(r *http.Request, trustedProxies []netip.Prefix) string {
	address := parseAddress(r.RemoteAddr)
	entries := strings.Split(strings.Join(r.Header.Values("X-Forwarded-For"), ","), ",")
	for _, entry := range slices.Backward(entries) {
		isTrusted := slices.ContainsFunc(trustedProxies, func(proxy netip.Prefix) bool { return proxy.Contains(address) })
		forwardedAddress := parseAddress(strings.TrimSpace(entry))
		if !isTrusted || !forwardedAddress.IsValid() {
			break
		}
		address = forwardedAddress
	}
	if address.Is6() {
		return netip.PrefixFrom(address, ipv6ClientPrefixBits).Masked().String()
	}
	return address.String()
}

// parseAddress accepts an IP address with or without a port, and returns the invalid address for other text.
func parseAddress(text string) netip.Addr {
	if addressWithPort, err := netip.ParseAddrPort(text); err == nil {
		return addressWithPort.Addr().Unmap()
	}
	address, _ := netip.ParseAddr(text)
	return address.Unmap()
}
