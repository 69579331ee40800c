package analysis_test

import (
	"image"
	"image/color"
	"math"
	"os"
	"sync"
	"testing"

	"github.com/kovidgoyal/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ovalo.app/server/internal/analysis"
	"ovalo.app/server/internal/analysis/phototest"
	"ovalo.app/server/internal/facemodel"
)

// portraitSide is the width and height of the photos that loadPortrait and loadSmilingPortrait return.
const portraitSide = 640

// loadModels loads the models once for all tests.
var loadModels = sync.OnceValues(func() (*facemodel.Models, error) {
	return facemodel.Load(os.Getenv("ONNXRUNTIME_LIBRARY_PATH"))
})

var loadAnalyzer = sync.OnceValues(func() (*analysis.Analyzer, error) {
	models, err := loadModels()
	if err != nil {
		return nil, err
	}
	return analysis.NewAnalyzer(models)
})

func getAnalyzer(tb testing.TB) *analysis.Analyzer {
	tb.Helper()
	analyzer, err := loadAnalyzer()
	require.NoError(tb, err)
	return analyzer
}

func cropFixture(tb testing.TB, name string, square image.Rectangle) image.Image {
	tb.Helper()
	return resize(imaging.Crop(phototest.DecodeFixture(tb, name), square), portraitSide)
}

// loadPortrait returns a neutral face, cropped as the app would.
func loadPortrait(tb testing.TB) image.Image {
	tb.Helper()
	return cropFixture(tb, "grace_hopper.jpg", image.Rect(64, 24, 464, 424))
}

func loadSmilingPortrait(tb testing.TB) image.Image {
	tb.Helper()
	return cropFixture(tb, "astronaut.jpg", image.Rect(124, 10, 324, 210))
}

func analyzeJPEG(t *testing.T, photo []byte) analysis.Result {
	t.Helper()
	result, err := getAnalyzer(t).Analyze(t.Context(), photo)
	require.NoError(t, err)
	return result
}

func analyzeImage(t *testing.T, photo image.Image) analysis.Result {
	t.Helper()
	return analyzeJPEG(t, phototest.Encode(t, photo))
}

func getAnalysisError(t *testing.T, photo image.Image) error {
	t.Helper()
	_, err := getAnalyzer(t).Analyze(t.Context(), phototest.Encode(t, photo))
	return err
}

// assertSameAnalysis requires the same shape, measurements within 2% and scores within
// maxScoreChange. Symmetry, which resolves tenths of a millimeter, may change twice as much.
func assertSameAnalysis(t *testing.T, expected, actual analysis.Result, maxScoreChange float64) {
	t.Helper()
	listMeasurements := func(result analysis.Result) []float64 {
		m := result.Profile.Measurements
		return []float64{m.FaceLengthToWidth, m.ForeheadToJaw, m.CheekboneToJaw, m.JawAngleDeg}
	}
	listScores := func(result analysis.Result) []int {
		return []int{result.Scores.SkinQuality, result.Scores.Jawline, result.Scores.Cheekbones}
	}
	assert.Equal(t, expected.Profile.Shape, actual.Profile.Shape)
	assert.InEpsilonSlice(t, listMeasurements(expected), listMeasurements(actual), 0.02)
	assert.InDeltaSlice(t, listScores(expected), listScores(actual), maxScoreChange)
	assert.InDelta(t, expected.Scores.Symmetry, actual.Scores.Symmetry, 2*maxScoreChange)
}

func resize(photo image.Image, side int) image.Image {
	return imaging.Resize(photo, side, side, imaging.CatmullRom)
}

func newGrayCanvas(width, height int) image.Image {
	return imaging.New(width, height, color.Gray{Y: 128})
}

func changeExposure(photo image.Image, stopCount float64) image.Image {
	gain := math.Pow(2, stopCount/2.2)
	return imaging.AdjustFunc(photo, func(pixel color.NRGBA) color.NRGBA { return scalePixel(pixel, gain, gain, gain) })
}

func scalePixel(pixel color.NRGBA, red, green, blue float64) color.NRGBA {
	scale := func(value uint8, gain float64) uint8 { return uint8(min(math.Round(float64(value)*gain), 255)) }
	return color.NRGBA{R: scale(pixel.R, red), G: scale(pixel.G, green), B: scale(pixel.B, blue), A: pixel.A}
}

// redrawFace returns a portrait whose pixel at each position comes from drawPixel. Positions are
// relative to the midpoint of the pupils, in pupil distances, and so is readPixel's argument.
func redrawFace(t *testing.T, photo image.Image, drawPixel func(x, y float64, readPixel func(x, y float64) color.NRGBA) color.NRGBA) image.Image {
	t.Helper()
	landmarks, source := analyzeImage(t, photo).Landmarks, imaging.Clone(photo)
	left, right := landmarks.LeftPupil, landmarks.RightPupil
	centerX, centerY, unit := (left.X+right.X)/2*portraitSide, (left.Y+right.Y)/2*portraitSide, (right.X-left.X)*portraitSide
	readPixel := func(x, y float64) color.NRGBA {
		return source.NRGBAAt(int(math.Round(centerX+x*unit)), int(math.Round(centerY+y*unit)))
	}
	redrawn := image.NewNRGBA(source.Rect)
	for row := range portraitSide {
		for column := range portraitSide {
			redrawn.SetNRGBA(column, row, drawPixel((float64(column)-centerX)/unit, (float64(row)-centerY)/unit, readPixel))
		}
	}
	return redrawn
}

// tintFace multiplies the channels of the pixels that isTinted selects, in redrawFace's units.
func tintFace(t *testing.T, photo image.Image, red, green, blue float64, isTinted func(x, y float64) bool) image.Image {
	t.Helper()
	return redrawFace(t, photo, func(x, y float64, readPixel func(x, y float64) color.NRGBA) color.NRGBA {
		if isTinted(x, y) {
			return scalePixel(readPixel(x, y), red, green, blue)
		}
		return readPixel(x, y)
	})
}

// warpFace takes each pixel from the position that findSource returns, in redrawFace's units.
func warpFace(t *testing.T, photo image.Image, findSource func(x, y float64) (float64, float64)) image.Image {
	t.Helper()
	return redrawFace(t, photo, func(x, y float64, readPixel func(x, y float64) color.NRGBA) color.NRGBA {
		return readPixel(findSource(x, y))
	})
}

func drawBeard(t *testing.T, photo image.Image) image.Image {
	t.Helper()
	return tintFace(t, photo, 0.3, 0.3, 0.3, func(x, y float64) bool {
		isOnLips := math.Hypot(x/0.45, (y-1.1)/0.15) < 1
		return y > 0.9 && math.Hypot(x, (y-0.6)/1.3) < 1 && !isOnLips
	})
}
