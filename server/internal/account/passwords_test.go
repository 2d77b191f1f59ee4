package account

import (
	"testing"

	"github.com/alexedwards/argon2id"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestUnknownUserHashHasTheCostOfARealHash(t *testing.T) {
	actual, _, _, err := argon2id.DecodeHash(unknownUserPasswordHash)

	require.NoError(t, err)
	assert.Equal(t, hashParameters, actual)
}
