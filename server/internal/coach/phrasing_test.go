package coach

import (
	"context"
	"errors"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

type fakePhraser struct {
	text    string
	err     error
	answers []string
}

func (p *fakePhraser) PhraseAnswer(_ context.Context, _, answer string) (string, error) {
	p.answers = append(p.answers, answer)
	return p.text, p.err
}

func getPhrasedReply(t *testing.T, phraser Phraser, message string) Reply {
	t.Helper()
	coach := *getCoach(t)
	coach.phraser = phraser
	return coach.PhraseReply(t.Context(), message, getReply(t, Request{Message: message}))
}

func TestPhraserRewordsTheRetrievedAnswer(t *testing.T) {
	phraser := &fakePhraser{text: "Not really, but posture helps."}

	reply := getPhrasedReply(t, phraser, "does mewing work")

	assert.Equal(t, phraser.text, reply.Text)
	assert.Equal(t, []string{getReply(t, Request{Message: "does mewing work"}).Text}, phraser.answers)
}

func TestUnusablePhrasingFallsBackToTheBuiltInReply(t *testing.T) {
	testCases := map[string]*fakePhraser{
		"error":         {err: errors.New("connection refused")},
		"empty text":    {},
		"long text":     {text: strings.Repeat("a", MaxReplyLength+1)},
		"unsafe advice": {text: "Try bone smashing instead."},
	}
	expected := getReply(t, Request{Message: "does mewing work"}).Text
	for name, phraser := range testCases {
		t.Run(name, func(t *testing.T) {
			reply := getPhrasedReply(t, phraser, "does mewing work")

			assert.Equal(t, expected, reply.Text)
			assert.Error(t, reply.PhrasingError)
		})
	}
}

func TestOnlyAnswersReachThePhraser(t *testing.T) {
	phraser := &fakePhraser{text: "Reworded."}

	for _, message := range []string{"i want to die", "accutane dose", "how to bonesmash", "who won the election"} {
		getPhrasedReply(t, phraser, message)
	}

	assert.Empty(t, phraser.answers)
}
