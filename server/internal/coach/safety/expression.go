package safety

import (
	"regexp"
	"regexp/syntax"
	"slices"
	"strings"
)

// expression is a regular expression with a prefilter. A message is tested against hundreds of
// expressions, and substring searches rule out nearly all of them much faster than the engine does.
type expression struct {
	*regexp.Regexp
	tree *syntax.Regexp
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
	return &expression{Regexp: compiled, tree: tree}, nil
}

func (e *expression) matchesText(text string) bool {
	return hasRequiredLiterals(e.tree, text) && e.MatchString(text)
}

// hasRequiredLiterals ignores order and position, so it is false only when node cannot match text.
func hasRequiredLiterals(node *syntax.Regexp, text string) bool {
	switch node.Op {
	case syntax.OpLiteral:
		return strings.Contains(text, string(node.Rune))
	case syntax.OpAlternate:
		return slices.ContainsFunc(node.Sub, func(child *syntax.Regexp) bool { return hasRequiredLiterals(child, text) })
	case syntax.OpConcat, syntax.OpCapture, syntax.OpPlus:
		return !slices.ContainsFunc(node.Sub, func(child *syntax.Regexp) bool { return !hasRequiredLiterals(child, text) })
	default:
		return true
	}
}
