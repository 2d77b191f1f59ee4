package config_test

import (
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rundum/server/internal/config"
)

// loadSettings loads the required variables, followed by overrides.
func loadSettings(overrides ...string) (config.Server, error) {
	return config.LoadServer(append([]string{
		"DATABASE_URL=postgres://localhost/rundum",
		"TOKEN_SECRET=0123456789abcdef0123456789abcdef",
		"SMTP_HOST=mail.example.test",
		"SMTP_FROM=rundum@example.test",
	}, overrides...))
}

func TestDefaultsAreTheSafeChoices(t *testing.T) {
	actual, err := loadSettings()

	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1:8080", actual.ListenAddress)
	assert.Equal(t, "starttls", actual.SMTP.Security)
	assert.Empty(t, actual.TrustedProxies)
}

func TestEmptyVariableCountsAsMissing(t *testing.T) {
	_, err := loadSettings("TOKEN_SECRET=")

	assert.ErrorContains(t, err, "TOKEN_SECRET")
}

func TestShortTokenSecretIsRejected(t *testing.T) {
	_, err := loadSettings("TOKEN_SECRET=secret")

	assert.EqualError(t, err, "TOKEN_SECRET must have at least 32 bytes, got 6")
}

func TestTrustedProxiesTakesAddressesAndRanges(t *testing.T) {
	expected := config.Networks{
		netip.MustParsePrefix("127.0.0.1/32"), netip.MustParsePrefix("::1/128"), netip.MustParsePrefix("192.0.2.0/24"),
	}

	actual, err := loadSettings("TRUSTED_PROXIES=127.0.0.1, ::1,192.0.2.0/24")

	require.NoError(t, err)
	assert.Equal(t, expected, actual.TrustedProxies)
}

func TestTrustedProxiesRejectsAHostName(t *testing.T) {
	_, err := loadSettings("TRUSTED_PROXIES=localhost")

	assert.ErrorContains(t, err, `TRUSTED_PROXIES must list IP addresses or CIDR ranges, got "localhost"`)
}
