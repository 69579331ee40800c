// Package workerpool bounds how many tasks run and how many wait.
package workerpool

import (
	"context"
	"errors"
)

// ErrQueueFull reports that every worker is busy and the queue is at its capacity.
var ErrQueueFull = errors.New("task queue is full")

// Pool runs tasks in arrival order. It is safe for concurrent use.
type Pool struct {
	// admitted has one element per running or waiting task, and running one per running task.
	admitted chan struct{}
	running  chan struct{}
}

// New returns a Pool that runs workerCount tasks at once and queues queueCapacity more.
func New(workerCount, queueCapacity int) *Pool {
	return &Pool{
		admitted: make(chan struct{}, workerCount+queueCapacity),
		running:  make(chan struct{}, workerCount),
	}
}

// Run calls task on the caller's goroutine, so that a panic reaches the caller's recovery. It
// returns ErrQueueFull at once, the error of ctx while waiting, or the error of task.
func (p *Pool) Run(ctx context.Context, task func() error) error {
	select {
	case p.admitted <- struct{}{}:
		defer func() { <-p.admitted }()
	default:
		return ErrQueueFull
	}
	select {
	case p.running <- struct{}{}:
		defer func() { <-p.running }()
	case <-ctx.Done():
		return ctx.Err()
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
