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

const (
	usualPixelCount   = 1024 * 1024
	largestPixelCount = 2048 * 2048
)

// submitBlockingTasks submits tasks that end with the test, and waits until each runs or is queued.
func submitBlockingTasks(t *testing.T, pool *workerpool.Pool, taskCount int, pixelCount int64) {
	for range taskCount {
		go func() { _ = pool.Run(t.Context(), pixelCount, func() error { <-t.Context().Done(); return nil }) }()
	}
	synctest.Wait()
}

func TestPoolQueuesTasksBeyondWorkerCount(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		pool := workerpool.New(2, 3, time.Minute)

		submitBlockingTasks(t, pool, 5, usualPixelCount)

		assert.Equal(t, 2, pool.CountRunning())
		assert.Equal(t, 3, pool.CountWaiting())
	})
}

func TestPoolLimitsRunningTasksByPixelCount(t *testing.T) {
	testCases := map[string]struct {
		workerCount          int
		pixelCount           int64
		expectedRunningCount int
	}{
		"largest photos": {4, largestPixelCount, 2},
		"usual photos":   {32, usualPixelCount, 32},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			synctest.Test(t, func(t *testing.T) {
				pool := workerpool.New(testCase.workerCount, 0, time.Minute)

				submitBlockingTasks(t, pool, testCase.workerCount, testCase.pixelCount)

				assert.Equal(t, testCase.expectedRunningCount, pool.CountRunning())
			})
		})
	}
}

func TestPoolRejectsTaskWhenQueueIsFull(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		pool := workerpool.New(2, 3, time.Minute)
		submitBlockingTasks(t, pool, 5, usualPixelCount)
		startTime := time.Now()

		err := pool.Run(t.Context(), usualPixelCount, func() error { return nil })

		require.ErrorIs(t, err, workerpool.ErrOverloaded)
		assert.Zero(t, time.Since(startTime))
	})
}

func TestPoolRejectsTaskAtQueueTimeout(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		pool := workerpool.New(1, 1, time.Minute)
		submitBlockingTasks(t, pool, 1, usualPixelCount)
		startTime := time.Now()

		err := pool.Run(t.Context(), usualPixelCount, func() error { return nil })

		require.ErrorIs(t, err, workerpool.ErrOverloaded)
		assert.Equal(t, time.Minute, time.Since(startTime))
	})
}

func TestCancelledTaskLeavesQueueWithoutRunning(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		pool := workerpool.New(1, 1, time.Minute)
		submitBlockingTasks(t, pool, 1, usualPixelCount)
		ctx, cancel := context.WithCancel(t.Context())
		time.AfterFunc(time.Second, cancel)

		err := pool.Run(ctx, usualPixelCount, func() error { return assert.AnError })

		require.ErrorIs(t, err, context.Canceled)
		assert.Zero(t, pool.CountWaiting())
	})
}

func TestPanicReleasesWorker(t *testing.T) {
	pool := workerpool.New(1, 0, time.Minute)

	require.Panics(t, func() { _ = pool.Run(t.Context(), usualPixelCount, func() error { panic("task failed") }) })

	assert.NoError(t, pool.Run(t.Context(), usualPixelCount, func() error { return nil }))
}

func TestCloseWaitsForRunningTask(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		pool := workerpool.New(2, 0, time.Minute)
		startTime := time.Now()
		go func() {
			_ = pool.Run(t.Context(), usualPixelCount, func() error { time.Sleep(time.Second); return nil })
		}()
		synctest.Wait()

		pool.Close()

		assert.Equal(t, time.Second, time.Since(startTime))
	})
}
