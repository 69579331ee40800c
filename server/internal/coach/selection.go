package coach

import (
	"regexp"
	"slices"
	"strings"

	"ovalo.app/server/internal/coach/knowledge"
)

const (
	maxFollowUpQuestionCount = 3
	// minAlternativeScoreRatio is how close to a repeated answer another must score to replace it.
	minAlternativeScoreRatio = 0.75

	offTopicText = "That one is outside what I know. I can help with your face shape, hair, beard, " +
		"glasses, makeup, skincare, jawline and what your scores mean. What would you like to work on?"
	unknownText = "I don't have a good answer to that one, and I'd rather not guess. I know hair, beards, " +
		"glasses, makeup, skincare, jawline and face shape best. These are the closest questions I can answer."
	exhaustedText = "That's everything I have on this one. Give it a try, then tell me what happened, " +
		"or pick a related question below."
)

var (
	moreRequestPattern = regexp.MustCompile(`^((okay|yes|yeah|sure|please|and|but|so|hmm|cool) ?)*` +
		`(.*\b(tell me more|what else|anything else|something else|go on|more (tips|ideas|options|details?|info)|other (tips|ideas|options|suggestions)|elaborate|tried that|what next)\b.*|more|why|how)?$`)
	timeQuestionPattern = regexp.MustCompile(`\bhow (long|often|soon|fast|quickly|many times)\b|\bwhen\b|\bevery ?day\b|\bdaily\b`)
	timeAnswerPattern   = regexp.MustCompile(`\b(seconds|minutes|hours|days?|daily|nights?|nightly|weeks?|weekly|months?|years?)\b`)

	starterQuestions = map[Topic][]string{
		"":            {"Which haircut suits my face shape?", "What is a simple skincare routine?", "What should I work on first?"},
		TopicHair:     {"Which haircut suits my face shape?", "How often should I wash my hair?", "Which styling product should I use?"},
		TopicSkincare: {"What is a simple skincare routine?", "How do I clear up acne?", "What is my skin type?"},
		TopicJawline:  {"How can I get a more defined jawline?", "Does mewing work?", "How do I fix my posture?"},
	}
)

// isRelevant reports whether hit is good enough to give as the answer. A message that names a
// subject may ramble; one that names none has to be matched almost entirely.
func isRelevant(hit knowledge.Hit, conversation conversation) bool {
	switch {
	case hit.Answer.Subject.IsOffTopic:
		return hit.PhrasingCoverage >= 0.7
	case hit.Answer.Subject.IsConversational:
		return hit.Coverage >= 0.6 && hit.PhrasingCoverage >= 0.7
	case conversation.current.hasSubject:
		return hit.Coverage >= 0.45 || hit.Coverage+hit.PhrasingCoverage >= 0.85
	case len(conversation.antecedents) > 0:
		return hit.Coverage >= 0.4
	default:
		return hit.Coverage >= 0.6 && hit.PhrasingCoverage >= 0.7
	}
}

// hasCloseMatch reports whether an answer explains the message well enough to outweigh a weak
// safety cue in it.
func hasCloseMatch(hits []knowledge.Hit, conversation conversation) bool {
	if len(hits) == 0 || hits[0].Answer.Subject.IsConversational || !isRelevant(hits[0], conversation) {
		return false
	}
	return hits[0].Coverage >= 0.7 || (conversation.current.hasSubject && hits[0].Score >= 12)
}

func (c *Coach) selectReply(hits []knowledge.Hit, conversation conversation) Reply {
	if conversation.previousAnswer != nil && moreRequestPattern.MatchString(conversation.current.text) && !conversation.current.hasSubject {
		return c.buildContinuation(conversation.previousAnswer, hits, conversation)
	}
	index := slices.IndexFunc(hits, func(hit knowledge.Hit) bool { return isRelevant(hit, conversation) })
	if index < 0 || hits[index].Score < hits[0].Score*minAlternativeScoreRatio {
		return c.buildUnmatchedReply(hits, conversation)
	}
	best := hits[index]
	for _, hit := range hits[index:] {
		if hit.Score < best.Score*minAlternativeScoreRatio {
			break
		}
		text := c.renderer.renderAnswer(hit.Answer, conversation)
		if hit.Answer.Subject.IsConversational || !conversation.hasCoachText(text) {
			if isRelevant(hit, conversation) && hit.Coverage >= best.Coverage*minAlternativeScoreRatio {
				return buildAnswerReply(text, hit.Answer, hits, conversation)
			}
		}
	}
	if excerpt := c.findExcerpt(best.Answer, conversation); excerpt != "" {
		return buildAnswerReply(excerpt, best.Answer, hits, conversation)
	}
	return c.buildContinuation(best.Answer, hits, conversation)
}

