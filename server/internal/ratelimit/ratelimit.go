// Package ratelimit defines fixed-window request limits that hold across replicas.
package ratelimit

import (
	"context"
	"fmt"
	"net/netip"
	"time"
)

// Rule allows Limit requests for Key within a Window that starts at the first request.
type Rule struct {
	Key    string
	Limit  int
	Window time.Duration
}

// Limiter counts requests against rules.
type Limiter interface {
	// Consume counts one request against every rule. If any rule is exhausted, it counts
	// against none and returns an *ExceededError.
	Consume(ctx context.Context, rules ...Rule) error
	// Refund reverses one Consume.
	Refund(ctx context.Context, rules ...Rule) error
}

// ExceededError reports an exhausted limit.
type ExceededError struct {
	RetryAfter time.Duration
}

func (e *ExceededError) Error() string {
	return fmt.Sprintf("rate limit exceeded; retry after %s", e.RetryAfter.Round(time.Second))
}

// FormatIPKey returns the key that identifies a client address. IPv6 addresses share the key
// of their /64, because one subscriber controls the whole prefix.
func FormatIPKey(address netip.Addr) string {
	address = address.Unmap()
	if address.Is6() {
		return netip.PrefixFrom(address, 64).Masked().String()
	}
	return address.String()
}
