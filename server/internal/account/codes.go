package account

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/binary"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"rundum/server/internal/problem"
	"rundum/server/internal/ratelimit"
)

const (
	codeLifetime    = 15 * time.Minute
	maxCodeAttempts = 5
)

var errInvalidCode = problem.Errorf(problem.InvalidCode, "code is incorrect, expired, used or out of attempts")

// RequestCode replaces the code for the request's address and purpose, and queues its mail.
// It does not read the users table, so its duration is the same with and without an account.
func (s *Service) RequestCode(ctx context.Context, request CodeRequest) error {
	if err := s.Limiter.CountRequest(ctx, ratelimit.CodeRequestsPerEmail, string(request.Email)); err != nil {
		return err
	}
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		var codeID string
		err := tx.QueryRow(ctx, `
			INSERT INTO verification_codes (email, purpose, language, expires_at) VALUES ($1, $2, $3, $4)
			ON CONFLICT (email, purpose) DO UPDATE SET
				id = excluded.id, language = excluded.language, attempt_count = 0, expires_at = excluded.expires_at
			RETURNING id`,
			request.Email, request.Purpose, request.Language, s.Now().Add(codeLifetime)).Scan(&codeID)
		if err != nil {
			return fmt.Errorf("store code: %w", err)
		}
		_, err = s.Jobs.InsertTx(ctx, tx, codeMailArgs{CodeID: codeID}, nil)
		return err
	})
}

// verifyCode returns the id of the current code if digits match it.
// The attempt is counted before the comparison, so that concurrent requests cannot exceed maxCodeAttempts.
func (s *Service) verifyCode(ctx context.Context, email Email, purpose Purpose, digits string) (string, error) {
	if err := s.Limiter.CountRequest(ctx, ratelimit.CodeChecksPerEmail, string(email)); err != nil {
		return "", err
	}
	var codeID string
	err := s.Pool.QueryRow(ctx, `
		UPDATE verification_codes SET attempt_count = attempt_count + 1
		WHERE email = $1 AND purpose = $2 AND expires_at > $3 AND attempt_count < $4
		RETURNING id`,
		email, purpose, s.Now(), maxCodeAttempts).Scan(&codeID)
	if errors.Is(err, pgx.ErrNoRows) {
		return "", errInvalidCode
	}
	if err != nil {
		return "", fmt.Errorf("count code attempt: %w", err)
	}
	if !hmac.Equal([]byte(digits), []byte(s.deriveDigits(codeID))) {
		return "", errInvalidCode
	}
	return codeID, nil
}

// deriveDigits computes a code from its random id, so that neither the code's row nor its mail job holds it.
func (s *Service) deriveDigits(codeID string) string {
	mac := hmac.New(sha256.New, s.Secret)
	mac.Write([]byte("verification code:" + codeID))
	return fmt.Sprintf("%06d", binary.BigEndian.Uint64(mac.Sum(nil))%1_000_000)
}
