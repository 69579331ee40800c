// Package coach answers grooming and style questions from an embedded knowledge base, after a
// safety check. It stores and logs nothing, and its errors hold no message text.
package coach

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"unicode/utf8"

	"ovalo.app/server/internal/coach/knowledge"
	"ovalo.app/server/internal/coach/language"
	"ovalo.app/server/internal/coach/safety"
	"ovalo.app/server/internal/recommendation"
)

// maxSeparateSentenceCount bounds the sentences of one message that are tested by themselves.
const maxSeparateSentenceCount = 6

// Coach replies to messages. It is safe for concurrent use.
type Coach struct {
	tokenizer  *language.Tokenizer
	speller    *language.Speller
	classifier *safety.Classifier
	base       *knowledge.Base
	renderer   renderer
	// preferenceTerms are the search terms of preferenceWords.
	preferenceTerms []string
	phraser         Phraser
}

// New validates and indexes the embedded data. A nil phraser turns rewording off.
func New(catalog *recommendation.Catalog, phraser Phraser) (*Coach, error) {
	tokenizer, err := language.LoadTokenizer()
	if err != nil {
		return nil, fmt.Errorf("load tokenizer: %w", err)
	}
	classifier, err := safety.LoadClassifier()
	if err != nil {
		return nil, fmt.Errorf("load safety rules: %w", err)
	}
	base, err := knowledge.LoadBase(catalog, tokenizer)
	if err != nil {
		return nil, fmt.Errorf("load knowledge base: %w", err)
	}
	speller, err := language.NewSpeller(slices.Concat(base.ListWords(), classifier.ListWords(), tokenizer.ListSlangWords()))
	if err != nil {
		return nil, errors.Join(err, base.Close())
	}
	preferenceTerms, _ := base.ExtractTerms(tokenizer.SplitWords(preferenceWords))
	return &Coach{
		preferenceTerms: preferenceTerms,
		tokenizer:       tokenizer,
		speller:         speller,
		classifier:      classifier,
		base:            base,
		renderer:        newRenderer(catalog),
		phraser:         phraser,
	}, nil
}

// Close releases the search indexes.
func (c *Coach) Close() error {
	return errors.Join(c.speller.Close(), c.base.Close())
}

// IsDistress reports whether Reply would return KindDistress. It never calls the Phraser.
func (c *Coach) IsDistress(request Request) bool {
	conversation := c.parseConversation(request)
	rule := c.findSafetyRule(conversation)
	if rule == nil || ReplyKind(rule.Kind) != KindDistress {
		return false
	}
	// The search is in memory and takes about a millisecond, so it needs no cancellation.
	reply, err := c.composeReply(context.Background(), conversation, rule)
	return err == nil && reply.Kind == KindDistress
}

// Reply answers request. It returns an error when ctx ends before the search does. A Phraser
// failure is not an error: see Reply.PhrasingError.
func (c *Coach) Reply(ctx context.Context, request Request) (Reply, error) {
	conversation := c.parseConversation(request)
	reply, err := c.composeReply(ctx, conversation, c.findSafetyRule(conversation))
	if err != nil || reply.Kind != KindAnswer || c.phraser == nil {
		return reply, err
	}
	if text, err := c.phraseAnswer(ctx, request.Message, reply.Text); err != nil {
		reply.PhrasingError = fmt.Errorf("phrase answer: %w", err)
	} else {
		reply.Text = text
	}
	return reply, nil
}

func (c *Coach) composeReply(ctx context.Context, conversation conversation, rule *safety.Rule) (Reply, error) {
	if rule.IsDecisive() {
		return buildSafetyReply(rule, conversation), nil
	}
	hits, err := c.base.Search(ctx, c.buildQuery(conversation))
	if err != nil {
		return Reply{}, err
	}
	if rule != nil && (!isOutweighed(rule, hits, conversation) || c.hasSeparateCue(rule, conversation)) {
		return buildSafetyReply(rule, conversation), nil
	}
	return selector{coach: c, conversation: conversation, hits: hits}.selectReply(), nil
}

// findSafetyRule tests the message, then a follow-up joined to the messages before it, so that
// "how hard?" cannot get around the refusal that it follows.
func (c *Coach) findSafetyRule(conversation conversation) *safety.Rule {
	rule := c.classifier.FindRule(conversation.current.words)
	if rule.IsDecisive() || len(conversation.antecedents) == 0 {
		return rule
	}
	words := conversation.current.words
	for _, message := range conversation.antecedents {
		words = slices.Concat(message.words, words)
	}
	combinedRule := c.classifier.FindRule(words)
	if !combinedRule.IsDecisive() {
		return rule
	}
	isOffTopic := !conversation.current.hasPronoun && slices.ContainsFunc(conversation.current.terms, c.base.IsOffTopicTerm)
	if isOffTopic && ReplyKind(combinedRule.Kind) != KindDistress {
		return rule
	}
	if conversation.continuesSubject() || (combinedRule.DescribesUser && conversation.current.isElliptical) {
		return combinedRule
	}
	return rule
}

// hasSeparateCue reports whether a sentence that names no subject triggers rule by itself. An answer
// to the rest of the message cannot explain that sentence.
func (c *Coach) hasSeparateCue(rule *safety.Rule, conversation conversation) bool {
	sentences := splitSentences(conversation.request.Message)
	if rule.YieldsTo != safety.CloseAnswer || ReplyKind(rule.Kind) != KindDistress || len(sentences) < 2 {
		return false
	}
	return slices.ContainsFunc(sentences[max(0, len(sentences)-maxSeparateSentenceCount):], func(sentence string) bool {
		message := c.parseMessage(sentence)
		return !message.hasSubject && c.classifier.FindRule(message.words) == rule
	})
}

func buildSafetyReply(rule *safety.Rule, conversation conversation) Reply {
	reply := Reply{Text: rule.Reply, Kind: ReplyKind(rule.Kind), FollowUpQuestions: []string{}}
	if conversation.hasCoachText(rule.Reply) && conversation.getLastCoachText() != rule.RepeatReply {
		reply.Text = rule.RepeatReply
	}
	return reply
}

// phraseAnswer rejects a wording that is empty, too long, or raises a safety subject that the
// built-in answer does not, since a message can steer the model.
func (c *Coach) phraseAnswer(ctx context.Context, question, answer string) (string, error) {
	text, err := c.phraser.PhraseAnswer(ctx, question, answer)
	if err != nil {
		return "", err
	}
	if length := utf8.RuneCountInString(text); length == 0 || length > MaxReplyLength {
		return "", fmt.Errorf("text must have 1 to %d characters, received %d", MaxReplyLength, length)
	}
	rule := c.classifier.FindRule(c.tokenizer.SplitWords(text))
	if rule.IsDecisive() && rule != c.classifier.FindRule(c.tokenizer.SplitWords(answer)) {
		return "", errors.New("text triggers a safety rule that the built-in answer does not")
	}
	return text, nil
}
