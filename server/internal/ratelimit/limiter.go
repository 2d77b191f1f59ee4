// Package ratelimit counts requests in PostgreSQL, so that limits hold across instances and restarts.
package ratelimit

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"rundum/server/internal/problem"
)

// Limiter enforces Limits with fixed windows.
type Limiter struct {
	Pool   *pgxpool.Pool
	Limits Limits
	// Secret keys the hash under which subjects are stored, so that the table reveals no addresses.
	Secret []byte
	Now    func() time.Time
}

// CountRequest counts one request of subject, and returns a RateLimited problem if it exceeds the limit of rule.
func (l *Limiter) CountRequest(ctx context.Context, rule Rule, subject string) error {
	limit, now := l.Limits[rule], l.Now()
	var requestCount int64
	var expiresAt time.Time
	err := l.Pool.QueryRow(ctx, `
		INSERT INTO rate_limit_counters AS counter (key_hash, request_count, expires_at) VALUES ($1, 1, $3)
		ON CONFLICT (key_hash) DO UPDATE SET
			request_count = CASE WHEN counter.expires_at > $2 THEN counter.request_count + 1 ELSE 1 END,
			expires_at = CASE WHEN counter.expires_at > $2 THEN counter.expires_at ELSE $3 END
		RETURNING request_count, expires_at`,
		l.hashKey(rule, subject), now, now.Add(limit.Window)).Scan(&requestCount, &expiresAt)
	if err != nil {
		return fmt.Errorf("count %s: %w", rule, err)
	}
	if requestCount > limit.RequestCount {
		return &problem.Error{
			Code:       problem.RateLimited,
			Detail:     fmt.Sprintf("the limit is %d %s in %s", limit.RequestCount, rule, limit.Window),
			RetryAfter: expiresAt.Sub(now),
		}
	}
	return nil
}

// ResetCounter discards the requests that subject has made under rule.
func (l *Limiter) ResetCounter(ctx context.Context, rule Rule, subject string) error {
	_, err := l.Pool.Exec(ctx, `DELETE FROM rate_limit_counters WHERE key_hash = $1`, l.hashKey(rule, subject))
	return err
}

// DeleteExpired removes the counters whose window has ended.
func (l *Limiter) DeleteExpired(ctx context.Context) error {
	_, err := l.Pool.Exec(ctx, `DELETE FROM rate_limit_counters WHERE expires_at <= $1`, l.Now())
	return err
}

func (l *Limiter) hashKey(rule Rule, subject string) []byte {
	mac := hmac.New(sha256.New, l.Secret)
	mac.Write([]byte(string(rule) + ":" + subject))
	return mac.Sum(nil)
}
