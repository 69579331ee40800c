package estimator

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ovalo.app/server/internal/face"
)

func TestCombineScoresFollowsDocumentedFormula(t *testing.T) {
	expected := face.Scores{Overall: 70, Potential: 77, Symmetry: 80, SkinQuality: 60, Jawline: 60, Cheekbones: 80}
	assert.Equal(t, expected, combineScores(80, 60, 60, 80))
}

func TestCombineScoresKeepsPotentialBetweenOverallAnd100(t *testing.T) {
	for score := range 101 {
		actual := combineScores(score, score, score, score)
		assert.GreaterOrEqual(t, actual.Potential, actual.Overall)
		assert.LessOrEqual(t, actual.Potential, 100)
	}
}
