package knowledge

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ovalo.app/server/internal/coach/language"
)

func loadTestAnalyzer(t *testing.T) *analyzer {
	t.Helper()
	tokenizer, err := language.LoadTokenizer()
	require.NoError(t, err)
	termAnalyzer, err := loadAnalyzer(tokenizer)
	require.NoError(t, err)
	return termAnalyzer
}

func TestEquivalentPhrasesGiveTheSameTerms(t *testing.T) {
	termAnalyzer := loadTestAnalyzer(t)
	testCases := map[string]struct{ phrase, equivalent string }{
		"synonym":                {"zits", "acne"},
		"inflected phrase":       {"breaking out", "acne"},
		"filler within a phrase": {"lips are always dry", "chapped"},
		"longest phrase":         {"curtain fringe", "curtainbangs"},
		"stop words":             {"what about the beard", "beard"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			expected := termAnalyzer.extractTerms(strings.Fields(testCase.equivalent))

			assert.Equal(t, expected, termAnalyzer.extractTerms(strings.Fields(testCase.phrase)))
		})
	}
}

func TestAmbiguousSynonymIsRejected(t *testing.T) {
	err := loadTestAnalyzer(t).addSynonyms(synonymFile{Synonyms: map[string]string{"beard": "zit"}})

	assert.ErrorContains(t, err, `synonym "zit" means both`)
}

func TestUnknownStyleIDIsRejected(t *testing.T) {
	err := validateAnswers([]*Answer{{Question: "Would it suit me?", StyleID: "missing"}}, nil)

	assert.ErrorContains(t, err, `styleId="missing"`)
}

func TestDuplicateQuestionIsRejected(t *testing.T) {
	err := validateAnswers([]*Answer{{Question: "Why?"}, {Question: "Why?"}}, nil)

	assert.ErrorContains(t, err, "defined twice")
}
