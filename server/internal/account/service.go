// Package account manages users, their passwords, mailed codes and sessions.
// No result reveals whether an email address has an account.
package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"

	"rundum/server/internal/mail"
	"rundum/server/internal/problem"
	"rundum/server/internal/ratelimit"
)

var errInvalidCredentials = problem.Errorf(problem.InvalidCredentials, "email or password is incorrect")

// Service implements the account operations. Requests must have passed validation.CheckStruct.
type Service struct {
	Pool    *pgxpool.Pool
	Jobs    *river.Client[pgx.Tx]
	Limiter *ratelimit.Limiter
	Mailer  mail.Mailer
	// Secret signs tokens and derives codes.
	Secret []byte
	Now    func() time.Time
}

// User is the public part of an account.
type User struct {
	ID    string `json:"id"`
	Email Email  `json:"email"`
}

// SignUp creates an account with a sign-up code and starts its first session.
func (s *Service) SignUp(ctx context.Context, request NewPasswordRequest) (Session, error) {
	return s.setPasswordWithCode(ctx, request, PurposeSignUp,
		`INSERT INTO users (email, password_hash) VALUES ($1, $2) ON CONFLICT (email) DO NOTHING RETURNING id`)
}

// ResetPassword sets a password with a password-reset code, ends all sessions and starts a new one.
func (s *Service) ResetPassword(ctx context.Context, request NewPasswordRequest) (Session, error) {
	return s.setPasswordWithCode(ctx, request, PurposePasswordReset,
		`UPDATE users SET password_hash = $2 WHERE email = $1 RETURNING id`)
}

// SignIn checks the password and starts a session.
func (s *Service) SignIn(ctx context.Context, request SignInRequest) (Session, error) {
	if err := s.Limiter.CountRequest(ctx, ratelimit.SignInsPerEmail, string(request.Email)); err != nil {
		return Session{}, err
	}
	user := User{Email: request.Email}
	passwordHash := unknownUserPasswordHash
	err := s.Pool.QueryRow(ctx, `SELECT id, password_hash FROM users WHERE email = $1`, request.Email).
		Scan(&user.ID, &passwordHash)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return Session{}, fmt.Errorf("read user: %w", err)
	}
	isMatch, err := verifyPassword(ctx, request.Password, passwordHash)
	if err != nil {
		return Session{}, err
	}
	if !isMatch {
		return Session{}, errInvalidCredentials
	}
	return s.startSession(ctx, user, passwordHash)
}

// DeleteUser removes the user with their codes and, by cascade, their sessions and synced rows.
func (s *Service) DeleteUser(ctx context.Context, userID string) error {
	_, err := s.Pool.Exec(ctx, `
		WITH deleted_user AS (DELETE FROM users WHERE id = $1 RETURNING email)
		DELETE FROM verification_codes WHERE email IN (SELECT email FROM deleted_user)`, userID)
	return err
}

// setPasswordWithCode redeems the code and runs userStatement in one transaction.
// userStatement takes the email address and the password hash, and returns the user's id.
func (s *Service) setPasswordWithCode(
	ctx context.Context, request NewPasswordRequest, purpose Purpose, userStatement string,
) (Session, error) {
	codeID, err := s.verifyCode(ctx, request.Email, purpose, request.Code)
	if err != nil {
		return Session{}, err
	}
	passwordHash, err := HashPassword(ctx, request.Password)
	if err != nil {
		return Session{}, err
	}

	user := User{Email: request.Email}
	err = pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		if err := tx.QueryRow(ctx, userStatement, user.Email, passwordHash).Scan(&user.ID); err != nil {
			return err
		}
		if _, err := tx.Exec(ctx, `DELETE FROM sessions WHERE user_id = $1`, user.ID); err != nil {
			return err
		}
		return tx.QueryRow(ctx, `DELETE FROM verification_codes WHERE id = $1 RETURNING id`, codeID).Scan(nil)
	})
	// No row means that a concurrent request has redeemed the code, or that purpose does not fit the address.
	if errors.Is(err, pgx.ErrNoRows) {
		return Session{}, errInvalidCode
	}
	if err != nil {
		return Session{}, fmt.Errorf("redeem %s code: %w", purpose, err)
	}
	return s.startSession(ctx, user, passwordHash)
}
