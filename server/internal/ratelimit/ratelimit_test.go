package ratelimit_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tercet/server/internal/ratelimit"
)

func TestIPv6AddressesOfOneSubnetShareSubject(t *testing.T) {
	assert.Equal(t, ratelimit.GetIPSubject("2001:db8::1"), ratelimit.GetIPSubject("2001:db8::2"))
}

func TestIPv6AddressesOfDifferentSubnetsHaveDifferentSubjects(t *testing.T) {
	assert.NotEqual(t, ratelimit.GetIPSubject("2001:db8::1"), ratelimit.GetIPSubject("2001:db8:0:1::1"))
}

func TestIPv4AddressIsItsOwnSubject(t *testing.T) {
	assert.Equal(t, "192.0.2.1", ratelimit.GetIPSubject("192.0.2.1"))
}
