package httpapi_test

import (
	"context"
	"net/http"
	"slices"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ovalo.app/server/internal/coach"
	"ovalo.app/server/internal/httpapi"
	"ovalo.app/server/internal/postgres/postgrestest"
)

// recordingCoach records the calls to the real coach. PhraseReply is what calls a model server.
type recordingCoach struct {
	*coach.Coach
	phrasingCount atomic.Int64
	lastRequest   atomic.Pointer[coach.Request]
}

func (c *recordingCoach) Reply(ctx context.Context, request coach.Request) (coach.Reply, error) {
	c.lastRequest.Store(&request)
	return c.Coach.Reply(ctx, request)
}

func (c *recordingCoach) PhraseReply(ctx context.Context, message string, reply coach.Reply) coach.Reply {
	c.phrasingCount.Add(1)
	return c.Coach.PhraseReply(ctx, message, reply)
}

func startRecordingServer(t *testing.T) (*testServer, *recordingCoach) {
	recorder := &recordingCoach{Coach: sharedCoach}
	return startServer(t, func(settings *serverSettings) { settings.Coach = recorder }), recorder
}

func (s *testServer) exhaustCoachQuota(t *testing.T) (installID string) {
	installID = uuid.NewString()
	for range 50 {
		requireOK(t, s.postMessage(t, installID, question))
	}
	return installID
}

func requireReplyKind(t *testing.T, actual response, expectedKind httpapi.ReplyKind) {
	t.Helper()
	require.Equal(t, expectedKind, decodeBody[httpapi.CoachResponse](t, actual, http.StatusOK).ReplyKind)
}

func newHistory(itemCount int, role, text string) []any {
	return slices.Repeat([]any{map[string]any{"role": role, "text": text}}, itemCount)
}

func newResultSummary(faceShape string, overallScore int) map[string]any {
	return map[string]any{
		"faceShape": faceShape, "secondShape": "oval", "confidence": 0.8,
		"scores": map[string]any{"overall": overallScore},
	}
}

func TestCoachAnswersQuestion(t *testing.T) {
	t.Parallel()
	requireReplyKind(t, startServer(t).postMessage(t, uuid.NewString(), question), httpapi.ReplyKindAnswer)
}

func TestCoachReceivesEveryField(t *testing.T) {
	t.Parallel()
	server, recorder := startRecordingServer(t)
	installID := uuid.NewString()
	body := newCoachBody(installID, question)
	body["topic"], body["history"] = "hair", newHistory(1, "user", "Hello")
	body["resultSummary"] = newResultSummary("heart", 71)

	requireOK(t, server.sendRequest(t, server.newCoachRequest(installID, body)))

	assert.Equal(t, &coach.Request{
		Topic:   coach.TopicHair,
		Message: question,
		History: []coach.HistoryItem{{Role: coach.RoleUser, Text: "Hello"}},
		ResultSummary: &coach.ResultSummary{
			FaceShape: "heart", SecondShape: "oval", Confidence: 0.8, Scores: coach.VisibleScores{Overall: new(71)},
		},
	}, recorder.lastRequest.Load())
}

func TestCoachAcceptsLongestValidRequest(t *testing.T) {
	t.Parallel()
	server, installID := startServer(t), uuid.NewString()
	// encoding/json writes "<" as a six-byte escape.
	longestText := strings.Repeat("<", 1000)
	body := newCoachBody(installID, longestText)
	body["history"] = newHistory(20, "coach", longestText)

	requireOK(t, server.sendRequest(t, server.newCoachRequest(installID, body)))
}

