package webhook

import (
	"fmt"
	"net/netip"
	"slices"
)

// reservedNetworks are the non-public ranges that netip's own predicates count as global unicast.
// The translation and tunnel ranges can embed a private IPv4 address.
var reservedNetworks = []netip.Prefix{
	netip.MustParsePrefix("0.0.0.0/8"),       // this network
	netip.MustParsePrefix("100.64.0.0/10"),   // carrier-grade NAT
	netip.MustParsePrefix("192.0.0.0/24"),    // protocol assignments
	netip.MustParsePrefix("192.0.2.0/24"),    // documentation
	netip.MustParsePrefix("198.18.0.0/15"),   // benchmarking
	netip.MustParsePrefix("198.51.100.0/24"), // documentation
	netip.MustParsePrefix("203.0.113.0/24"),  // documentation
	netip.MustParsePrefix("240.0.0.0/4"),     // reserved
	netip.MustParsePrefix("::/8"),            // IPv4-compatible, NAT64
	netip.MustParsePrefix("2001::/32"),       // Teredo
	netip.MustParsePrefix("2001:db8::/32"),   // documentation
	netip.MustParsePrefix("2002::/16"),       // 6to4
	netip.MustParsePrefix("fec0::/10"),       // site-local
}

// checkAddress accepts an address in allowedNetworks, and a public address over TLS.
func checkAddress(address netip.Addr, usesTLS bool, allowedNetworks []netip.Prefix) error {
	address = address.Unmap().WithZone("")
	containsAddress := func(network netip.Prefix) bool { return network.Contains(address) }
	switch {
	case slices.ContainsFunc(allowedNetworks, containsAddress):
		return nil
	case !address.IsGlobalUnicast() || address.IsPrivate() || slices.ContainsFunc(reservedNetworks, containsAddress):
		return fmt.Errorf("address %s is not public and is not in the endpoint's allowed networks", address)
	case !usesTLS:
		return fmt.Errorf("address %s needs an https URL because it is not in the endpoint's allowed networks", address)
	default:
		return nil
	}
}

// ParseNetwork reads a CIDR prefix, or an IP address as the prefix that holds only that address.
func ParseNetwork(text string) (netip.Prefix, error) {
	if address, err := netip.ParseAddr(text); err == nil {
		address = address.Unmap()
		return netip.PrefixFrom(address, address.BitLen()), nil
	}
	network, err := netip.ParsePrefix(text)
	if err != nil {
		return netip.Prefix{}, fmt.Errorf("network must be an IP address or a CIDR prefix such as 10.20.0.0/16; got %q", text)
	}
	return network.Masked(), nil
}
