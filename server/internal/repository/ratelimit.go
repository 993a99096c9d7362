package repository

import (
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"gorm.io/gorm"

	"siteslip/server/internal/ratelimit"
)

const countRequestQuery = `
	INSERT INTO rate_limits AS counter (key_hash, request_count, expires_at) VALUES (?, 1, ?)
	ON CONFLICT (key_hash) DO UPDATE SET
		request_count = CASE WHEN counter.expires_at > now() THEN counter.request_count + 1 ELSE 1 END,
		expires_at = CASE WHEN counter.expires_at > now() THEN counter.expires_at ELSE excluded.expires_at END
	RETURNING request_count, extract(epoch FROM expires_at - now())::float8`

// Consume implements ratelimit.Limiter.
func (r *Repository) Consume(ctx context.Context, rules ...ratelimit.Rule) error {
	return r.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var retryAfter time.Duration
		for _, rule := range rules {
			var requestCount int
			var remainingSeconds float64
			if err := tx.Raw(countRequestQuery, hashKey(rule), addToNow(rule.Window)).Row().Scan(&requestCount, &remainingSeconds); err != nil {
				return err
			}
			if requestCount > rule.Limit {
				retryAfter = max(retryAfter, time.Duration(remainingSeconds*float64(time.Second)))
			}
		}
		if retryAfter > 0 {
			// The error rolls the counts back, so a refused request uses no allowance.
			return &ratelimit.ExceededError{RetryAfter: retryAfter}
		}
		return nil
	})
}

// Refund implements ratelimit.Limiter.
func (r *Repository) Refund(ctx context.Context, rules ...ratelimit.Rule) error {
	for _, rule := range rules {
		err := r.db.WithContext(ctx).Table("rate_limits").
			Where("key_hash = ? AND request_count > 0", hashKey(rule)).
			Update("request_count", gorm.Expr("request_count - 1")).Error
		if err != nil {
			return err
		}
	}
	return nil
}

// hashKey keeps email and IP addresses out of the table.
func hashKey(rule ratelimit.Rule) string {
	return fmt.Sprintf("%x", sha256.Sum256([]byte(rule.Key)))
}
