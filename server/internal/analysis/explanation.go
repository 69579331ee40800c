package analysis

import (
	"cmp"
	"fmt"
	"math"
	"slices"
	"strings"

	"ovalo.app/server/internal/face"
)

const (
	// balancedPosition is the distance from the middle of a typical range, in half-widths, within
	// which a proportion is called balanced.
	balancedPosition = 0.3
	// templesHalfRange is the relative half-width of the typical range of temples, which the API
	// does not report.
	templesHalfRange = 0.02
)

// proportion is a measurement as the explanation words it.
type proportion int

const (
	length proportion = iota
	forehead
	cheekbones
	jawAngle
	// temples is the forehead width over the cheekbone width.
	temples
	proportionCount
)

// trait is a proportion that a shape has above (1), below (-1) or near (0) the typical value.
type trait struct {
	proportion proportion
	direction  float64
}

// listTraits returns what characterizes a shape, the defining trait first.
func listTraits(shape face.Shape) []trait {
	return map[face.Shape][]trait{
		face.Oval:     {{length, 0}, {jawAngle, 0}, {forehead, 0}, {cheekbones, 0}},
		face.Round:    {{length, -1}, {jawAngle, 0}, {forehead, 0}, {cheekbones, 0}},
		face.Square:   {{jawAngle, -1}, {cheekbones, -1}, {length, -1}},
		face.Heart:    {{forehead, 1}, {jawAngle, 1}, {cheekbones, 1}},
		face.Diamond:  {{cheekbones, 1}, {temples, -1}, {jawAngle, 1}},
		face.Oblong:   {{length, 1}, {jawAngle, 1}, {cheekbones, -1}, {forehead, 0}},
		face.Triangle: {{forehead, -1}, {cheekbones, -1}, {jawAngle, -1}},
	}[shape]
}

// describeProportion words a position in the typical range, where -1 and 1 are its ends.
func describeProportion(described proportion, position float64) string {
	phrases := map[proportion][5]string{
		length: {
			"your face is short for its width",
			"your face is a little on the short side for its width",
			"your face is evenly balanced between length and width",
			"your face is a little on the long side for its width",
			"your face is long for its width",
		},
		forehead: {
			"your jaw is wide next to your forehead",
			"your jaw is on the wide side next to your forehead",
			"your forehead and jaw are in balance",
			"your forehead is on the wide side next to your jaw",
			"your forehead is wide next to your jaw",
		},
		cheekbones: {
			"your outline runs almost straight from cheekbones to jaw",
			"your outline narrows only a little below the cheekbones",
			"your outline narrows gently below the cheekbones",
			"your cheekbones are noticeably wider than your jaw",
			"your cheekbones are much wider than your jaw",
		},
		jawAngle: {
			"your jawline turns at a clear corner",
			"your jawline has a slight corner",
			"your jawline curves evenly",
			"your jawline tapers gently to the chin",
			"your jawline tapers smoothly to the chin",
		},
		temples: {
			"your forehead is clearly narrower than your cheekbones",
			"your outline narrows above the cheekbones",
			"your outline narrows gently toward the forehead",
			"your outline narrows only a little toward the forehead",
			"your forehead is nearly as wide as your cheekbones",
		},
	}[described]
	level := 0
	for _, boundary := range []float64{-1, -balancedPosition, balancedPosition, 1} {
		if position > boundary {
			level++
		}
	}
	return phrases[level]
}

// listPositions returns where each proportion lies in its typical range, from -1 to 1 inside it.
func listPositions(profile face.Profile) [proportionCount]float64 {
	locate := func(value, low, high float64) float64 { return (2*value - low - high) / (high - low) }
	actual, low, high := profile.Measurements, profile.TypicalRanges.Low, profile.TypicalRanges.High
	typicalTemples := (low.ForeheadToJaw + high.ForeheadToJaw) / (low.CheekboneToJaw + high.CheekboneToJaw)
	return [...]float64{
		length:     locate(actual.FaceLengthToWidth, low.FaceLengthToWidth, high.FaceLengthToWidth),
		forehead:   locate(actual.ForeheadToJaw, low.ForeheadToJaw, high.ForeheadToJaw),
		cheekbones: locate(actual.CheekboneToJaw, low.CheekboneToJaw, high.CheekboneToJaw),
		jawAngle:   locate(actual.JawAngleDeg, low.JawAngleDeg, high.JawAngleDeg),
		temples:    (actual.ForeheadToJaw/actual.CheekboneToJaw/typicalTemples - 1) / templesHalfRange,
	}
}

// measureSupport is positive when the face has the trait.
func (t trait) measureSupport(positions [proportionCount]float64) float64 {
	if t.direction == 0 {
		return 1 - math.Abs(positions[t.proportion])
	}
	return t.direction*positions[t.proportion] - balancedPosition
}

// explainProfile names the shape's defining proportion and the one or two others that support it
// most. Each phrase follows the measured value, so it always agrees with the measurements.
func explainProfile(profile face.Profile) string {
	positions, traits := listPositions(profile), listTraits(profile.Shape)
	slices.SortStableFunc(traits[1:], func(a, b trait) int {
		return cmp.Compare(b.measureSupport(positions), a.measureSupport(positions))
	})
	describe := func(index int) string {
		return describeProportion(traits[index].proportion, positions[traits[index].proportion])
	}
	reasons := describe(0) + ", and " + describe(1)
	if traits[2].measureSupport(positions) > 0 {
		reasons = describe(0) + ", " + describe(1) + ", and " + describe(2)
	}
	isClearCase := min(traits[0].measureSupport(positions), traits[1].measureSupport(positions)) > 0
	return capitalize(reasons) + ". " + concludeProfile(profile, isClearCase)
}

func concludeProfile(profile face.Profile, isClearCase bool) string {
	shape, secondShape := capitalize(string(profile.Shape)), capitalize(string(profile.SecondShape))
	switch {
	case profile.Confidence < face.BorderlineConfidence:
		return fmt.Sprintf("Your outline sits between %s and %s, a little closer to %s.", shape, secondShape, shape)
	case isClearCase:
		return fmt.Sprintf("Together, these point to %s.", shape)
	default:
		return fmt.Sprintf("Taken as a whole, your outline is closest to %s.", shape)
	}
}

func capitalize(text string) string {
	return strings.ToUpper(text[:1]) + text[1:]
}
