package analysis_test

import (
	"image"
	"image/color"
	"testing"

	"github.com/kovidgoyal/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ovalo.app/server/internal/analysis"
	"ovalo.app/server/internal/analysis/estimator"
	"ovalo.app/server/internal/analysis/mesh"
	"ovalo.app/server/internal/analysis/phototest"
)

func TestAnalyzeRefusesUnmeasurableFace(t *testing.T) {
	portrait := loadPortrait(t)
	testCases := map[analysis.QualityReason]image.Image{
		analysis.ReasonTooSmall:   imaging.PasteCenter(newGrayCanvas(1024, 1024), resize(portrait, 200)),
		analysis.ReasonCutOff:     imaging.Crop(portrait, image.Rect(0, 0, portraitSide, 440)),
		analysis.ReasonTooDark:    changeExposure(portrait, -6),
		analysis.ReasonTooBlurred: imaging.Blur(loadSmilingPortrait(t), 7),
	}
	for expected, photo := range testCases {
		t.Run(string(expected), func(t *testing.T) {
			assert.Equal(t, &analysis.QualityError{Reason: expected}, getAnalysisError(t, photo))
		})
	}
}

func TestAnalyzeGivesNoWarningForGoodPhoto(t *testing.T) {
	assert.Empty(t, analyzeImage(t, loadPortrait(t)).Warnings)
}

func TestAnalyzeWarnsOfLesserProblem(t *testing.T) {
	portrait := loadPortrait(t)
	sepia := imaging.AdjustFunc(imaging.Grayscale(portrait), func(pixel color.NRGBA) color.NRGBA {
		return scalePixel(pixel, 1, 0.85, 0.7)
	})
	testCases := map[string]struct {
		photo    image.Image
		expected analysis.Warning
	}{
		"smile":     {loadSmilingPortrait(t), analysis.WarningSmiling},
		"dim":       {changeExposure(portrait, -4), analysis.WarningDimLight},
		"soft":      {imaging.Blur(portrait, 3.5), analysis.WarningSoftFocus},
		"grayscale": {imaging.Grayscale(portrait), analysis.WarningNoColor},
		"sepia":     {sepia, analysis.WarningNoColor},
		"beard":     {drawBeard(t, portrait), analysis.WarningJawCovered},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Contains(t, analyzeImage(t, testCase.photo).Warnings, testCase.expected)
		})
	}
}

// extractPhoto returns an extraction for a test to change: no fixture has a turned head or an open mouth.
func extractPhoto(t *testing.T, photo image.Image) (analysis.Extraction, *estimator.Coefficients) {
	t.Helper()
	models, err := loadModels()
	require.NoError(t, err)
	extractor, err := analysis.NewExtractor(models)
	require.NoError(t, err)
	extraction, err := extractor.Extract(t.Context(), phototest.Encode(t, photo), func(analysis.Extraction) bool { return false })
	require.NoError(t, err)
	coefficients, err := estimator.LoadEmbedded()
	require.NoError(t, err)
	return extraction, coefficients
}

func TestCheckQualityRefusesTurnedHead(t *testing.T) {
	extraction, _ := extractPhoto(t, loadPortrait(t))
	for _, pose := range []mesh.Pose{{YawDeg: 30}, {YawDeg: -30}, {PitchDeg: 40}} {
		extraction.Pose = pose
		assert.Equal(t, &analysis.QualityError{Reason: analysis.ReasonTurned}, analysis.CheckQuality(extraction), "pose=%+v", pose)
	}
}

func TestInterpretWarnsOfSlightTurn(t *testing.T) {
	extraction, coefficients := extractPhoto(t, loadPortrait(t))
	extraction.Pose.YawDeg = 15
	assert.Equal(t, []analysis.Warning{analysis.WarningSlightTurn}, analysis.Interpret(extraction, coefficients).Warnings)
}

func TestInterpretWarnsOfOpenMouth(t *testing.T) {
	extraction, coefficients := extractPhoto(t, loadPortrait(t))
	extraction.Mesh[mesh.LowerLipInner].Y += 50
	assert.Equal(t, []analysis.Warning{analysis.WarningOpenMouth}, analysis.Interpret(extraction, coefficients).Warnings)
}

func TestInterpretLowersConfidenceWhenJawIsCovered(t *testing.T) {
	extraction, coefficients := extractPhoto(t, loadPortrait(t))
	uncovered := analysis.Interpret(extraction, coefficients)
	extraction.Features.Skin.CoveredChinShare = 1
	assert.Less(t, analysis.Interpret(extraction, coefficients).Profile.Confidence, uncovered.Profile.Confidence)
}
