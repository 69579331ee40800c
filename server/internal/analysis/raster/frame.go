package raster

import "gonum.org/v1/gonum/spatial/r2"

// Frame is a parallelogram: the image of the unit square under an affine map.
type Frame struct {
	Origin, XAxis, YAxis r2.Vec
}

// NewSquareFrame returns the square around center whose top edge has the direction and length of xAxis.
func NewSquareFrame(center, xAxis r2.Vec) Frame {
	yAxis := r2.Vec{X: -xAxis.Y, Y: xAxis.X}
	return Frame{Origin: r2.Sub(center, r2.Scale(0.5, r2.Add(xAxis, yAxis))), XAxis: xAxis, YAxis: yAxis}
}

// NewRectangleFrame returns the axis-aligned rectangle with the given edges.
func NewRectangleFrame(left, top, right, bottom float64) Frame {
	return Frame{Origin: r2.Vec{X: left, Y: top}, XAxis: r2.Vec{X: right - left}, YAxis: r2.Vec{Y: bottom - top}}
}

// MapVector applies the linear part of the map.
func (f Frame) MapVector(vector r2.Vec) r2.Vec {
	return r2.Add(r2.Scale(vector.X, f.XAxis), r2.Scale(vector.Y, f.YAxis))
}

// MapPoint applies the map.
func (f Frame) MapPoint(point r2.Vec) r2.Vec {
	return r2.Add(f.Origin, f.MapVector(point))
}

// MapFrame applies the map to a frame.
func (f Frame) MapFrame(inner Frame) Frame {
	return Frame{Origin: f.MapPoint(inner.Origin), XAxis: f.MapVector(inner.XAxis), YAxis: f.MapVector(inner.YAxis)}
}

// Center returns the intersection of the diagonals.
func (f Frame) Center() r2.Vec {
	return f.MapPoint(r2.Vec{X: 0.5, Y: 0.5})
}

// Width returns the length of XAxis.
func (f Frame) Width() float64 {
	return r2.Norm(f.XAxis)
}
