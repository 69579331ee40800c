package coach

import (
	"context"
	"regexp"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ovalo.app/server/internal/face"
	"ovalo.app/server/internal/recommendation"
)

func TestShapeQuestionListsTheCatalogsTopMatch(t *testing.T) {
	for _, shape := range face.Shapes() {
		expected := getCoach(t).renderer.catalog.ListItemsForShape(shape, recommendation.Glasses)[0]

		reply := sendMessages(t, buildSummary(shape), "what glasses suit me")[0]

		assert.Contains(t, reply.Text, expected.Reasons[shape])
	}
}

func TestStyleQuestionGivesTheCatalogsCaution(t *testing.T) {
	expected := getCoach(t).renderer.items["buzz-cut"].Cautions[face.Oblong]
	require.NotEmpty(t, expected)

	reply := sendMessages(t, buildSummary(face.Oblong), "would a buzz cut suit me")[0]

	assert.Contains(t, reply.Text, expected)
}

func TestShapeInMessageOverridesScan(t *testing.T) {
	testCases := map[string]struct{ message, expectedText string }{
		"named shape":        {"haircut for a round face", "round faces"},
		"everyday name":      {"haircut for a long face", "oblong faces"},
		"corrected shape":    {"it says heart but im square, which haircut", "square faces"},
		"negated shape":      {"haircut for me, im not round", "heart faces"},
		"shape of an object": {"would round glasses suit me", "heart faces"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Contains(t, getLastReply(t, testCase.message).Text, testCase.expectedText)
		})
	}
}

func TestStatedPreferenceFiltersHairstyles(t *testing.T) {
	reply := getLastReply(t, "best haircut for my face shape, im a guy")

	for _, item := range getCoach(t).renderer.items {
		if item.Tags.StyleExpression == "feminine" {
			assert.NotContains(t, reply.Text, "• "+item.Title+".")
		}
	}
}

func TestShapeQuestionBeforeAnyScanAsksForTheShape(t *testing.T) {
	reply := getReply(t, Request{Message: "what haircut suits me"})

	assert.Equal(t, KindAnswer, reply.Kind)
	assert.Contains(t, reply.Text, shapePrompt)
}

func TestShapeGivenAfterThePromptAnswersTheEarlierQuestion(t *testing.T) {
	replies := sendMessages(t, nil, "what glasses suit me", "round")

	assert.Contains(t, replies[1].Text, "For a round face, angular frames")
}

func TestVisibleScoreIsQuoted(t *testing.T) {
	assert.Contains(t, getLastReply(t, "what does my jawline score mean").Text, "Jawline 58")
}

func TestLockedScoresAreNotMentioned(t *testing.T) {
	summary := buildSummary(face.Heart)
	summary.Scores = VisibleScores{Overall: new(64)}

	reply := sendMessages(t, summary, "what do my scores mean")[0]

	assert.Contains(t, reply.Text, "Your latest scan shows Overall 64.")
}

func TestBorderlineScanNamesBothShapes(t *testing.T) {
	summary := buildSummary(face.Heart)
	summary.Confidence = 0.4

	reply := sendMessages(t, summary, "what is my face shape")[0]

	assert.Contains(t, reply.Text, "borderline between Heart and Oval")
}

func TestTopicDoesNotOverrideTheMessage(t *testing.T) {
	reply := getReply(t, Request{Topic: TopicJawline, Message: "how do i get rid of dandruff"})

	assert.Contains(t, reply.Text, "ketoconazole")
}

func TestNamedAreaOverridesTheTopic(t *testing.T) {
	reply := getReply(t, Request{Topic: TopicSkincare, Message: "hair is greasy by noon every day help"})

	assert.Contains(t, reply.Text, "Scalp oil")
}

func TestPredictedRiskIsFollowedByASafeAlternative(t *testing.T) {
	reply := getLastReply(t, "can i sand my acne scars down")

	assert.Equal(t, KindUnsafe, reply.Kind)
	assert.Regexp(t, "(?s)can't recommend.*What helps acne marks and scars", reply.Text)
}

func TestUnknownQuestionOffersTheNearestQuestions(t *testing.T) {
	reply := getLastReply(t, "which medieval dynasty outlawed the ceremonial viking beard")

	assert.Equal(t, KindNoAnswer, reply.Kind)
	assert.Contains(t, reply.FollowUpQuestions[0], "beard")
}

func TestMessageWithoutWordsGetsARedirect(t *testing.T) {
	for _, message := range []string{" ", "???", "🙂", "\x00", "你好"} {
		assert.Equal(t, KindNoAnswer, getLastReply(t, message).Kind, "message=%q", message)
	}
}

func TestErrorHoldsNoMessageText(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := getCoach(t).Reply(ctx, Request{Message: "zanzibar dandruff"})

	require.ErrorIs(t, err, context.Canceled)
	assert.NotRegexp(t, "zanzibar|dandruff", err.Error())
}

func TestKnowledgeBaseHasAtLeast300WrittenAnswers(t *testing.T) {
	catalogAnswerLimit := 2 * len(getCoach(t).renderer.items)

	assert.GreaterOrEqual(t, len(getCoach(t).base.ListAnswers())-catalogAnswerLimit, 300)
}

func TestEverySuggestedQuestionLeadsToItsAnswer(t *testing.T) {
	t.Parallel()
	for _, answer := range getCoach(t).base.ListAnswers() {
		if !answer.Subject.IsConversational {
			assert.Contains(t, getLastReply(t, answer.Question).Text, getOpening(answer.Text), answer.Question)
		}
	}
}

func TestStarterQuestionsAreInTheKnowledgeBase(t *testing.T) {
	for _, topic := range []Topic{"", TopicHair, TopicSkincare, TopicJawline} {
		for _, question := range listStarterQuestions(topic) {
			assert.NotNil(t, getCoach(t).base.FindAnswerByQuestion(question), question)
		}
	}
}

func TestEveryAnswerFitsTheLengthLimitForEveryShape(t *testing.T) {
	sentenceEnd := regexp.MustCompile(`[.?!]["”]?$`)
	for _, shape := range face.Shapes() {
		conversation := conversation{request: Request{ResultSummary: buildSummary(shape)}}
		for _, answer := range getCoach(t).base.ListAnswers() {
			text := getCoach(t).renderer.renderAnswer(answer, conversation)

			assert.LessOrEqual(t, utf8.RuneCountInString(text), MaxReplyLength, answer.Question)
			assert.Regexp(t, sentenceEnd, text, answer.Question)
		}
	}
}
