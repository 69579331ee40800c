// Package mesh holds the geometry of MediaPipe's 468-point face mesh.
package mesh

import (
	"gonum.org/v1/gonum/spatial/r2"
	"gonum.org/v1/gonum/spatial/r3"

	"ovalo.app/server/internal/facemodel"
)

// Indices of named points. Left and right are the viewer's.
const (
	ForeheadTop      = 10
	Chin             = 152
	NoseTip          = 1
	LeftForehead     = 21
	RightForehead    = 251
	LeftCheekbone    = 234
	RightCheekbone   = 454
	LeftJaw          = 58
	RightJaw         = 288
	LeftEyeOuter     = 33
	LeftEyeUpperLid  = 159
	LeftEyeLowerLid  = 145
	RightEyeUpperLid = 386
	RightEyeLowerLid = 374
	RightEyeOuter    = 263
	UpperLipInner    = 13
	LowerLipInner    = 14
)

// Mesh is a face's points: X right, Y down and Z away from the camera, in one unit.
type Mesh [facemodel.MeshPointCount]r3.Vec

// ListOutlineIndices returns the points of the outline, clockwise from ForeheadTop.
func ListOutlineIndices() []int {
	return []int{
		10, 338, 297, 332, 284, 251, 389, 356, 454, 323, 361, 288, 397, 365, 379, 378, 400, 377,
		152, 148, 176, 149, 150, 136, 172, 58, 132, 93, 234, 127, 162, 21, 54, 103, 67, 109,
	}
}

// Average returns the midpoints of two meshes.
func Average(first, second *Mesh) *Mesh {
	var average Mesh
	for index := range average {
		average[index] = r3.Scale(0.5, r3.Add(first[index], second[index]))
	}
	return &average
}

// Project returns a point's position in the image plane.
func (m *Mesh) Project(index int) r2.Vec {
	return r2.Vec{X: m[index].X, Y: m[index].Y}
}

// MeasureDistance returns the distance between two points.
func (m *Mesh) MeasureDistance(firstIndex, secondIndex int) float64 {
	return r3.Norm(r3.Sub(m[firstIndex], m[secondIndex]))
}

func (m *Mesh) calculateCentroid() r3.Vec {
	var sum r3.Vec
	for _, point := range m {
		sum = r3.Add(sum, point)
	}
	return r3.Scale(1/float64(len(m)), sum)
}
