package httpapi

import (
	"net/http"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestIdentifyClientReturnsTheLastUntrustedAddress(t *testing.T) {
	trustedProxies := []netip.Prefix{netip.MustParsePrefix("127.0.0.0/8")}
	cases := []struct {
		name, peer   string
		forwardedFor []string
		expected     string
	}{
		{"direct client", "192.0.2.1:5000", nil, "192.0.2.1"},
		{"header of an untrusted peer", "192.0.2.1:5000", []string{"192.0.2.2"}, "192.0.2.1"},
		{"proxy without header", "127.0.0.1:5000", nil, "127.0.0.1"},
		{"entry written by the client", "127.0.0.1:5000", []string{"192.0.2.9, 192.0.2.2"}, "192.0.2.2"},
		{"header line written by the client", "127.0.0.1:5000", []string{"192.0.2.9", "192.0.2.2"}, "192.0.2.2"},
		{"two proxies", "127.0.0.1:5000", []string{"192.0.2.2, 127.0.0.2"}, "192.0.2.2"},
		{"entry with a port", "127.0.0.1:5000", []string{"192.0.2.2:6000"}, "192.0.2.2"},
		{"malformed entry", "127.0.0.1:5000", []string{"192.0.2.9, unknown"}, "127.0.0.1"},
		{"IPv4-mapped proxy", "[::ffff:127.0.0.1]:5000", []string{"192.0.2.2"}, "192.0.2.2"},
		{"IPv6 client", "[2001:db8:1:2:3:4:5:6]:5000", nil, "2001:db8:1:2::/64"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			request := &http.Request{RemoteAddr: testCase.peer, Header: http.Header{"X-Forwarded-For": testCase.forwardedFor}}

			assert.Equal(t, testCase.expected, identifyClient(request, trustedProxies))
		})
	}
}
