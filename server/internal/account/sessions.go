package account

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/jackc/pgx/v5"

	"rundum/server/internal/problem"
	"rundum/server/internal/ratelimit"
)

const tokenLifetime = 90 * 24 * time.Hour

var errInvalidToken = problem.Errorf(problem.Unauthorized, "token is missing, invalid, expired or revoked")

// Session is the result of a sign-in.
type Session struct {
	Token string `json:"token"`
	User  User   `json:"user"`
}

// Identity is the holder of a valid token.
type Identity struct {
	SessionID string
	User      User
}

type tokenClaims struct {
	jwt.RegisteredClaims
	SessionID string `json:"sid"`
}

// Authenticate returns the holder of token, or an Unauthorized problem.
func (s *Service) Authenticate(ctx context.Context, token string) (Identity, error) {
	var claims tokenClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.Now))
	if err != nil {
		return Identity{}, errInvalidToken
	}
	identity := Identity{SessionID: claims.SessionID}
	err = s.Pool.QueryRow(ctx, `
		SELECT users.id, users.email FROM sessions JOIN users ON users.id = sessions.user_id WHERE sessions.id = $1`,
		claims.SessionID).Scan(&identity.User.ID, &identity.User.Email)
	if errors.Is(err, pgx.ErrNoRows) {
		return Identity{}, errInvalidToken
	}
	if err != nil {
		return Identity{}, fmt.Errorf("read session: %w", err)
	}
	return identity, nil
}

// RefreshSession extends the session and issues a new token.
// Earlier tokens stay valid until they expire, so that a lost response does not sign the user out.
func (s *Service) RefreshSession(ctx context.Context, identity Identity) (Session, error) {
	expiresAt := s.Now().Add(tokenLifetime)
	_, err := s.Pool.Exec(ctx, `UPDATE sessions SET expires_at = $2 WHERE id = $1`, identity.SessionID, expiresAt)
	if err != nil {
		return Session{}, fmt.Errorf("extend session: %w", err)
	}
	return s.issueToken(identity, expiresAt)
}

// SignOut ends the session, which revokes all of its tokens.
func (s *Service) SignOut(ctx context.Context, sessionID string) error {
	_, err := s.Pool.Exec(ctx, `DELETE FROM sessions WHERE id = $1`, sessionID)
	return err
}

// startSession requires that passwordHash is still the user's, so that a sign-in that overlaps a password reset
// cannot leave a session behind.
func (s *Service) startSession(ctx context.Context, user User, passwordHash string) (Session, error) {
	identity, expiresAt := Identity{User: user}, s.Now().Add(tokenLifetime)
	err := s.Pool.QueryRow(ctx, `
		INSERT INTO sessions (user_id, expires_at)
		SELECT id, $3 FROM users WHERE id = $1 AND password_hash = $2 FOR SHARE
		RETURNING id`,
		user.ID, passwordHash, expiresAt).Scan(&identity.SessionID)
	if errors.Is(err, pgx.ErrNoRows) {
		return Session{}, errInvalidCredentials
	}
	if err != nil {
		return Session{}, fmt.Errorf("store session: %w", err)
	}
	if err := s.Limiter.ResetCounter(ctx, ratelimit.SignInsPerEmail, string(user.Email)); err != nil {
		return Session{}, fmt.Errorf("reset failed sign-ins: %w", err)
	}
	return s.issueToken(identity, expiresAt)
}

func (s *Service) issueToken(identity Identity, expiresAt time.Time) (Session, error) {
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, tokenClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			ID:        rand.Text(),
			Subject:   identity.User.ID,
			IssuedAt:  jwt.NewNumericDate(s.Now()),
			ExpiresAt: jwt.NewNumericDate(expiresAt),
		},
		SessionID: identity.SessionID,
	}).SignedString(s.Secret)
	if err != nil {
		return Session{}, fmt.Errorf("sign token: %w", err)
	}
	return Session{Token: token, User: identity.User}, nil
}
