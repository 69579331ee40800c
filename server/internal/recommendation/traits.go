package recommendation

import "ovalo.app/server/internal/face"

// trait is one side of a measurement's typical range.
type trait string

const (
	longFace       trait = "long-face"
	shortFace      trait = "short-face"
	wideForehead   trait = "wide-forehead"
	narrowForehead trait = "narrow-forehead"
	wideCheekbones trait = "wide-cheekbones"
	straightSides  trait = "straight-sides"
	taperedJaw     trait = "tapered-jaw"
	angularJaw     trait = "angular-jaw"
)

// maxDeviation keeps one extreme measurement from outweighing the shape.
const maxDeviation = 2.0

func listTraits() []trait {
	return []trait{
		longFace, shortFace, wideForehead, narrowForehead,
		wideCheekbones, straightSides, taperedJaw, angularJaw,
	}
}

// measureTraits returns each trait's signed deviation: 0 at the middle of the typical range, 1 at
// the range's bound on the trait's side, and negative on the opposite side.
func measureTraits(profile face.Profile) map[trait]float64 {
	value, low, high := profile.Measurements, profile.TypicalRanges.Low, profile.TypicalRanges.High
	length := calculateDeviation(value.FaceLengthToWidth, low.FaceLengthToWidth, high.FaceLengthToWidth)
	forehead := calculateDeviation(value.ForeheadToJaw, low.ForeheadToJaw, high.ForeheadToJaw)
	cheekbones := calculateDeviation(value.CheekboneToJaw, low.CheekboneToJaw, high.CheekboneToJaw)
	jawAngle := calculateDeviation(value.JawAngleDeg, low.JawAngleDeg, high.JawAngleDeg)
	return map[trait]float64{
		longFace: length, shortFace: -length,
		wideForehead: forehead, narrowForehead: -forehead,
		wideCheekbones: cheekbones, straightSides: -cheekbones,
		taperedJaw: jawAngle, angularJaw: -jawAngle,
	}
}

// calculateDeviation returns 0 when the range from low to high is empty.
func calculateDeviation(value, low, high float64) float64 {
	if high <= low {
		return 0
	}
	deviation := (2*value - low - high) / (high - low)
	return max(-maxDeviation, min(deviation, maxDeviation))
}

// contradictsShape reports whether the trait is the opposite of one that defines shape.
func (t trait) contradictsShape(shape face.Shape) bool {
	switch shape {
	case face.Round:
		return t == longFace || t == angularJaw
	case face.Square:
		return t == taperedJaw || t == wideCheekbones
	case face.Heart:
		return t == narrowForehead || t == straightSides
	case face.Diamond:
		return t == straightSides || t == wideForehead
	case face.Oblong:
		return t == shortFace
	case face.Triangle:
		return t == wideForehead || t == wideCheekbones
	default:
		return false
	}
}
