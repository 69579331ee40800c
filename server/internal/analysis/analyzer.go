// Package analysis measures the face in a photo. docs/analysis.md describes the method.
package analysis

import (
	"context"
	"crypto/sha256"
	"fmt"
	"slices"

	"ovalo.app/server/internal/analysis/estimator"
	"ovalo.app/server/internal/analysis/raster"
	"ovalo.app/server/internal/facemodel"
)

// Scales of the calibration's retake differences, from which the confidence follows.
const (
	// usualNoiseScale is below 1 because every calibration retake changed the expression, and a
	// user's retake often does not.
	usualNoiseScale = 0.85
	// warnedNoiseScale applies when a warning concerns the outline. It is a chosen value, not a fitted one.
	warnedNoiseScale = 1.6
)

// Analyzer is safe for concurrent use. Each call runs on one thread, and is deterministic.
type Analyzer struct {
	extractor    *Extractor
	coefficients *estimator.Coefficients
	modelVersion string
}

// NewAnalyzer returns an Analyzer that runs models with the embedded coefficients.
func NewAnalyzer(models *facemodel.Models, observers ...StageObserver) (*Analyzer, error) {
	extractor, err := NewExtractor(models, observers...)
	if err != nil {
		return nil, err
	}
	coefficients, err := estimator.LoadEmbedded()
	if err != nil {
		return nil, err
	}
	checksum := sha256.Sum256([]byte(facemodel.Checksums() + estimator.EmbeddedJSON()))
	return &Analyzer{extractor: extractor, coefficients: coefficients, modelVersion: fmt.Sprintf("%x", checksum[:6])}, nil
}

// CheckPhotoHeader returns ErrInvalidImage or ErrImageTooLarge without decoding any pixel.
func CheckPhotoHeader(photo []byte) error {
	return raster.CheckHeader(photo)
}

// ModelVersion returns a hash of the models and the coefficients.
func (a *Analyzer) ModelVersion() string {
	return a.modelVersion
}

// Analyze measures the face in a JPEG. It returns ErrInvalidImage, ErrImageTooLarge, ErrNoFace,
// ErrMultipleFaces or a *QualityError for the photo, and ctx.Err() if ctx is done before a stage.
func (a *Analyzer) Analyze(ctx context.Context, photo []byte) (Result, error) {
	extraction, err := a.extractor.Extract(ctx, photo, func(first Extraction) bool {
		return a.coefficients.IsNearBoundary(first.Features)
	})
	if err != nil {
		return Result{}, err
	}
	result := Interpret(extraction, a.coefficients)
	result.ModelVersion = a.modelVersion
	return result, nil
}

// Interpret applies coefficients to an extraction. It leaves ModelVersion empty.
func Interpret(extraction Extraction, coefficients *estimator.Coefficients) Result {
	features := extraction.Features
	warnings := listWarnings(extraction, coefficients.IsSmiling(features))
	profile := coefficients.EstimateProfile(features, selectNoiseScale(warnings))
	return Result{
		Profile:     profile,
		Explanation: explainProfile(profile),
		Scores:      coefficients.Scorer.CalculateScores(features),
		RetakeNoise: coefficients.Scorer.RetakeNoise,
		Landmarks:   locateLandmarks(extraction, coefficients.HairlineHeight.Predict(features.Shape)),
		Warnings:    warnings,
	}
}

func selectNoiseScale(warnings []Warning) float64 {
	for _, warning := range []Warning{WarningSlightTurn, WarningOpenMouth, WarningJawCovered} {
		if slices.Contains(warnings, warning) {
			return warnedNoiseScale
		}
	}
	return usualNoiseScale
}
