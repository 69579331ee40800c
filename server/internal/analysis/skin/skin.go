// Package skin measures the pixels of a face: the evenness of its skin, and the light and focus
// in which it was photographed.
package skin

import (
	"math"
	"slices"

	"gonum.org/v1/gonum/floats"
	"gonum.org/v1/gonum/spatial/r2"
	"gonum.org/v1/gonum/stat"

	"ovalo.app/server/internal/analysis/mesh"
	"ovalo.app/server/internal/analysis/raster"
)

const (
	// coarseSamplesPerCm suffices for regions whose fine detail is not measured.
	coarseSamplesPerCm = 3
	// maxUsefulPixelsPerCm allows for JPEG storing color at half the resolution.
	maxUsefulPixelsPerCm = 3 * samplesPerCm
	// The forehead is bare if most of it is near the cheeks' luma, plus its usual extra light.
	minBareForeheadShare  = 0.8
	foreheadLumaOffset    = 0.1
	maxForeheadDifference = 0.5
	// A pixel of the chin is covered if it differs from bare skin by more than either of these.
	maxChinLumaDifference    = 0.6
	maxChinRednessDifference = 0.2
)

// Statistics describe the pixels of a face. All but Colorfulness and CoveredChinShare are logarithms.
type Statistics struct {
	ColorUnevenness, TextureUnevenness float64
	// Luma, Redness and Yellowness are the medians of the cheeks.
	Luma, Redness, Yellowness float64
	// HighlightLuma is the brightest part of the band across the eyes. It follows the exposure
	// more than the skin tone, because the band includes the whites of the eyes.
	HighlightLuma float64
	// Sharpness is the steepness of the edges around the eyes, relative to their contrast.
	Sharpness float64
	// FineDetail is the ratio of fine to coarse detail around the eyes. It follows a slight blur
	// better than Sharpness, and glasses less, but a heavy blur leaves only noise in it.
	FineDetail float64
	// Resolution is the photo's pixels per centimeter of face, up to what the bands can use.
	Resolution float64
	// Colorfulness is the variation in redness that brightness does not explain. It is near zero
	// in a monochrome photo, tinted or not.
	Colorfulness float64
	// CoveredChinShare is the fraction of the chin that does not look like the person's skin.
	CoveredChinShare float64
}

// IsMonochrome reports whether the photo holds no information about the skin's color.
func (s Statistics) IsMonochrome() bool {
	const minColorfulness = 0.02
	return s.Colorfulness < minColorfulness
}

// region is a rectangle of the canonical mesh's front view, in centimeters.
type region struct {
	box     r2.Box
	density float64
}

// Measure returns the statistics of the face whose mesh, in image pixels, is points.
func Measure(photo *raster.Image, canonical *mesh.Canonical, points *mesh.Mesh) (Statistics, error) {
	// The cheeks end below the lower eyelids and above the beard; the forehead, above the brows.
	regions := []region{
		{r2.NewBox(-5.8, -0.9, -2.4, 2.4), samplesPerCm},
		{r2.NewBox(2.4, -0.9, 5.8, 2.4), samplesPerCm},
		{r2.NewBox(-3, -8.2, 3, -5.7), samplesPerCm},
		{r2.NewBox(-4, 6.4, 4, 8), coarseSamplesPerCm},
		{r2.NewBox(-4, -4, 4, 6), coarseSamplesPerCm},
		{r2.NewBox(-0.5, -4.2, 0.5, -1.8), samplesPerCm},
	}
	patches := make([]patch, len(regions))
	for index, sampled := range regions {
		frame, err := canonical.LocateRegion(points, sampled.box)
		if err != nil {
			return Statistics{}, err
		}
		patches[index] = samplePatch(photo, frame, calculateGridSize(sampled.box, sampled.density))
	}
	leftCheek, rightCheek, forehead, chin, center, noseBridge := patches[0], patches[1], patches[2], patches[3], patches[4], patches[5]

	statistics := Statistics{
		Luma:         estimateMedian(slices.Concat(leftCheek.luma.values, rightCheek.luma.values)),
		Redness:      estimateMedian(slices.Concat(leftCheek.redness.values, rightCheek.redness.values)),
		Yellowness:   estimateMedian(slices.Concat(leftCheek.yellowness.values, rightCheek.yellowness.values)),
		Colorfulness: measureColorfulness(center),
	}
	// A mask also covers the cheeks, and a hat shades the bridge of the nose, so each is a reference.
	statistics.CoveredChinShare = max(
		measureCoveredShare(chin, statistics.Luma, statistics.Redness),
		measureCoveredShare(chin, estimateMedian(noseBridge.luma.values), estimateMedian(noseBridge.redness.values)))
	barePatches := []patch{leftCheek, rightCheek}
	if isBareForehead(forehead, statistics.Luma) {
		barePatches = append(barePatches, forehead)
	}
	statistics.ColorUnevenness, statistics.TextureUnevenness = measureUnevenness(barePatches)

	eyeBox := r2.NewBox(-5, -3.8, 5, -1.6)
	eyeFrame, err := canonical.LocateRegion(points, eyeBox)
	if err != nil {
		return Statistics{}, err
	}
	eyeSize := calculateGridSize(eyeBox, samplesPerCm)
	eyeLuma := photo.SampleLuma(eyeFrame, eyeSize)
	eyes := newGrid(eyeSize, func(index int) float64 { return toLogLevel(eyeLuma[index]) })
	statistics.HighlightLuma, statistics.Sharpness = findTopPercentile(eyes), measureSharpness(eyes)
	statistics.FineDetail = measureFineDetail(eyes)
	statistics.Resolution = math.Log(min(eyeFrame.Width()/eyeBox.Size().X, maxUsefulPixelsPerCm))
	return statistics, nil
}

func isBareForehead(forehead patch, cheekLuma float64) bool {
	return forehead.calculateShare(func(index int) bool {
		return math.Abs(forehead.luma.values[index]-cheekLuma-foreheadLumaOffset) < maxForeheadDifference
	}) > minBareForeheadShare
}

func measureColorfulness(center patch) float64 {
	luma, redness := center.luma.values, center.redness.values
	_, slope := stat.LinearRegression(luma, redness, nil, false)
	return stat.StdDev(floats.AddScaledTo(make([]float64, len(luma)), redness, -slope, luma), nil)
}

func measureCoveredShare(chin patch, luma, redness float64) float64 {
	return chin.calculateShare(func(index int) bool {
		return math.Abs(chin.luma.values[index]-luma) > maxChinLumaDifference ||
			math.Abs(chin.redness.values[index]-redness) > maxChinRednessDifference
	})
}

// findTopPercentile returns the 99th percentile. A catchlight covers too few pixels to set it.
func findTopPercentile(eyes grid) float64 {
	// Sorting only the top values is several times faster than sorting them all.
	brightest := slices.Repeat([]float64{math.Inf(-1)}, len(eyes.values)/100)
	for _, value := range eyes.values {
		if value > brightest[0] {
			brightest[0] = value
			slices.Sort(brightest)
		}
	}
	return brightest[0]
}

func measureFineDetail(eyes grid) float64 {
	fine, coarse := eyes.blur(1).values, eyes.blur(4).values
	return math.Log(floats.Distance(eyes.values, fine, 2) / floats.Distance(fine, coarse, 2))
}

func measureSharpness(eyes grid) float64 {
	return math.Log(findTopPercentile(eyes.calculateGradient()) / stat.StdDev(eyes.values, nil))
}
