package raster

import (
	"image"

	"gonum.org/v1/gonum/spatial/r2"
	"gonum.org/v1/gonum/spatial/r3"
)

// Image is a decoded photo. Its coordinates are pixels after EXIF orientation, from the top left
// corner. It is not safe for concurrent use.
type Image struct {
	Width, Height float64
	planes        [3]*plane
	toStored      Frame
	// toSRGB maps Y, Cb and Cr, with the chroma centered on zero, to sRGB from 0 to 255.
	toSRGB *r3.Mat
}

func newImage(planes [3]*plane, orientation int, gamut *r3.Mat) *Image {
	width, height := float64(planes[0].width), float64(planes[0].height)
	right, left, down, up := r2.Vec{X: 1}, r2.Vec{X: -1}, r2.Vec{Y: 1}, r2.Vec{Y: -1}
	toStored := [...]Frame{
		1: {r2.Vec{}, right, down},
		2: {r2.Vec{X: width}, left, down},
		3: {r2.Vec{X: width, Y: height}, left, up},
		4: {r2.Vec{Y: height}, right, up},
		5: {r2.Vec{}, down, right},
		6: {r2.Vec{Y: height}, up, right},
		7: {r2.Vec{X: width, Y: height}, up, left},
		8: {r2.Vec{X: width}, down, left},
	}[orientation]
	if isTransposed := toStored.XAxis.X == 0; isTransposed {
		width, height = height, width
	}
	jfifToRGB := r3.NewMat([]float64{
		1, 0, 1.402,
		1, -0.344136, -0.714136,
		1, 1.772, 0,
	})
	toSRGB := r3.NewMat(nil)
	toSRGB.Mul(gamut, jfifToRGB)
	return &Image{Width: width, Height: height, planes: planes, toStored: toStored, toSRGB: toSRGB}
}

// SampleLuma returns the luma of frame, from 0 to 1, as a row-major grid of the given size.
func (m *Image) SampleLuma(frame Frame, size image.Point) []float32 {
	luma := make([]float32, size.X*size.Y)
	m.planes[0].sample(m.toStored.MapFrame(frame), size, luma)
	for index := range luma {
		luma[index] /= 255
	}
	return luma
}

// SampleRGB writes frame to output as three row-major planes of the given size: red, green and
// blue, multiplied by gain and clamped from 0 to 1.
func (m *Image) SampleRGB(frame Frame, size image.Point, gain float64, output []float32) {
	pixelCount := size.X * size.Y
	var channels [3][]float32
	var weights [3][3]float32
	for channel, source := range m.planes {
		channels[channel] = output[channel*pixelCount:][:pixelCount]
		source.sample(m.toStored.MapFrame(frame), size, channels[channel])
		for column := range 3 {
			weights[channel][column] = float32(m.toSRGB.At(channel, column) * gain / 255)
		}
	}
	first, second, third := channels[0], channels[1], channels[2]
	for index, y := range first {
		cb, cr := second[index]-128, third[index]-128
		first[index] = clampUnit(weights[0][0]*y + weights[0][1]*cb + weights[0][2]*cr)
		second[index] = clampUnit(weights[1][0]*y + weights[1][1]*cb + weights[1][2]*cr)
		third[index] = clampUnit(weights[2][0]*y + weights[2][1]*cb + weights[2][2]*cr)
	}
}

// clampUnit uses comparisons because the built-in min and max, which handle NaN, are slower.
func clampUnit(value float32) float32 {
	if value < 0 {
		return 0
	}
	if value > 1 {
		return 1
	}
	return value
}
