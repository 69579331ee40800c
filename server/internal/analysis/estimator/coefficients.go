package estimator

import (
	_ "embed"
	"encoding/json"
	"fmt"
	"math"

	"gonum.org/v1/gonum/floats"
	"gonum.org/v1/gonum/floats/scalar"

	"ovalo.app/server/internal/face"
)

//go:embed coefficients.json
var coefficientsJSON string

// MeasurementCount is the number of fields in face.Measurements.
const MeasurementCount = 4

// LinearModel is an affine function of a feature vector.
type LinearModel struct {
	Bias    float64
	Weights []float64
}

// Predict applies the model.
func (m LinearModel) Predict(features []float64) float64 {
	return m.Bias + floats.Dot(m.Weights, features)
}

// Scale is the center and spread of a value in a reference population.
type Scale struct {
	Center, Spread float64
}

// Standardize returns the number of spreads from the center to value.
func (s Scale) Standardize(value float64) float64 {
	return (value - s.Center) / s.Spread
}

// Coefficients are every fitted number of the analysis. The linear models take Features.Shape.
type Coefficients struct {
	// LogMeasurements are in the order of the fields of face.Measurements.
	LogMeasurements [MeasurementCount]LinearModel
	TypicalRanges   face.TypicalRanges
	Classifier      Classifier
	Scorer          Scorer
	// HairlineHeight predicts how far the hairline is above the mesh, relative to the mesh's height.
	HairlineHeight LinearModel
	// Smile predicts 0 for a neutral face and 1 for a smiling one.
	Smile LinearModel
}

// EmbeddedJSON returns the coefficients that the server ships with, as cmd/calibrate wrote them.
func EmbeddedJSON() string {
	return coefficientsJSON
}

// LoadEmbedded parses EmbeddedJSON.
func LoadEmbedded() (*Coefficients, error) {
	var coefficients Coefficients
	if err := json.Unmarshal([]byte(coefficientsJSON), &coefficients); err != nil {
		return nil, fmt.Errorf("parse coefficients: %w", err)
	}
	return &coefficients, nil
}

// PredictEvidence applies the linear models on which the shape depends.
func (c *Coefficients) PredictEvidence(features Features) Evidence {
	var evidence Evidence
	for index, model := range c.LogMeasurements {
		evidence.LogMeasurements[index] = model.Predict(features.Shape)
	}
	for index, model := range c.Classifier.Discriminants {
		evidence.Discriminants[index] = model.Predict(features.Shape)
	}
	return evidence
}

// EstimateProfile measures and classifies a face. noiseScale multiplies the retake differences
// from which the confidence follows.
func (c *Coefficients) EstimateProfile(features Features, noiseScale float64) face.Profile {
	evidence := c.PredictEvidence(features)
	profile := c.Classifier.Classify(evidence, noiseScale)
	profile.Measurements = NewMeasurements(evidence.LogMeasurements)
	profile.TypicalRanges = c.TypicalRanges
	return profile
}

// IsNearBoundary reports whether the mesh model's own noise could change the shape.
func (c *Coefficients) IsNearBoundary(features Features) bool {
	// That noise is about a fifth of a retake's.
	const modelNoiseScale, minStableShare = 0.2, 0.92
	evidence := c.PredictEvidence(features)
	return c.Classifier.simulateRetakes(evidence, modelNoiseScale)[c.Classifier.FindShapeIndex(evidence)] < minStableShare
}

// IsSmiling reports whether the face is closer to a smile than to a neutral expression.
func (c *Coefficients) IsSmiling(features Features) bool {
	return c.Smile.Predict(features.Shape) > 0.5
}

// NewMeasurements converts logarithms to measurements, rounded well below their error.
func NewMeasurements(logMeasurements [MeasurementCount]float64) face.Measurements {
	return face.Measurements{
		FaceLengthToWidth: scalar.Round(math.Exp(logMeasurements[0]), 3),
		ForeheadToJaw:     scalar.Round(math.Exp(logMeasurements[1]), 3),
		CheekboneToJaw:    scalar.Round(math.Exp(logMeasurements[2]), 3),
		JawAngleDeg:       scalar.Round(math.Exp(logMeasurements[3]), 1),
	}
}
