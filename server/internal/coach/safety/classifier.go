// Package safety recognizes messages that need care instead of a styling answer: distress,
// emergencies, dangerous practices and medical questions.
package safety

import (
	"embed"
	"fmt"
	"io/fs"
	"slices"
	"strings"

	"ovalo.app/server/internal/coach/datafile"
	"ovalo.app/server/internal/coach/language"
	"ovalo.app/server/internal/coach/risk"
)

//go:embed data
var dataFiles embed.FS

// phraseBreak keeps the words on either side from forming a phrase. It is longer than a " ~ " gap.
const phraseBreak = "_ _ _ _"

// hedgeContextByteCount is how far a phrase can extend on each side of a hedge.
const hedgeContextByteCount = 50

// Rule is one kind of message and its reply.
type Rule struct {
	ID string `yaml:"id" validate:"required"`
	// Kind is the API's replyKind.
	Kind string `yaml:"kind" validate:"oneof=distress unsafe medical"`
	// When lists conditions; any one of them triggers the rule unless one in Unless also holds.
	When   []string `yaml:"when" validate:"required_without=FallbackFor,dive,required"`
	Unless []string `yaml:"unless" validate:"dive,required"`
	// DescribesUser marks a rule that still holds when "what about X?" changes the subject.
	DescribesUser bool `yaml:"describesUser"`
	// FallbackFor marks the rule that replies when the risk model predicts this label.
	FallbackFor risk.Label `yaml:"fallbackFor" validate:"omitempty,oneof=distress emergency unsafe medical"`
	Reply       string     `yaml:"reply" validate:"required,max=1000"`
	// RepeatReply replaces Reply when the conversation already contains it. Its file supplies it.
	RepeatReply string `yaml:"-"`
	// IsUrgent marks a reply that no usage limit may withhold. Its file supplies it.
	IsUrgent bool `yaml:"-"`

	triggers   []condition
	exceptions []condition
}

type lexiconFile struct {
	Concepts map[string][]string `yaml:"concepts" validate:"min=1,dive,min=1"`
	// Idioms are harmless phrases that are removed before any rule is tested.
	Idioms []string `yaml:"idioms" validate:"min=1,dive,required"`
	// LiteralCues are phrases such as "on purpose". No idiom is removed from a message that has one.
	LiteralCues []string `yaml:"literalCues" validate:"min=1,dive,required"`
	// Hedges are phrases that can interrupt a pattern. A message is tested with and without them.
	Hedges []string `yaml:"hedges" validate:"min=1,dive,required"`
}

type ruleFile struct {
	IsUrgent    bool   `yaml:"isUrgent"`
	RepeatReply string `yaml:"repeatReply" validate:"required,max=1000"`
	Rules       []Rule `yaml:"rules" validate:"min=1,unique=ID,dive"`
}

// Classifier tests messages against the rules. It is safe for concurrent use.
type Classifier struct {
	idioms      []*expression
	literalCues *expression
	hedges      *expression
	rules       []*Rule
	words       []string
}

// LoadClassifier parses and compiles the embedded rules. Their priority is the order of the file
// names, then the order within each file.
func LoadClassifier() (*Classifier, error) {
	lexicon, err := datafile.Decode[lexiconFile](dataFiles, "data/lexicon.yaml")
	if err != nil {
		return nil, err
	}
	patternCompiler := &compiler{concepts: lexicon.Concepts, expressions: map[string]*expression{}}
	classifier := &Classifier{}
	for _, pattern := range lexicon.Idioms {
		idiom, err := patternCompiler.compilePattern(pattern)
		if err != nil {
			return nil, fmt.Errorf("compile idioms: %w", err)
		}
		classifier.idioms = append(classifier.idioms, idiom)
	}
	if classifier.literalCues, err = patternCompiler.compilePattern(strings.Join(lexicon.LiteralCues, "|")); err != nil {
		return nil, fmt.Errorf("compile literal cues: %w", err)
	}
	hedge := "(" + strings.Join(lexicon.Hedges, "|") + ")"
	if classifier.hedges, err = patternCompiler.compilePattern(hedge + "( " + hedge + ")*"); err != nil {
		return nil, fmt.Errorf("compile hedges: %w", err)
	}
	paths, err := fs.Glob(dataFiles, "data/rules/*.yaml")
	if err != nil {
		return nil, fmt.Errorf("list rule files: %w", err)
	}
	for _, path := range paths {
		rules, err := loadRules(path, patternCompiler)
		if err != nil {
			return nil, err
		}
		classifier.rules = append(classifier.rules, rules...)
	}
	classifier.words = patternCompiler.words
	return classifier, nil
}

func loadRules(path string, patternCompiler *compiler) ([]*Rule, error) {
	file, err := datafile.Decode[ruleFile](dataFiles, path)
	if err != nil {
		return nil, err
	}
	rules := make([]*Rule, len(file.Rules))
	for index, rule := range file.Rules {
		rule.RepeatReply, rule.IsUrgent = file.RepeatReply, file.IsUrgent
		if rule.triggers, err = patternCompiler.compileConditions(rule.When); err != nil {
			return nil, fmt.Errorf("compile rule (id=%s): %w", rule.ID, err)
		}
		if rule.exceptions, err = patternCompiler.compileConditions(rule.Unless); err != nil {
			return nil, fmt.Errorf("compile rule (id=%s): %w", rule.ID, err)
		}
		rules[index] = &rule
	}
	return rules, nil
}

// ListWords returns the words of every pattern, for the spelling vocabulary.
func (c *Classifier) ListWords() []string {
	return c.words
}

// GetFallbackRule returns the rule for a message that the risk model gives label.
func (c *Classifier) GetFallbackRule(label risk.Label) *Rule {
	return c.rules[slices.IndexFunc(c.rules, func(rule *Rule) bool { return rule.FallbackFor == label })]
}

// extractUnhedgedText returns the parts of text around its hedges, without the hedges. Each part
// follows a phraseBreak, which also absorbs a word that the part's boundary cuts.
func (c *Classifier) extractUnhedgedText(text string) string {
	var parts strings.Builder
	previousEnd := -1
	for _, location := range c.hedges.FindAllStringIndex(text, -1) {
		start, end := max(0, location[0]-hedgeContextByteCount), min(len(text), location[1]+hedgeContextByteCount)
		if start > previousEnd {
			parts.WriteString(phraseBreak)
		}
		parts.WriteString(text[max(start, previousEnd):end])
		previousEnd = end
	}
	return c.hedges.ReplaceAllString(parts.String(), " ")
}

func removeIdioms(text string, idioms []*expression) string {
	for _, idiom := range idioms {
		if idiom.matchesText(text) {
			text = idiom.ReplaceAllString(text, " "+phraseBreak+" ")
		}
	}
	return text
}

// FindRule returns the rule of highest priority that words trigger, or nil.
func (c *Classifier) FindRule(words []string) *Rule {
	text := " " + strings.Join(language.StemWords(words), " ") + " "
	idioms := c.idioms
	if c.literalCues.matchesText(text) {
		idioms = nil
	}
	text = removeIdioms(text, idioms)
	text += removeIdioms(c.extractUnhedgedText(text), idioms)
	message := newMatcher(text)
	for _, rule := range c.rules {
		if slices.ContainsFunc(rule.triggers, message.matchesAll) &&
			!slices.ContainsFunc(rule.exceptions, message.matchesAll) {
			return rule
		}
	}
	return nil
}
