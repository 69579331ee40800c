package raster

import (
	"encoding/binary"
	"image"

	"gonum.org/v1/gonum/spatial/r2"
)

// maxSampleStep is the largest distance between samples, in plane pixels, at which bilinear
// interpolation does not alias enough to move the mesh.
const maxSampleStep = 1.5

// plane is one channel of an image, and the top of its mipmap pyramid.
type plane struct {
	pixels                []uint8
	stride, width, height int
	// subsampling is the size of one pixel, in pixels of the stored image.
	subsampling image.Point
	halved      *plane
}

func newPlane(pixels []uint8, stride int, imageSize, subsampling image.Point) *plane {
	return &plane{
		pixels:      pixels,
		stride:      stride,
		width:       (imageSize.X + subsampling.X - 1) / subsampling.X,
		height:      (imageSize.Y + subsampling.Y - 1) / subsampling.Y,
		subsampling: subsampling,
	}
}

// getHalved returns the next level of the pyramid, computing it on first use.
func (p *plane) getHalved() *plane {
	if p.halved != nil {
		return p.halved
	}
	width, height := p.width/2, p.height/2
	pixels := make([]uint8, width*height)
	for y := range height {
		halveRow(p.pixels[2*y*p.stride:], p.pixels[(2*y+1)*p.stride:], pixels[y*width:][:width])
	}
	p.halved = &plane{pixels: pixels, stride: width, width: width, height: height, subsampling: p.subsampling.Mul(2)}
	return p.halved
}

// halveRow writes the mean of each 2×2 block of two rows. The first loop does four blocks at a
// time, in the 16-bit lanes of a word.
func halveRow(upper, lower, output []uint8) {
	const lowBytes, rounding = 0x00ff00ff00ff00ff, 0x0002000200020002
	x := 0
	for ; x+4 <= len(output); x += 4 {
		top, bottom := binary.LittleEndian.Uint64(upper[2*x:]), binary.LittleEndian.Uint64(lower[2*x:])
		means := (top&lowBytes + top>>8&lowBytes + bottom&lowBytes + bottom>>8&lowBytes + rounding) >> 2
		*(*[4]uint8)(output[x:]) = [4]uint8{uint8(means), uint8(means >> 16), uint8(means >> 32), uint8(means >> 48)}
	}
	for ; x < len(output); x++ {
		output[x] = uint8((int(upper[2*x]) + int(upper[2*x+1]) + int(lower[2*x]) + int(lower[2*x+1]) + 2) / 4)
	}
}

// sample fills output, a grid of the given size, with values from 0 to 255. frame is in pixels of
// the stored image. Positions outside the plane take the nearest edge's value.
func (p *plane) sample(frame Frame, size image.Point, output []float32) {
	toPlane := NewRectangleFrame(0, 0, 1/float64(p.subsampling.X), 1/float64(p.subsampling.Y))
	region := toPlane.MapFrame(frame)
	columnStep, rowStep := r2.Scale(1/float64(size.X), region.XAxis), r2.Scale(1/float64(size.Y), region.YAxis)
	if r2.Norm(columnStep) > maxSampleStep && min(p.width, p.height) >= 2 {
		p.getHalved().sample(frame, size, output)
		return
	}
	// The center of a pixel is half a pixel from its corner, in the output and in the plane.
	start := r2.Add(region.Origin, r2.Scale(0.5, r2.Sub(r2.Add(columnStep, rowStep), r2.Vec{X: 1, Y: 1})))
	for y := range size.Y {
		p.sampleRow(r2.Add(start, r2.Scale(float64(y), rowStep)), columnStep, output[y*size.X:][:size.X])
	}
}

// sampleRow interpolates bilinearly. Coordinates are fixed-point, because this loop runs for
// every pixel of every model input.
func (p *plane) sampleRow(start, step r2.Vec, output []float32) {
	const fractionBits = 16
	const one = 1 << fractionBits
	x, y, stepX, stepY := int(start.X*one), int(start.Y*one), int(step.X*one), int(step.Y*one)
	// The limits stay below the last pixel, so that the next pixel exists.
	maxX, maxY := (p.width-1)*one-1, (p.height-1)*one-1
	nextColumn, nextRow := min(p.width-1, 1), min(p.height-1, 1)*p.stride
	pixels, stride := p.pixels, p.stride
	for index := range output {
		clampedX, clampedY := max(min(x, maxX), 0), max(min(y, maxY), 0)
		offset := (clampedY>>fractionBits)*stride + clampedX>>fractionBits
		fractionX, fractionY := clampedX&(one-1), clampedY&(one-1)
		upper := int(pixels[offset])*(one-fractionX) + int(pixels[offset+nextColumn])*fractionX
		lower := int(pixels[offset+nextRow])*(one-fractionX) + int(pixels[offset+nextRow+nextColumn])*fractionX
		output[index] = float32(upper*(one-fractionY)+lower*fractionY) / (one * one)
		x, y = x+stepX, y+stepY
	}
}
