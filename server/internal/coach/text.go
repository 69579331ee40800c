package coach

import (
	"regexp"
	"strings"
	"unicode/utf8"
)

// sentencePattern matches through the next sentence end, or to the end of the text.
var sentencePattern = regexp.MustCompile(`(?s).+?(?:[.!?]["”]?\s+|$)`)

func splitSentences(text string) []string {
	sentences := sentencePattern.FindAllString(text, -1)
	for index, sentence := range sentences {
		sentences[index] = strings.TrimSpace(sentence)
	}
	return sentences
}

// getOpening returns enough of the start of text to recognize it in an earlier reply.
func getOpening(text string) string {
	const openingByteCount = 60
	return text[:min(len(text), openingByteCount)]
}

// joinParagraphs joins the non-empty paragraphs, and drops the sentences beyond MaxReplyLength.
func joinParagraphs(paragraphs ...string) string {
	var joined strings.Builder
	for _, paragraph := range paragraphs {
		if paragraph != "" {
			joined.WriteString(paragraph + "\n\n")
		}
	}
	var text string
	for _, sentence := range sentencePattern.FindAllString(joined.String(), -1) {
		if utf8.RuneCountInString(strings.TrimSpace(text+sentence)) > MaxReplyLength {
			break
		}
		text += sentence
	}
	return strings.TrimSpace(text)
}
