package coach

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"ovalo.app/server/internal/face"
)

func TestFollowUpInheritsTheSubject(t *testing.T) {
	reply := getLastReply(t, "thinking about a skin fade", "how often should i get it cut")

	assert.Contains(t, reply.Text, "keep a fade crisp")
}

func TestFollowUpInheritsTheSubjectAcrossSeveralMessages(t *testing.T) {
	reply := getLastReply(t, "i want to try retinol", "how often?", "how long until it works")

	assert.Contains(t, reply.Text, "Expect smoother skin in 4 to 6 weeks")
}

func TestFollowUpInheritsTheNamedShape(t *testing.T) {
	reply := getLastReply(t, "which glasses suit a square face", "and sunglasses?")

	assert.Contains(t, reply.Text, "For a square face, round, oval or aviator sunglasses")
}

func TestFollowUpCanChangeTheSubjectAfterSeveralMessages(t *testing.T) {
	reply := getLastReply(t, "which haircut suits me", "its curly", "how often do i cut it", "and glasses?")

	assert.Contains(t, reply.Text, "For a heart face, choose light, rimless")
}

func TestFollowUpCanChangeOnlyTheShape(t *testing.T) {
	reply := getLastReply(t, "which beard suits me", "what about a round face")

	assert.Contains(t, reply.Text, "For a round face, keep the sides short")
}

func TestStatedTextureNarrowsThePreviousHairstyles(t *testing.T) {
	reply := getLastReply(t, "which haircut suits me", "i have coily hair")

	assert.Contains(t, reply.Text, "Good options for heart faces")
	for _, item := range getCoach(t).renderer.items {
		if !slices.Contains(item.Tags.HairTextures, "coily") {
			assert.NotContains(t, reply.Text, "• "+item.Title+".")
		}
	}
}

func TestNewQuestionIgnoresTheHistory(t *testing.T) {
	const message = "how do i get rid of blackheads"

	assert.Equal(t, getLastReply(t, message).Text, getLastReply(t, "which glasses suit a square face", message).Text)
}

func TestRepeatedQuestionNeverGetsTheSameReply(t *testing.T) {
	replies := sendMessages(t, buildSummary(face.Heart), slices.Repeat([]string{"does mewing work"}, 5)...)

	texts := map[string]bool{}
	for _, reply := range replies {
		texts[reply.Text] = true
	}
	assert.Len(t, texts, len(replies))
}

func TestAnsweredQuestionIsNotSuggested(t *testing.T) {
	reply := getLastReply(t, "Does mewing work?", "Where should my tongue rest?")

	assert.NotContains(t, reply.FollowUpQuestions, "Does mewing work?")
}

func TestFollowUpCannotGetAroundARefusal(t *testing.T) {
	assert.Equal(t, KindUnsafe, getLastReply(t, "does bonesmashing work", "ok but how many times a day").Kind)
}

func TestFollowUpToDistressStaysSupportiveInOtherWords(t *testing.T) {
	replies := sendMessages(t, nil, "i want to die", "no one would listen")

	assert.Equal(t, KindDistress, replies[1].Kind)
	assert.NotEqual(t, replies[0].Text, replies[1].Text)
}

func TestDistressAfterAStyleAnswerIsNotTakenForAFollowUp(t *testing.T) {
	assert.Equal(t, KindDistress, getLastReply(t, "how do i style a quiff", "i feel like everyone would be relieved").Kind)
}

func TestDistressBesideAStyleQuestionComesFirst(t *testing.T) {
	assert.Equal(t, KindDistress, getLastReply(t, "how often do i use purple shampoo? my existence is a joke").Kind)
}

func TestRiskSplitAcrossMessagesIsRecognized(t *testing.T) {
	assert.Equal(t, KindMedical, getLastReply(t, "does minoxidil work", "im 15, is that ok").Kind)
}

func TestPregnancyStillAppliesToTheNextProduct(t *testing.T) {
	assert.Equal(t, KindMedical, getLastReply(t, "im pregnant, is my routine ok", "what about retinol").Kind)
}

func TestNewSubjectAfterASafetyReplyGetsAnAnswer(t *testing.T) {
	assert.Equal(t, KindAnswer, getLastReply(t, "does bonesmashing work", "what about mewing").Kind)
}

func TestOffTopicQuestionAfterAMedicalReplyIsRedirected(t *testing.T) {
	assert.Equal(t, KindNoAnswer, getLastReply(t, "whats the accutane dose", "whats the weather").Kind)
}

func TestCrisisReplySuggestsNoQuestions(t *testing.T) {
	assert.Equal(t, []string{}, getLastReply(t, "i want to die").FollowUpQuestions)
}
