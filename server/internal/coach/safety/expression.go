package safety

import (
	"regexp"
	"regexp/syntax"
	"strings"
)

// expression is a regular expression with a prefilter. A message is tested against hundreds of
// expressions, and substring searches rule out nearly all of them much faster than the engine does.
type expression struct {
	*regexp.Regexp
	prefilter prefilter
}

// prefilter mirrors a syntax tree and keeps only its required literals.
type prefilter struct {
	literal       string
	children      []prefilter
	isAlternation bool
}

func compileExpression(source string) (*expression, error) {
	tree, err := syntax.Parse(source, syntax.Perl)
	if err != nil {
		return nil, err
	}
	compiled, err := regexp.Compile(source)
	if err != nil {
		return nil, err
	}
	return &expression{Regexp: compiled, prefilter: buildPrefilter(tree)}, nil
}

func buildPrefilter(node *syntax.Regexp) prefilter {
	filter := prefilter{isAlternation: node.Op == syntax.OpAlternate}
	switch node.Op {
	case syntax.OpLiteral:
		filter.literal = string(node.Rune)
	case syntax.OpAlternate, syntax.OpConcat, syntax.OpCapture, syntax.OpPlus:
		for _, child := range node.Sub {
			filter.children = append(filter.children, buildPrefilter(child))
		}
	}
	return filter
}

// acceptsText ignores order and position, so it is false only when the expression cannot match text.
func (p *prefilter) acceptsText(text string) bool {
	if len(p.children) == 0 {
		return strings.Contains(text, p.literal)
	}
	for index := range p.children {
		if p.children[index].acceptsText(text) == p.isAlternation {
			return p.isAlternation
		}
	}
	return !p.isAlternation
}

func (e *expression) matchesText(text string) bool {
	return e.prefilter.acceptsText(text) && e.MatchString(text)
}
