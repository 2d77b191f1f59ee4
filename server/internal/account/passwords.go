package account

import (
	"context"
	"fmt"
	"strings"

	"github.com/alexedwards/argon2id"
	"golang.org/x/sync/semaphore"
	"golang.org/x/text/unicode/norm"
)

// hashParameters is OWASP's minimum for argon2id: 19 MiB, 2 passes and 1 lane.
var hashParameters = &argon2id.Params{Memory: 19 * 1024, Iterations: 2, Parallelism: 1, SaltLength: 16, KeyLength: 32}

// hashSemaphore bounds the memory of a burst of sign-ins by allowing two hashes at a time.
var hashSemaphore = semaphore.NewWeighted(2)

// unknownUserPasswordHash has a salt and a key of zeros, and matches no password. Verifying against it
// makes a sign-in with an unknown email address take as long as one with an incorrect password.
var unknownUserPasswordHash = fmt.Sprintf("$argon2id$v=19$m=%d,t=%d,p=%d$%s$%s",
	hashParameters.Memory, hashParameters.Iterations, hashParameters.Parallelism,
	strings.Repeat("A", 22), strings.Repeat("A", 43))

// HashPassword returns the encoded argon2id hash of password.
// The password is normalised first, because keyboards differ in how they encode letters such as "ä".
func HashPassword(ctx context.Context, password string) (string, error) {
	if err := hashSemaphore.Acquire(ctx, 1); err != nil {
		return "", err
	}
	defer hashSemaphore.Release(1)
	return argon2id.CreateHash(norm.NFKC.String(password), hashParameters)
}

func verifyPassword(ctx context.Context, password, passwordHash string) (bool, error) {
	if err := hashSemaphore.Acquire(ctx, 1); err != nil {
		return false, err
	}
	defer hashSemaphore.Release(1)
	return argon2id.ComparePasswordAndHash(norm.NFKC.String(password), passwordHash)
}
