// Package quota enforces the daily fair-use limits of each install.
package quota

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
)

// Resource is a counted operation.
type Resource struct {
	Name       string
	DailyLimit int
}

// The counted operations. Each Name is stored in the database.
var (
	Scan       = Resource{Name: "scan", DailyLimit: 20}
	CoachReply = Resource{Name: "coach_reply", DailyLimit: 50}
)

// ErrStoreUnavailable wraps every Store failure.
var ErrStoreUnavailable = errors.New("usage store is unavailable")

// ExceededError reports that an install has reached the daily limit of Resource.
type ExceededError struct {
	Resource   Resource
	RetryAfter time.Duration
}

func (e *ExceededError) Error() string {
	return fmt.Sprintf("daily limit reached: resource=%s, limit=%d", e.Resource.Name, e.Resource.DailyLimit)
}

// Client is the install that makes a request.
type Client struct {
	InstallID uuid.UUID
	UTCOffset time.Duration
}

// Day is a client's calendar day.
type Day struct {
	// Date is the local date, as midnight UTC.
	Date time.Time
	// EndsAt is the local midnight that ends Date.
	EndsAt time.Time
}

// Usage is one use of a resource.
type Usage struct {
	InstallIDHash []byte
	Resource      Resource
	Day           Day
	Time          time.Time
}

// Store keeps one counter per install and resource. A counter restarts only when the Day on which
// it started has ended and the usage has a later Date. A change of UTC offset in either direction
// therefore restarts nothing early.
type Store interface {
	// FindExhaustedDay returns the counter's Day if the counter would refuse usage.
	FindExhaustedDay(ctx context.Context, usage Usage) (day Day, isExhausted bool, err error)
	// RecordUsage atomically counts usage, unless the counter is at its limit.
	RecordUsage(ctx context.Context, usage Usage) (isRecorded bool, err error)
	// DeleteCounters deletes the counters whose Day ended before cutoff.
	DeleteCounters(ctx context.Context, cutoff time.Time) (deletedCount int64, err error)
}

// Limiter applies the daily limits. It is safe for concurrent use, across replicas too.
type Limiter struct {
	store   Store
	timeout time.Duration
	now     func() time.Time
}

// NewLimiter returns a Limiter that waits at most timeout for each store call of a request.
func NewLimiter(store Store, timeout time.Duration, now func() time.Time) *Limiter {
	return &Limiter{store: store, timeout: timeout, now: now}
}

// RunCounted runs operation unless client is at the limit, and counts it once it has succeeded.
// Counting last means that no failure, cancellation or crash needs a refund. The caller must discard
// the operation's result on any error: *ExceededError, ErrStoreUnavailable, the error of ctx or the
// error of operation.
func (l *Limiter) RunCounted(ctx context.Context, client Client, resource Resource, operation func() error) error {
	if err := l.checkLimit(ctx, client, resource); err != nil {
		return err
	}
	if err := operation(); err != nil {
		return err
	}
	if err := ctx.Err(); err != nil {
		return err
	}

	storeCtx, cancel := context.WithTimeout(ctx, l.timeout)
	defer cancel()
	usage := l.newUsage(client, resource)
	isRecorded, err := l.store.RecordUsage(storeCtx, usage)
	if err != nil {
		return wrapStoreError(ctx, err)
	}
	if !isRecorded {
		// Concurrent requests used the remainder after checkLimit.
		return &ExceededError{Resource: resource, RetryAfter: usage.Day.EndsAt.Sub(usage.Time)}
	}
	return nil
}

func (l *Limiter) checkLimit(ctx context.Context, client Client, resource Resource) error {
	storeCtx, cancel := context.WithTimeout(ctx, l.timeout)
	defer cancel()
	usage := l.newUsage(client, resource)
	day, isExhausted, err := l.store.FindExhaustedDay(storeCtx, usage)
	if err != nil {
		return wrapStoreError(ctx, err)
	}
	if !isExhausted {
		return nil
	}
	endInCurrentOffset := calculateEndOfDate(day.Date, client.UTCOffset)
	retryAfter := max(day.EndsAt.Sub(usage.Time), endInCurrentOffset.Sub(usage.Time))
	return &ExceededError{Resource: resource, RetryAfter: retryAfter}
}

func (l *Limiter) newUsage(client Client, resource Resource) Usage {
	now := l.now()
	date := now.UTC().Add(client.UTCOffset).Truncate(24 * time.Hour)
	// An install ID has 122 random bits, so its hash needs no salt.
	hash := sha256.Sum256(client.InstallID[:])
	return Usage{
		InstallIDHash: hash[:],
		Resource:      resource,
		Day:           Day{Date: date, EndsAt: calculateEndOfDate(date, client.UTCOffset)},
		Time:          now,
	}
}

func calculateEndOfDate(date time.Time, utcOffset time.Duration) time.Time {
	return date.AddDate(0, 0, 1).Add(-utcOffset)
}

// wrapStoreError distinguishes a cancelled request from a failed store.
func wrapStoreError(ctx context.Context, err error) error {
	if ctx.Err() != nil {
		return ctx.Err()
	}
	return fmt.Errorf("%w: %w", ErrStoreUnavailable, err)
}
