package coach

import (
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"ovalo.app/server/internal/coach/knowledge"
	"ovalo.app/server/internal/coach/safety"
)

const (
	maxFollowUpQuestionCount = 3
	// maxExcerptTermCount is the longest unmatched follow-up that the previous answer is searched for.
	maxExcerptTermCount = 3
	// minAlternativeScoreRatio is how close to a repeated answer another must score to replace it.
	minAlternativeScoreRatio  = 0.75
	minSecondAnswerScoreRatio = 0.85
	// minFairScore takes about two specific terms in common with one phrasing, minCloseScore three.
	minFairScore  = 6
	minCloseScore = 11

	offTopicText = "That one is outside what I know. I can help with your face shape, hair, beard, " +
		"glasses, makeup, skincare, jawline and what your scores mean. What would you like to work on?"
	unknownText = "I don't have a good answer to that one, and I'd rather not guess. I know hair, beards, " +
		"glasses, makeup, skincare, jawline and face shape best. These are the closest questions I can answer."
	exhaustedText = "That's everything I have on this one. Give it a try, then tell me what happened, " +
		"or pick a related question below."
)

var (
	moreRequestPattern = regexp.MustCompile(`^((okay|yes|yeah|sure|please|and|but|so|hmm|cool) ?)*` +
		`(.*\b(tell me more|what else|anything else|something else|go on|more (tips|ideas|options|details?|info)|other (tips|ideas|options|suggestions)|elaborate|tried that|what next|what (does|will|would) (work|help)|what (should|do|can) i do)\b.*|more|why|how)?$`)
	timeQuestionPattern = regexp.MustCompile(`\bhow (long|often|soon|fast|quickly|many)\b|\b(upkeep|maintenance)\b|\bwhen\b|\bevery ?day\b|\bdaily\b`)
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
		return hit.Coverage >= 0.5 || hit.Coverage+hit.PhrasingCoverage >= 0.9 || hit.Score >= minCloseScore
	case hit.FitsContext:
		return hit.Coverage >= 0.35
	default:
		return hit.Coverage >= 0.5 && hit.Coverage+hit.PhrasingCoverage >= 1.15
	}
}

// findBestIndex returns the index of the hit to answer with, or -1.
func findBestIndex(hits []knowledge.Hit, conversation conversation) int {
	// In "my dog is shedding", the word that the top answer ignores decides what the message is about.
	offTopicIndex := slices.IndexFunc(hits, func(hit knowledge.Hit) bool {
		return hit.Answer.Subject.IsOffTopic && hit.PhrasingCoverage > 0.95 && len(hit.MatchedTerms) > 0
	})
	if offTopicIndex >= 0 && hits[0].Coverage < 0.5 && hits[0].Score < minCloseScore {
		return offTopicIndex
	}
	return slices.IndexFunc(hits, func(hit knowledge.Hit) bool {
		return hit.Score >= hits[0].Score*minAlternativeScoreRatio && isRelevant(hit, conversation)
	})
}

// isOutweighed reports whether an answer explains the message better than the weak cue of rule.
func isOutweighed(rule *safety.Rule, hits []knowledge.Hit, conversation conversation) bool {
	index := findBestIndex(hits, conversation)
	if index < 0 {
		return false
	}
	best := hits[index]
	if rule.YieldsTo == safety.FairAnswer {
		return best.Coverage >= 0.6 || best.Score >= minFairScore || best.Answer.Subject.IsOffTopic
	}
	isClose := best.Score >= minCloseScore || (best.Score >= minFairScore && best.Coverage >= 0.6)
	return isClose && !best.Answer.Subject.IsConversational
}

func (c *Coach) selectReply(hits []knowledge.Hit, conversation conversation) Reply {
	if conversation.previousAnswer != nil && moreRequestPattern.MatchString(conversation.current.text) && !conversation.current.hasSubject {
		return c.buildContinuation(conversation.previousAnswer, hits, conversation)
	}
	index := findBestIndex(hits, conversation)
	if index < 0 {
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
				return c.addSecondAnswer(buildAnswerReply(text, hit.Answer, hits, conversation), hit, hits, conversation)
			}
		}
	}
	if excerpt := c.findExcerpt(best.Answer, conversation); excerpt != "" {
		return buildAnswerReply(excerpt, best.Answer, hits, conversation)
	}
	return c.buildContinuation(best.Answer, hits, conversation)
}

// addSecondAnswer appends an answer that scores almost as well as first and addresses another part
// of the message, when both fit in one reply. Asking again would cost the user a message.
func (c *Coach) addSecondAnswer(reply Reply, first knowledge.Hit, hits []knowledge.Hit, conversation conversation) Reply {
	isNewTerm := func(term string) bool { return !slices.Contains(first.MatchedTerms, term) }
	index := slices.IndexFunc(hits, func(hit knowledge.Hit) bool {
		return hit.Score >= first.Score*minSecondAnswerScoreRatio && hit.PhrasingCoverage >= 0.75 &&
			!hit.Answer.Subject.IsConversational && slices.ContainsFunc(hit.MatchedTerms, isNewTerm)
	})
	if index < 0 || first.Answer.Subject.IsConversational {
		return reply
	}
	second := hits[index].Answer
	secondText := c.renderer.renderAnswer(second, conversation)
	text := reply.Text + "\n\n" + introduceAnswer(second) + "\n" + secondText
	if utf8.RuneCountInString(text) > MaxReplyLength || conversation.hasCoachText(secondText) {
		return reply
	}
	reply.Text = text
	reply.FollowUpQuestions = slices.DeleteFunc(reply.FollowUpQuestions, func(question string) bool { return question == second.Question })
	return reply
}

func introduceAnswer(answer *knowledge.Answer) string {
	return "Related: “" + answer.Question + "”"
}

func (c *Coach) buildUnmatchedReply(hits []knowledge.Hit, conversation conversation) Reply {
	if conversation.previousAnswer != nil && len(conversation.current.terms) <= maxExcerptTermCount {
		if excerpt := c.findExcerpt(conversation.previousAnswer, conversation); excerpt != "" {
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
	fittingHits := slices.DeleteFunc(slices.Clone(hits), func(hit knowledge.Hit) bool {
		return hit.PhrasingCoverage < 0.4
	})
	for _, answer := range listRelatedAnswers(previous, fittingHits) {
		if !conversation.hasCoachText(getOpening(answer.Text)) {
			text := joinParagraphs(introduceAnswer(answer), c.renderer.renderAnswer(answer, conversation))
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
		terms, _ := c.base.ExtractTerms(c.tokenizer.SplitWords(sentence))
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
