package knowledge

import (
	"errors"
	"fmt"
	"slices"
	"strings"

	"ovalo.app/server/internal/coach/datafile"
	"ovalo.app/server/internal/coach/language"
)

// maxSynonymWordCount is the length of the longest phrase that a synonym may have.
const maxSynonymWordCount = 5

type synonymFile struct {
	// Synonyms maps one or more terms to the comma-separated phrases that mean them.
	Synonyms map[string]string `yaml:"synonyms" validate:"min=1,dive,required"`
}

type termFile struct {
	// FillerWords are removed before synonyms are matched, and StopWords after.
	FillerWords string `yaml:"fillerWords" validate:"required"`
	StopWords   string `yaml:"stopWords" validate:"required"`
	// MinorWords only break ties: "keep my selfie" and "take a selfie" differ by nothing else.
	MinorWords string `yaml:"minorWords" validate:"required"`
	// IntentTerms say what is asked about a subject, as "often" does in "how often do I trim it".
	IntentTerms string `yaml:"intentTerms" validate:"required"`
	// AreaTerms are subjects that exclude each other: a question on hair is not answered by one on skin.
	AreaTerms string `yaml:"areaTerms" validate:"required"`
	// SubjectTerms lists the terms that place a message within the coach's field.
	SubjectTerms string `yaml:"subjectTerms" validate:"required"`
	// NarrowerTerms maps a term to the terms that imply it. All of them are subject terms.
	NarrowerTerms map[string]string `yaml:"narrowerTerms" validate:"min=1,dive,required"`
}

// analyzer reduces words to search terms: stems, with synonyms merged and stop words removed.
type analyzer struct {
	tokenizer    *language.Tokenizer
	synonyms     map[string][]string
	fillerStems  map[string]bool
	stopTerms    map[string]bool
	minorTerms   map[string]bool
	intentTerms  map[string]bool
	areaTerms    map[string]bool
	subjectTerms map[string]bool
	broaderTerms map[string][]string
	// words collects every word of the data, for the spelling vocabulary.
	words []string
}

func loadAnalyzer(tokenizer *language.Tokenizer) (*analyzer, error) {
	synonyms, err := datafile.Decode[synonymFile](dataFiles, "data/synonyms.yaml")
	if err != nil {
		return nil, err
	}
	terms, err := datafile.Decode[termFile](dataFiles, "data/terms.yaml")
	if err != nil {
		return nil, err
	}
	a := &analyzer{tokenizer: tokenizer, synonyms: map[string][]string{}, broaderTerms: map[string][]string{}}
	a.addTerms(terms)
	if err := a.addSynonyms(synonyms); err != nil {
		return nil, err
	}
	return a, nil
}

func (a *analyzer) addSynonyms(file synonymFile) error {
	var conflicts []error
	for terms, phrases := range file.Synonyms {
		termStems := language.StemWords(strings.Fields(terms))
		for phrase := range strings.SplitSeq(phrases, ",") {
			stems := a.stemContentWords(a.registerWords(phrase))
			if len(stems) == 0 || len(stems) > maxSynonymWordCount {
				return fmt.Errorf("synonym %q of %q must have 1 to %d words", phrase, terms, maxSynonymWordCount)
			}
			key := strings.Join(stems, " ")
			if existing, isDefined := a.synonyms[key]; isDefined && !slices.Equal(existing, termStems) {
				conflicts = append(conflicts, fmt.Errorf("synonym %q means both %q and %q", phrase, terms, existing))
			}
			a.synonyms[key] = termStems
		}
	}
	return errors.Join(conflicts...)
}

func (a *analyzer) addTerms(file termFile) {
	a.fillerStems = a.buildStemSet(file.FillerWords)
	a.stopTerms = a.buildStemSet(file.StopWords)
	a.minorTerms = a.buildStemSet(file.MinorWords)
	a.intentTerms = a.buildStemSet(file.IntentTerms)
	a.areaTerms = a.buildStemSet(file.AreaTerms)
	a.subjectTerms = a.buildStemSet(file.SubjectTerms)
	for broaderWord, narrowerWords := range file.NarrowerTerms {
		for _, term := range language.StemWords(a.registerWords(narrowerWords)) {
			a.subjectTerms[term] = true
			a.broaderTerms[term] = append(a.broaderTerms[term], language.StemWord(broaderWord))
		}
	}
}

func (a *analyzer) buildStemSet(text string) map[string]bool {
	stems := map[string]bool{}
	for _, stem := range language.StemWords(a.registerWords(text)) {
		stems[stem] = true
	}
	return stems
}

// registerWords splits text from the data files and adds its words to the spelling vocabulary.
func (a *analyzer) registerWords(text string) []string {
	words := a.tokenizer.SplitWords(text)
	a.words = append(a.words, words...)
	return words
}

// stemContentWords drops filler words, so that "lips are always dry" matches the phrase "lips dry".
func (a *analyzer) stemContentWords(words []string) []string {
	return slices.DeleteFunc(language.StemWords(words), func(stem string) bool { return a.fillerStems[stem] })
}

// extractTerms returns the distinct terms of words in order. The longest synonym phrase wins.
func (a *analyzer) extractTerms(words []string) []string {
	stems := a.stemContentWords(words)
	var terms []string
	for len(stems) > 0 {
		replacement, wordCount := a.matchSynonym(stems)
		for _, term := range replacement {
			if !a.stopTerms[term] && !slices.Contains(terms, term) {
				terms = append(terms, term)
			}
		}
		stems = stems[wordCount:]
	}
	return terms
}

func (a *analyzer) matchSynonym(stems []string) (terms []string, wordCount int) {
	for wordCount = min(maxSynonymWordCount, len(stems)); wordCount > 0; wordCount-- {
		if terms, isSynonym := a.synonyms[strings.Join(stems[:wordCount], " ")]; isSynonym {
			return terms, wordCount
		}
	}
	return stems[:1], 1
}
