package analysis

import (
	"gonum.org/v1/gonum/floats/scalar"
	"gonum.org/v1/gonum/spatial/r2"

	"ovalo.app/server/internal/analysis/mesh"
)

const (
	// maxHairlineHeight bounds the estimate, relative to the mesh's height, for a shaved head or a hat.
	maxHairlineHeight = 0.22
	// templeInset rounds the corners of the mesh's forehead, which are squarer than a hairline.
	templeInset = 0.1
)

// locateLandmarks returns the mesh's points, with the forehead stretched up to the hairline: the
// mesh itself ends in the middle of the forehead.
func locateLandmarks(extraction Extraction, hairlineHeight float64) Landmarks {
	points := extraction.Mesh
	top, chin := points.Project(mesh.ForeheadTop), points.Project(mesh.Chin)
	up := r2.Sub(top, chin)
	eyeLevel := findMidpoint(points, mesh.LeftEyeOuter, mesh.RightEyeOuter)
	rise := r2.Scale(min(max(hairlineHeight, 0), maxHairlineHeight), up)

	locate := func(index int) Point {
		position := points.Project(index)
		// 0 at the eyes and below, 1 at the top of the mesh.
		elevation := max(r2.Dot(r2.Sub(position, eyeLevel), up)/r2.Dot(r2.Sub(top, eyeLevel), up), 0)
		midline := r2.Add(eyeLevel, r2.Scale(elevation, r2.Sub(top, eyeLevel)))
		inset := r2.Scale(templeInset*elevation*elevation, r2.Sub(midline, position))
		lift := r2.Scale(elevation*elevation*elevation, rise)
		return toFractions(r2.Add(position, r2.Add(inset, lift)), extraction)
	}
	landmarks := Landmarks{
		LeftPupil:      toFractions(findMidpoint(points, mesh.LeftEyeUpperLid, mesh.LeftEyeLowerLid), extraction),
		RightPupil:     toFractions(findMidpoint(points, mesh.RightEyeUpperLid, mesh.RightEyeLowerLid), extraction),
		FaceLength:     [2]Point{locate(mesh.ForeheadTop), locate(mesh.Chin)},
		ForeheadWidth:  [2]Point{locate(mesh.LeftForehead), locate(mesh.RightForehead)},
		CheekboneWidth: [2]Point{locate(mesh.LeftCheekbone), locate(mesh.RightCheekbone)},
		JawWidth:       [2]Point{locate(mesh.LeftJaw), locate(mesh.RightJaw)},
		JawAngle:       [3]Point{locate(mesh.RightCheekbone), locate(mesh.RightJaw), locate(mesh.Chin)},
	}
	for _, index := range mesh.ListOutlineIndices() {
		landmarks.Outline = append(landmarks.Outline, locate(index))
	}
	return landmarks
}

func findMidpoint(points *mesh.Mesh, firstIndex, secondIndex int) r2.Vec {
	return r2.Scale(0.5, r2.Add(points.Project(firstIndex), points.Project(secondIndex)))
}

// toFractions clamps a position to the photo, and rounds it to a fraction of a pixel.
func toFractions(position r2.Vec, extraction Extraction) Point {
	return Point{
		X: scalar.Round(min(max(position.X/extraction.Width, 0), 1), 4),
		Y: scalar.Round(min(max(position.Y/extraction.Height, 0), 1), 4),
	}
}
