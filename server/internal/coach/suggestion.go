package coach

import (
	"slices"

	"ovalo.app/server/internal/coach/knowledge"
)

const maxFollowUpQuestionCount = 3

// listStarterQuestions returns the suggestions for when no answer is related to the message.
func listStarterQuestions(topic Topic) []string {
	switch topic {
	case TopicHair:
		return []string{"Which haircut suits my face shape?", "How often should I wash my hair?", "Which styling product should I use?"}
	case TopicSkincare:
		return []string{"What is a simple skincare routine?", "How do I clear up acne?", "What is my skin type?"}
	case TopicJawline:
		return []string{"How can I get a more defined jawline?", "Does mewing work?", "How do I fix my posture?"}
	default:
		return []string{"What should I work on first?", "Which haircut suits my face shape?", "What is a simple skincare routine?"}
	}
}

// listRelatedAnswers returns the answers that the user has not been given yet: first the hits within
// current's subject, then the rest of that subject, then the other hits. current may be nil.
func listRelatedAnswers(current *knowledge.Answer, hits []knowledge.Hit, conversation conversation) []*knowledge.Answer {
	var siblings, others []*knowledge.Answer
	for _, hit := range hits {
		if current != nil && hit.Answer.Subject == current.Subject {
			siblings = append(siblings, hit.Answer)
		} else {
			others = append(others, hit.Answer)
		}
	}
	if current != nil {
		siblings = append(siblings, current.Subject.Answers...)
	}
	var related []*knowledge.Answer
	for _, answer := range slices.Concat(siblings, others) {
		if answer != current && !answer.Subject.IsConversational && !slices.Contains(related, answer) &&
			!conversation.hasCoachText(getOpening(answer.Text)) {
			related = append(related, answer)
		}
	}
	return related
}

// suggestQuestions returns the questions of the first answers, or the starters when there are none.
func suggestQuestions(answers []*knowledge.Answer, topic Topic) []string {
	if len(answers) == 0 {
		return listStarterQuestions(topic)
	}
	questions := make([]string, min(len(answers), maxFollowUpQuestionCount))
	for index := range questions {
		questions[index] = answers[index].Question
	}
	return questions
}
