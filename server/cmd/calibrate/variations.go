package main

import (
	"image"
	"image/color"
	"math"
	"math/rand/v2"

	"github.com/kovidgoyal/imaging"
	"gonum.org/v1/gonum/spatial/r2"
)

// variation changes a studio photo in a way that must not change the analysis. The fit penalizes
// the differences that it causes.
type variation struct {
	name  string
	apply func(photo image.Image, points template, random *rand.Rand) image.Image
	// isPhotometric is true for a change of light or focus, which the skin model compensates.
	isPhotometric bool
}

func listVariations() []variation {
	return []variation{
		{"mirrored", mirror, false},
		{"tilted", tilt, false},
		{"cropped", cropTightly, false},
		{"smaller", shrink, true},
		{"exposure", changeExposure, true},
		{"color cast", castColor, true},
		{"blurred", blur, true},
		{"glasses", drawGlasses, false},
		{"fringe", drawFringe, false},
		{"beard", drawBeard, false},
	}
}

func drawUniform(random *rand.Rand, low, high float64) float64 {
	return low + (high-low)*random.Float64()
}

func square(value float64) float64 {
	return value * value
}

func mirror(photo image.Image, _ template, _ *rand.Rand) image.Image {
	return imaging.FlipH(photo)
}

func tilt(photo image.Image, _ template, random *rand.Rand) image.Image {
	return imaging.Rotate(photo, drawUniform(random, -25, 25), color.Gray{Y: uint8(random.IntN(256))})
}

func cropTightly(photo image.Image, points template, random *rand.Rand) image.Image {
	center := r2.Scale(0.5, r2.Add(points[hairline], points[chin]))
	halfSide := points.measureDistance(hairline, chin) * drawUniform(random, 0.47, 0.6)
	return imaging.Crop(photo, image.Rect(
		int(center.X-halfSide), int(center.Y-halfSide), int(center.X+halfSide), int(center.Y+halfSide)))
}

func shrink(photo image.Image, _ template, random *rand.Rand) image.Image {
	return imaging.Resize(photo, int(float64(photo.Bounds().Dx())*drawUniform(random, 0.25, 0.8)), 0, imaging.CatmullRom)
}

func changeExposure(photo image.Image, _ template, random *rand.Rand) image.Image {
	gain := drawUniform(random, 0.55, 1.35)
	return scaleChannels(photo, gain, gain, gain)
}

func castColor(photo image.Image, _ template, random *rand.Rand) image.Image {
	warmth := drawUniform(random, -0.08, 0.08)
	return scaleChannels(photo, 0.95+0.6*warmth, 0.95+drawUniform(random, -0.02, 0.02), 0.95-warmth)
}

func scaleChannels(photo image.Image, red, green, blue float64) image.Image {
	scale := func(value uint8, gain float64) uint8 { return uint8(min(math.Round(float64(value)*gain), 255)) }
	return imaging.AdjustFunc(photo, func(pixel color.NRGBA) color.NRGBA {
		return color.NRGBA{R: scale(pixel.R, red), G: scale(pixel.G, green), B: scale(pixel.B, blue), A: pixel.A}
	})
}

func blur(photo image.Image, points template, random *rand.Rand) image.Image {
	return imaging.Blur(photo, points.measureDistance(leftPupil, rightPupil)*drawUniform(random, 0.005, 0.02))
}

// drawGlasses adds thick, dark frames with a bridge and arms.
func drawGlasses(photo image.Image, points template, random *rand.Rand) image.Image {
	lensHalfHeight, halfThickness := drawUniform(random, 0.24, 0.36), drawUniform(random, 0.015, 0.04)
	const lensHalfWidth, lensCenterY = 0.4, 0.04
	return darkenFace(photo, points, func(position r2.Vec) float64 {
		x, y := (math.Abs(position.X)-0.52)/lensHalfWidth, (position.Y-lensCenterY)/lensHalfHeight
		radius := math.Sqrt(math.Sqrt(x*x*x*x + y*y*y*y))
		isRim := math.Abs(radius-1)*lensHalfHeight < halfThickness
		isBridgeOrArm := radius > 1 && math.Abs(position.X) < 1.12 && math.Abs(position.Y+0.06) < halfThickness
		if isRim || isBridgeOrArm {
			return 0.15
		}
		return 1
	})
}

