package safety

import (
	"fmt"
	"regexp"
	"strings"

	"ovalo.app/server/internal/coach/language"
)

var (
	conceptReference = regexp.MustCompile(`<([a-z_]+)>`)
	literalWord      = regexp.MustCompile(`[a-z]{2,}`)
)

// compiler turns the data files' patterns into regular expressions over space-separated stems.
// A pattern is a regular expression with three additions: <name> stands for a concept, " ~ " for
// up to three words, and each literal word for all of its inflections.
type compiler struct {
	concepts map[string][]string
	// expressions holds one value per distinct pattern, so that a message is tested against it once.
	expressions map[string]*expression
	words       []string
}

func (c *compiler) compilePattern(pattern string) (*expression, error) {
	if compiled, isCompiled := c.expressions[pattern]; isCompiled {
		return compiled, nil
	}
	source, err := c.expandConcepts(pattern)
	if err != nil {
		return nil, err
	}
	c.words = append(c.words, literalWord.FindAllString(source, -1)...)
	source = literalWord.ReplaceAllStringFunc(source, language.StemWord)
	source = strings.ReplaceAll(source, " ~ ", ` (?:\S+ ){0,3}`)
	compiled, err := compileExpression(" (?:" + source + ") ")
	if err != nil {
		return nil, fmt.Errorf("compile pattern %q: %w", pattern, err)
	}
	c.expressions[pattern] = compiled
	return compiled, nil
}

// expandConcepts replaces each concept reference. A concept cannot refer to another concept.
func (c *compiler) expandConcepts(pattern string) (string, error) {
	source := pattern
	for _, reference := range conceptReference.FindAllStringSubmatch(pattern, -1) {
		alternatives := c.concepts[reference[1]]
		if len(alternatives) > 0 {
			source = strings.ReplaceAll(source, reference[0], "(?:"+strings.Join(alternatives, "|")+")")
		}
	}
	if reference := conceptReference.FindString(source); reference != "" {
		return "", fmt.Errorf("pattern %q has the undefined or nested concept %s", pattern, reference)
	}
	return source, nil
}

// compileCondition compiles patterns joined by " & ", all of which must occur, in any order.
// A pattern that starts with "!" must not occur.
func (c *compiler) compileCondition(source string) (condition, error) {
	var compiled condition
	for pattern := range strings.SplitSeq(source, " & ") {
		pattern, isNegated := strings.CutPrefix(pattern, "!")
		expression, err := c.compilePattern(pattern)
		if err != nil {
			return nil, err
		}
		compiled = append(compiled, clause{expression, isNegated})
	}
	return compiled, nil
}

func (c *compiler) compileConditions(sources []string) ([]condition, error) {
	conditions := make([]condition, len(sources))
	for index, source := range sources {
		var err error
		if conditions[index], err = c.compileCondition(source); err != nil {
			return nil, err
		}
	}
	return conditions, nil
}

type clause struct {
	expression *expression
	isNegated  bool
}

type condition []clause

// matcher tests conditions against one message and remembers each expression's results.
type matcher struct {
	text             string
	prefilterResults map[*expression]bool
	results          map[*expression]bool
}

func newMatcher(text string) matcher {
	return matcher{text: text, prefilterResults: map[*expression]bool{}, results: map[*expression]bool{}}
}

// matchesAll runs every prefilter before any regular expression, since one rejection decides.
func (m matcher) matchesAll(clauses condition) bool {
	for _, clause := range clauses {
		if !clause.isNegated && !m.passesPrefilter(clause.expression) {
			return false
		}
	}
	for _, clause := range clauses {
		if m.matchesExpression(clause.expression) == clause.isNegated {
			return false
		}
	}
	return true
}

func (m matcher) passesPrefilter(expression *expression) bool {
	if _, isTested := m.prefilterResults[expression]; !isTested {
		m.prefilterResults[expression] = expression.prefilter.acceptsText(m.text)
	}
	return m.prefilterResults[expression]
}

func (m matcher) matchesExpression(expression *expression) bool {
	if _, isTested := m.results[expression]; !isTested {
		m.results[expression] = m.passesPrefilter(expression) && expression.MatchString(m.text)
	}
	return m.results[expression]
}
