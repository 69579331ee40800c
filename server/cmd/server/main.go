// Command server serves the Ovalo API. docs/deployment.md describes its configuration.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"runtime/debug"
	"syscall"
	"time"

	"golang.org/x/sync/errgroup"

	"ovalo.app/server/internal/analysis"
	"ovalo.app/server/internal/coach"
	"ovalo.app/server/internal/coach/chatcompletions"
	"ovalo.app/server/internal/config"
	"ovalo.app/server/internal/facemodel"
	"ovalo.app/server/internal/httpapi"
	"ovalo.app/server/internal/metrics"
	"ovalo.app/server/internal/postgres"
	"ovalo.app/server/internal/quota"
	"ovalo.app/server/internal/recommendation"
	"ovalo.app/server/internal/upload"
	"ovalo.app/server/internal/workerpool"
)

const (
	// A scan allocates megabytes on a small live heap, so the default of 100 collects too often.
	gcPercent = 400
	// The soft heap limit covers full upload and pixel budgets. With the code and ONNX Runtime, which
	// are outside the heap, the process stays below 500 MB on up to eight workers.
	baseMemoryLimitBytes      = 224 << 20
	perWorkerMemoryLimitBytes = 8 << 20

	// scanQueueTimeout lets the app receive an answer before its 20 s timeout.
	scanQueueTimeout       = 15 * time.Second
	counterCleanupInterval = time.Hour
)

func main() {
	logLevel := new(slog.LevelVar)
	logger := slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: logLevel}))
	settings, err := config.Parse(os.Environ())
	if err != nil {
		logger.Error("invalid configuration", "error", err)
		os.Exit(1)
	}
	logLevel.Set(settings.LogLevel)
	configureGarbageCollector(settings.ScanWorkerCount)

	ctx, stop := signal.NotifyContext(context.Background(), syscall.SIGINT, syscall.SIGTERM)
	// Restoring the default handlers lets a second signal end the process at once.
	context.AfterFunc(ctx, stop)
	if err := run(ctx, settings, logger); err != nil {
		logger.Error("server failed", "error", err)
		os.Exit(1)
	}
	logger.Info("server stopped")
}

// configureGarbageCollector sets defaults, which GOGC and GOMEMLIMIT override.
func configureGarbageCollector(workerCount int) {
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(gcPercent)
	}
	if os.Getenv("GOMEMLIMIT") == "" {
		debug.SetMemoryLimit(baseMemoryLimitBytes + int64(workerCount)*perWorkerMemoryLimitBytes)
	}
}

// run wires the dependencies and serves until ctx is done.
func run(ctx context.Context, settings config.Config, logger *slog.Logger) error {
	database, err := postgres.Open(settings.DatabaseURL, settings.DatabaseConnectionCount)
	if err != nil {
		return fmt.Errorf("DATABASE_URL: %w", err)
	}
	defer database.Close()
	if err := prepareDatabase(ctx, database, settings.DatabaseTimeout); err != nil {
		return err
	}
	quotaLimiter := quota.NewLimiter(database, settings.DatabaseTimeout, time.Now)

	models, err := facemodel.Load(settings.ONNXRuntimeLibraryPath)
	if err != nil {
		return fmt.Errorf("load face models (ONNXRUNTIME_LIBRARY_PATH=%s): %w", settings.ONNXRuntimeLibraryPath, err)
	}
	defer models.Close()
	scanPool := workerpool.New(settings.ScanWorkerCount, settings.ScanQueueCapacity, scanQueueTimeout)
	defer scanPool.Close()
	serverMetrics := metrics.New(scanPool)
	analyzer, err := analysis.NewAnalyzer(models, func(stage analysis.Stage, duration time.Duration) {
		serverMetrics.ObserveScanStage(string(stage), duration)
	})
	if err != nil {
		return fmt.Errorf("create analyzer: %w", err)
	}

	catalog, err := recommendation.LoadCatalog()
	if err != nil {
		return fmt.Errorf("load style catalog: %w", err)
	}
	styleCoach, err := newCoach(catalog, settings)
	if err != nil {
		return fmt.Errorf("create coach: %w", err)
	}
	defer styleCoach.Close()

	router, err := httpapi.NewRouter(httpapi.Dependencies{
		Analyzer:     analyzer,
		Catalog:      catalog,
		Coach:        styleCoach,
		Database:     database,
		Quota:        quotaLimiter,
		ScanPool:     scanPool,
		UploadBudget: upload.NewBudget(upload.DefaultLimits()),
		Metrics:      serverMetrics,
		Logger:       logger,
	}, httpapi.Options{
		IPRequestsPerMinute: settings.IPRequestsPerMinute,
		TrustedProxies:      settings.TrustedProxies,
		CORSAllowedOrigins:  settings.CORSAllowedOrigins,
		HealthTimeout:       settings.DatabaseTimeout,
		BodyTimeout:         bodyTimeout,
		BodyIdleTimeout:     bodyIdleTimeout,
	})
	if err != nil {
		return fmt.Errorf("create router: %w", err)
	}
	defer router.Close()

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return serveHTTP(ctx, "api", settings.HTTPAddress, router, logger) })
	if settings.MetricsAddress != "" {
		handler := newOperationsHandler(serverMetrics)
		group.Go(func() error { return serveHTTP(ctx, "metrics", settings.MetricsAddress, handler, logger) })
	}
	group.Go(func() error {
		quotaLimiter.RunCleanup(ctx, counterCleanupInterval, logger)
		return nil
	})
	return group.Wait()
}

func prepareDatabase(ctx context.Context, database *postgres.Database, timeout time.Duration) error {
	pingCtx, cancel := context.WithTimeout(ctx, timeout)
	defer cancel()
	if err := database.Ping(pingCtx); err != nil {
		return fmt.Errorf("PostgreSQL is unreachable at DATABASE_URL: %w", err)
	}
	return database.Migrate(ctx)
}

func newCoach(catalog *recommendation.Catalog, settings config.Config) (*coach.Coach, error) {
	if settings.CoachModelURL == "" {
		return coach.New(catalog, nil)
	}
	phraser, err := chatcompletions.NewClient(settings.CoachModelURL, settings.CoachModelName, settings.CoachModelTimeout)
	if err != nil {
		return nil, fmt.Errorf("COACH_MODEL_URL: %w", err)
	}
	return coach.New(catalog, phraser)
}
