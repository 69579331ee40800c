package estimator

import (
	"math"

	"gonum.org/v1/gonum/floats"

	"ovalo.app/server/internal/face"
)

const (
	// A face at the center of the reference population scores typicalScore, and no face is further
	// from it than scoreRange.
	typicalScore = 73
	scoreRange   = 26
	// asymmetryFloorCm is about the mesh's own error, below which asymmetry cannot be measured.
	asymmetryFloorCm = 0.03
	// Potential moves a score this share of the way to 100: Skin Quality for skin care, and Jawline
	// and Cheekbones for what a haircut, beard line or makeup can do for their definition.
	skinCareShare = 0.5
	groomingShare = 0.15
)

// Indices of the traits.
const (
	symmetryTrait = iota
	skinTrait
	monochromeSkinTrait
	jawlineTrait
	cheekbonesTrait
	traitCount
)

// Traits are the values behind the four feature scores. Higher is more symmetric, even or defined.
type Traits [traitCount]float64

// Scorer rates a face relative to the calibration's reference population.
type Scorer struct {
	// AsymmetryPerYawDeg is the apparent asymmetry that one degree of yaw leaves after alignment.
	AsymmetryPerYawDeg []float64
	// SkinUnevenness takes Features.ListSkinTerms, and MonochromeSkinUnevenness its counterpart.
	SkinUnevenness, MonochromeSkinUnevenness LinearModel
	Jawline, Cheekbones                      LinearModel
	// TraitScales are the means and standard deviations of the reference population.
	TraitScales [traitCount]Scale
	RetakeNoise face.Scores
}

// MeasureTraits applies the fitted models.
func (s *Scorer) MeasureTraits(features Features) Traits {
	asymmetry := make([]float64, len(features.Asymmetry))
	floats.AddScaledTo(asymmetry, features.Asymmetry, -features.YawDeg, s.AsymmetryPerYawDeg)
	rootMeanSquare := floats.Norm(asymmetry, 2) / math.Sqrt(float64(len(asymmetry)))
	return Traits{
		symmetryTrait:       -math.Log(math.Hypot(rootMeanSquare, asymmetryFloorCm)),
		skinTrait:           -s.SkinUnevenness.Predict(features.ListSkinTerms()),
		monochromeSkinTrait: -s.MonochromeSkinUnevenness.Predict(features.ListMonochromeSkinTerms()),
		jawlineTrait:        s.Jawline.Predict(features.Shape),
		cheekbonesTrait:     s.Cheekbones.Predict(features.Shape),
	}
}

// CalculateScores returns the six scores.
func (s *Scorer) CalculateScores(features Features) face.Scores {
	// The points per standard deviation are fewer for the traits that a retake changes more.
	pointsPerSpread := Traits{symmetryTrait: 8.6, skinTrait: 9, monochromeSkinTrait: 9, jawlineTrait: 11, cheekbonesTrait: 11.5}
	var scores [traitCount]int
	for index, trait := range s.MeasureTraits(features) {
		points := pointsPerSpread[index] * s.TraitScales[index].Standardize(trait)
		scores[index] = int(math.Round(typicalScore + scoreRange*math.Tanh(points/scoreRange)))
	}
	if features.Skin.IsMonochrome() {
		// Redness is invisible, so the texture alone cannot earn more than a typical score.
		scores[skinTrait] = min(scores[monochromeSkinTrait], typicalScore)
	}
	return combineScores(scores[symmetryTrait], scores[skinTrait], scores[jawlineTrait], scores[cheekbonesTrait])
}

// combineScores adds Overall and Potential to the four feature scores.
func combineScores(symmetry, skinQuality, jawline, cheekbones int) face.Scores {
	raise := func(score int, share float64) float64 { return float64(score) + share*float64(100-score) }
	overall := float64(symmetry+skinQuality+jawline+cheekbones) / 4
	potential := (float64(symmetry) + raise(skinQuality, skinCareShare) +
		raise(jawline, groomingShare) + raise(cheekbones, groomingShare)) / 4
	return face.Scores{
		Overall:     int(math.Round(overall)),
		Potential:   int(math.Round(potential)),
		Symmetry:    symmetry,
		SkinQuality: skinQuality,
		Jawline:     jawline,
		Cheekbones:  cheekbones,
	}
}
