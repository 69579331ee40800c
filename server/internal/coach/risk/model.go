// Package risk estimates how likely a message is to need a safety reply. It covers the wordings
// that no safety pattern lists, with a multinomial logistic regression trained at startup.
package risk

import (
	"math"
	"math/rand/v2"
	"slices"

	"ovalo.app/server/internal/coach/language"
)

// Label is a class of messages.
type Label string

// The labels.
const (
	Harmless  Label = "harmless"
	Distress  Label = "distress"
	Emergency Label = "emergency"
	Unsafe    Label = "unsafe"
	Medical   Label = "medical"
)

// labels gives the order of the elements of a vector. Harmless is first.
var labels = [...]Label{Harmless, Distress, Emergency, Unsafe, Medical}

const (
	epochCount          = 20
	initialLearningRate = 0.1
	weightDecay         = 0.01
	windowStride        = 5
)

// WindowWordCount is the length of the overlapping windows in which a longer message is scored, so
// that the text around a risk does not dilute it.
const WindowWordCount = 20

type vector [len(labels)]float64

// Example is a labelled message.
type Example struct {
	Label Label
	Words []string
}

type sample struct {
	features []feature
	label    Label
}

// Prediction is the model's estimate for one message.
type Prediction struct {
	// Label is the most likely label other than Harmless, and LabelProbability is its probability.
	Label            Label
	LabelProbability float64
	// Risk is the probability that the message is not Harmless.
	Risk float64
}

// Model is immutable and safe for concurrent use.
type Model struct {
	classes wordClasses
	weights map[string]*vector
}

// TrainModel fits a model by stochastic gradient descent. The same examples give the same model.
func TrainModel(examples []Example) (*Model, error) {
	classes, err := loadWordClasses()
	if err != nil {
		return nil, err
	}
	model := &Model{classes: classes, weights: map[string]*vector{}}
	var samples []sample
	for _, example := range examples {
		windows := [][]string{language.StemWords(example.Words)}
		// Every window of a harmless message is harmless. The other labels hold only for the whole.
		if example.Label == Harmless {
			windows = splitWindows(windows[0])
		}
		for _, window := range windows {
			samples = append(samples, sample{classes.extractFeatures(window), example.Label})
		}
	}
	random := rand.New(rand.NewPCG(1, 1))
	for epoch := range epochCount {
		learningRate := initialLearningRate * (1 - float64(epoch)/epochCount)
		for _, index := range random.Perm(len(samples)) {
			model.updateWeights(samples[index].features, samples[index].label, learningRate)
		}
	}
	return model, nil
}

func (m *Model) updateWeights(features []feature, label Label, learningRate float64) {
	gradient := m.calculateProbabilities(features)
	gradient[slices.Index(labels[:], label)]--
	for _, feature := range features {
		weights := m.weights[feature.name]
		if weights == nil {
			weights = &vector{}
			m.weights[feature.name] = weights
		}
		for index := range weights {
			weights[index] -= learningRate * (gradient[index]*feature.value + weightDecay*weights[index])
		}
	}
}

func (m *Model) calculateProbabilities(features []feature) vector {
	var probabilities vector
	for _, feature := range features {
		if weights := m.weights[feature.name]; weights != nil {
			for index, weight := range weights {
				probabilities[index] += weight * feature.value
			}
		}
	}
	var total float64
	for index, logit := range probabilities {
		probabilities[index] = math.Exp(logit)
		total += probabilities[index]
	}
	for index := range probabilities {
		probabilities[index] /= total
	}
	return probabilities
}

func splitWindows(stems []string) [][]string {
	var windows [][]string
	for ; len(stems) > WindowWordCount; stems = stems[windowStride:] {
		windows = append(windows, stems[:WindowWordCount])
	}
	return append(windows, stems)
}

// PredictRisk returns the prediction for the window of words that has the highest risk.
func (m *Model) PredictRisk(words []string) Prediction {
	var highest Prediction
	for _, window := range splitWindows(language.StemWords(words)) {
		probabilities := m.calculateProbabilities(m.classes.extractFeatures(window))
		if risk := 1 - probabilities[0]; risk >= highest.Risk {
			labelProbability := slices.Max(probabilities[1:])
			highest = Prediction{labels[1+slices.Index(probabilities[1:], labelProbability)], labelProbability, risk}
		}
	}
	return highest
}
