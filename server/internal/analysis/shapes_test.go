package analysis_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ovalo.app/server/internal/analysis/estimator"
	"ovalo.app/server/internal/analysis/mesh"
	"ovalo.app/server/internal/analysis/skin"
	"ovalo.app/server/internal/face"
	"ovalo.app/server/internal/facemodel"
)

// deformation is the relative change in a face's length, and in its width at four levels.
type deformation struct {
	length, forehead, cheekbones, jaw, chin float64
}

// apply deforms a mesh that is aligned to the canonical one, and so is in centimeters.
func (d deformation) apply(points mesh.Mesh) *mesh.Mesh {
	for index, point := range points {
		widening := d.forehead*calculateFalloff(point.Y+7, 4) + d.cheekbones*calculateFalloff(point.Y, 3) +
			d.jaw*calculateFalloff(point.Y-5, 3) + d.chin*calculateFalloff(point.Y-9, 2)
		points[index].X *= 1 + widening
		points[index].Y *= 1 + d.length
	}
	return &points
}

// The models are linear, so the effect of deforming the canonical mesh can be added to a face with
// median proportions. No feature map changes with it, so the deformations exceed real faces'.
func TestSyntheticMeshGetsItsShape(t *testing.T) {
	coefficients, err := estimator.LoadEmbedded()
	require.NoError(t, err)
	canonical, err := mesh.LoadCanonical()
	require.NoError(t, err)
	predictEvidence := func(change deformation) estimator.Evidence {
		aligned, pose, err := canonical.Align(change.apply(canonical.Points))
		require.NoError(t, err)
		featureMap := make([]float64, facemodel.FeatureMapLength)
		return coefficients.PredictEvidence(estimator.NewFeatures(aligned, aligned, pose, featureMap, skin.Statistics{}))
	}
	medianFace := estimator.Evidence{Discriminants: [estimator.LearnedShapeCount]float64{estimator.OvalIndex: 1}}
	for index := range medianFace.LogMeasurements {
		medianFace.LogMeasurements[index] = coefficients.Classifier.ProportionScales[index].Center
	}
	testCases := map[face.Shape]deformation{
		face.Oval:     {},
		face.Round:    {length: -0.2, cheekbones: 0.1},
		face.Square:   {forehead: 0.2, jaw: 0.3, chin: 0.2},
		face.Heart:    {forehead: 0.2, jaw: -0.15, chin: -0.2},
		face.Diamond:  {forehead: -0.4, cheekbones: 0.4, jaw: -0.3},
		face.Oblong:   {length: 0.25},
		face.Triangle: {forehead: -0.3, jaw: 0.4, chin: 0.2},
	}
	for expected, change := range testCases {
		t.Run(string(expected), func(t *testing.T) {
			evidence := medianFace.AddScaled(1, predictEvidence(change)).AddScaled(-1, predictEvidence(deformation{}))
			assert.Equal(t, expected, coefficients.Classifier.Classify(evidence, 1).Shape)
		})
	}
}
