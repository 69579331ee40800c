package language

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

type textCase struct{ text, expected string }

func TestSplitWords(t *testing.T) {
	tokenizer, err := LoadTokenizer()
	require.NoError(t, err)
	testCases := map[string]textCase{
		"case and accents":     {"Ombré HAIR!", "ombre hair"},
		"curly apostrophe":     {"I can’t", "i can not"},
		"slang":                {"wanna kms", "want to kill myself"},
		"censored letter":      {"k*ll d!e", "kill die"},
		"zero-width character": {"sui\u200bcide", "suicide"},
		"attached number":      {"spf50 500cal", "spf 50 500 cal"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, strings.Join(tokenizer.SplitWords(testCase.text), " "))
		})
	}
}

func TestCorrectWords(t *testing.T) {
	speller, err := NewSpeller(strings.Fields("beard niacinamide skin fade die suicide"))
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, speller.Close()) })
	testCases := map[string]textCase{
		"swapped letters":    {"beadr", "beard"},
		"two edits":          {"niacinimid", "niacinamide"},
		"digit for a letter": {"su1cide", "suicide"},
		"repeated letters":   {"dieeee", "die"},
		"run-together words": {"skinfade", "skin fade"},
		"valid English word": {"bread", "bread"},
		"unknown word":       {"zxqvw", "zxqvw"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, strings.Join(speller.CorrectWords([]string{testCase.text}), " "))
		})
	}
}

func TestStemWordMergesInflections(t *testing.T) {
	assert.Equal(t, StemWord("shave"), StemWord("shaving"))
}

func TestStemWordKeepsWordsOfAnotherMeaningApart(t *testing.T) {
	assert.NotEqual(t, StemWord("fast"), StemWord("fasting"))
}
