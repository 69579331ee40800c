package knowledge

import (
	"fmt"
	"math"
	"slices"
	"strconv"

	"github.com/blevesearch/bleve/v2"
	"github.com/blevesearch/bleve/v2/index/scorch"
	bleveindex "github.com/blevesearch/bleve_index_api"

	"ovalo.app/server/internal/coach/language"
	"ovalo.app/server/internal/recommendation"
)

const (
	termField = "term"
	// A term's weight in an answer starts at textTermWeight when only the answer's text has it, and
	// at phrasingTermWeight when a phrasing does. It rises to 1 when every phrasing has it.
	textTermWeight     = 0.4
	phrasingTermWeight = 0.65
	// generalTermFactor discounts terms outside the coach's field, which are often incidental.
	generalTermFactor   = 0.7
	minorTermImportance = 1.0
	// questionTermBonus marks the terms of Answer.Question as the answer's main subject.
	questionTermBonus = 0.2
)

// Base is the searchable set of answers. It is safe for concurrent use.
type Base struct {
	analyzer *analyzer
	answers  []*Answer
	index    bleve.Index
	// termImportances is the inverse document frequency of each indexed term.
	termImportances map[string]float64
}

// LoadBase validates and indexes the embedded answers, and the answers derived from catalog.
func LoadBase(catalog *recommendation.Catalog, tokenizer *language.Tokenizer) (*Base, error) {
	termAnalyzer, err := loadAnalyzer(tokenizer)
	if err != nil {
		return nil, err
	}
	subjects, err := loadSubjects()
	if err != nil {
		return nil, err
	}
	items := catalog.ListItems()
	for _, item := range items {
		subjects = append(subjects, buildCatalogSubject(item))
	}
	base := &Base{analyzer: termAnalyzer}
	for _, subject := range subjects {
		for _, answer := range subject.Answers {
			answer.Subject = subject
			base.analyzeAnswer(answer)
			base.answers = append(base.answers, answer)
		}
	}
	if err := validateAnswers(base.answers, items); err != nil {
		return nil, err
	}
	base.calculateTermImportances()
	if err := base.buildIndex(); err != nil {
		return nil, fmt.Errorf("index answers: %w", err)
	}
	return base, nil
}

func (b *Base) analyzeAnswer(answer *Answer) {
	answer.termWeights = map[string]float64{}
	for _, term := range b.analyzer.extractTerms(b.analyzer.registerWords(answer.Text)) {
		answer.termWeights[term] = textTermWeight
	}
	for _, phrasing := range answer.ListPhrasings() {
		if terms := b.analyzer.extractTerms(b.analyzer.registerWords(phrasing)); len(terms) > 0 {
			answer.phrasingTerms = append(answer.phrasingTerms, terms)
		}
	}
	increment := (1 - phrasingTermWeight) / float64(len(answer.phrasingTerms))
	for _, term := range slices.Concat(answer.phrasingTerms...) {
		answer.termWeights[term] = max(answer.termWeights[term], phrasingTermWeight) + increment
	}
	answer.questionTerms = b.analyzer.extractTerms(b.analyzer.registerWords(answer.Question))
	if answer.areas = b.listAreas(answer.questionTerms); len(answer.areas) == 0 {
		answer.areas = b.listAreas(slices.Concat(answer.phrasingTerms...))
	}
	for _, term := range answer.questionTerms {
		answer.termWeights[term] += questionTermBonus
	}
}

func (b *Base) calculateTermImportances() {
	frequencies := map[string]float64{}
	for _, answer := range b.answers {
		for term, weight := range answer.termWeights {
			frequencies[term] += weight * weight
		}
	}
	b.termImportances = map[string]float64{}
	for term, frequency := range frequencies {
		// The added constant keeps a term of a single answer from outweighing everything else.
		b.termImportances[term] = math.Log(1 + float64(len(b.answers))/(frequency+3))
		if b.analyzer.minorTerms[term] {
			b.termImportances[term] = minorTermImportance
		} else if !b.analyzer.subjectTerms[term] {
			b.termImportances[term] *= generalTermFactor
		}
	}
}

func (b *Base) buildIndex() error {
	fieldMapping := bleve.NewKeywordFieldMapping()
	fieldMapping.Store, fieldMapping.IncludeInAll = false, false
	fieldMapping.IncludeTermVectors, fieldMapping.DocValues = false, false
	indexMapping := bleve.NewIndexMapping()
	indexMapping.ScoringModel = bleveindex.BM25Scoring
	indexMapping.DefaultMapping.AddFieldMappingsAt(termField, fieldMapping)
	var err error
	if b.index, err = bleve.NewUsing("", indexMapping, scorch.Name, scorch.Name, nil); err != nil {
		return err
	}
	batch := b.index.NewBatch()
	for index, answer := range b.answers {
		document := map[string][]string{termField: slices.Concat(answer.phrasingTerms...)}
		if err := batch.Index(strconv.Itoa(index), document); err != nil {
			return err
		}
	}
	return b.index.Batch(batch)
}

// Close releases the index.
func (b *Base) Close() error {
	return b.index.Close()
}

// ListAnswers returns every answer. Callers must not modify them.
func (b *Base) ListAnswers() []*Answer {
	return b.answers
}

// FindAnswerByQuestion returns the answer whose Question is exactly question, or nil.
func (b *Base) FindAnswerByQuestion(question string) *Answer {
	for _, answer := range b.answers {
		if answer.Question == question {
			return answer
		}
	}
	return nil
}

// ListWords returns the words of the data files, for the spelling vocabulary.
func (b *Base) ListWords() []string {
	return b.analyzer.words
}

// ExtractTerms returns the distinct search terms of words. minorTerms only break ties.
func (b *Base) ExtractTerms(words []string) (terms, minorTerms []string) {
	for _, term := range b.analyzer.extractTerms(words) {
		if b.analyzer.minorTerms[term] {
			minorTerms = append(minorTerms, term)
		} else {
			terms = append(terms, term)
		}
	}
	return terms, minorTerms
}

// IsOffTopicTerm reports whether term by itself is a phrasing of a redirect, as "weather" is.
func (b *Base) IsOffTopicTerm(term string) bool {
	return slices.ContainsFunc(b.answers, func(answer *Answer) bool {
		return answer.Subject.IsOffTopic && slices.ContainsFunc(answer.phrasingTerms, func(phrasing []string) bool {
			return slices.Equal(phrasing, []string{term})
		})
	})
}

// IsSubjectTerm reports whether term names something within the coach's field.
func (b *Base) IsSubjectTerm(term string) bool {
	return b.analyzer.subjectTerms[term]
}
