package httpapi_test

import (
	"context"
	"errors"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ovalo.app/server/internal/httpapi"
	"ovalo.app/server/internal/postgres/postgrestest"
	"ovalo.app/server/internal/workerpool"
)

func startProxiedServer(t *testing.T, databaseTimeout time.Duration) (*testServer, *postgrestest.Proxy) {
	proxy := postgrestest.StartProxy(t, postgrestest.CreateDatabase(t))
	return startServer(t, func(settings *serverSettings) {
		settings.databaseURL, settings.databaseTimeout = proxy.URL, databaseTimeout
	}), proxy
}

// startBlockedServer has one worker and one queue slot, and its analyses end only when cancelled.
func startBlockedServer(t *testing.T) *testServer {
	return startServer(t,
		func(settings *serverSettings) { settings.ScanPool = workerpool.New(1, 1, generousTimeout) },
		interceptAnalysis(func(ctx context.Context) error { <-ctx.Done(); return nil }),
	)
}

// startScan sends a whole request, and waits until the pool holds it.
func (s *testServer) startScan(t *testing.T, request *http.Request) *rawUpload {
	countScans := func() int { return s.ScanPool.CountRunning() + s.ScanPool.CountWaiting() }
	previousCount := countScans()
	client := s.startRawUpload(t, request)
	client.sendBytes(t, client.unsent.Len())
	waitUntil(t, func() bool { return countScans() > previousCount })
	return client
}

func TestRequestsAreUnavailableDuringDatabaseOutage(t *testing.T) {
	t.Parallel()
	modes := map[string]postgrestest.ProxyMode{"stopped": postgrestest.Refusing, "unresponsive": postgrestest.Unresponsive}
	for name, mode := range modes {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server, proxy := startProxiedServer(t, shortTimeout)

			proxy.SetMode(mode)

			requireUnavailable(t, server.getHealth(t))
			requireUnavailable(t, server.postPhoto(t, portraitPhoto))
			requireUnavailable(t, server.postMessage(t, uuid.NewString(), question))
		})
	}
}

func TestServerRecoversWhenDatabaseReturns(t *testing.T) {
	t.Parallel()
	server, proxy := startProxiedServer(t, generousTimeout)
	proxy.SetMode(postgrestest.Refusing)
	requireUnavailable(t, server.postPhoto(t, portraitPhoto))

	proxy.SetMode(postgrestest.Forwarding)

	requireOK(t, server.postPhoto(t, portraitPhoto))
	requireOK(t, server.getHealth(t))
}

func TestScanIsWithheldWhenDatabaseStopsDuringAnalysis(t *testing.T) {
	t.Parallel()
	databaseURL := postgrestest.CreateDatabase(t)
	proxy := postgrestest.StartProxy(t, databaseURL)
	server := startServer(t,
		func(settings *serverSettings) { settings.databaseURL = proxy.URL },
		interceptAnalysis(func(context.Context) error { proxy.SetMode(postgrestest.Refusing); return nil }),
	)

	requireUnavailable(t, server.postPhoto(t, portraitPhoto))
	assert.Empty(t, postgrestest.DumpUsages(t, databaseURL))
}

func TestDistressReplyIsSentDuringDatabaseOutage(t *testing.T) {
	t.Parallel()
	server, proxy := startProxiedServer(t, generousTimeout)

	proxy.SetMode(postgrestest.Refusing)

	requireReplyKind(t, server.postMessage(t, uuid.NewString(), distressMessage), httpapi.ReplyKindDistress)
}

func TestScanIsUnavailableWhenQueueIsFull(t *testing.T) {
	t.Parallel()
	server := startBlockedServer(t)
	server.startScan(t, server.newPhotoRequest(uuid.NewString(), portraitPhoto))
	server.startScan(t, server.newPhotoRequest(uuid.NewString(), portraitPhoto))

	requireUnavailable(t, server.postPhoto(t, portraitPhoto))
	assert.Contains(t, server.scrapeMetrics(), "ovalo_scan_queue_depth 1")
}

func TestCancelledScanStopsAndUsesNoQuota(t *testing.T) {
	t.Parallel()
	for name, transferEncoding := range map[string][]string{"fixed length": nil, "chunked": {"chunked"}} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := startBlockedServer(t)
			request := server.newPhotoRequest(uuid.NewString(), portraitPhoto)
			request.TransferEncoding = transferEncoding
			client := server.startScan(t, request)

			require.NoError(t, client.connection.Close())

			server.waitForLog(t, `"code":"CANCELED"`)
			assert.Zero(t, server.ScanPool.CountRunning())
			assert.Empty(t, postgrestest.DumpUsages(t, server.databaseURL))
		})
	}
}

func TestServerSurvivesPanic(t *testing.T) {
	t.Parallel()
	var callCount atomic.Int64
	server := startServer(t, interceptAnalysis(func(context.Context) error {
		if callCount.Add(1) == 1 {
			panic("analysis failed")
		}
		return nil
	}))

	requireError(t, server.postPhoto(t, portraitPhoto), http.StatusInternalServerError, httpapi.ErrorCodeINTERNAL)
	requireOK(t, server.postPhoto(t, portraitPhoto))
}

func TestPanicLogHoldsStackButNoRequestData(t *testing.T) {
	t.Parallel()
	installID := uuid.NewString()
	server := startServer(t, interceptAnalysis(func(context.Context) error { panic(installID) }))

	server.sendRequest(t, server.newPhotoRequest(installID, portraitPhoto))

	server.waitForLog(t, "fault_test.go")
	assert.NotContains(t, server.logs.String(), installID)
}

func TestUnknownErrorGoesOnlyToTheLog(t *testing.T) {
	t.Parallel()
	server := startServer(t, interceptAnalysis(func(context.Context) error { return errors.New("tensor mismatch") }))

	body := requireError(t, server.postPhoto(t, portraitPhoto), http.StatusInternalServerError, httpapi.ErrorCodeINTERNAL)

	assert.NotContains(t, body.Message, "tensor mismatch")
	server.waitForLog(t, "tensor mismatch")
}
