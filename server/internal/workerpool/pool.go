// Package workerpool bounds how many scans run, how many pixels they decode, and how many wait.
package workerpool

import (
	"context"
	"errors"
	"time"

	"golang.org/x/sync/semaphore"
)

const (
	// pixelsPerWorker is the size of the app's photos, which can therefore occupy every worker.
	pixelsPerWorker = 1024 * 1024
	// minPixelBudget is two of the largest photos. Decoding takes up to 24 bytes per pixel.
	minPixelBudget = 2 * 2048 * 2048
)

// ErrOverloaded reports that the queue is full, or that a task reached the queue timeout.
var ErrOverloaded = errors.New("scan pool is overloaded")

// Pool runs tasks in arrival order. It is safe for concurrent use.
type Pool struct {
	// admitted has one element per running or waiting task, and running one per running task.
	admitted     chan struct{}
	running      chan struct{}
	pixels       *semaphore.Weighted
	queueTimeout time.Duration
}

// New returns a Pool that runs up to workerCount tasks at once and queues queueCapacity more,
// each for up to queueTimeout.
func New(workerCount, queueCapacity int, queueTimeout time.Duration) *Pool {
	return &Pool{
		admitted:     make(chan struct{}, workerCount+queueCapacity),
		running:      make(chan struct{}, workerCount),
		pixels:       semaphore.NewWeighted(max(minPixelBudget, int64(workerCount)*pixelsPerWorker)),
		queueTimeout: queueTimeout,
	}
}

// Run calls task, which decodes pixelCount pixels, at most 2048×2048. It does so on the caller's
// goroutine, so that a panic reaches the caller's recovery. It returns ErrOverloaded, the error
// of ctx while waiting, or the error of task.
func (p *Pool) Run(ctx context.Context, pixelCount int64, task func() error) error {
	select {
	case p.admitted <- struct{}{}:
		defer func() { <-p.admitted }()
	default:
		return ErrOverloaded
	}
	ctx, cancel := context.WithTimeoutCause(ctx, p.queueTimeout, ErrOverloaded)
	defer cancel()
	if p.pixels.Acquire(ctx, pixelCount) != nil {
		return context.Cause(ctx)
	}
	defer p.pixels.Release(pixelCount)
	select {
	case p.running <- struct{}{}:
		defer func() { <-p.running }()
	case <-ctx.Done():
		return context.Cause(ctx)
	}
	return task()
}

// CountRunning returns the number of running tasks.
func (p *Pool) CountRunning() int {
	return len(p.running)
}

// CountWaiting returns the number of queued tasks.
func (p *Pool) CountWaiting() int {
	return max(0, len(p.admitted)-len(p.running))
}

// Close waits for the running tasks to finish. No task starts afterward.
func (p *Pool) Close() {
	for range cap(p.running) {
		p.running <- struct{}{}
	}
}