// drawBeard adds short, dark hair below a line from the ears to the upper lip.
func drawBeard(photo image.Image, points template, random *rand.Rand) image.Image {
	mouth := points.toFaceUnits(r2.Scale(0.5, r2.Add(points[leftMouthCorner], points[rightMouthCorner])))
	chinY, halfWidth := points.toFaceUnits(points[chin]).Y, points.toFaceUnits(points[rightCheekbone]).X
	density := drawUniform(random, 0.4, 0.9)
	return darkenFace(photo, points, func(position r2.Vec) float64 {
		isInFace := square(position.X/halfWidth)+square((position.Y-0.5)/(chinY-0.45)) < 1
		isOnLips := square((position.X-mouth.X)/0.42)+square((position.Y-mouth.Y)/0.15) < 1
		depth := position.Y - (mouth.Y - 0.2 - 0.3*square(square(position.X)))
		if isInFace && !isOnLips && random.Float64() < density*min(depth/0.15, 1) {
			return 0.25
		}
		return 1
	})
}

// drawFringe adds strands of dark hair from the hairline to just above the brows.
func drawFringe(photo image.Image, points template, random *rand.Rand) image.Image {
	hairlineY, endY := points.toFaceUnits(points[hairline]).Y, drawUniform(random, -0.65, -0.4)
	gain, slant := drawUniform(random, 0.15, 0.45), drawUniform(random, -0.15, 0.15)
	return darkenFace(photo, points, func(position r2.Vec) float64 {
		strand := math.Sin(90*position.X) * math.Sin(23*position.X)
		isOnHead := square(position.X/1.1)+square(position.Y/(hairlineY-0.15)) < 1
		if isOnHead && position.Y < endY+slant*position.X+0.05*strand {
			return gain * (1 + 0.3*strand)
		}
		return 1
	})
}

// toFaceUnits returns a position relative to the midpoint of the pupils, in pupil distances.
func (t template) toFaceUnits(position r2.Vec) r2.Vec {
	across := r2.Sub(t[rightPupil], t[leftPupil])
	offset := r2.Sub(position, r2.Scale(0.5, r2.Add(t[leftPupil], t[rightPupil])))
	return r2.Scale(1/r2.Norm2(across), r2.Vec{X: r2.Dot(across, offset), Y: r2.Cross(across, offset)})
}

// darkenFace multiplies each pixel by the gain at its position in face units.
func darkenFace(photo image.Image, points template, calculateGain func(position r2.Vec) float64) image.Image {
	result := imaging.Clone(photo)
	for y := range result.Rect.Dy() {
		for x := range result.Rect.Dx() {
			gain := calculateGain(points.toFaceUnits(r2.Vec{X: float64(x), Y: float64(y)}))
			channels := result.Pix[result.PixOffset(x, y):][:3]
			for index, value := range channels {
				channels[index] = uint8(float64(value) * gain)
			}
		}
	}
	return result
}

// stretch scales a photo and its template horizontally. The mesh model pulls every face toward the
// average one, and stretched faces with known measurements teach the fit to undo that.
func stretch(photo image.Image, points template, factor float64) (image.Image, template) {
	size := photo.Bounds().Size()
	width := int(float64(size.X) * factor)
	stretched := make(template, len(points))
	for index, point := range points {
		stretched[index] = r2.Vec{X: point.X * float64(width) / float64(size.X), Y: point.Y}
	}
	return imaging.Resize(photo, width, size.Y, imaging.CatmullRom), stretched
}
