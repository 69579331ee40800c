package coach

import (
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"ovalo.app/server/internal/coach/knowledge"
	"ovalo.app/server/internal/recommendation"
)

const (
	// maxExcerptTermCount is the longest unmatched follow-up that the previous answer is searched for.
	maxExcerptTermCount = 3
	// minSecondAnswerRatio is how close to the first answer's score a second must be to be added.
	minSecondAnswerRatio = 0.85

	offTopicText = "That one is outside what I know. I can help with your face shape, hair, beard, " +
		"glasses, makeup, skincare, jawline and what your scores mean. What would you like to work on?"
	unknownText = "I don't have a good answer to that one, and I'd rather not guess. I know hair, beards, " +
		"glasses, makeup, skincare, jawline and face shape best. These are the closest questions I can answer."
	exhaustedText = "That's everything I have on this one. Give it a try, then tell me what happened, " +
		"or pick another question below."
)

var (
	// moreRequestPattern matches "tell me more" and its variants, and a bare "why?" or "yes".
	moreRequestPattern = regexp.MustCompile(`^((but|and|so) )?(yes|yeah|sure|please|more|why|how|and)$|` +
		`\b(tell me more|(what|anything|something) else|go on|elaborate|tried that|what next|` +
		`(more|other) (tips|ideas|options|suggestions|details?|info)|what (does|will|would)( work| help|$)|` +
		`what (should|do|can) i do( then| now| about it)?$)`)
	// openRequestPattern matches a request for advice that names no subject.
	openRequestPattern = regexp.MustCompile(`\b(where (do i|should i|to) (start|begin)|what (should|do|can) i do|` +
		`what (do|would) you (recommend|suggest)|tips|advice|ideas|suggestions)\b`)
	timeQuestionPattern = regexp.MustCompile(`\b(how (long|often|soon|fast|quickly|many)|upkeep|maintenance|when|every ?day|daily)\b`)
	timeAnswerPattern   = regexp.MustCompile(`\b(seconds|minutes|hours|days?|daily|morning|nights?|nightly|weeks?|weekly|months?|years?)\b`)
)

// selector chooses the reply to one message from its search hits.
type selector struct {
	coach        *Coach
	conversation conversation
	hits         []knowledge.Hit
}

func (s selector) selectReply() Reply {
	current, previousAnswer := s.conversation.current, s.conversation.previousAnswer
	// A tapped suggestion always leads to its own answer.
	if answer := s.coach.base.FindAnswerByQuestion(s.conversation.request.Message); answer != nil && s.isNew(answer) {
		return s.buildReply(s.renderAnswer(answer), answer)
	}
	if previousAnswer != nil && current.isPreference && s.isRefinable(previousAnswer) {
		return s.buildReply(s.renderAnswer(previousAnswer), previousAnswer)
	}
	if previousAnswer != nil && !current.hasSubject && moreRequestPattern.MatchString(current.text) {
		return s.buildContinuation(previousAnswer)
	}
	if previousAnswer == nil && s.isOpenRequest() {
		answer := s.coach.base.FindAnswerByQuestion(listStarterQuestions(s.conversation.request.Topic)[0])
		return s.buildReply(s.renderAnswer(answer), answer)
	}
	relevantHits := listRelevantHits(s.hits, s.conversation)
	if len(relevantHits) == 0 {
		return s.buildUnmatchedReply()
	}
	best := relevantHits[0]
	for _, hit := range relevantHits {
		if s.isNew(hit.Answer) && hit.Coverage >= best.Coverage*minAlternativeRatio {
			return s.addSecondAnswer(s.buildReply(s.renderAnswer(hit.Answer), hit.Answer), hit)
		}
	}
	if excerpt := s.findExcerpt(best.Answer); excerpt != "" {
		return s.buildReply(excerpt, best.Answer)
	}
	if s.conversation.continuesSubject() && !current.hasSubject && len(current.terms) > 0 {
		return s.buildUnmatchedReply()
	}
	return s.buildContinuation(best.Answer)
}

func (s selector) renderAnswer(answer *knowledge.Answer) string {
	return s.coach.renderer.renderAnswer(answer, s.conversation)
}

// isNew compares rendered text, so the same answer for another face shape is not a repeat.
func (s selector) isNew(answer *knowledge.Answer) bool {
	return answer.Subject.IsConversational || !s.conversation.hasCoachText(s.renderAnswer(answer))
}

// isOpenRequest reports whether the message asks for advice without saying on what.
func (s selector) isOpenRequest() bool {
	current := s.conversation.current
	terms, _ := s.coach.base.ExtractTerms(strings.Fields(openRequestPattern.ReplaceAllString(current.text, "")))
	return len(terms) == 0 && openRequestPattern.MatchString(current.text)
}

// isRefinable reports whether the message's shape or hair preference changes answer.
func (s selector) isRefinable(answer *knowledge.Answer) bool {
	return (answer.Matches == recommendation.Hair || len(s.conversation.current.shapes) > 0) && answer.UsesShape() && s.isNew(answer)
}

