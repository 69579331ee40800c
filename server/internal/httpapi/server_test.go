package httpapi_test

import (
	"context"
	"log"
	"log/slog"
	"net/http/httptest"
	"os"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ovalo.app/server/internal/analysis"
	"ovalo.app/server/internal/coach"
	"ovalo.app/server/internal/facemodel"
	"ovalo.app/server/internal/httpapi"
	"ovalo.app/server/internal/metrics"
	"ovalo.app/server/internal/postgres/postgrestest"
	"ovalo.app/server/internal/quota"
	"ovalo.app/server/internal/recommendation"
	"ovalo.app/server/internal/upload"
	"ovalo.app/server/internal/workerpool"
)

// generousTimeout is reached only by a failing test.
const generousTimeout = time.Minute

// The read-only services are slow to load, so all tests share them.
var (
	sharedAnalyzer *analysis.Analyzer
	sharedCatalog  *recommendation.Catalog
	sharedCoach    *coach.Coach
)

func TestMain(m *testing.M) {
	models := mustLoad(facemodel.Load(os.Getenv("ONNXRUNTIME_LIBRARY_PATH")))
	sharedAnalyzer = mustLoad(analysis.NewAnalyzer(models))
	sharedCatalog = mustLoad(recommendation.LoadCatalog())
	sharedCoach = mustLoad(coach.New(sharedCatalog, nil))
	m.Run()
}

func mustLoad[T any](value T, err error) T {
	if err != nil {
		log.Fatal(err)
	}
	return value
}

// serverSettings is what a test can replace before its server starts.
type serverSettings struct {
	httpapi.Dependencies
	httpapi.Options
	databaseURL     string
	databaseTimeout time.Duration
	now             func() time.Time
}

// testServer is the real router on a loopback port, with its own database.
type testServer struct {
	*httptest.Server
	serverSettings
	logs *logBuffer
}

func startServer(t testing.TB, overrides ...func(*serverSettings)) *testServer {
	t.Helper()
	logs := &logBuffer{}
	settings := serverSettings{
		Dependencies: httpapi.Dependencies{
			Analyzer:     sharedAnalyzer,
			Catalog:      sharedCatalog,
			Coach:        sharedCoach,
			ScanPool:     workerpool.New(2, 256, generousTimeout),
			UploadBudget: upload.NewBudget(upload.DefaultLimits()),
			Logger:       slog.New(slog.NewJSONHandler(logs, &slog.HandlerOptions{Level: slog.LevelDebug})),
		},
		Options:         httpapi.Options{BodyTimeout: generousTimeout, BodyIdleTimeout: generousTimeout},
		databaseTimeout: generousTimeout,
		now:             func() time.Time { return time.Date(2027, time.March, 1, 12, 0, 0, 0, time.UTC) },
	}
	for _, override := range overrides {
		override(&settings)
	}
	if settings.databaseURL == "" {
		settings.databaseURL = postgrestest.CreateDatabase(t)
	}
	database := postgrestest.OpenMigrated(t, settings.databaseURL)
	settings.Database, settings.HealthTimeout = database, settings.databaseTimeout
	settings.Quota = quota.NewLimiter(database, settings.databaseTimeout, settings.now)
	settings.Metrics = metrics.New(settings.ScanPool)

	router, err := httpapi.NewRouter(settings.Dependencies, settings.Options)
	require.NoError(t, err)
	server := httptest.NewServer(router)
	t.Cleanup(func() {
		server.Close()
		require.NoError(t, router.Close())
	})
	return &testServer{Server: server, serverSettings: settings, logs: logs}
}

// waitForLog waits for a log line, which the server writes after the response.
func (s *testServer) waitForLog(t *testing.T, expectedText string) {
	t.Helper()
	waitUntil(t, func() bool { return strings.Contains(s.logs.String(), expectedText) })
}

func waitUntil(t *testing.T, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, generousTimeout, 5*time.Millisecond)
}

type logBuffer struct {
	mutex sync.Mutex
	text  strings.Builder
}

func (b *logBuffer) Write(line []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.Write(line)
}

func (b *logBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.String()
}

// interceptedAnalyzer calls intercept before each real analysis, to pause it or make it fail.
type interceptedAnalyzer struct {
	*analysis.Analyzer
	intercept func(ctx context.Context) error
}

func (a interceptedAnalyzer) Analyze(ctx context.Context, photo []byte) (analysis.Result, error) {
	if err := a.intercept(ctx); err != nil {
		return analysis.Result{}, err
	}
	return a.Analyzer.Analyze(ctx, photo)
}

func interceptAnalysis(intercept func(ctx context.Context) error) func(*serverSettings) {
	return func(settings *serverSettings) { settings.Analyzer = interceptedAnalyzer{sharedAnalyzer, intercept} }
}
