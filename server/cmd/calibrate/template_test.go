package main

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"gonum.org/v1/gonum/spatial/r2"
)

// newTemplate returns a face 200 wide and 280 long. Its jaw is 160 wide at the mouth, and runs
// straight from there to the chin.
func newTemplate() template {
	points := make(template, templatePointCount)
	points[hairline], points[chin] = r2.Vec{Y: -120}, r2.Vec{Y: 160}
	setPair := func(leftIndex, rightIndex int, x, y float64) {
		points[leftIndex], points[rightIndex] = r2.Vec{X: -x, Y: y}, r2.Vec{X: x, Y: y}
	}
	setPair(leftPupil, rightPupil, 45, 0)
	setPair(leftForehead, rightForehead, 88, -70)
	setPair(leftCheekbone, rightCheekbone, 100, 0)
	setPair(leftMouthCorner, rightMouthCorner, 35, 80)
	for index, x := range []float64{90, 70, 50, 30, 10} {
		setPair(listJawIndices()[0][index], listJawIndices()[1][index], x, 160-x)
	}
	return points
}

func TestCalculateLogMeasurementsFollowsDefinitions(t *testing.T) {
	jawAngleDeg := 135 + math.Atan2(20, 80)*180/math.Pi
	actual := newTemplate().calculateLogMeasurements()
	assert.InDeltaSlice(t, []float64{1.4, 1.1, 1.25, jawAngleDeg}, mapSlice(actual[:], math.Exp), 1e-9)
}

func TestCalculateLogMeasurementsIgnoresTilt(t *testing.T) {
	tilted := template(mapSlice(newTemplate(), func(point r2.Vec) r2.Vec { return r2.Rotate(point, 0.4, r2.Vec{X: 7}) }))
	expected, actual := newTemplate().calculateLogMeasurements(), tilted.calculateLogMeasurements()
	assert.InDeltaSlice(t, expected[:], actual[:], 1e-9)
}

func TestBulgeLowersJawlineDefinition(t *testing.T) {
	bulging := newTemplate()
	bulging[listJawIndices()[0][2]].X -= 10
	assert.Less(t, bulging.calculateJawlineDefinition(), newTemplate().calculateJawlineDefinition())
}
