package coach

import (
	"regexp"
	"slices"
	"strings"

	"ovalo.app/server/internal/coach/knowledge"
	"ovalo.app/server/internal/face"
)

const (
	// maxAntecedentCount bounds how far back a chain of follow-ups is traced.
	maxAntecedentCount = 3
	// A message with more terms than this stands on its own, whatever pronouns it has.
	maxFollowUpTermCount = 6
	// A message this short, such as "even at 16?", is taken to refer to the previous answer.
	maxFragmentWordCount = 5

	// The weights of an earlier message's terms in the search for a follow-up.
	continuedSubjectWeight = 0.85
	continuedIntentWeight  = 0.25
	changedSubjectWeight   = 0.3
	changedIntentWeight    = 0.7
	referencedTermWeight   = 0.55
)

var (
	// ellipsisPattern matches a message that asks the previous question about something else.
	ellipsisPattern = regexp.MustCompile(`^((okay|cool|thanks|nice|so|but|oh|hmm) )*(and|what about|how about|what if|same|also|or|for|with)\b`)
	pronounPattern  = regexp.MustCompile(`\b(it|that|them|they|those|one|ones|this|these|both|instead)\b`)
	// nonReferencePattern matches the uses of those words that point to no earlier message.
	nonReferencePattern = regexp.MustCompile(`\bis it (\S+ )?(okay|bad|good|safe|normal|true|worth it|better|possible) (to|if|that)\b|` +
		`\b(this|that) (app|face|scan|score|morning|week|suits?|works|looks)\b|\bone (side|eye|cheek|brow)\b`)
	closingPattern = regexp.MustCompile(`\b(thanks|thank you|bye|hi|hello|hey)\b`)
)

// parsedMessage is one user message after spelling correction.
type parsedMessage struct {
	words      []string
	text       string
	terms      []string
	minorTerms []string
	// hasSubject reports whether the message names anything within the coach's field.
	hasSubject   bool
	hasPronoun   bool
	isElliptical bool
	// isPreference reports whether the message only names a face shape or a hair preference.
	isPreference bool
	shapes       []face.Shape
}

// conversation is a Request with its messages parsed and its references resolved.
type conversation struct {
	request Request
	current parsedMessage
	// antecedents are the user messages that current follows up on, newest first.
	antecedents []parsedMessage
	// previousAnswer is the last answer that the coach gave, or nil when it is not recognized.
	previousAnswer *knowledge.Answer
}

func (c *Coach) splitCorrectedWords(text string) []string {
	// The second split expands slang that was itself misspelled.
	return c.tokenizer.SplitWords(strings.Join(c.speller.CorrectWords(c.tokenizer.SplitWords(text)), " "))
}

func (c *Coach) parseMessage(text string) parsedMessage {
	words := c.splitCorrectedWords(text)
	message := parsedMessage{words: words, text: strings.Join(words, " ")}
	var searchWords []string
	message.shapes, searchWords = extractShapes(words)
	message.terms, message.minorTerms = c.base.ExtractTerms(searchWords)
	message.hasSubject = slices.ContainsFunc(message.terms, c.base.IsSubjectTerm)
	message.hasPronoun = pronounPattern.MatchString(nonReferencePattern.ReplaceAllString(message.text, ""))
	message.isElliptical = ellipsisPattern.MatchString(message.text)
	message.isPreference = len(message.terms) > 0 && !slices.ContainsFunc(message.terms, func(term string) bool {
		return !slices.Contains(c.preferenceTerms, term)
	})
	return message
}

func (m parsedMessage) isFollowUp() bool {
	if !m.hasSubject {
		return true
	}
	return len(m.terms) <= maxFollowUpTermCount && (len(m.terms) == 1 || m.isElliptical || m.hasPronoun || m.isPreference)
}

func (c *Coach) parseConversation(request Request) conversation {
	parsed := conversation{request: request, current: c.parseMessage(request.Message)}
	message := parsed.current
	for _, item := range slices.Backward(request.History) {
		if !message.isFollowUp() || len(parsed.antecedents) == maxAntecedentCount {
			break
		}
		if item.Role == RoleCoach {
			if parsed.previousAnswer == nil {
				parsed.previousAnswer = c.findAnswerInText(item.Text)
			}
			continue
		}
		message = c.parseMessage(item.Text)
		parsed.antecedents = append(parsed.antecedents, message)
		if len(message.terms) > maxFollowUpTermCount {
			break
		}
	}
	return parsed
}

// findAnswerInText returns the first answer that text contains, or nil.
func (c *Coach) findAnswerInText(text string) *knowledge.Answer {
	var firstAnswer *knowledge.Answer
	firstOffset := len(text)
	for _, answer := range c.base.ListAnswers() {
		offset := strings.Index(text, getOpening(answer.Text))
		if offset >= 0 && offset < firstOffset && !answer.Subject.IsConversational {
			firstAnswer, firstOffset = answer, offset
		}
	}
	return firstAnswer
}

// continuesSubject reports whether the message is still about the previous message's subject.
func (c conversation) continuesSubject() bool {
	if len(c.antecedents) == 0 || (closingPattern.MatchString(c.current.text) && len(c.current.terms) <= 1) {
		return false
	}
	return !c.current.hasSubject || c.current.hasPronoun
}

func (c conversation) refersToPreviousAnswer() bool {
	return c.previousAnswer != nil && (c.current.hasPronoun || c.current.isElliptical || len(c.current.words) <= maxFragmentWordCount)
}

func (c conversation) isRepeatedMessage() bool {
	return slices.ContainsFunc(c.request.History, func(item HistoryItem) bool {
		return item.Role == RoleUser && strings.EqualFold(item.Text, c.request.Message)
	})
}

func (c conversation) hasCoachText(text string) bool {
	return slices.ContainsFunc(c.request.History, func(item HistoryItem) bool {
		return item.Role == RoleCoach && strings.Contains(item.Text, text)
	})
}

func (c conversation) getLastCoachText() string {
	for _, item := range slices.Backward(c.request.History) {
		if item.Role == RoleCoach {
			return item.Text
		}
	}
	return ""
}

// buildQuery adds what a follow-up leaves out. "How often?" inherits the earlier subject, while
// "and sunglasses?" inherits the earlier intent.
func (c *Coach) buildQuery(conversation conversation) knowledge.Query {
	current := conversation.current
	query := knowledge.Query{
		Terms:            current.terms,
		MinorTerms:       current.minorTerms,
		ContextWeights:   map[string]float64{},
		Topic:            string(conversation.request.Topic),
		ContinuesSubject: conversation.continuesSubject(),
	}
	subjectWeight, intentWeight := changedSubjectWeight, changedIntentWeight
	switch {
	case !current.hasSubject:
		subjectWeight, intentWeight = continuedSubjectWeight, continuedIntentWeight
	case current.isPreference:
		subjectWeight = continuedSubjectWeight
	case !current.isElliptical || current.hasPronoun:
		subjectWeight, intentWeight = referencedTermWeight, continuedIntentWeight
	}
	for _, message := range conversation.antecedents {
		for _, term := range message.terms {
			weight := intentWeight
			if c.base.IsSubjectTerm(term) {
				weight = subjectWeight
			}
			query.ContextWeights[term] = max(query.ContextWeights[term], weight)
		}
		if message.hasSubject {
			subjectWeight /= 2
		}
		intentWeight /= 2
	}
	if conversation.previousAnswer != nil && query.ContinuesSubject {
		query.PreviousSubject = conversation.previousAnswer.Subject
	}
	return query
}
