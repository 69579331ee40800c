package skin

import (
	"image"
	"math"
	"slices"
)

// grid is a row-major array of values.
type grid struct {
	size   image.Point
	values []float64
}

func newGrid(size image.Point, calculateValue func(index int) float64) grid {
	values := make([]float64, size.X*size.Y)
	for index := range values {
		values[index] = calculateValue(index)
	}
	return grid{size: size, values: values}
}

// blur returns the mean of the square of the given radius around each value. Edges are repeated.
func (g grid) blur(radius int) grid {
	return g.blurRowsAndTranspose(radius).blurRowsAndTranspose(radius)
}

func (g grid) blurRowsAndTranspose(radius int) grid {
	result := grid{size: image.Pt(g.size.Y, g.size.X), values: make([]float64, len(g.values))}
	lastColumn, scale := g.size.X-1, 1/float64(2*radius+1)
	for y := range g.size.Y {
		row := g.values[y*g.size.X:][:g.size.X]
		var sum float64
		for x := -radius; x <= radius; x++ {
			sum += row[max(x, 0)]
		}
		for x := range row {
			result.values[x*g.size.Y+y] = sum * scale
			sum += row[min(x+radius+1, lastColumn)] - row[max(x-radius, 0)]
		}
	}
	return result
}

// blurMasked is blur over the values whose mask is 1. It is NaN where the square has none.
func (g grid) blurMasked(mask grid, radius int) grid {
	sums := newGrid(g.size, func(index int) float64 { return g.values[index] * mask.values[index] }).blur(radius)
	for index, weight := range mask.blur(radius).values {
		sums.values[index] /= weight
	}
	return sums
}

// erode returns the mask that is 1 where the whole square of the given radius is 1.
func (g grid) erode(radius int) grid {
	blurred := g.blur(radius)
	return newGrid(g.size, func(index int) float64 { return toMaskValue(blurred.values[index] > 0.999) })
}

// calculateGradient returns the magnitude of the central differences.
func (g grid) calculateGradient() grid {
	width, height := g.size.X, g.size.Y
	return newGrid(g.size, func(index int) float64 {
		x, y := index%width, index/width
		horizontal := g.values[y*width+min(x+1, width-1)] - g.values[y*width+max(x-1, 0)]
		vertical := g.values[min(y+1, height-1)*width+x] - g.values[max(y-1, 0)*width+x]
		return math.Sqrt(horizontal*horizontal+vertical*vertical) / 2
	})
}

func toMaskValue(isIncluded bool) float64 {
	if isIncluded {
		return 1
	}
	return 0
}

// estimateMedian sorts only every seventh value, which is enough for smooth skin. Seven divides no
// patch's width, so the values come from every column.
func estimateMedian(values []float64) float64 {
	const stride = 7
	subset := make([]float64, 0, len(values)/stride+1)
	for index := 0; index < len(values); index += stride {
		subset = append(subset, values[index])
	}
	slices.Sort(subset)
	return subset[len(subset)/2]
}
