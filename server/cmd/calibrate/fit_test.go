package main

import (
	"fmt"
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gonum.org/v1/gonum/floats"

	"ovalo.app/server/internal/analysis/estimator"
)

func newSample(source record, variation string, features ...float64) *sample {
	created := &sample{record: source, variation: variation}
	created.extraction.Features.Shape = features
	return created
}

// newPeople returns samples with two features that both equal a person's trait. A smile shifts
// only the first.
func newPeople() sampleSet {
	var samples sampleSet
	for index := range 20 {
		trait, subjectID := float64(index), fmt.Sprint(index)
		studio, repeat := record{set: studioSet, subjectID: subjectID}, record{set: repeatSet, subjectID: "repeat " + subjectID}
		smiling := studio
		smiling.isSmiling = true
		samples = append(samples,
			newSample(studio, "", trait, trait), newSample(studio, "tilted", trait, trait), newSample(smiling, "", trait+3, trait),
			newSample(repeat, "", trait, trait), newSample(repeat, "", trait, trait))
	}
	return samples
}

func TestRegressAvoidsFeatureThatSmileChanges(t *testing.T) {
	samples := newPeople()
	getTarget := func(x *sample) float64 { return 2*getShapeFeatures(x)[1] + 5 }
	actual, err := newSpace(samples, getShapeFeatures).regress(samples.selectNeutral(), getTarget, penalty{smile: 10, ridge: 1e-6})
	require.NoError(t, err)
	assert.InDeltaSlice(t, []float64{0, 2, 5}, append(actual.Weights, actual.Bias), 1e-4)
}

func TestFitDiscriminantsSeparatesLabelledShapes(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 0))
	drawFeatures := func(shapeIndex int) []float64 {
		features := mapSlice(make([]float64, estimator.LearnedShapeCount), func(float64) float64 { return 0.1 * random.NormFloat64() })
		features[shapeIndex]++
		return features
	}
	samples := newPeople()
	for index, person := range samples {
		person.extraction.Features.Shape = drawFeatures(0)
		shapeIndex := index % estimator.LearnedShapeCount
		samples = append(samples, newSample(record{set: labelledSet, shapeIndex: shapeIndex}, "", drawFeatures(shapeIndex)...))
	}

	models, err := fitDiscriminants(newSpace(samples, getShapeFeatures), samples)

	require.NoError(t, err)
	for expected := range estimator.LearnedShapeCount {
		features := drawFeatures(expected)
		assert.Equal(t, expected, floats.MaxIdx(mapSlice(models, func(m estimator.LinearModel) float64 { return m.Predict(features) })))
	}
}

func TestExpandedModelPredictsSameAsProjectedModel(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 0))
	samples := newPeople()
	for _, person := range samples {
		person.extraction.Features.Shape = mapSlice(make([]float64, estimator.MeshFeatureCount+50), func(float64) float64 {
			return 10 + random.NormFloat64()
		})
	}
	components, err := fitBasis(samples.selectPortraits())
	require.NoError(t, err)
	projected := components.newProjectedSpace(samples).getVector(samples[0])
	model := estimator.LinearModel{Bias: 3, Weights: projected}
	assert.InEpsilon(t, model.Predict(projected), components.expand(model).Predict(getShapeFeatures(samples[0])), 1e-3)
}

func TestAssignFoldsSpreadsPeopleEvenly(t *testing.T) {
	samples := newPeople()
	foldBySubject := assignFolds(samples, 0)
	groups := samples.selectNeutral().groupBy(func(x *sample) string { return fmt.Sprint(foldBySubject[x.subjectID]) })
	require.Len(t, groups, foldCount)
	for _, group := range groups {
		assert.InDelta(t, 20.0/foldCount, len(group), 1)
	}
}

func TestCalibrateRejectsTooFewPeople(t *testing.T) {
	_, _, err := calibrate(newPeople().selectPhotos(studioSet))
	assert.ErrorContains(t, err, "photos of at least 12 people, found 0")
}
