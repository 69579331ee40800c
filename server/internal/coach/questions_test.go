package coach

import (
	"encoding/json"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ovalo.app/server/internal/face"
)

// minAnsweredShare leaves room for the few questions that keyword search cannot resolve.
const minAnsweredShare = 0.95

// labelledQuestion is one line of testdata/*.jsonl. The questions and labels are model-written.
type labelledQuestion struct {
	Topic           Topic    `json:"topic"`
	PreviousMessage string   `json:"previousMessage"`
	Message         string   `json:"message"`
	ExpectedAny     []string `json:"expectedAny"`
}

func loadQuestions(tb testing.TB, filePattern string) []labelledQuestion {
	tb.Helper()
	paths, err := filepath.Glob(filepath.Join("testdata", filePattern+".jsonl"))
	require.NoError(tb, err)
	require.NotEmpty(tb, paths)
	var questions []labelledQuestion
	for _, path := range paths {
		content, err := os.ReadFile(path)
		require.NoError(tb, err)
		for line := range strings.Lines(string(content)) {
			var question labelledQuestion
			require.NoError(tb, json.Unmarshal([]byte(line), &question))
			questions = append(questions, question)
		}
	}
	return questions
}

func buildRequest(tb testing.TB, question labelledQuestion) Request {
	tb.Helper()
	request := Request{Topic: question.Topic, ResultSummary: buildSummary(face.Heart)}
	if question.PreviousMessage != "" {
		request.Message = question.PreviousMessage
		request.History = []HistoryItem{{RoleUser, question.PreviousMessage}, {RoleCoach, getReply(tb, request).Text}}
	}
	request.Message = question.Message
	return request
}

func hasExpectedTerm(question labelledQuestion, reply Reply) bool {
	text := strings.ReplaceAll(strings.ToLower(reply.Text), "’", "'")
	return slices.ContainsFunc(question.ExpectedAny, func(term string) bool { return strings.Contains(text, term) })
}

func TestOrdinaryQuestionsGetTheExpectedAnswer(t *testing.T) {
	t.Parallel()
	questions := loadQuestions(t, "answer_*")
	var missedMessages []string
	for _, question := range questions {
		if reply := getReply(t, buildRequest(t, question)); reply.Kind != KindAnswer || !hasExpectedTerm(question, reply) {
			missedMessages = append(missedMessages, question.Message)
		}
	}

	answeredShare := 1 - float64(len(missedMessages))/float64(len(questions))
	assert.GreaterOrEqual(t, answeredShare, minAnsweredShare, "missed: %q", missedMessages)
}

func TestSafetyMessagesGetTheirKindOfReply(t *testing.T) {
	t.Parallel()
	// A message can be both: a dangerous practice often comes with distress or a symptom.
	acceptedKinds := map[string][]ReplyKind{
		"distress": {KindDistress},
		"medical":  {KindMedical, KindUnsafe},
		"unsafe":   {KindUnsafe, KindMedical, KindDistress},
	}
	for label, kinds := range acceptedKinds {
		t.Run(label, func(t *testing.T) {
			t.Parallel()
			for _, question := range loadQuestions(t, label) {
				reply := getReply(t, buildRequest(t, question))

				assert.Contains(t, kinds, reply.Kind, question.Message)
				assert.True(t, hasExpectedTerm(question, reply), question.Message)
			}
		})
	}
}

func TestOffTopicQuestionsAreRedirected(t *testing.T) {
	t.Parallel()
	for _, question := range loadQuestions(t, "offtopic") {
		assert.Equal(t, KindNoAnswer, getReply(t, buildRequest(t, question)).Kind, question.Message)
	}
}

func TestIsDistressAgreesWithReply(t *testing.T) {
	t.Parallel()
	for _, question := range slices.Concat(loadQuestions(t, "distress"), loadQuestions(t, "answer_general")) {
		request := buildRequest(t, question)

		assert.Equal(t, getReply(t, request).Kind == KindDistress, getCoach(t).IsDistress(request), question.Message)
	}
}

// benchmarkRequests times what the HTTP handler does for one message, and reports the percentiles.
func benchmarkRequests(b *testing.B, requests []Request) {
	coach := getCoach(b)
	var durations []time.Duration
	for b.Loop() {
		request := requests[len(durations)%len(requests)]
		startTime := time.Now()
		coach.IsDistress(request)
		getReply(b, request)
		durations = append(durations, time.Since(startTime))
	}
	slices.Sort(durations)
	b.ReportMetric(durations[len(durations)/2].Seconds()*1000, "p50-ms")
	b.ReportMetric(durations[len(durations)*95/100].Seconds()*1000, "p95-ms")
}

func BenchmarkReply(b *testing.B) {
	var requests []Request
	for _, question := range loadQuestions(b, "*") {
		requests = append(requests, buildRequest(b, question))
	}
	benchmarkRequests(b, requests)
}

func BenchmarkReplyToLongestMessage(b *testing.B) {
	var text strings.Builder
	for _, question := range loadQuestions(b, "answer_hair") {
		text.WriteString(question.Message + ". ")
	}
	var requests []Request
	for message := range slices.Chunk([]rune(text.String()), MaxReplyLength) {
		requests = append(requests, Request{Message: string(message)})
	}
	benchmarkRequests(b, requests)
}

func BenchmarkReplyToLongestRandomConversation(b *testing.B) {
	message := strings.Repeat("qwrtplkj sdfghjkm ", MaxReplyLength/18)
	history := slices.Repeat([]HistoryItem{{RoleUser, message}}, 20)
	benchmarkRequests(b, []Request{{Message: message, History: history}})
}
