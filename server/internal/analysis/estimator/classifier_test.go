package estimator

import (
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ovalo.app/server/internal/face"
)

func loadClassifier(t *testing.T) *Classifier {
	t.Helper()
	coefficients, err := LoadEmbedded()
	require.NoError(t, err)
	return &coefficients.Classifier
}

// newEvidence returns a face whose measurements are the given numbers of standard deviations from
// the medians, and whose discriminants favor Oval slightly.
func newEvidence(classifier *Classifier, deviations [MeasurementCount]float64) Evidence {
	evidence := Evidence{Discriminants: [LearnedShapeCount]float64{OvalIndex: 1}}
	for index, deviation := range deviations {
		scale := classifier.ProportionScales[index]
		evidence.LogMeasurements[index] = scale.Center + deviation*scale.Spread
	}
	return evidence
}

func TestClassifyNamesShapeOfProportions(t *testing.T) {
	classifier := loadClassifier(t)
	testCases := map[face.Shape][MeasurementCount]float64{
		face.Oval:     {},
		face.Round:    {lengthToWidth: -2},
		face.Square:   {jawAngle: -2},
		face.Heart:    {foreheadToJaw: 2, cheekboneToJaw: 1},
		face.Diamond:  {cheekboneToJaw: 2},
		face.Oblong:   {lengthToWidth: 2},
		face.Triangle: {foreheadToJaw: -3, cheekboneToJaw: -2},
	}
	for expected, deviations := range testCases {
		t.Run(string(expected), func(t *testing.T) {
			assert.Equal(t, expected, classifier.Classify(newEvidence(classifier, deviations), 1).Shape)
		})
	}
}

func TestClassifyRejectsHeartWithNarrowForehead(t *testing.T) {
	classifier := loadClassifier(t)
	evidence := newEvidence(classifier, [MeasurementCount]float64{foreheadToJaw: -0.7})
	evidence.Discriminants[HeartIndex] = 3
	assert.NotEqual(t, face.Heart, classifier.Classify(evidence, 1).Shape)
}

func TestClassifyIsConfidentFarFromOtherShapes(t *testing.T) {
	classifier := loadClassifier(t)
	actual := classifier.Classify(newEvidence(classifier, [MeasurementCount]float64{lengthToWidth: 3}), 1)
	assert.Greater(t, actual.Confidence, 0.9)
}

func TestClassifyIsBorderlineMidwayBetweenTwoShapes(t *testing.T) {
	classifier := loadClassifier(t)
	evidence := newEvidence(classifier, [MeasurementCount]float64{})
	evidence.Discriminants = [LearnedShapeCount]float64{
		OvalIndex:   10 - classifier.Offsets[OvalIndex],
		OblongIndex: 10.001 - classifier.Offsets[OblongIndex],
	}
	actual := classifier.Classify(evidence, 1)
	assert.Equal(t, []face.Shape{face.Oblong, face.Oval}, []face.Shape{actual.Shape, actual.SecondShape})
	assert.Less(t, actual.Confidence, face.BorderlineConfidence)
}

func TestClassifyReturnsTwoShapesAndProbability(t *testing.T) {
	classifier := loadClassifier(t)
	random := rand.New(rand.NewPCG(1, 0))
	for range 200 {
		deviations := [MeasurementCount]float64{random.NormFloat64(), random.NormFloat64(), random.NormFloat64(), random.NormFloat64()}
		actual := classifier.Classify(newEvidence(classifier, deviations), 1)
		assert.NotEqual(t, actual.Shape, actual.SecondShape, "deviations=%v", deviations)
		assert.InDelta(t, 0.5, actual.Confidence, 0.5, "deviations=%v", deviations)
	}
}