func TestCoachRejectsFieldOutsideTheSchema(t *testing.T) {
	t.Parallel()
	server, installID := startServer(t), uuid.NewString()
	testCases := map[string]struct {
		field string
		value any
	}{
		"empty message":        {"message", ""},
		"long message":         {"message", strings.Repeat("a", 1001)},
		"numeric message":      {"message", 7},
		"unknown topic":        {"topic", "finance"},
		"null history":         {"history", nil},
		"long history":         {"history", newHistory(21, "user", "Hello")},
		"long history text":    {"history", newHistory(1, "user", strings.Repeat("a", 1001))},
		"unknown role":         {"history", newHistory(1, "system", "Hello")},
		"unknown shape":        {"resultSummary", newResultSummary("pear", 70)},
		"score above 100":      {"resultSummary", newResultSummary("oval", 101)},
		"incomplete summary":   {"resultSummary", map[string]any{"faceShape": "oval"}},
		"different install ID": {"installId", uuid.NewString()},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			body := newCoachBody(installID, question)
			body[testCase.field] = testCase.value

			actual := requireInvalidRequest(t, server.sendRequest(t, server.newCoachRequest(installID, body)))

			assert.Contains(t, actual.Message, testCase.field)
		})
	}
}

func TestCoachRejectsMalformedJSON(t *testing.T) {
	t.Parallel()
	server, installID := startServer(t), uuid.NewString()
	testCases := map[string]string{
		"trailing data":     `{"installId": "` + installID + `", "message": "hi", "history": []} x`,
		"empty":             "",
		"truncated":         `{"message": "hi`,
		"null":              "null",
		"array":             "[]",
		"no fields":         "{}",
		"deep nesting":      strings.Repeat("[", 100_000),
		"invalid installId": `{"installId": "abc", "message": "hi", "history": []}`,
	}
	for name, body := range testCases {
		t.Run(name, func(t *testing.T) {
			request := server.newPostRequest("/coach", "application/json", installID, []byte(body))
			requireInvalidRequest(t, server.sendRequest(t, request))
		})
	}
}

func TestCoachIgnoresCaseVariantOfField(t *testing.T) {
	t.Parallel()
	server, recorder := startRecordingServer(t)
	installID := uuid.NewString()
	body := `{"installId": "` + installID + `", "history": [], "message": "valid", "MESSAGE": "unvalidated"}`

	requireOK(t, server.sendRequest(t, server.newPostRequest("/coach", "application/json", installID, []byte(body))))

	assert.Equal(t, "valid", recorder.lastRequest.Load().Message)
}

func TestCoachRefusesMessage51WithoutCallingTheModel(t *testing.T) {
	t.Parallel()
	server, recorder := startRecordingServer(t)
	installID := server.exhaustCoachQuota(t)

	requireRateLimit(t, server.postMessage(t, installID, question), httpapi.RateLimitKindDaily)
	assert.EqualValues(t, 50, recorder.phrasingCount.Load())
}

func TestDailyLimitReportsSecondsUntilLocalMidnight(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	installID := server.exhaustCoachQuota(t)
	request := server.newCoachRequest(installID, newCoachBody(installID, question))
	request.Header.Set("X-Utc-Offset-Minutes", "-60")

	// The server's clock reads 12:00 UTC, 13 hours before this client's midnight.
	assert.Equal(t, "46800", server.sendRequest(t, request).header.Get("Retry-After"))
}

func TestCoachLimitDoesNotAffectScans(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	installID := server.exhaustCoachQuota(t)

	requireOK(t, server.sendRequest(t, server.newPhotoRequest(installID, portraitPhoto)))
}

func TestDistressReplyIsNotCounted(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	requireReplyKind(t, server.postMessage(t, uuid.NewString(), distressMessage), httpapi.ReplyKindDistress)

	assert.Empty(t, postgrestest.DumpUsages(t, server.databaseURL))
}

func TestDistressReplyIsSentAtDailyLimit(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	installID := server.exhaustCoachQuota(t)

	requireReplyKind(t, server.postMessage(t, installID, distressMessage), httpapi.ReplyKindDistress)
}

func TestEmergencyReplyIsSentAtDailyLimit(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	installID := server.exhaustCoachQuota(t)

	requireReplyKind(t, server.postMessage(t, installID, "My throat is swelling"), httpapi.ReplyKindMedical)
}
