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
	candidateCount = 160
	// broaderTermWeight is the weight of an implied term, such as "beard" for "goatee".
	broaderTermWeight = 0.6
	// unknownTermImportance is what a term that no answer has counts against Coverage.
	unknownTermImportance = 3.5

	// phrasingSmoothing keeps a phrasing of one common term from matching as well as a specific one.
	phrasingSmoothing = 4.0
	// unrelatedFactor discounts an answer that leaves the subject of a follow-up.
	unrelatedFactor = 0.7

	unaskedTermFactor = 0.7
	exactMatchFactor  = 1.5
	topicFactor       = 1.06
	sameSubjectFactor = 1.15
	// catalogFactor lets a written answer win over one derived from a loose catalog alias.
	catalogFactor = 0.75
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
	// A fixed order makes the floating-point sums, and so the ranking, deterministic.
	terms := slices.Sorted(maps.Keys(weights))
	disjunction := bleve.NewDisjunctionQuery()
	for _, term := range terms {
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
	mainTerm, areas := b.findMainTerm(query), b.listAreas(query.Terms)
	hits := make([]Hit, len(result.Hits))
	for index, document := range result.Hits {
		answerIndex, err := strconv.Atoi(document.ID)
		if err != nil {
			return nil, fmt.Errorf("parse document ID: %w", err)
		}
		hits[index] = b.scoreAnswer(b.answers[answerIndex], query, terms, weights)
		hits[index].Score *= calculateSubjectFactor(hits[index].Answer, mainTerm, areas)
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

func (b *Base) scoreAnswer(answer *Answer, query Query, terms []string, weights map[string]float64) Hit {
	hit := Hit{
		Answer:      answer,
		Coverage:    b.calculateCoverage(answer, query),
		FitsContext: b.fitsContext(answer, query),
		MatchedTerms: slices.DeleteFunc(slices.Clone(query.Terms), func(term string) bool {
			return answer.termWeights[term] < phrasingTermWeight
		}),
	}
	hit.Score, hit.PhrasingCoverage = b.scoreClosestPhrasing(answer, weights)
	for _, term := range terms {
		if termWeight := answer.termWeights[term]; termWeight > 0 {
			hit.Score += weights[term] * termWeight * b.termImportances[term]
		}
	}
	if len(query.ContextWeights) == 0 && b.hasExactPhrasing(answer, query) {
		hit.Score *= exactMatchFactor
		hit.PhrasingCoverage = 1
	}
	if b.hasUnaskedTerm(answer, query, terms) && hit.PhrasingCoverage < 1 {
		hit.Score *= unaskedTermFactor
	}
	hit.Score *= calculateScoreFactor(hit, query)
	return hit
}

func (b *Base) scoreClosestPhrasing(answer *Answer, weights map[string]float64) (score, coverage float64) {
	for _, terms := range answer.phrasingTerms {
		var matched, total float64
		for _, term := range terms {
			matched += weights[term] * b.termImportances[term]
			total += b.termImportances[term]
		}
		if phrasingScore := matched * matched / (total + phrasingSmoothing); phrasingScore > score {
			score, coverage = phrasingScore, matched/total
		}
	}
	return score, coverage
}

// hasExactPhrasing reports whether the query contains a whole phrasing and no other indexed term,
// minor terms aside.
func (b *Base) hasExactPhrasing(answer *Answer, query Query) bool {
	return slices.ContainsFunc(answer.phrasingTerms, func(phrasing []string) bool {
		isMissing := func(term string) bool {
			return !slices.Contains(query.Terms, term) && !slices.Contains(query.MinorTerms, term)
		}
		isExtra := func(term string) bool { return b.termImportances[term] > 0 && !slices.Contains(phrasing, term) }
		return !slices.ContainsFunc(phrasing, isMissing) && !slices.ContainsFunc(query.Terms, isExtra)
	})
}

// hasUnaskedTerm reports whether the answer's question has an intent while terms have none. For a
// follow-up, which has few terms of its own, a subject that no message has named counts too.
func (b *Base) hasUnaskedTerm(answer *Answer, query Query, terms []string) bool {
	isIntent := func(term string) bool { return b.analyzer.intentTerms[term] }
	if slices.ContainsFunc(answer.questionTerms, isIntent) && !slices.ContainsFunc(terms, isIntent) {
		return true
	}
	firstSubjectIndex := slices.IndexFunc(answer.questionTerms, b.IsSubjectTerm)
	return len(query.ContextWeights) > 0 && firstSubjectIndex >= 0 && answer.Subject != query.PreviousSubject &&
		!slices.Contains(terms, answer.questionTerms[firstSubjectIndex])
}

func calculateScoreFactor(hit Hit, query Query) float64 {
	factor, subject := 1.0, hit.Answer.Subject
	if len(query.ContextWeights) > 0 {
		// Context alone must not select an answer that ignores the new message.
		factor *= (1 + hit.Coverage) / 2
	}
	if query.ContinuesSubject && !hit.FitsContext {
		factor *= unrelatedFactor
	}
	if query.Topic != "" && subject.Topic == query.Topic {
		factor *= topicFactor
	}
	if subject == query.PreviousSubject {
		factor *= sameSubjectFactor
	}
	if subject.isFromCatalog {
		factor *= catalogFactor
	}
	return factor
}

func (b *Base) fitsContext(answer *Answer, query Query) bool {
	for term := range query.ContextWeights {
		if b.analyzer.subjectTerms[term] && answer.termWeights[term] >= phrasingTermWeight {
			return true
		}
	}
	return answer.Subject == query.PreviousSubject
}

func (b *Base) calculateCoverage(answer *Answer, query Query) float64 {
	if len(query.Terms) == 0 {
		if query.ContinuesSubject {
			return 1
		}
		return 0
	}
	var covered, total float64
	for _, term := range query.Terms {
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