func (c *Coach) buildUnmatchedReply(hits []knowledge.Hit, conversation conversation) Reply {
	if conversation.previousAnswer != nil && conversation.continuesSubject() {
		if excerpt := c.findExcerpt(conversation.previousAnswer, conversation); excerpt != "" && len(conversation.current.terms) <= 2 {
			return buildAnswerReply(excerpt, conversation.previousAnswer, hits, conversation)
		}
	}
	if !conversation.current.hasSubject && !pronounPattern.MatchString(conversation.current.text) {
		return Reply{Text: offTopicText, Kind: KindNoAnswer, FollowUpQuestions: suggestQuestions(nil, conversation)}
	}
	return Reply{Text: unknownText, Kind: KindNoAnswer, FollowUpQuestions: suggestQuestions(listRelatedAnswers(nil, hits), conversation)}
}

// buildContinuation gives the nearest answer that the conversation does not contain yet.
func (c *Coach) buildContinuation(previous *knowledge.Answer, hits []knowledge.Hit, conversation conversation) Reply {
	for _, answer := range listRelatedAnswers(previous, hits) {
		if answer.Subject == previous.Subject && !conversation.hasCoachText(getOpening(answer.Text)) {
			introduction := "Here's a related one: “" + answer.Question + "”"
			text := joinParagraphs(introduction, c.renderer.renderAnswer(answer, conversation))
			return buildAnswerReply(text, answer, hits, conversation)
		}
	}
	return buildAnswerReply(exhaustedText, previous, hits, conversation)
}

// findExcerpt returns the sentences of an answer already given that address a follow-up, or "".
func (c *Coach) findExcerpt(answer *knowledge.Answer, conversation conversation) string {
	if !conversation.continuesSubject() {
		return ""
	}
	asksForTime := timeQuestionPattern.MatchString(conversation.current.text)
	sentences := slices.DeleteFunc(splitSentences(answer.Text), func(sentence string) bool {
		if asksForTime {
			return !timeAnswerPattern.MatchString(sentence)
		}
		terms := c.base.ExtractTerms(c.tokenizer.SplitWords(sentence))
		return !slices.ContainsFunc(terms, func(term string) bool { return slices.Contains(conversation.current.terms, term) })
	})
	excerpt := "Here's the part that matters for that. " + strings.Join(sentences, " ")
	if len(sentences) == 0 || conversation.hasCoachText(excerpt) {
		return ""
	}
	return joinParagraphs(excerpt)
}

func buildAnswerReply(text string, answer *knowledge.Answer, hits []knowledge.Hit, conversation conversation) Reply {
	reply := Reply{Text: text, Kind: KindAnswer}
	if answer.Subject.IsOffTopic {
		reply.Kind = KindNoAnswer
	}
	var relatedAnswers []*knowledge.Answer
	if !answer.Subject.IsConversational {
		relatedAnswers = listRelatedAnswers(answer, hits)
	}
	reply.FollowUpQuestions = suggestQuestions(relatedAnswers, conversation)
	return reply
}

// listRelatedAnswers returns the other answers of current's subject, those that match the message
// first, and then the remaining hits. current may be nil.
func listRelatedAnswers(current *knowledge.Answer, hits []knowledge.Hit) []*knowledge.Answer {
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
	return slices.DeleteFunc(append(siblings, others...), func(answer *knowledge.Answer) bool {
		return answer == current || answer.Subject.IsConversational
	})
}

// suggestQuestions skips answers that were already given, and fills up with starter questions.
func suggestQuestions(answers []*knowledge.Answer, conversation conversation) []string {
	questions := []string{}
	for _, answer := range answers {
		if len(questions) < maxFollowUpQuestionCount && !slices.Contains(questions, answer.Question) &&
			!conversation.hasCoachText(getOpening(answer.Text)) {
			questions = append(questions, answer.Question)
		}
	}
	if len(questions) == 0 {
		return append(questions, starterQuestions[conversation.request.Topic]...)
	}
	return questions
}
