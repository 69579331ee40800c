package knowledge

import (
	"cmp"
	"context"
	"fmt"
	"maps"
	"slices"
	"strconv"

	"github.com/blevesearch/bleve/v2"
)

const (
	// candidateCount is how many of Bleve's hits are reranked.
	candidateCount = 80
	// broaderTermWeight is the weight of an implied term, such as "beard" for "goatee".
	broaderTermWeight = 0.6
	// unknownTermImportance is what a term that no answer has counts against Coverage.
	unknownTermImportance = 3.5

	// phrasingSmoothing keeps a phrasing of one common term from matching as well as a specific one.
	phrasingSmoothing = 3.0
	// unrelatedFactor discounts an answer that leaves the subject of a follow-up.
	unrelatedFactor = 0.7

	topicFactor       = 1.06
	sameSubjectFactor = 1.15
	// catalogFactor lets a written answer win over one derived from a loose catalog alias.
	catalogFactor = 0.8
)

// Query is a message prepared for search.
type Query struct {
	Terms      []string
	MinorTerms []string
	// ContextWeights holds terms of earlier messages that still apply, with weights below 1.
	ContextWeights map[string]float64
	// ContinuesSubject reports whether the message is still about the earlier messages' subject.
	ContinuesSubject bool
	// PreviousSubject is the subject that a follow-up continues, or nil.
	PreviousSubject *Subject
	Topic           string
}

// Hit is an answer with its fit to a Query.
type Hit struct {
	Answer *Answer
	Score  float64
	// Coverage is the share of the message, by importance, that the answer addresses.
	Coverage float64
	// MatchedTerms are the message's terms that the answer's phrasings have.
	MatchedTerms []string
	// FitsContext reports whether the answer is about a subject of the earlier messages.
	FitsContext bool
	// PhrasingCoverage is the share of the answer's closest phrasing that the query contains.
	PhrasingCoverage float64
}

// Search returns the answers that share a term with query, best first. Bleve's BM25 selects the
// candidates. They are reranked by their closest phrasing, which a long message does not dilute.
func (b *Base) Search(ctx context.Context, query Query) ([]Hit, error) {
	weights := b.weighTerms(query)
	disjunction := bleve.NewDisjunctionQuery()
	for _, term := range slices.Sorted(maps.Keys(weights)) {
		// Only indexed terms are sent, so that no error can quote a word of the user's own.
		if importance := b.termImportances[term]; importance > 0 {
			termQuery := bleve.NewTermQuery(term)
			termQuery.SetField(termField)
			termQuery.SetBoost(weights[term] * importance)
			disjunction.AddQuery(termQuery)
		}
	}
	if len(disjunction.Disjuncts) == 0 {
		return nil, nil
	}
	result, err := b.index.SearchInContext(ctx, bleve.NewSearchRequestOptions(disjunction, candidateCount, 0, false))
	if err != nil {
		return nil, fmt.Errorf("search answers (termCount=%d): %w", len(disjunction.Disjuncts), err)
	}
	hits := make([]Hit, len(result.Hits))
	for index, document := range result.Hits {
		answerIndex, err := strconv.Atoi(document.ID)
		if err != nil {
			return nil, fmt.Errorf("parse document ID: %w", err)
		}
		hits[index] = b.scoreAnswer(b.answers[answerIndex], query, weights)
	}
	slices.SortFunc(hits, func(left, right Hit) int {
		return cmp.Or(cmp.Compare(right.Score, left.Score), cmp.Compare(left.Answer.Question, right.Answer.Question))
	})
	return hits, nil
}

func (b *Base) weighTerms(query Query) map[string]float64 {
	directWeights := map[string]float64{}
	maps.Copy(directWeights, query.ContextWeights)
	for _, term := range slices.Concat(query.Terms, query.MinorTerms) {
		directWeights[term] = 1
	}
	weights := maps.Clone(directWeights)
	for term, weight := range directWeights {
		for _, broaderTerm := range b.analyzer.broaderTerms[term] {
			weights[broaderTerm] = max(weights[broaderTerm], weight*broaderTermWeight)
		}
	}
	return weights
}

func (b *Base) scoreAnswer(answer *Answer, query Query, weights map[string]float64) Hit {
	hit := Hit{Answer: answer, Coverage: b.calculateCoverage(answer, query.Terms)}
	if len(query.Terms) == 0 && query.ContinuesSubject {
		hit.Coverage = 1
	}
	for _, terms := range answer.phrasingTerms {
		var matched, total float64
		for _, term := range terms {
			matched += weights[term] * b.termImportances[term]
			total += b.termImportances[term]
		}
		if score := matched * matched / (total + phrasingSmoothing); score > hit.Score {
			hit.Score, hit.PhrasingCoverage = score, matched/total
		}
	}
	hit.MatchedTerms = slices.DeleteFunc(slices.Clone(query.Terms), func(term string) bool {
		return answer.termWeights[term] < phrasingTermWeight
	})
	var overlap float64
	for term, weight := range weights {
		overlap += weight * answer.termWeights[term] * b.termImportances[term]
	}
	hit.Score += overlap
	hit.FitsContext = b.fitsContext(answer, query)
	if query.ContinuesSubject && !hit.FitsContext {
		hit.Score *= unrelatedFactor
	}
	if len(query.ContextWeights) > 0 {
		// Context alone must not select an answer that ignores the new message.
		hit.Score *= (1 + hit.Coverage) / 2
	}
	if query.Topic != "" && answer.Subject.Topic == query.Topic {
		hit.Score *= topicFactor
	}
	if answer.Subject == query.PreviousSubject {
		hit.Score *= sameSubjectFactor
	}
	if answer.Subject.isFromCatalog {
		hit.Score *= catalogFactor
	}
	return hit
}

func (b *Base) fitsContext(answer *Answer, query Query) bool {
	isAnswerSubject := func(term string) bool {
		return b.analyzer.subjectTerms[term] && answer.termWeights[term] >= phrasingTermWeight
	}
	for term := range query.ContextWeights {
		if isAnswerSubject(term) || slices.ContainsFunc(b.analyzer.broaderTerms[term], isAnswerSubject) {
			return true
		}
	}
	return answer.Subject == query.PreviousSubject
}

func (b *Base) calculateCoverage(answer *Answer, terms []string) float64 {
	if len(terms) == 0 {
		return 0
	}
	var covered, total float64
	for _, term := range terms {
		weight := answer.termWeights[term]
		for _, broaderTerm := range b.analyzer.broaderTerms[term] {
			weight = max(weight, answer.termWeights[broaderTerm]*broaderTermWeight)
		}
		importance := cmp.Or(b.termImportances[term], unknownTermImportance)
		covered += importance * min(1, weight/phrasingTermWeight)
		total += importance
	}
	return covered / total
}
