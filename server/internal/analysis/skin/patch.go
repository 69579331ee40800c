package skin

import (
	"image"
	"math"

	"gonum.org/v1/gonum/spatial/r2"

	"ovalo.app/server/internal/analysis/raster"
)

const (
	// samplesPerCm fixes the scale of every band, whatever the photo's resolution.
	samplesPerCm = 10
	// blackLevel keeps the logarithm of a dark pixel from amplifying its noise without bound.
	blackLevel = 0.03
	// clippedLevel is the channel value above which a highlight has lost its color.
	clippedLevel = 0.98
)

// patch is a region of the face in logarithmic units, in which exposure is an offset.
type patch struct {
	luma grid
	// redness is log(red/green), and yellowness is log(green/blue).
	redness, yellowness grid
	isUnclipped         grid
}

func calculateGridSize(region r2.Box, density float64) image.Point {
	return image.Pt(int(math.Round(region.Size().X*density)), int(math.Round(region.Size().Y*density)))
}

func samplePatch(photo *raster.Image, frame raster.Frame, size image.Point) patch {
	pixelCount := size.X * size.Y
	rgb := make([]float32, 3*pixelCount)
	photo.SampleRGB(frame, size, 1, rgb)
	readLogChannel := func(channel int) []float64 {
		return newGrid(size, func(index int) float64 { return toLogLevel(rgb[channel*pixelCount+index]) }).values
	}
	red, green, blue := readLogChannel(0), readLogChannel(1), readLogChannel(2)
	return patch{
		luma:       newGrid(size, func(index int) float64 { return 0.299*red[index] + 0.587*green[index] + 0.114*blue[index] }),
		redness:    newGrid(size, func(index int) float64 { return red[index] - green[index] }),
		yellowness: newGrid(size, func(index int) float64 { return green[index] - blue[index] }),
		isUnclipped: newGrid(size, func(index int) float64 {
			return toMaskValue(max(rgb[index], rgb[pixelCount+index], rgb[2*pixelCount+index]) < clippedLevel)
		}),
	}
}

func toLogLevel(level float32) float64 {
	return math.Log(float64(level) + blackLevel)
}

// calculateShare returns the fraction of the patch's pixels for which isCounted is true.
func (p patch) calculateShare(isCounted func(index int) bool) float64 {
	var count float64
	for index := range p.luma.values {
		count += toMaskValue(isCounted(index))
	}
	return count / float64(len(p.luma.values))
}
