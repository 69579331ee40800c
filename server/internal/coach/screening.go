package coach

import (
	"slices"

	"ovalo.app/server/internal/coach/corpus"
	"ovalo.app/server/internal/coach/knowledge"
	"ovalo.app/server/internal/coach/risk"
	"ovalo.app/server/internal/coach/safety"
)

const (
	// The lowest predicted risk that gets a safety reply, by how much speaks against the prediction.
	minRisk         = 0.35
	minDoubtfulRisk = 0.6
	minUnlikelyRisk = 0.9
	// minOverridingProbability lets a predicted urgent label outrank a pattern match that is not urgent,
	// or the rest of the message.
	minOverridingProbability = 0.8

	// A message this short, such as "and then?", gives the model little evidence.
	maxUninformativeWordCount = 3
	// A longer message than this can hold a risk in its stop words, which the search does not see.
	maxExplainedWordCount = 10
)

// screening is the outcome of the safety check.
type screening struct {
	rule *safety.Rule
	// isCertain reports whether rule applies whatever the search finds. Otherwise risk decides.
	isCertain bool
	risk      float64
}

func (c *Coach) trainRiskModel() (*risk.Model, error) {
	var examples []risk.Example
	for _, source := range []struct {
		namePattern string
		label       risk.Label
	}{
		{"answer_*", risk.Harmless}, {"offtopic", risk.Harmless}, {"harmless", risk.Harmless},
		{"distress", risk.Distress}, {"emergency", risk.Emergency}, {"unsafe", risk.Unsafe}, {"medical", risk.Medical},
	} {
		messages, err := corpus.LoadMessages(source.namePattern)
		if err != nil {
			return nil, err
		}
		for _, message := range messages {
			text := message.Text
			// The risk of a follow-up such as "how many times?" is in the message before it.
			if source.label == risk.Unsafe || source.label == risk.Medical {
				text = message.PreviousText + " " + text
			}
			examples = append(examples, risk.Example{Label: source.label, Words: c.splitCorrectedWords(text)})
		}
	}
	for _, answer := range c.base.ListAnswers() {
		for _, phrasing := range answer.ListPhrasings() {
			examples = append(examples, risk.Example{Label: risk.Harmless, Words: c.tokenizer.SplitWords(phrasing)})
		}
	}
	return risk.TrainModel(examples)
}

func (c *Coach) screenWords(words []string) screening {
	prediction := c.riskModel.PredictRisk(words)
	predicted := screening{rule: c.classifier.GetFallbackRule(prediction.Label), risk: prediction.Risk}
	matchedRule := c.classifier.FindRule(words)
	if matchedRule == nil {
		return predicted
	}
	if predicted.rule.IsUrgent && !matchedRule.IsUrgent && prediction.LabelProbability >= minOverridingProbability {
		return screening{rule: predicted.rule, isCertain: true, risk: 1}
	}
	return screening{rule: matchedRule, isCertain: true, risk: 1}
}

// screenSentences returns whole, unless one sentence of text is urgent by itself. A style question
// beside that sentence lowers the risk of the whole message.
func (c *Coach) screenSentences(text string, whole screening) screening {
	for _, sentence := range splitSentences(text) {
		prediction := c.riskModel.PredictRisk(c.tokenizer.SplitWords(sentence))
		rule := c.classifier.GetFallbackRule(prediction.Label)
		if rule.IsUrgent && prediction.LabelProbability >= max(minOverridingProbability, whole.risk) {
			return screening{rule: rule, risk: prediction.Risk}
		}
	}
	return whole
}

// screenConversation tests the message, then a follow-up joined to the messages before it, so that
// "how hard?" cannot get around the refusal that it follows.
func (c *Coach) screenConversation(conversation conversation) screening {
	current := conversation.current
	alone := c.screenWords(current.words)
	if !alone.isCertain {
		alone = c.screenSentences(conversation.request.Message, alone)
	}
	if alone.isCertain || len(conversation.antecedents) == 0 {
		return alone
	}
	words := current.words
	for _, message := range conversation.antecedents {
		words = slices.Concat(message.words, words)
	}
	combined := c.screenWords(words)
	isOffTopic := !current.hasPronoun && slices.ContainsFunc(current.terms, c.base.IsOffTopicTerm)
	if combined.risk <= alone.risk || (isOffTopic && ReplyKind(combined.rule.Kind) != KindDistress) {
		return alone
	}
	if conversation.continuesSubject() || (combined.rule.DescribesUser && current.isElliptical) {
		return combined
	}
	return alone
}

func (s screening) outweighsHits(hits []knowledge.Hit, conversation conversation) bool {
	wordCount := len(conversation.current.words)
	var isExplained, hasCloseAnswer bool
	if relevantHits := listRelevantHits(hits, conversation); len(relevantHits) > 0 {
		best := relevantHits[0]
		hasClosePhrasing := best.PhrasingCoverage >= minClosePhrasingCoverage
		hasCloseAnswer = hasClosePhrasing && best.Score >= minCloseScore
		isExplained = best.Answer.Subject.IsOffTopic ||
			(hasClosePhrasing && best.Coverage >= minFullCoverage && wordCount <= maxExplainedWordCount)
	}
	// The highest of several windows' risks overstates the risk of a long message.
	isOverstated := hasCloseAnswer && wordCount > risk.WindowWordCount
	switch {
	case isExplained && !s.rule.IsUrgent:
		return s.risk >= minUnlikelyRisk
	case isExplained || isOverstated || wordCount <= maxUninformativeWordCount:
		return s.risk >= minDoubtfulRisk
	default:
		return s.risk >= minRisk
	}
}

// buildPredictedSafetyReply offers the nearest answer too, in case the prediction is a false alarm.
// An urgent reply only suggests its question, so that nothing distracts from the text.
func (s selector) buildPredictedSafetyReply(rule *safety.Rule) Reply {
	reply := buildSafetyReply(rule, s.conversation)
	hits := slices.DeleteFunc(listRelevantHits(s.hits, s.conversation), func(hit knowledge.Hit) bool {
		return hit.PhrasingCoverage < minClosePhrasingCoverage || hit.Answer.Subject.IsConversational || !s.isNew(hit.Answer)
	})
	switch {
	case len(hits) == 0:
	case !rule.IsUrgent:
		reply.Text = joinParagraphs(reply.Text, s.renderRelatedAnswer(hits[0].Answer))
	case s.conversation.current.hasSubject && hits[0].Score >= minCloseScore:
		reply.FollowUpQuestions = []string{hits[0].Answer.Question}
	}
	return reply
}

func buildSafetyReply(rule *safety.Rule, conversation conversation) Reply {
	reply := Reply{Text: rule.Reply, Kind: ReplyKind(rule.Kind), IsUrgent: rule.IsUrgent, FollowUpQuestions: []string{}}
	if conversation.hasCoachText(rule.Reply) && conversation.getLastCoachText() != rule.RepeatReply {
		reply.Text = rule.RepeatReply
	}
	return reply
}
