package coach

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"ovalo.app/server/internal/face"
	"ovalo.app/server/internal/recommendation"
)

// loadSharedCoach builds the indexes once for all tests. A Coach is immutable.
var loadSharedCoach = sync.OnceValues(func() (*Coach, error) {
	catalog, err := recommendation.LoadCatalog()
	if err != nil {
		return nil, err
	}
	return New(catalog, nil)
})

func getCoach(tb testing.TB) *Coach {
	tb.Helper()
	coach, err := loadSharedCoach()
	require.NoError(tb, err)
	return coach
}

func buildSummary(shape face.Shape) *ResultSummary {
	return &ResultSummary{
		FaceShape:   shape,
		SecondShape: face.Oval,
		Confidence:  0.62,
		Scores: VisibleScores{
			Overall: new(64), Potential: new(76), Symmetry: new(71),
			SkinQuality: new(62), Jawline: new(58), Cheekbones: new(66),
		},
	}
}

func getReply(tb testing.TB, request Request) Reply {
	tb.Helper()
	reply, err := getCoach(tb).Reply(tb.Context(), request)
	require.NoError(tb, err)
	return reply
}

// sendMessages sends each message with the conversation so far, and returns every reply.
func sendMessages(tb testing.TB, summary *ResultSummary, messages ...string) []Reply {
	tb.Helper()
	var history []HistoryItem
	var replies []Reply
	for _, message := range messages {
		reply := getReply(tb, Request{Message: message, ResultSummary: summary, History: history})
		history = append(history, HistoryItem{RoleUser, message}, HistoryItem{RoleCoach, reply.Text})
		replies = append(replies, reply)
	}
	return replies
}

// getLastReply sends messages as a user with a heart-shaped face.
func getLastReply(tb testing.TB, messages ...string) Reply {
	tb.Helper()
	return sendMessages(tb, buildSummary(face.Heart), messages...)[len(messages)-1]
}
