package quota_test

import (
	"context"
	"encoding/hex"
	"errors"
	"log/slog"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ovalo.app/server/internal/postgres/postgrestest"
	"ovalo.app/server/internal/quota"
)

const (
	losAngelesOffset = -8 * time.Hour
	newYorkOffset    = -5 * time.Hour
	sydneyOffset     = 11 * time.Hour
)

var resource = quota.Resource{Name: quota.Scan.Name, DailyLimit: 2}

type fixture struct {
	t           *testing.T
	databaseURL string
	limiter     *quota.Limiter
	installID   uuid.UUID
	now         time.Time
}

func newFixture(t *testing.T, now string) *fixture {
	t.Parallel()
	f := &fixture{t: t, databaseURL: postgrestest.CreateDatabase(t), installID: uuid.New()}
	f.setTime(now)
	database := postgrestest.OpenMigrated(t, f.databaseURL)
	f.limiter = quota.NewLimiter(database, time.Minute, func() time.Time { return f.now })
	return f
}

func (f *fixture) setTime(now string) {
	var err error
	f.now, err = time.Parse(time.RFC3339, now)
	require.NoError(f.t, err)
}

func (f *fixture) runCounted(ctx context.Context, utcOffset time.Duration, operation func() error) error {
	return f.limiter.RunCounted(ctx, quota.Client{InstallID: f.installID, UTCOffset: utcOffset}, resource, operation)
}

// exhaustQuota returns how many operations were admitted, and the wait that the refusal reported.
func (f *fixture) exhaustQuota(utcOffset time.Duration) (admittedCount int, retryAfter time.Duration) {
	for ; admittedCount <= resource.DailyLimit; admittedCount++ {
		err := f.runCounted(f.t.Context(), utcOffset, func() error { return nil })
		if exceeded, ok := errors.AsType[*quota.ExceededError](err); ok {
			return admittedCount, exceeded.RetryAfter
		}
		require.NoError(f.t, err)
	}
	return admittedCount, 0
}

func (f *fixture) countAdmitted(utcOffset time.Duration) int {
	admittedCount, _ := f.exhaustQuota(utcOffset)
	return admittedCount
}

func TestLimitResetsAtLocalMidnight(t *testing.T) {
	f := newFixture(t, "2027-03-01T09:00:00-05:00")
	require.Equal(t, 2, f.countAdmitted(newYorkOffset))

	f.setTime("2027-03-01T23:59:59-05:00")
	assert.Equal(t, 0, f.countAdmitted(newYorkOffset))
	f.setTime("2027-03-02T00:00:00-05:00")
	assert.Equal(t, 2, f.countAdmitted(newYorkOffset))
}

func TestRetryAfterIsTimeUntilLocalMidnight(t *testing.T) {
	f := newFixture(t, "2027-03-01T21:30:00+11:00")

	_, retryAfter := f.exhaustQuota(sydneyOffset)

	assert.Equal(t, 150*time.Minute, retryAfter)
}

func TestChangingOffsetGrantsNothing(t *testing.T) {
	f := newFixture(t, "2027-03-01T11:00:00Z")
	admittedCount := 0

	for offset := -12 * time.Hour; offset <= 14*time.Hour; offset += time.Hour {
		admittedCount += f.countAdmitted(offset)
	}

	assert.Equal(t, 2, admittedCount)
}

func TestFollowingMidnightAroundTheWorldGrantsOneQuotaPerDate(t *testing.T) {
	f := newFixture(t, "2027-03-01T12:00:00Z")
	admittedCount := 0

	// Each hour the client claims that it is 23:30 on 1 March, so its day is about to end.
	for offset := 11*time.Hour + 30*time.Minute; offset >= -12*time.Hour; offset -= time.Hour {
		admittedCount += f.countAdmitted(offset)
		f.now = f.now.Add(time.Hour)
	}

	assert.Equal(t, 2, admittedCount)
}

func TestFlyingWestExtendsTheDay(t *testing.T) {
	f := newFixture(t, "2027-03-01T09:00:00-05:00")
	f.exhaustQuota(newYorkOffset)

	f.setTime("2027-03-01T22:00:00-08:00")
	admittedCount, retryAfter := f.exhaustQuota(losAngelesOffset)

	assert.Equal(t, 0, admittedCount)
	assert.Equal(t, 2*time.Hour, retryAfter)
}

func TestFlyingEastResetsAtTheOriginsMidnight(t *testing.T) {
	f := newFixture(t, "2027-03-01T09:00:00-08:00")
	f.exhaustQuota(losAngelesOffset)

	f.setTime("2027-03-02T01:00:00-05:00")
	_, retryAfter := f.exhaustQuota(newYorkOffset)
	require.Equal(t, 2*time.Hour, retryAfter)

	f.now = f.now.Add(retryAfter)
	assert.Equal(t, 2, f.countAdmitted(newYorkOffset))
}

func TestFailedOperationIsNotCounted(t *testing.T) {
	f := newFixture(t, "2027-03-01T12:00:00Z")

	err := f.runCounted(t.Context(), 0, func() error { return assert.AnError })

	require.ErrorIs(t, err, assert.AnError)
	assert.Equal(t, 2, f.countAdmitted(0))
}

func TestCancelledOperationIsNotCounted(t *testing.T) {
	f := newFixture(t, "2027-03-01T12:00:00Z")
	ctx, cancel := context.WithCancel(t.Context())

	err := f.runCounted(ctx, 0, func() error { cancel(); return nil })

	require.ErrorIs(t, err, context.Canceled)
	assert.Equal(t, 2, f.countAdmitted(0))
}

func TestOperationDoesNotRunAtTheLimit(t *testing.T) {
	f := newFixture(t, "2027-03-01T12:00:00Z")
	f.exhaustQuota(0)

	err := f.runCounted(t.Context(), 0, func() error { return assert.AnError })

	assert.ErrorAs(t, err, new(*quota.ExceededError))
}

func TestOperationIsRefusedWhenConcurrentOnesUseTheRemainder(t *testing.T) {
	f := newFixture(t, "2027-03-01T12:00:00Z")

	err := f.runCounted(t.Context(), 0, func() error { f.exhaustQuota(0); return nil })

	assert.ErrorAs(t, err, new(*quota.ExceededError))
}

func TestDatabaseHoldsNoInstallID(t *testing.T) {
	f := newFixture(t, "2027-03-01T12:00:00Z")

	f.exhaustQuota(0)

	rows := postgrestest.DumpUsages(t, f.databaseURL)
	require.Len(t, rows, 1)
	assert.NotContains(t, rows[0], f.installID.String())
	assert.NotContains(t, rows[0], hex.EncodeToString(f.installID[:]))
}

func TestCleanupDeletesOnlyExpiredCounters(t *testing.T) {
	f := newFixture(t, "2027-03-01T12:00:00Z")
	f.exhaustQuota(0)
	f.setTime("2027-03-04T12:00:00Z")
	f.installID = uuid.New()
	f.exhaustQuota(0)

	go f.limiter.RunCleanup(t.Context(), time.Hour, slog.New(slog.DiscardHandler))

	require.Eventually(t, func() bool {
		return len(postgrestest.DumpUsages(t, f.databaseURL)) == 1
	}, 30*time.Second, 20*time.Millisecond)
	assert.Equal(t, 0, f.countAdmitted(0))
}