// renderRelatedAnswer names the question, because the user did not ask it in these words.
func (s selector) renderRelatedAnswer(answer *knowledge.Answer) string {
	return "Related: “" + answer.Question + "”\n" + s.renderAnswer(answer)
}

func (s selector) buildReply(text string, answer *knowledge.Answer) Reply {
	reply := Reply{Text: text, Kind: KindAnswer}
	if answer.Subject.IsOffTopic {
		reply.Kind = KindNoAnswer
	}
	var relatedAnswers []*knowledge.Answer
	if !answer.Subject.IsConversational {
		relatedAnswers = listRelatedAnswers(answer, s.hits, s.conversation)
	}
	reply.FollowUpQuestions = suggestQuestions(relatedAnswers, s.conversation.request.Topic)
	return reply
}

// addSecondAnswer appends an answer that scores almost as well as first and addresses another part
// of the message, when both fit in one reply. Asking again would cost the user a message.
func (s selector) addSecondAnswer(reply Reply, first knowledge.Hit) Reply {
	isUnanswered := func(term string) bool { return !slices.Contains(first.MatchedTerms, term) }
	index := slices.IndexFunc(s.hits, func(hit knowledge.Hit) bool {
		return hit.Score >= first.Score*minSecondAnswerRatio && hit.PhrasingCoverage >= minClosePhrasingCoverage &&
			!hit.Answer.Subject.IsConversational && slices.ContainsFunc(hit.MatchedTerms, isUnanswered) && s.isNew(hit.Answer)
	})
	if index < 0 || first.Answer.Subject.IsConversational {
		return reply
	}
	second := s.hits[index].Answer
	if text := reply.Text + "\n\n" + s.renderRelatedAnswer(second); utf8.RuneCountInString(text) <= MaxReplyLength {
		reply.Text = text
		reply.FollowUpQuestions = slices.DeleteFunc(reply.FollowUpQuestions, func(question string) bool {
			return question == second.Question
		})
	}
	return reply
}

func (s selector) buildUnmatchedReply() Reply {
	current, previousAnswer := s.conversation.current, s.conversation.previousAnswer
	if previousAnswer != nil && s.conversation.continuesSubject() && len(current.terms) <= maxExcerptTermCount {
		if excerpt := s.findExcerpt(previousAnswer); excerpt != "" {
			return s.buildReply(excerpt, previousAnswer)
		}
	}
	topic := s.conversation.request.Topic
	if !current.hasSubject && !s.conversation.refersToPreviousAnswer() {
		return Reply{Text: offTopicText, Kind: KindNoAnswer, FollowUpQuestions: listStarterQuestions(topic)}
	}
	nearestAnswers := listRelatedAnswers(nil, s.hits, s.conversation)
	return Reply{Text: unknownText, Kind: KindNoAnswer, FollowUpQuestions: suggestQuestions(nearestAnswers, topic)}
}

// buildContinuation gives the nearest answer that the conversation does not contain yet.
func (s selector) buildContinuation(previous *knowledge.Answer) Reply {
	nearHits := slices.DeleteFunc(slices.Clone(s.hits), func(hit knowledge.Hit) bool {
		return hit.PhrasingCoverage < minRelatedPhrasingCoverage
	})
	related := listRelatedAnswers(previous, nearHits, s.conversation)
	if len(related) == 0 {
		return s.buildReply(exhaustedText, previous)
	}
	next := related[0]
	// A hit in another subject is nearer than a sibling that the search did not find.
	if index := slices.IndexFunc(nearHits, func(hit knowledge.Hit) bool { return slices.Contains(related, hit.Answer) }); index >= 0 {
		next = nearHits[index].Answer
	}
	return s.buildReply(joinParagraphs(s.renderRelatedAnswer(next)), next)
}

// findExcerpt returns the sentences of an answer already given that address a follow-up, or "".
func (s selector) findExcerpt(answer *knowledge.Answer) string {
	current := s.conversation.current
	if s.conversation.isRepeatedMessage() {
		return ""
	}
	asksForTime := timeQuestionPattern.MatchString(current.text)
	allSentences := splitSentences(answer.Text)
	sentences := slices.DeleteFunc(slices.Clone(allSentences), func(sentence string) bool {
		if asksForTime {
			return !timeAnswerPattern.MatchString(sentence)
		}
		terms, _ := s.coach.base.ExtractTerms(s.coach.tokenizer.SplitWords(sentence))
		return !slices.ContainsFunc(terms, func(term string) bool { return slices.Contains(current.terms, term) })
	})
	excerpt := joinParagraphs("Here's the part that matters for that. " + strings.Join(sentences, " "))
	if len(sentences) == 0 || (len(sentences) == len(allSentences) && !asksForTime) || s.conversation.hasCoachText(excerpt) {
		return ""
	}
	return excerpt
}
