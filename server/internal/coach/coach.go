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
	"ovalo.app/server/internal/coach/risk"
	"ovalo.app/server/internal/coach/safety"
	"ovalo.app/server/internal/recommendation"
)

// Coach replies to messages. It is safe for concurrent use.
type Coach struct {
	tokenizer  *language.Tokenizer
	speller    *language.Speller
	classifier *safety.Classifier
	riskModel  *risk.Model
	base       *knowledge.Base
	renderer   renderer
	// preferenceTerms are the search terms of preferenceWords.
	preferenceTerms []string
	phraser         Phraser
}

// New indexes the embedded data and trains the risk model. A nil phraser turns rewording off.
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
	coach := &Coach{
		preferenceTerms: preferenceTerms,
		tokenizer:       tokenizer,
		speller:         speller,
		classifier:      classifier,
		base:            base,
		renderer:        newRenderer(catalog),
		phraser:         phraser,
	}
	if coach.riskModel, err = coach.trainRiskModel(); err != nil {
		return nil, errors.Join(fmt.Errorf("train risk model: %w", err), coach.Close())
	}
	return coach, nil
}

// Close releases the search indexes.
func (c *Coach) Close() error {
	return errors.Join(c.speller.Close(), c.base.Close())
}

// Reply returns the built-in reply to request. It does no I/O, and returns an error only when ctx
// ends before the search does.
func (c *Coach) Reply(ctx context.Context, request Request) (Reply, error) {
	conversation := c.parseConversation(request)
	screening := c.screenConversation(conversation)
	if screening.isCertain {
		return buildSafetyReply(screening.rule, conversation), nil
	}
	hits, err := c.base.Search(ctx, c.buildQuery(conversation))
	if err != nil {
		return Reply{}, err
	}
	selector := selector{coach: c, conversation: conversation, hits: hits}
	if screening.outweighsHits(hits, conversation) && c.base.FindAnswerByQuestion(request.Message) == nil {
		return selector.buildPredictedSafetyReply(screening.rule), nil
	}
	return selector.selectReply(), nil
}

// PhraseReply has the Phraser, if there is one, reword an answer to message. Any other reply is
// returned unchanged. A Phraser failure is not an error: see Reply.PhrasingError.
func (c *Coach) PhraseReply(ctx context.Context, message string, reply Reply) Reply {
	if reply.Kind != KindAnswer || c.phraser == nil {
		return reply
	}
	if text, err := c.phraseAnswer(ctx, message, reply.Text); err != nil {
		reply.PhrasingError = fmt.Errorf("phrase answer: %w", err)
	} else {
		reply.Text = text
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
	if rule != nil && rule != c.classifier.FindRule(c.tokenizer.SplitWords(answer)) {
		return "", errors.New("text triggers a safety rule that the built-in answer does not")
	}
	return text, nil
}
