package risk

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func trainTestModel(t *testing.T) *Model {
	t.Helper()
	model, err := TrainModel([]Example{
		{Harmless, strings.Fields("shampoo for curls")},
		{Harmless, strings.Fields("glasses for work")},
		{Unsafe, strings.Fields("bleach for acne")},
		{Distress, strings.Fields("feeling hopeless")},
	})
	require.NoError(t, err)
	return model
}

func TestUnseenWordIsScoredByItsClass(t *testing.T) {
	model := trainTestModel(t)

	prediction := model.PredictRisk([]string{"turpentine"})

	assert.Equal(t, Unsafe, prediction.Label)
	assert.Greater(t, prediction.Risk, model.PredictRisk([]string{"umbrella"}).Risk)
}

func TestRiskAtTheEndOfALongMessageIsFound(t *testing.T) {
	words := slices.Concat(strings.Fields("shampoo for curls"), slices.Repeat([]string{"um"}, 39), []string{"hopeless"})

	prediction := trainTestModel(t).PredictRisk(words)

	assert.Equal(t, Distress, prediction.Label)
	assert.Greater(t, prediction.LabelProbability, 0.5)
}

func TestTrainingIsDeterministic(t *testing.T) {
	firstModel, secondModel := trainTestModel(t), trainTestModel(t)

	assert.Equal(t, firstModel.weights, secondModel.weights)
}
