package httpapi

import (
	"context"
	"fmt"
	"net/netip"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/sethvargo/go-limiter"
	"github.com/sethvargo/go-limiter/memorystore"
	"github.com/sethvargo/go-limiter/noopstore"
)

// ipv6PrefixBits groups the addresses of one subscriber, who can use any address in a /64.
const ipv6PrefixBits = 64

// ipLimitError reports that the client's address has reached the per-minute limit.
type ipLimitError struct {
	retryAfter time.Duration
}

func (e *ipLimitError) Error() string {
	return "per-minute limit reached for this IP address"
}

// ipLimiter counts requests per client address and minute, in this process.
type ipLimiter struct {
	store limiter.Store
}

func newIPLimiter(requestsPerMinute uint64) (*ipLimiter, error) {
	store, err := newIPStore(requestsPerMinute)
	if err != nil {
		return nil, fmt.Errorf("create per-IP limiter (requestsPerMinute=%d): %w", requestsPerMinute, err)
	}
	return &ipLimiter{store: store}, nil
}

func newIPStore(requestsPerMinute uint64) (limiter.Store, error) {
	if requestsPerMinute == 0 {
		return noopstore.New()
	}
	return memorystore.New(&memorystore.Config{
		Tokens:   requestsPerMinute,
		Interval: time.Minute,
		// The defaults keep an idle address for 12 hours.
		SweepInterval: time.Minute,
		SweepMinTTL:   2 * time.Minute,
	})
}

// countRequest returns *ipLimitError when the client is over the limit.
func (l *ipLimiter) countRequest(c *gin.Context) error {
	_, _, resetUnixNano, isAllowed, err := l.store.Take(c.Request.Context(), getAddressKey(c.ClientIP()))
	if err != nil {
		return fmt.Errorf("count request per IP: %w", err)
	}
	if !isAllowed {
		return &ipLimitError{retryAfter: time.Until(time.Unix(0, int64(resetUnixNano)))}
	}
	return nil
}

func (l *ipLimiter) close() error {
	return l.store.Close(context.Background())
}

func getAddressKey(clientIP string) string {
	address, err := netip.ParseAddr(clientIP)
	if err != nil {
		return clientIP
	}
	if address = address.Unmap(); address.Is4() {
		return address.String()
	}
	return netip.PrefixFrom(address, ipv6PrefixBits).Masked().String()
}
