// Package upload bounds the memory that concurrent uploads hold.
package upload

import (
	"context"
	"errors"
	"io"
	"time"

	"golang.org/x/sync/semaphore"
)

// ErrBudgetExhausted reports that other uploads hold all the memory that this one needs.
var ErrBudgetExhausted = errors.New("upload memory budget is exhausted")

// Limits are the sizes of a Budget.
type Limits struct {
	// SmallUploadBytes is how much of each upload is charged to SharedBytes, as it arrives. A stalled
	// upload thus holds only what it has sent.
	SmallUploadBytes int64
	SharedBytes      int64
	// LargeUploadCount is how many uploads can be past SmallUploadBytes at once. Others pause there
	// for up to LargeUploadWait, so large uploads delay only each other.
	LargeUploadCount int64
	LargeUploadWait  time.Duration
}

// DefaultLimits returns limits that hold at most 96 MiB of 2 MiB uploads. The app's photos (1024 px,
// quality 0.7) are small uploads.
func DefaultLimits() Limits {
	return Limits{
		SmallUploadBytes: 320 << 10,
		SharedBytes:      64 << 20,
		LargeUploadCount: 16,
		LargeUploadWait:  10 * time.Second,
	}
}

// Budget is the memory that all uploads share. It is safe for concurrent use.
type Budget struct {
	limits       Limits
	sharedBytes  *semaphore.Weighted
	largeUploads *semaphore.Weighted
}

// NewBudget returns an unused Budget.
func NewBudget(limits Limits) *Budget {
	return &Budget{
		limits:       limits,
		sharedBytes:  semaphore.NewWeighted(limits.SharedBytes),
		largeUploads: semaphore.NewWeighted(limits.LargeUploadCount),
	}
}

// Reader charges the bytes of one upload to a Budget.
type Reader struct {
	ctx          context.Context
	budget       *Budget
	source       io.Reader
	chargedBytes int64
	isLarge      bool
	err          error
}

// NewReader wraps source, whose length the caller must limit. Close the Reader when the bytes that
// it returned are no longer referenced.
func (b *Budget) NewReader(ctx context.Context, source io.Reader) *Reader {
	return &Reader{ctx: ctx, budget: b, source: source}
}

// Read returns ErrBudgetExhausted, the error of the context, or the result of the source.
func (r *Reader) Read(buffer []byte) (int, error) {
	if r.err != nil {
		return 0, r.err
	}
	byteCount, err := r.source.Read(buffer)
	if r.err = r.chargeBytes(int64(byteCount)); r.err != nil {
		return 0, r.err
	}
	return byteCount, err
}

// Close returns the upload's memory to the Budget.
func (r *Reader) Close() error {
	r.budget.sharedBytes.Release(r.chargedBytes)
	if r.isLarge {
		r.budget.largeUploads.Release(1)
	}
	r.chargedBytes, r.isLarge, r.err = 0, false, io.ErrClosedPipe
	return nil
}

func (r *Reader) chargeBytes(byteCount int64) error {
	if r.isLarge {
		return nil
	}
	if r.chargedBytes+byteCount > r.budget.limits.SmallUploadBytes {
		return r.waitForLargeUpload()
	}
	if !r.budget.sharedBytes.TryAcquire(byteCount) {
		return ErrBudgetExhausted
	}
	r.chargedBytes += byteCount
	return nil
}

func (r *Reader) waitForLargeUpload() error {
	ctx, cancel := context.WithTimeoutCause(r.ctx, r.budget.limits.LargeUploadWait, ErrBudgetExhausted)
	defer cancel()
	if r.budget.largeUploads.Acquire(ctx, 1) != nil {
		return context.Cause(ctx)
	}
	r.isLarge = true
	return nil
}
