package risk

import (
	"embed"
	"maps"
	"math"
	"slices"
	"strings"

	"ovalo.app/server/internal/coach/datafile"
	"ovalo.app/server/internal/coach/language"
)

//go:embed word_classes.yaml
var dataFiles embed.FS

const (
	biasFeature = "<bias>"
	// classValue makes a word's class count for more than the word, since a class generalizes.
	classValue       = 1.5
	typicalWordCount = 10
)

type wordClassFile struct {
	// Classes maps a class name to its space-separated words.
	Classes map[string]string `yaml:"classes" validate:"min=1,dive,required"`
}

type feature struct {
	name  string
	value float64
}

// wordClasses maps a stem to the feature names of its classes.
type wordClasses map[string][]string

func loadWordClasses() (wordClasses, error) {
	file, err := datafile.Decode[wordClassFile](dataFiles, "word_classes.yaml")
	if err != nil {
		return nil, err
	}
	classes := wordClasses{}
	for _, name := range slices.Sorted(maps.Keys(file.Classes)) {
		for _, stem := range language.StemWords(strings.Fields(file.Classes[name])) {
			classes[stem] = append(classes[stem], "<"+name+">")
		}
	}
	return classes, nil
}

// extractFeatures returns the distinct stems, stem bigrams and word classes of stems.
func (c wordClasses) extractFeatures(stems []string) []feature {
	features := []feature{{biasFeature, 1}}
	// Without this, the many weak features of a long message add up to false certainty.
	scale := math.Sqrt(typicalWordCount / max(typicalWordCount, float64(len(stems))))
	addFeature := func(name string, value float64) {
		if candidate := (feature{name, value * scale}); !slices.Contains(features, candidate) {
			features = append(features, candidate)
		}
	}
	for index, stem := range stems {
		addFeature(stem, 1)
		if index > 0 {
			addFeature(stems[index-1]+" "+stem, 1)
		}
		for _, class := range c[stem] {
			addFeature(class, classValue)
		}
	}
	return features
}
