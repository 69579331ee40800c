package analysis_test

import (
	"context"
	"fmt"
	"image"
	"image/color"
	"sync"
	"testing"
	"time"

	"github.com/kovidgoyal/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ovalo.app/server/internal/analysis"
	"ovalo.app/server/internal/analysis/phototest"
)

func TestAnalyzeGivesSameResultForEquivalentFiles(t *testing.T) {
	portrait := loadPortrait(t)
	expected := analyzeImage(t, portrait)
	testCases := map[string][]byte{
		"progressive": phototest.ReadFixture(t, "grace_hopper_progressive.jpg"),
		"CMYK":        phototest.ReadFixture(t, "grace_hopper_cmyk.jpg"),
		"Display P3":  phototest.EncodeDisplayP3(t, portrait),
	}
	for orientation := byte(2); orientation <= 8; orientation++ {
		testCases[fmt.Sprint("EXIF orientation ", orientation)] = phototest.EncodeOriented(t, portrait, orientation)
	}
	for name, photo := range testCases {
		t.Run(name, func(t *testing.T) {
			assertSameAnalysis(t, expected, analyzeJPEG(t, photo), 3)
		})
	}
}

func TestAnalyzeGivesSameResultForCaptureVariations(t *testing.T) {
	portrait := loadPortrait(t)
	expected := analyzeImage(t, portrait)
	testCases := map[string]image.Image{
		"mirrored":           imaging.FlipH(portrait),
		"tilted 30 degrees":  imaging.Rotate(portrait, 30, color.Black),
		"turned 90 degrees":  imaging.Rotate90(portrait),
		"turned 180 degrees": imaging.Rotate180(portrait),
		"turned 270 degrees": imaging.Rotate270(portrait),
		"close-up":           imaging.Crop(portrait, image.Rect(115, 105, 525, 515)),
		"one stop darker":    changeExposure(portrait, -1),
		"two stops darker":   changeExposure(portrait, -2),
		"2048 px":            resize(portrait, 2048),
	}
	for name, photo := range testCases {
		t.Run(name, func(t *testing.T) {
			assertSameAnalysis(t, expected, analyzeImage(t, photo), 4)
		})
	}
}

func TestAnalyzeGivesIdenticalResultsConcurrently(t *testing.T) {
	photos := [][]byte{phototest.Encode(t, loadPortrait(t)), phototest.Encode(t, loadSmilingPortrait(t))}
	analyzer := getAnalyzer(t)
	var group sync.WaitGroup
	for _, photo := range photos {
		expected := analyzeJPEG(t, photo)
		for range 4 {
			group.Go(func() {
				actual, err := analyzer.Analyze(t.Context(), photo)
				assert.NoError(t, err)
				assert.Equal(t, expected, actual)
			})
		}
	}
	group.Wait()
}

func TestAnalyzeMeasuresStretchedFaceAsLonger(t *testing.T) {
	portrait := loadSmilingPortrait(t)
	original := analyzeImage(t, portrait).Profile.Measurements
	stretched := analyzeImage(t, imaging.Resize(portrait, portraitSide, portraitSide*115/100, imaging.CatmullRom)).Profile.Measurements
	assert.Greater(t, stretched.FaceLengthToWidth, 1.05*original.FaceLengthToWidth)
}

func TestAnalyzeReportsNoFace(t *testing.T) {
	testCases := map[string]image.Image{
		"cat":      phototest.DecodeFixture(t, "chelsea.jpg"),
		"wall":     newGrayCanvas(512, 512),
		"black":    imaging.New(512, 512, color.Black),
		"1×1":      newGrayCanvas(1, 1),
		"2048×1":   newGrayCanvas(2048, 1),
		"clothing": imaging.Crop(phototest.DecodeFixture(t, "astronaut.jpg"), image.Rect(0, 220, 512, 512)),
	}
	for name, photo := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.ErrorIs(t, getAnalysisError(t, photo), analysis.ErrNoFace)
		})
	}
}

// composeTwoFaces puts a second portrait, of the given side, beside the first.
func composeTwoFaces(t *testing.T, secondSide int) image.Image {
	t.Helper()
	canvas := imaging.Paste(newGrayCanvas(2*portraitSide, portraitSide), loadPortrait(t), image.Point{})
	return imaging.Paste(canvas, resize(loadSmilingPortrait(t), secondSide), image.Pt(portraitSide, 0))
}

func TestAnalyzeReportsMultipleFaces(t *testing.T) {
	for name, secondSide := range map[string]int{"same size": portraitSide, "half size": portraitSide / 2} {
		t.Run(name, func(t *testing.T) {
			assert.ErrorIs(t, getAnalysisError(t, composeTwoFaces(t, secondSide)), analysis.ErrMultipleFaces)
		})
	}
}

func TestAnalyzeIgnoresFaceInBackground(t *testing.T) {
	assertSameAnalysis(t, analyzeImage(t, loadPortrait(t)), analyzeImage(t, composeTwoFaces(t, portraitSide/4)), 4)
}

func TestAnalyzeLocatesPupils(t *testing.T) {
	actual := analyzeImage(t, loadSmilingPortrait(t)).Landmarks
	assert.InDeltaSlice(t, []float64{0.395, 0.455, 0.615, 0.468},
		[]float64{actual.LeftPupil.X, actual.LeftPupil.Y, actual.RightPupil.X, actual.RightPupil.Y}, 0.02)
}

func TestAnalyzeReturnsLandmarksAfterEXIFOrientation(t *testing.T) {
	photo := phototest.DecodeFixture(t, "grace_hopper.jpg")
	expected := analyzeImage(t, photo).Landmarks.LeftPupil
	actual := analyzeJPEG(t, phototest.EncodeOriented(t, photo, 7)).Landmarks.LeftPupil
	assert.InDeltaSlice(t, []float64{expected.X, expected.Y}, []float64{actual.X, actual.Y}, 0.005)
}

func TestAnalyzeStopsAfterStageWhenCanceled(t *testing.T) {
	models, err := loadModels()
	require.NoError(t, err)
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	var stages []analysis.Stage
	analyzer, err := analysis.NewAnalyzer(models, func(stage analysis.Stage, _ time.Duration) {
		stages = append(stages, stage)
		cancel()
	})
	require.NoError(t, err)

	_, err = analyzer.Analyze(ctx, phototest.Encode(t, loadPortrait(t)))

	require.ErrorIs(t, err, context.Canceled)
	assert.Equal(t, []analysis.Stage{analysis.StageDecode}, stages)
}

func TestAnalyzeReportsModelVersion(t *testing.T) {
	assert.Regexp(t, "^[0-9a-f]{12}$", analyzeImage(t, loadPortrait(t)).ModelVersion)
}
