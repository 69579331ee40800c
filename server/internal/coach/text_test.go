package coach

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestJoinParagraphsSkipsEmptyOnes(t *testing.T) {
	assert.Equal(t, "One.\n\nTwo.", joinParagraphs("", "One.", "", "Two."))
}

func TestJoinParagraphsDropsWholeSentencesBeyondTheLimit(t *testing.T) {
	longSentence := strings.Repeat("é", MaxReplyLength-5) + "."

	assert.Equal(t, longSentence, joinParagraphs(longSentence+" This does not fit."))
}

func TestSplitSentencesKeepsDecimalsTogether(t *testing.T) {
	assert.Equal(t, []string{"Use 2.5% gel.", "Then wait."}, splitSentences("Use 2.5% gel. Then wait."))
}
