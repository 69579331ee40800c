package main

import (
	"math"

	"gonum.org/v1/gonum/spatial/r2"

	"ovalo.app/server/internal/analysis/estimator"
)

// Indices into the Face Research Lab's template. Left and right are the viewer's.
const (
	templatePointCount = 189
	leftPupil          = 0
	rightPupil         = 1
	leftMouthCorner    = 87
	rightMouthCorner   = 93
	leftCheekbone      = 109
	rightCheekbone     = 112
	chin               = 129
	leftForehead       = 135
	hairline           = 139
	rightForehead      = 143
)

// template holds the landmarks that a data set's authors placed on a photo, in pixels.
type template []r2.Vec

// listJawIndices returns each side of the outline, from the earlobe to the chin.
func listJawIndices() [2][]int {
	return [2][]int{{111, 125, 126, 127, 128, chin}, {114, 133, 132, 131, 130, chin}}
}

func (t template) measureDistance(firstIndex, secondIndex int) float64 {
	return r2.Norm(r2.Sub(t[firstIndex], t[secondIndex]))
}

// findJawPoints returns where each side of the outline crosses the level of the mouth corners.
func (t template) findJawPoints() [2]r2.Vec {
	across := r2.Sub(t[rightPupil], t[leftPupil])
	mouth := r2.Scale(0.5, r2.Add(t[leftMouthCorner], t[rightMouthCorner]))
	measureDepth := func(index int) float64 { return r2.Cross(across, r2.Sub(t[index], mouth)) }
	var points [2]r2.Vec
	for side, indices := range listJawIndices() {
		segment := 1
		for segment < len(indices)-1 && measureDepth(indices[segment]) < 0 {
			segment++
		}
		upper, lower := indices[segment-1], indices[segment]
		fraction := measureDepth(upper) / (measureDepth(upper) - measureDepth(lower))
		points[side] = r2.Add(t[upper], r2.Scale(fraction, r2.Sub(t[lower], t[upper])))
	}
	return points
}

// calculateLogMeasurements returns the reference values, in the order of face.Measurements.
func (t template) calculateLogMeasurements() [estimator.MeasurementCount]float64 {
	jaw := t.findJawPoints()
	jawWidth, cheekboneWidth := r2.Norm(r2.Sub(jaw[0], jaw[1])), t.measureDistance(leftCheekbone, rightCheekbone)
	var jawAngleDeg float64
	for side, cheekbone := range []int{leftCheekbone, rightCheekbone} {
		jawAngleDeg += math.Acos(r2.Cos(r2.Sub(t[cheekbone], jaw[side]), r2.Sub(t[chin], jaw[side]))) * 180 / math.Pi / 2
	}
	return [...]float64{
		math.Log(t.measureDistance(hairline, chin) / cheekboneWidth),
		math.Log(t.measureDistance(leftForehead, rightForehead) / jawWidth),
		math.Log(cheekboneWidth / jawWidth),
		math.Log(jawAngleDeg),
	}
}

// calculateJawlineDefinition is higher the less the outline bulges beyond the straight line from
// each earlobe to the chin. The bulge is an area, relative to that line's squared length.
func (t template) calculateJawlineDefinition() float64 {
	var bulge float64
	for _, indices := range listJawIndices() {
		var area float64
		for segment := 1; segment < len(indices); segment++ {
			area += r2.Cross(r2.Sub(t[indices[segment-1]], t[chin]), r2.Sub(t[indices[segment]], t[chin])) / 2
		}
		bulge += math.Abs(area) / r2.Norm2(r2.Sub(t[indices[0]], t[chin]))
	}
	return -bulge
}

// calculateCheekboneProminence is the log of the cheekbone width over the mean of the forehead
// and jaw widths.
func (t template) calculateCheekboneProminence() float64 {
	jaw := t.findJawPoints()
	meanWidth := (t.measureDistance(leftForehead, rightForehead) + r2.Norm(r2.Sub(jaw[0], jaw[1]))) / 2
	return math.Log(t.measureDistance(leftCheekbone, rightCheekbone) / meanWidth)
}
