package raster

import (
	"image"
	"slices"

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
	// chromaBuffer is reused by each call to SampleRGB.
	chromaBuffer []float32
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
// blue, multiplied by gain and clamped from 0 to 1. As in a JPEG, each 2×2 block shares its
// chroma, which halves the cost.
func (m *Image) SampleRGB(frame Frame, size image.Point, gain float64, output []float32) {
	pixelCount := size.X * size.Y
	luma := output[:pixelCount]
	m.planes[0].sample(m.toStored.MapFrame(frame), size, luma)
	cb, cr, chromaWidth := m.sampleChroma(frame, size)

	// Red is last, because it overwrites the luma.
	for _, channel := range []int{2, 1, 0} {
		getWeight := func(column int) float32 { return float32(m.toSRGB.At(channel, column) * gain / 255) }
		lumaWeight, cbWeight, crWeight := getWeight(0), getWeight(1), getWeight(2)
		for y := range size.Y {
			lumaRow, outputRow := luma[y*size.X:][:size.X], output[channel*pixelCount+y*size.X:][:size.X]
			cbRow, crRow := cb[y/2*chromaWidth:][:chromaWidth], cr[y/2*chromaWidth:][:chromaWidth]
			for block := range cbRow {
				chroma := cbWeight*(cbRow[block]-128) + crWeight*(crRow[block]-128)
				left, right := 2*block, min(2*block+1, size.X-1)
				outputRow[left], outputRow[right] =
					clampUnit(lumaWeight*lumaRow[left]+chroma), clampUnit(lumaWeight*lumaRow[right]+chroma)
			}
		}
	}
}

// sampleChroma returns one Cb and one Cr value for each 2×2 block of a grid of the given size.
func (m *Image) sampleChroma(frame Frame, size image.Point) (cb, cr []float32, width int) {
	blocks := size.Add(image.Pt(1, 1)).Div(2)
	// With an odd size, the last blocks extend beyond the frame.
	covered := NewRectangleFrame(0, 0, float64(2*blocks.X)/float64(size.X), float64(2*blocks.Y)/float64(size.Y))
	stored, blockCount := m.toStored.MapFrame(frame.MapFrame(covered)), blocks.X*blocks.Y
	m.chromaBuffer = slices.Grow(m.chromaBuffer[:0], 2*blockCount)
	cb, cr = m.chromaBuffer[:blockCount], m.chromaBuffer[blockCount:2*blockCount]
	m.planes[1].sample(stored, blocks, cb)
	m.planes[2].sample(stored, blocks, cr)
	return cb, cr, blocks.X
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
