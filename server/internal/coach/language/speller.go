package language

import (
	"errors"
	"fmt"
	"maps"
	"slices"
	"strings"

	"github.com/blevesearch/bleve/v2"
	"github.com/blevesearch/bleve/v2/index/scorch"
	bleveindex "github.com/blevesearch/bleve_index_api"
)

const (
	vocabularyField = "word"
	// minCorrectedLength excludes short words, which are one edit away from too many others.
	minCorrectedLength = 4
	// minTwoEditLength is the length from which a second edit is still unambiguous.
	minTwoEditLength = 7
	// These limits bound the time spent on a message of random letters. Two-edit lookups are the slowest.
	maxTwoEditCorrectionCount = 6
	maxCorrectedLength        = 20
	maxCorrectionCount        = 30
	minSplitPartLength        = 3
)

// Speller corrects misspellings toward the coach's vocabulary. It never changes a valid English
// word, so "dye" cannot become "die". It is safe for concurrent use.
type Speller struct {
	englishWords map[string]bool
	wordCounts   map[string]int
	index        bleve.Index
	reader       bleveindex.IndexReader
	fuzzyReader  bleveindex.IndexReaderFuzzy
}

// NewSpeller indexes vocabulary. A word that occurs more often there wins a tie.
func NewSpeller(vocabulary []string) (*Speller, error) {
	wordList, err := dataFiles.ReadFile("data/english_words.txt")
	if err != nil {
		return nil, fmt.Errorf("read English word list: %w", err)
	}
	speller := &Speller{englishWords: map[string]bool{}, wordCounts: map[string]int{}}
	for word := range strings.FieldsSeq(string(wordList)) {
		speller.englishWords[word] = true
	}
	for _, word := range vocabulary {
		speller.wordCounts[word]++
	}
	if err := speller.indexVocabulary(); err != nil {
		return nil, fmt.Errorf("index spelling vocabulary: %w", err)
	}
	return speller, nil
}

func (s *Speller) indexVocabulary() error {
	indexMapping := bleve.NewIndexMapping()
	indexMapping.DefaultMapping.AddFieldMappingsAt(vocabularyField, bleve.NewKeywordFieldMapping())
	var err error
	if s.index, err = bleve.NewUsing("", indexMapping, scorch.Name, scorch.Name, nil); err != nil {
		return err
	}
	document := map[string][]string{vocabularyField: slices.Collect(maps.Keys(s.wordCounts))}
	if err := s.index.Index("vocabulary", document); err != nil {
		return err
	}
	advancedIndex, err := s.index.Advanced()
	if err != nil {
		return err
	}
	if s.reader, err = advancedIndex.Reader(); err != nil {
		return err
	}
	var isFuzzy bool
	if s.fuzzyReader, isFuzzy = s.reader.(bleveindex.IndexReaderFuzzy); !isFuzzy {
		return fmt.Errorf("reader of type %T has no fuzzy dictionary", s.reader)
	}
	return nil
}

// Close releases the index.
func (s *Speller) Close() error {
	return errors.Join(s.reader.Close(), s.index.Close())
}

// CorrectWords returns words with misspellings replaced and run-together words split.
func (s *Speller) CorrectWords(words []string) []string {
	corrected := make([]string, 0, len(words))
	correctionCount := 0
	for _, word := range words {
		word = s.shortenRepeatedLetters(word)
		if !s.needsCorrection(word) || correctionCount == maxCorrectionCount {
			corrected = append(corrected, word)
			continue
		}
		correctionCount++
		corrected = append(corrected, s.correctWord(word, correctionCount <= maxTwoEditCorrectionCount)...)
	}
	return corrected
}

func (s *Speller) isKnown(word string) bool {
	return s.wordCounts[word] > 0 || s.englishWords[word]
}

func (s *Speller) needsCorrection(word string) bool {
	return len(word) >= minCorrectedLength && len(word) <= maxCorrectedLength &&
		word[0] >= 'a' && word[0] <= 'z' && !s.isKnown(word)
}

// shortenRepeatedLetters turns "dieeee" into "die" and "goooood" into "good".
func (s *Speller) shortenRepeatedLetters(word string) string {
	letters := []rune(word)
	var doubled []rune
	for index, letter := range letters {
		if index < 2 || letter < 'a' || letter != letters[index-1] || letter != letters[index-2] {
			doubled = append(doubled, letter)
		}
	}
	if len(doubled) == len(letters) || s.isKnown(string(doubled)) {
		return string(doubled)
	}
	return string(slices.Compact(letters))
}

func (s *Speller) correctWord(word string, allowsTwoEdits bool) []string {
	if candidate := s.findNearestWord(word, 1); candidate != "" {
		return []string{candidate}
	}
	for index := minSplitPartLength; index <= len(word)-minSplitPartLength; index++ {
		if s.wordCounts[word[:index]] > 0 && s.wordCounts[word[index:]] > 0 {
			return []string{word[:index], word[index:]}
		}
	}
	if allowsTwoEdits && len(word) >= minTwoEditLength {
		if candidate := s.findNearestWord(word, 2); candidate != "" {
			return []string{candidate}
		}
	}
	return []string{word}
}

// findNearestWord returns "" when no vocabulary word with the same first letter is within
// editCount edits. A transposition is one edit. A dictionary error also returns "": it can quote
// the user's word, and the uncorrected word is still usable.
func (s *Speller) findNearestWord(word string, editCount int) string {
	dictionary, err := s.fuzzyReader.FieldDictFuzzy(vocabularyField, word, editCount, word[:1])
	if err != nil {
		return ""
	}
	defer func() { _ = dictionary.Close() }()
	nearestWord, highestRank := "", 0
	for entry, err := dictionary.Next(); err == nil && entry != nil; entry, err = dictionary.Next() {
		if rank := s.rankCandidate(word, entry.Term); rank > highestRank {
			nearestWord, highestRank = entry.Term, rank
		}
	}
	return nearestWord
}

// rankCandidate favors the most common typing errors: a doubled letter, then swapped or dropped
// letters, which leave every typed letter in the candidate.
func (s *Speller) rankCandidate(word, candidate string) int {
	const doubledLetterFactor, keptLettersFactor = 1000, 20
	switch {
	case slices.Equal(slices.Compact([]byte(word)), slices.Compact([]byte(candidate))):
		return s.wordCounts[candidate] * doubledLetterFactor
	case strings.Trim(word, candidate) == "" && len(candidate) >= len(word):
		return s.wordCounts[candidate] * keptLettersFactor
	case len(word) == minCorrectedLength && len(candidate) == minCorrectedLength:
		// Replacing one letter of four turns many names into vocabulary, as "peru" into "perm".
		return 0
	default:
		return s.wordCounts[candidate]
	}
}
