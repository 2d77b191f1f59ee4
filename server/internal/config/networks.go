package config

import (
	"fmt"
	"net/netip"
	"strings"
)

// Networks is the value of TRUSTED_PROXIES.
type Networks []netip.Prefix

// UnmarshalText reads IP addresses and CIDR ranges that are separated by commas or spaces.
func (n *Networks) UnmarshalText(text []byte) error {
	for entry := range strings.FieldsSeq(strings.ReplaceAll(string(text), ",", " ")) {
		network, err := parseNetwork(entry)
		if err != nil {
			return fmt.Errorf("TRUSTED_PROXIES must list IP addresses or CIDR ranges, got %q", entry)
		}
		*n = append(*n, network)
	}
	return nil
}

func parseNetwork(text string) (netip.Prefix, error) {
	if address, err := netip.ParseAddr(text); err == nil {
		return address.Prefix(address.BitLen())
	}
	return netip.ParsePrefix(text)
}
