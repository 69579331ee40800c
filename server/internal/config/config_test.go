package config_test

import (
	"runtime"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ovalo.app/server/internal/config"
)

func parseWith(variables ...string) (config.Config, error) {
	required := []string{"DATABASE_URL=postgres:///ovalo", "ONNXRUNTIME_LIBRARY_PATH=libonnxruntime.so"}
	return config.Parse(append(required, variables...))
}

func TestDefaultsExposeAndTrustNothing(t *testing.T) {
	actual, err := parseWith()

	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1:8080", actual.HTTPAddress)
	assert.Positive(t, actual.IPRequestsPerMinute)
	assert.Empty(t, actual.MetricsAddress)
	assert.Empty(t, actual.TrustedProxies)
	assert.Empty(t, actual.CORSAllowedOrigins)
	assert.Empty(t, actual.CoachModelURL)
}

func TestWorkerCountDefaultsToUsableCores(t *testing.T) {
	actual, err := parseWith()

	require.NoError(t, err)
	assert.Equal(t, runtime.GOMAXPROCS(0), actual.ScanWorkerCount)
}

func TestListsAllowSpacesAfterCommas(t *testing.T) {
	actual, err := parseWith("TRUSTED_PROXIES=10.0.0.0/8, ::1")

	require.NoError(t, err)
	assert.Equal(t, []string{"10.0.0.0/8", "::1"}, actual.TrustedProxies)
}

func TestErrorNamesInvalidVariable(t *testing.T) {
	assignments := []string{
		"DATABASE_URL=",
		"ONNXRUNTIME_LIBRARY_PATH=",
		"DATABASE_CONNECTION_COUNT=0",
		"DATABASE_TIMEOUT=3",
		"HTTP_ADDRESS=8080",
		"METRICS_ADDRESS=localhost",
		"IP_REQUESTS_PER_MINUTE=-1",
		"TRUSTED_PROXIES=proxy.internal",
		"CORS_ALLOWED_ORIGINS=*",
		"CORS_ALLOWED_ORIGINS=https://example.com/",
		"SCAN_WORKER_COUNT=0",
		"SCAN_QUEUE_CAPACITY=-1",
		"COACH_MODEL_URL=http://127.0.0.1:11434/v1",
		"COACH_MODEL_TIMEOUT=30s",
		"LOG_LEVEL=verbose",
	}
	for _, assignment := range assignments {
		t.Run(assignment, func(t *testing.T) {
			name, _, _ := strings.Cut(assignment, "=")

			_, err := parseWith(assignment)

			assert.ErrorContains(t, err, name)
		})
	}
}
