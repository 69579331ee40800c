package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ovalo.app/server/internal/httpapi"
)

// startLimitedServer allows each address one request per minute.
func startLimitedServer(t *testing.T, trustedProxies ...string) *testServer {
	return startServer(t, func(settings *serverSettings) {
		settings.IPRequestsPerMinute, settings.TrustedProxies = 1, trustedProxies
	})
}

func TestIPLimitStopsClientThatRotatesInstallIDs(t *testing.T) {
	t.Parallel()
	server := startLimitedServer(t)
	requireOK(t, server.postMessage(t, uuid.NewString(), question))

	requireRateLimit(t, server.postMessage(t, uuid.NewString(), question), httpapi.RateLimitKindIP)
	requireRateLimit(t, server.postPhoto(t, portraitPhoto), httpapi.RateLimitKindIP)
}

func TestIPLimitExemptsDistressAndHealth(t *testing.T) {
	t.Parallel()
	server := startLimitedServer(t)
	requireOK(t, server.postMessage(t, uuid.NewString(), question))

	requireReplyKind(t, server.postMessage(t, uuid.NewString(), distressMessage), httpapi.ReplyKindDistress)
	requireOK(t, server.getHealth(t))
}

func TestIPLimitIdentifiesClient(t *testing.T) {
	t.Parallel()
	const forwardedFor, limited, allowed = "X-Forwarded-For", http.StatusTooManyRequests, http.StatusOK
	loopback := []string{"127.0.0.1"}
	testCases := map[string]struct {
		trustedProxies          []string
		header                  string
		firstValue, secondValue string
		expectedStatus          int
	}{
		"no trusted proxy":      {nil, forwardedFor, "192.0.2.1", "192.0.2.2", limited},
		"another trusted proxy": {[]string{"10.0.0.0/8"}, forwardedFor, "192.0.2.1", "192.0.2.2", limited},
		"different IPv4":        {loopback, forwardedFor, "192.0.2.1", "192.0.2.2", allowed},
		"forged first hop":      {loopback, forwardedFor, "192.0.2.1, 192.0.2.9", "192.0.2.2, 192.0.2.9", limited},
		"X-Real-IP":             {loopback, "X-Real-IP", "192.0.2.1", "192.0.2.2", limited},
		"same IPv6 /64":         {loopback, forwardedFor, "2001:db8::1", "2001:db8::ffff:2", limited},
		"different IPv6 /64":    {loopback, forwardedFor, "2001:db8:0:1::1", "2001:db8:0:2::1", allowed},
		"same mapped IPv4":      {loopback, forwardedFor, "192.0.2.1", "::ffff:192.0.2.1", limited},
		"different mapped IPv4": {loopback, forwardedFor, "::ffff:192.0.2.1", "::ffff:192.0.2.2", allowed},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := startLimitedServer(t, testCase.trustedProxies...)
			postWithHeader := func(value string) response {
				installID := uuid.NewString()
				request := server.newCoachRequest(installID, newCoachBody(installID, question))
				request.Header.Set(testCase.header, value)
				return server.sendRequest(t, request)
			}

			requireOK(t, postWithHeader(testCase.firstValue))

			assert.Equal(t, testCase.expectedStatus, postWithHeader(testCase.secondValue).status)
		})
	}
}
