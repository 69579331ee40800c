package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"net/http/pprof"
	"time"

	"ovalo.app/server/internal/metrics"
)

const (
	headerTimeout = 5 * time.Second
	// bodyTimeout equals the app's request timeout.
	bodyTimeout     = 20 * time.Second
	bodyIdleTimeout = 5 * time.Second
	// responseTimeout runs from the end of the request's headers, so it includes bodyTimeout.
	responseTimeout = 40 * time.Second
	// idleTimeout exceeds the 60 s for which common proxies reuse a connection.
	idleTimeout = 90 * time.Second
	// shutdownTimeout is below the 30 s after which common supervisors send SIGKILL.
	shutdownTimeout = 25 * time.Second
	maxHeaderBytes  = 16 << 10
)

// serveHTTP serves until ctx is done, then lets the requests in flight finish.
func serveHTTP(ctx context.Context, name, address string, handler http.Handler, logger *slog.Logger) error {
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return fmt.Errorf("listen (listener=%s): %w", name, err)
	}
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: headerTimeout,
		ReadTimeout:       bodyTimeout,
		WriteTimeout:      responseTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}
	logger.Info("listening", "listener", name, "address", listener.Addr().String())
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()

	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve (listener=%s): %w", name, err)
	case <-ctx.Done():
	}
	logger.Info("shutting down", "listener", name)
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		return errors.Join(fmt.Errorf("shut down (listener=%s): %w", name, err), server.Close())
	}
	return nil
}

// newOperationsHandler serves the metrics and the profiles, which must not be public.
func newOperationsHandler(serverMetrics *metrics.Metrics) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", serverMetrics.NewHandler())
	mux.HandleFunc("GET /debug/pprof/", pprof.Index)
	mux.HandleFunc("GET /debug/pprof/profile", pprof.Profile)
	return mux
}
