package workerpool_test

import (
	"context"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ovalo.app/server/internal/workerpool"
)

// submitBlockingTasks submits tasks that end with the test, and waits until each runs or is queued.
func submitBlockingTasks(t *testing.T, pool *workerpool.Pool, taskCount int) {
	for range taskCount {
		go func() { _ = pool.Run(t.Context(), func() error { <-t.Context().Done(); return nil }) }()
	}
	synctest.Wait()
}

func TestPoolQueuesTasksBeyondWorkerCount(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		pool := workerpool.New(2, 3)

		submitBlockingTasks(t, pool, 5)

		assert.Equal(t, 2, pool.CountRunning())
		assert.Equal(t, 3, pool.CountWaiting())
	})
}

func TestPoolRejectsTaskWhenQueueIsFull(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		pool := workerpool.New(2, 3)
		submitBlockingTasks(t, pool, 5)

		assert.ErrorIs(t, pool.Run(t.Context(), func() error { return nil }), workerpool.ErrQueueFull)
	})
}

func TestCancelledTaskLeavesQueueWithoutRunning(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		pool := workerpool.New(1, 1)
		submitBlockingTasks(t, pool, 1)
		ctx, cancel := context.WithCancel(t.Context())
		time.AfterFunc(time.Second, cancel)

		err := pool.Run(ctx, func() error { return assert.AnError })

		require.ErrorIs(t, err, context.Canceled)
		assert.Zero(t, pool.CountWaiting())
	})
}

func TestPanicReleasesWorker(t *testing.T) {
	pool := workerpool.New(1, 0)

	require.Panics(t, func() { _ = pool.Run(t.Context(), func() error { panic("task failed") }) })

	assert.NoError(t, pool.Run(t.Context(), func() error { return nil }))
}

func TestCloseWaitsForRunningTask(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		pool := workerpool.New(2, 0)
		startTime := time.Now()
		go func() { _ = pool.Run(t.Context(), func() error { time.Sleep(time.Second); return nil }) }()
		synctest.Wait()

		pool.Close()

		assert.Equal(t, time.Second, time.Since(startTime))
	})
}
