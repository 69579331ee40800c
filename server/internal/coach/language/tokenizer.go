// Package language turns typed English into standard words: it folds case and accents, expands
// contractions and chat slang, corrects spelling, and stems.
package language

import (
	"embed"
	"maps"
	"regexp"
	"slices"
	"strings"

	"github.com/blevesearch/bleve/v2/analysis/char/asciifolding"
	"github.com/blevesearch/snowballstem"
	"github.com/blevesearch/snowballstem/english"

	"ovalo.app/server/internal/coach/datafile"
)

//go:embed data/slang.yaml data/english_words.txt
var dataFiles embed.FS

var (
	ignoredCharacters = regexp.MustCompile("['`\\p{Cf}]")
	// censoredLetter matches a symbol typed in place of a letter, as in "k*ll" and "d!e".
	censoredLetter = regexp.MustCompile(`(\pL)\*(\pL)|\b(\pL{1,2})!(\pL)`)
	// wordPattern keeps a digit inside a word ("k1ll") and splits one at either end ("spf50").
	wordPattern = regexp.MustCompile(`\pL+(?:\d\pL+)*|\d+`)
)

// Tokenizer splits text into lowercase words. It is safe for concurrent use.
type Tokenizer struct {
	expansions map[string][]string
}

type slangFile struct {
	// Expansions maps standard words to the space-separated spellings that stand for them.
	Expansions map[string]string `yaml:"expansions" validate:"min=1,dive,required"`
}

// LoadTokenizer parses the embedded slang table.
func LoadTokenizer() (*Tokenizer, error) {
	file, err := datafile.Decode[slangFile](dataFiles, "data/slang.yaml")
	if err != nil {
		return nil, err
	}
	expansions := map[string][]string{}
	for standardWords, spellings := range file.Expansions {
		for spelling := range strings.FieldsSeq(spellings) {
			expansions[spelling] = strings.Fields(standardWords)
		}
	}
	return &Tokenizer{expansions: expansions}, nil
}

// SplitWords returns the words of text, with contractions and slang expanded.
func (t *Tokenizer) SplitWords(text string) []string {
	folded := strings.ToLower(string(asciifolding.New().Filter([]byte(text))))
	folded = ignoredCharacters.ReplaceAllString(folded, "")
	folded = censoredLetter.ReplaceAllString(folded, "${1}${3}i${2}${4}")
	var words []string
	for _, word := range wordPattern.FindAllString(folded, -1) {
		if expansion, isSlang := t.expansions[word]; isSlang {
			words = append(words, expansion...)
		} else {
			words = append(words, word)
		}
	}
	return words
}

// ListSlangWords returns the spellings that SplitWords expands, for the spelling vocabulary.
func (t *Tokenizer) ListSlangWords() []string {
	return slices.Collect(maps.Keys(t.expansions))
}

// unstemmedWords would otherwise merge with a word of another meaning, as "fasting" with "fast".
var unstemmedWords = []string{
	"ending", "evening", "exerciser", "expecting", "fainted", "fainting", "fasting", "freaking",
	"glasses", "highlighter", "numbing", "pilling", "quite", "ringing", "scabbing", "scarring", "shades", "thinning",
}

// StemWord returns the Snowball stem of word.
func StemWord(word string) string {
	if slices.Contains(unstemmedWords, word) {
		return word
	}
	environment := snowballstem.NewEnv(word)
	english.Stem(environment)
	return environment.Current()
}

// StemWords returns the stem of each word.
func StemWords(words []string) []string {
	stems := make([]string, len(words))
	for index, word := range words {
		stems[index] = StemWord(word)
	}
	return stems
}
