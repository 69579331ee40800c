package facemodel

import (
	_ "embed"
	"encoding/json"
	"fmt"

	ort "github.com/yalue/onnxruntime_go"
	"gonum.org/v1/gonum/spatial/r3"
)

// Dimensions of the mesh model.
const (
	MeshInputSide    = 192
	MeshPointCount   = 468
	FeatureMapLength = 128 * 6 * 6
)

//go:embed models/canonical_mesh.json
var canonicalMeshJSON []byte

// MeshPrediction is the output of the mesh model.
type MeshPrediction struct {
	// Points are fractions of the input's side: X right, Y down and Z away from the camera.
	Points [MeshPointCount]r3.Vec
	// PresenceLogit is high when the input shows a human face.
	PresenceLogit float64
	// FeatureMap is the activation from which the model regresses Points. It retains the hairline
	// and the detail of the outline, which Points lose.
	FeatureMap []float32
}

func meshSpec() modelSpec {
	return modelSpec{
		fileName:     "face_landmark.onnx",
		inputName:    "input_1",
		inputSide:    MeshInputSide,
		outputNames:  []string{"conv2d_21", "conv2d_31", "feature_map"},
		outputShapes: []ort.Shape{{1, 1, 1, 3 * MeshPointCount}, {1, 1, 1, 1}, {1, 128, 6, 6}},
	}
}

// PredictMesh runs the mesh model. input is planar RGB from 0 to 1: a square about 1.5 times the
// face's size, with the eyes level.
func (m *Models) PredictMesh(input []float32) (*MeshPrediction, error) {
	outputs, err := m.mesh.run(input)
	if err != nil {
		return nil, err
	}
	prediction := &MeshPrediction{PresenceLogit: float64(outputs[1][0]), FeatureMap: outputs[2]}
	for index := range prediction.Points {
		values := outputs[0][3*index:]
		point := r3.Vec{X: float64(values[0]), Y: float64(values[1]), Z: float64(values[2])}
		prediction.Points[index] = r3.Scale(1.0/MeshInputSide, point)
	}
	return prediction, nil
}

// ReadCanonicalMesh returns MediaPipe's average face, in centimeters, on the axes of
// MeshPrediction.Points. It is symmetric about X = 0.
func ReadCanonicalMesh() ([MeshPointCount]r3.Vec, error) {
	var points [MeshPointCount]r3.Vec
	var vertices [MeshPointCount][3]float64
	if err := json.Unmarshal(canonicalMeshJSON, &vertices); err != nil {
		return points, fmt.Errorf("parse canonical mesh: %w", err)
	}
	for index, vertex := range vertices {
		points[index] = r3.Vec{X: vertex[0], Y: -vertex[1], Z: -vertex[2]}
	}
	return points, nil
}
