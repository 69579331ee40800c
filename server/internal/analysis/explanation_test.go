package analysis_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ovalo.app/server/internal/analysis"
	"ovalo.app/server/internal/face"
)

func newMeasurements(length, forehead, cheekbone, angleDeg float64) face.Measurements {
	return face.Measurements{FaceLengthToWidth: length, ForeheadToJaw: forehead, CheekboneToJaw: cheekbone, JawAngleDeg: angleDeg}
}

func newProfile(shape face.Shape, measurements face.Measurements) face.Profile {
	return face.Profile{
		Shape:         shape,
		SecondShape:   face.Oval,
		Confidence:    0.8,
		Measurements:  measurements,
		TypicalRanges: face.TypicalRanges{Low: newMeasurements(1.32, 0.96, 1.11, 133), High: newMeasurements(1.40, 1.04, 1.17, 137)},
	}
}

func TestExplainProfileNamesDecidingProportions(t *testing.T) {
	testCases := map[face.Shape]struct {
		measurements face.Measurements
		expected     string
	}{
		face.Oval: {newMeasurements(1.36, 1.01, 1.16, 135), "Your face is evenly balanced between length and width, " +
			"your jawline curves evenly, and your forehead and jaw are in balance. Together, these point to Oval."},
		face.Round: {newMeasurements(1.28, 1.05, 1.18, 135), "Your face is short for its width, " +
			"and your jawline curves evenly. Together, these point to Round."},
		face.Square: {newMeasurements(1.36, 0.96, 1.09, 130), "Your jawline turns at a clear corner, " +
			"and your outline runs almost straight from cheekbones to jaw. Together, these point to Square."},
		face.Heart: {newMeasurements(1.36, 1.09, 1.14, 139), "Your forehead is wide next to your jaw, " +
			"and your jawline tapers smoothly to the chin. Together, these point to Heart."},
		face.Diamond: {newMeasurements(1.36, 1.02, 1.21, 135), "Your cheekbones are much wider than your jaw, " +
			"and your forehead is clearly narrower than your cheekbones. Together, these point to Diamond."},
		face.Oblong: {newMeasurements(1.47, 1.05, 1.15, 136), "Your face is long for its width, " +
			"and your jawline tapers gently to the chin. Together, these point to Oblong."},
		face.Triangle: {newMeasurements(1.36, 0.9, 1.12, 135), "Your jaw is wide next to your forehead, " +
			"and your outline narrows only a little below the cheekbones. Together, these point to Triangle."},
	}
	for shape, testCase := range testCases {
		t.Run(string(shape), func(t *testing.T) {
			assert.Equal(t, testCase.expected, analysis.ExplainProfile(newProfile(shape, testCase.measurements)))
		})
	}
}

func TestExplainProfileNamesBothShapesWhenBorderline(t *testing.T) {
	profile := newProfile(face.Oblong, newMeasurements(1.39, 1, 1.14, 136))
	profile.Confidence = 0.45
	assert.Contains(t, analysis.ExplainProfile(profile), "between Oblong and Oval, a little closer to Oblong.")
}

func TestExplainProfileDoesNotClaimTraitThatFaceLacks(t *testing.T) {
	actual := analysis.ExplainProfile(newProfile(face.Heart, newMeasurements(1.36, 1, 1.14, 139)))
	assert.Equal(t, "Your forehead and jaw are in balance, and your jawline tapers smoothly to the chin. "+
		"Taken as a whole, your outline is closest to Heart.", actual)
}
