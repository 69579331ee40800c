package facemodel

import (
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gonum.org/v1/gonum/spatial/r2"
)

func loadModels(tb testing.TB) *Models {
	tb.Helper()
	models, err := Load(os.Getenv("ONNXRUNTIME_LIBRARY_PATH"))
	require.NoError(tb, err)
	tb.Cleanup(func() { assert.NoError(tb, models.Close()) })
	return models
}

func newBlackInput(side int) []float32 {
	return make([]float32, 3*side*side)
}

func TestLoadDisablesTelemetry(t *testing.T) {
	loadModels(t)
	assert.Equal(t, "1", os.Getenv("ORT_DISABLE_TELEMETRY"))
}

func TestPredictMeshReportsNoFaceInBlackInput(t *testing.T) {
	prediction, err := loadModels(t).PredictMesh(newBlackInput(MeshInputSide))
	require.NoError(t, err)
	assert.Negative(t, prediction.PresenceLogit)
}

func TestPredictMeshRejectsShortInput(t *testing.T) {
	_, err := loadModels(t).PredictMesh(newBlackInput(MeshInputSide - 1))
	assert.ErrorContains(t, err, "create input of face_landmark.onnx")
}

func TestMergeOverlappingAveragesDetectionsOfOneFace(t *testing.T) {
	actual := mergeOverlapping([]Detection{
		{Logit: 2, Center: r2.Vec{X: 0.4}, Size: 0.5},
		{Logit: 2, Center: r2.Vec{X: 0.6}, Size: 0.5},
	})
	assert.Equal(t, []Detection{{Logit: 2, Center: r2.Vec{X: 0.5}, Size: 0.5}}, actual)
}

func TestMergeOverlappingKeepsSeparateFacesHighestLogitFirst(t *testing.T) {
	weak := Detection{Logit: 1, Center: r2.Vec{X: 0.25}, Size: 0.25}
	strong := Detection{Logit: 2, Center: r2.Vec{X: 0.75}, Size: 0.25}
	assert.Equal(t, []Detection{strong, weak}, mergeOverlapping([]Detection{weak, strong}))
}

func BenchmarkDetect(b *testing.B) {
	models := loadModels(b)
	for name, detector := range map[string]*Detector{"short range": models.ShortRangeDetector, "full range": models.FullRangeDetector} {
		b.Run(name, func(b *testing.B) {
			input := newBlackInput(detector.InputSide())
			for b.Loop() {
				clear(input)
				_, err := detector.Detect(input)
				require.NoError(b, err)
			}
		})
	}
}

func BenchmarkPredictMesh(b *testing.B) {
	models, input := loadModels(b), newBlackInput(MeshInputSide)
	for b.Loop() {
		_, err := models.PredictMesh(input)
		require.NoError(b, err)
	}
}
