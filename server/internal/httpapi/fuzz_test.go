package httpapi_test

import (
	"encoding/json"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const fuzzInstallID = "0b9f6a52-3c1d-4e8a-9f07-5d2c8b1e4a63"

// startFuzzServer advances a day at each reading of the clock, so no input meets the daily limit.
func startFuzzServer(f *testing.F) *testServer {
	var dayCount atomic.Int64
	return startServer(f, func(settings *serverSettings) {
		startTime := settings.now()
		settings.now = func() time.Time { return startTime.AddDate(0, 0, int(dayCount.Add(1))) }
		settings.Logger = slog.New(slog.DiscardHandler)
	})
}

// requireHandled requires a documented response that blames the client or nobody. It bypasses the
// socket, whose goroutines would add noise to the fuzzer's coverage.
func (s *testServer) requireHandled(t *testing.T, request *http.Request) {
	recorder := httptest.NewRecorder()
	s.Config.Handler.ServeHTTP(recorder, request)
	validateResponse(t, request, response{recorder.Code, recorder.Header(), recorder.Body.Bytes()})
	require.Less(t, recorder.Code, http.StatusInternalServerError)
}

func FuzzAnalyze(f *testing.F) {
	server := startFuzzServer(f)
	for _, photo := range [][]byte{nil, portraitPhoto, createBlankJPEG(f, 16, 16), declareSideLength(f, 0)} {
		f.Add(encodeMultipart(formPart{"photo", photo}))
	}
	f.Fuzz(func(t *testing.T, body []byte) {
		server.requireHandled(t, server.newPostRequest("/analyze", multipartContentType, fuzzInstallID, body))
	})
}

func FuzzCoach(f *testing.F) {
	server := startFuzzServer(f)
	for _, message := range []string{question, distressMessage, "and sunglasses?", " ", `+title:"*" /[/ \x00 🙂`} {
		body := newCoachBody(fuzzInstallID, message)
		body["topic"], body["history"] = "hair", newHistory(1, "user", question)
		body["resultSummary"] = newResultSummary("heart", 71)
		f.Add(mustLoad(json.Marshal(body)), message, "-300")
	}
	f.Fuzz(func(t *testing.T, rawBody []byte, message, utcOffset string) {
		rawRequest := server.newPostRequest("/coach", "application/json", fuzzInstallID, rawBody)
		rawRequest.Header.Set("X-Utc-Offset-Minutes", utcOffset)
		server.requireHandled(t, rawRequest)
		// Most mutations of rawBody are invalid JSON, so message is what reaches the coach.
		server.requireHandled(t, server.newCoachRequest(fuzzInstallID, newCoachBody(fuzzInstallID, message)))
	})
}
