package httpapi_test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ovalo.app/server/internal/httpapi"
)

const previewOrigin = "http://localhost:8090"

func allowPreviewOrigin(settings *serverSettings) {
	settings.CORSAllowedOrigins = []string{previewOrigin}
}

func (s *testServer) sendPreflight(t *testing.T, origin string) response {
	request := s.newRequest(http.MethodOptions, "/analyze")
	request.Header.Set("Origin", origin)
	request.Header.Set("Access-Control-Request-Method", http.MethodPost)
	return s.sendUndocumentedRequest(t, request)
}

func TestHealthReportsModelVersion(t *testing.T) {
	t.Parallel()
	actual := decodeBody[httpapi.HealthResponse](t, startServer(t).getHealth(t), http.StatusOK)

	assert.Equal(t, sharedAnalyzer.ModelVersion(), actual.ModelVersion)
}

func TestUnknownRouteUsesErrorFormat(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	testCases := map[string]struct {
		method, path   string
		expectedStatus int
	}{
		"unknown path":   {http.MethodGet, "/metrics", http.StatusNotFound},
		"trailing slash": {http.MethodPost, "/analyze/", http.StatusNotFound},
		"wrong method":   {http.MethodGet, "/analyze", http.StatusMethodNotAllowed},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			actual := server.sendUndocumentedRequest(t, server.newRequest(testCase.method, testCase.path))
			requireError(t, actual, testCase.expectedStatus, httpapi.ErrorCodeINVALIDREQUEST)
		})
	}
}

func TestInvalidHeaderIsRejected(t *testing.T) {
	t.Parallel()
	server, installID := startServer(t), uuid.NewString()
	testCases := map[string]struct {
		header string
		values []string
	}{
		"missing install ID":   {"X-Install-Id", nil},
		"empty install ID":     {"X-Install-Id", []string{""}},
		"malformed install ID": {"X-Install-Id", []string{"'; DROP TABLE daily_usages; --"}},
		"repeated install ID":  {"X-Install-Id", []string{installID, installID}},
		"offset below range":   {"X-Utc-Offset-Minutes", []string{"-721"}},
		"offset above range":   {"X-Utc-Offset-Minutes", []string{"841"}},
		"offset overflow":      {"X-Utc-Offset-Minutes", []string{"99999999999999999999"}},
		"fractional offset":    {"X-Utc-Offset-Minutes", []string{"5.5"}},
		"textual offset":       {"X-Utc-Offset-Minutes", []string{"PST"}},
		"octal offset":         {"X-Utc-Offset-Minutes", []string{"01000"}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			for _, request := range []*http.Request{
				server.newPhotoRequest(installID, portraitPhoto),
				server.newCoachRequest(installID, newCoachBody(installID, question)),
			} {
				request.Header[testCase.header] = testCase.values
				assert.Contains(t, requireInvalidRequest(t, server.sendRequest(t, request)).Message, testCase.header)
			}
		})
	}
}

func TestCORSAllowsConfiguredOrigin(t *testing.T) {
	t.Parallel()
	actual := startServer(t, allowPreviewOrigin).sendPreflight(t, previewOrigin)

	assert.Equal(t, previewOrigin, actual.header.Get("Access-Control-Allow-Origin"))
	assert.Contains(t, actual.header.Get("Access-Control-Allow-Headers"), "X-Utc-Offset-Minutes")
}

func TestCORSRefusesOtherOrigin(t *testing.T) {
	t.Parallel()
	actual := startServer(t, allowPreviewOrigin).sendPreflight(t, "https://example.com")

	requireError(t, actual, http.StatusForbidden, httpapi.ErrorCodeINVALIDREQUEST)
}

func TestCORSIsOffByDefault(t *testing.T) {
	t.Parallel()
	assert.Empty(t, startServer(t).sendPreflight(t, previewOrigin).header.Get("Access-Control-Allow-Origin"))
}

func (s *testServer) scrapeMetrics() string {
	recorder := httptest.NewRecorder()
	s.Metrics.NewHandler().ServeHTTP(recorder, httptest.NewRequest(http.MethodGet, "/metrics", nil))
	return recorder.Body.String()
}

func TestMetricsCountOutcomesByCode(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	server.postPhoto(t, catPhoto)
	server.waitForLog(t, "NO_FACE")

	assert.Contains(t, server.scrapeMetrics(), `ovalo_requests_total{code="NO_FACE",route="/analyze"} 1`)
}

func TestLogsAndMetricsHoldNoInstallIDOrCoachText(t *testing.T) {
	t.Parallel()
	const privateText = "zyxwvut"
	server, installID := startServer(t), uuid.NewString()
	requests := []*http.Request{
		server.newPhotoRequest(installID, portraitPhoto),
		server.newPhotoRequest(installID+"0", portraitPhoto),
		server.newCoachRequest(installID, newCoachBody(installID, question+" "+privateText)),
		server.newCoachRequest(installID, newCoachBody(installID, distressMessage+" "+privateText)),
		server.newCoachRequest(installID, newCoachBody(installID, strings.Repeat(privateText, 200))),
		server.newPostRequest("/coach", "application/json", installID, []byte(privateText)),
		server.newRequest(http.MethodGet, "/"+installID+"?message="+privateText),
	}

	for _, request := range requests {
		server.sendUndocumentedRequest(t, request)
	}
	waitUntil(t, func() bool { return strings.Count(server.logs.String(), "request finished") == len(requests) })

	output := server.logs.String() + server.scrapeMetrics()
	assert.NotContains(t, output, installID)
	assert.NotContains(t, output, privateText)
}
