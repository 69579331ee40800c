// Package knowledge holds the coach's answers and ranks them for a message.
package knowledge

import (
	"embed"
	"fmt"
	"io/fs"
	"strings"

	"ovalo.app/server/internal/coach/datafile"
	"ovalo.app/server/internal/face"
	"ovalo.app/server/internal/recommendation"
)

//go:embed data
var dataFiles embed.FS

// Subject is a group of related answers: one data file, or one catalog item.
type Subject struct {
	// Topic is the chip that slightly favors these answers.
	Topic string `yaml:"topic" validate:"omitempty,oneof=hair skincare jawline"`
	// IsConversational marks greetings and redirects, which are never suggested as follow-ups.
	IsConversational bool `yaml:"isConversational"`
	// IsOffTopic marks redirects. They are indexed so that they outrank an incidental match.
	IsOffTopic bool      `yaml:"isOffTopic"`
	Answers    []*Answer `yaml:"answers" validate:"min=1,dive,required"`

	isFromCatalog bool
}

// Answer is one reply and the ways of asking for it. The fields after Text personalize it.
type Answer struct {
	// Question is shown to users as a suggestion, and is indexed with Phrasings.
	Question string `yaml:"question" validate:"required,max=80"`
	// Phrasings lists other ways to ask, separated by semicolons.
	Phrasings string `yaml:"phrasings" validate:"contains=;"`
	Text      string `yaml:"text" validate:"required,max=600"`

	// ScanDetail names the part of the user's scan that opens the reply.
	ScanDetail string `yaml:"scanDetail" validate:"omitempty,oneof=overall potential symmetry skinQuality jawline cheekbones allScores priority shape"`
	// StyleID is the catalog item whose verdict for the user's shape opens the reply.
	StyleID string `yaml:"styleId"`
	// ShapeNotes open the reply for the shapes that have one.
	ShapeNotes map[face.Shape]string `yaml:"shapeNotes" validate:"dive,keys,oneof=oval round square heart diamond oblong triangle,endkeys,required,max=330"`
	// Matches and StylesToAvoid name the catalog category to list for the user's shape.
	Matches       recommendation.Category `yaml:"matches" validate:"omitempty,oneof=hair glasses makeup beard"`
	StylesToAvoid recommendation.Category `yaml:"stylesToAvoid" validate:"omitempty,oneof=hair glasses makeup beard"`

	Subject *Subject `yaml:"-" validate:"-"`

	questionTerms []string
	areas         []string
	phrasingTerms [][]string
	// termWeights says how strongly each term indicates this answer.
	termWeights map[string]float64
}

// ListPhrasings returns Question and the other ways to ask it.
func (a *Answer) ListPhrasings() []string {
	return strings.Split(a.Question+";"+a.Phrasings, ";")
}

// UsesShape reports whether the reply depends on the user's face shape.
func (a *Answer) UsesShape() bool {
	return a.StyleID != "" || len(a.ShapeNotes) > 0 || a.Matches != "" || a.StylesToAvoid != ""
}

func loadSubjects() ([]*Subject, error) {
	paths, err := fs.Glob(dataFiles, "data/subjects/*.yaml")
	if err != nil {
		return nil, fmt.Errorf("list subject files: %w", err)
	}
	subjects := make([]*Subject, len(paths))
	for index, path := range paths {
		subject, err := datafile.Decode[Subject](dataFiles, path)
		if err != nil {
			return nil, err
		}
		subjects[index] = &subject
	}
	return subjects, nil
}

// validateAnswers checks the rules that span files.
func validateAnswers(answers []*Answer, items []recommendation.Item) error {
	itemIDs := map[string]bool{"": true}
	for _, item := range items {
		itemIDs[item.ID] = true
	}
	questions := map[string]bool{}
	for _, answer := range answers {
		if !itemIDs[answer.StyleID] {
			return fmt.Errorf("answer %q has styleId=%q, which is not in the catalog", answer.Question, answer.StyleID)
		}
		if questions[answer.Question] {
			return fmt.Errorf("question %q is defined twice", answer.Question)
		}
		questions[answer.Question] = true
	}
	return nil
}
