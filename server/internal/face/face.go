// Package face defines the values that describe a measured face. It imports no other package of
// this module, so that analysis, recommendation and coach can share them.
package face

// Shape is one of the seven face shapes. Its value is the API's enum value.
type Shape string

// The seven face shapes.
const (
	Oval     Shape = "oval"
	Round    Shape = "round"
	Square   Shape = "square"
	Heart    Shape = "heart"
	Diamond  Shape = "diamond"
	Oblong   Shape = "oblong"
	Triangle Shape = "triangle"
)

// BorderlineConfidence is the confidence below which a face is between two shapes.
const BorderlineConfidence = 0.5

// Shapes returns every shape in a fixed order.
func Shapes() []Shape {
	return []Shape{Oval, Round, Square, Heart, Diamond, Oblong, Triangle}
}

// Measurements are the four calibrated proportions of a face.
type Measurements struct {
	FaceLengthToWidth float64
	ForeheadToJaw     float64
	CheekboneToJaw    float64
	JawAngleDeg       float64
}

// TypicalRanges bounds the middle half of the reference population for each measurement.
type TypicalRanges struct {
	Low  Measurements
	High Measurements
}

// Profile is the geometry of one scan: its classification and the measurements behind it.
type Profile struct {
	Shape       Shape
	SecondShape Shape
	// Confidence is the probability, from 0 to 1, that a retake gives the same Shape.
	Confidence    float64
	Measurements  Measurements
	TypicalRanges TypicalRanges
}

// Scores are the six ratings, each from 0 to 100.
type Scores struct {
	Overall     int
	Potential   int
	Symmetry    int
	SkinQuality int
	Jawline     int
	Cheekbones  int
}
