package analysis_test

import (
	"image"
	"math"
	"testing"

	"github.com/kovidgoyal/imaging"
	"github.com/stretchr/testify/assert"
)

// calculateFalloff is 1 at distance 0, and near 0 beyond twice the radius.
func calculateFalloff(distance, radius float64) float64 {
	return math.Exp(-distance * distance / (radius * radius))
}

func TestLoweredEyeLowersSymmetry(t *testing.T) {
	portrait := loadSmilingPortrait(t)
	uneven := warpFace(t, portrait, func(x, y float64) (float64, float64) {
		return x, y - 0.12*calculateFalloff(math.Hypot(x-0.5, y), 0.5)
	})
	assert.Less(t, analyzeImage(t, uneven).Scores.Symmetry, analyzeImage(t, portrait).Scores.Symmetry-5)
}

func TestRedSpotsLowerSkinQuality(t *testing.T) {
	portrait := loadSmilingPortrait(t)
	spotted := tintFace(t, portrait, 0.95, 0.78, 0.8, func(x, y float64) bool {
		isOnCheek := math.Abs(math.Abs(x)-0.6) < 0.25 && math.Abs(y-0.55) < 0.25
		return isOnCheek && math.Hypot(math.Remainder(x, 0.15), math.Remainder(y, 0.15)) < 0.03
	})
	assert.Less(t, analyzeImage(t, spotted).Scores.SkinQuality, analyzeImage(t, portrait).Scores.SkinQuality-5)
}

func TestLostDetailDoesNotInflateSkinQuality(t *testing.T) {
	portrait := loadSmilingPortrait(t)
	original := analyzeImage(t, portrait).Scores.SkinQuality
	for name, photo := range map[string]image.Image{"grayscale": imaging.Grayscale(portrait), "blurred": imaging.Blur(portrait, 1.5)} {
		t.Run(name, func(t *testing.T) {
			assert.LessOrEqual(t, analyzeImage(t, photo).Scores.SkinQuality, original+3)
		})
	}
}

func TestOcclusionDoesNotCountAsUnevenSkin(t *testing.T) {
	portrait := loadSmilingPortrait(t)
	expected := analyzeImage(t, portrait).Scores.SkinQuality
	testCases := map[string]image.Image{
		"beard": drawBeard(t, portrait),
		"glasses": tintFace(t, portrait, 0.15, 0.15, 0.15, func(x, y float64) bool {
			return math.Abs(math.Hypot(math.Abs(x)-0.5, y-0.05)-0.38) < 0.035
		}),
	}
	for name, photo := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.GreaterOrEqual(t, analyzeImage(t, photo).Scores.SkinQuality, expected-4)
		})
	}
}

// widenAt widens the face by a tenth around the given level.
func widenAt(t *testing.T, photo image.Image, level float64) image.Image {
	t.Helper()
	return warpFace(t, photo, func(x, y float64) (float64, float64) {
		return x / (1 + 0.1*calculateFalloff(y-level, 0.5)), y
	})
}

func TestFullerJawLowersJawline(t *testing.T) {
	portrait := loadSmilingPortrait(t)
	assert.Less(t, analyzeImage(t, widenAt(t, portrait, 1.4)).Scores.Jawline, analyzeImage(t, portrait).Scores.Jawline)
}

func TestWiderCheekbonesRaiseCheekbones(t *testing.T) {
	portrait := loadSmilingPortrait(t)
	assert.Greater(t, analyzeImage(t, widenAt(t, portrait, 0.2)).Scores.Cheekbones, analyzeImage(t, portrait).Scores.Cheekbones)
}
