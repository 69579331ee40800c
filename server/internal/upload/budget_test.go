package upload_test

import (
	"bytes"
	"io"
	"testing"
	"testing/iotest"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ovalo.app/server/internal/upload"
)

const (
	smallByteCount = 10
	largeByteCount = 100
)

func newBudget() *upload.Budget {
	return upload.NewBudget(upload.Limits{
		SmallUploadBytes: smallByteCount,
		SharedBytes:      3 * smallByteCount,
		LargeUploadCount: 1,
		LargeUploadWait:  time.Minute,
	})
}

// readUpload reads byteCount bytes and leaves them charged until the result is closed.
func readUpload(t *testing.T, budget *upload.Budget, byteCount int) (io.Closer, error) {
	reader := budget.NewReader(t.Context(), iotest.OneByteReader(bytes.NewReader(make([]byte, byteCount))))
	_, err := io.ReadAll(reader)
	return reader, err
}

func holdUpload(t *testing.T, budget *upload.Budget, byteCount int) io.Closer {
	reader, err := readUpload(t, budget, byteCount)
	require.NoError(t, err)
	return reader
}

func TestUploadIsRefusedWhenSharedBytesAreHeld(t *testing.T) {
	budget := newBudget()
	for range 3 {
		holdUpload(t, budget, smallByteCount)
	}

	_, err := readUpload(t, budget, 1)

	assert.ErrorIs(t, err, upload.ErrBudgetExhausted)
}

func TestCloseReturnsMemory(t *testing.T) {
	budget := newBudget()

	for range 10 {
		assert.NoError(t, holdUpload(t, budget, largeByteCount).Close())
	}
}

func TestLargeUploadDoesNotDelaySmallUpload(t *testing.T) {
	budget := newBudget()
	holdUpload(t, budget, largeByteCount)

	_, err := readUpload(t, budget, smallByteCount)

	assert.NoError(t, err)
}

func TestLargeUploadWaitsForAnotherToFinish(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		budget := newBudget()
		first := holdUpload(t, budget, largeByteCount)
		startTime := time.Now()
		time.AfterFunc(time.Second, func() { first.Close() })

		holdUpload(t, budget, largeByteCount)

		assert.Equal(t, time.Second, time.Since(startTime))
	})
}

func TestLargeUploadIsRefusedAfterWaitLimit(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		budget := newBudget()
		holdUpload(t, budget, largeByteCount)

		_, err := readUpload(t, budget, largeByteCount)

		assert.ErrorIs(t, err, upload.ErrBudgetExhausted)
	})
}
