package estimator

import (
	"slices"

	"gonum.org/v1/gonum/floats"
	"gonum.org/v1/gonum/floats/scalar"

	"ovalo.app/server/internal/face"
)

// Indices of the shapes in a Logits. The first LearnedShapeCount are learned from labelled photos.
const (
	OvalIndex = iota
	RoundIndex
	SquareIndex
	HeartIndex
	OblongIndex
	DiamondIndex
	TriangleIndex
	ShapeCount
	LearnedShapeCount = DiamondIndex
)

// Indices of the proportions: the four measurements, and one ratio that follows from them.
const (
	lengthToWidth = iota
	foreheadToJaw
	cheekboneToJaw
	jawAngle
	foreheadToCheekbone
	ProportionCount
)

const (
	// definitionWeight adds a shape's defining proportion to its discriminant, which keeps the
	// shape consistent with the measurements shown beside it.
	definitionWeight = 1.4
	// contradictionWeight also penalizes Heart and Round, whose labels follow their definitions
	// least, when that proportion is on the wrong side of the median.
	contradictionWeight = 3
	// roundMargin, in spreads, extends that penalty to a face of typical length.
	roundMargin = 0.3
	// definedShapeSlope is the logit of Diamond or Triangle per spread beyond its threshold.
	definedShapeSlope = 8
	// maxConfidence allows for retakes that differ more than those in the calibration.
	maxConfidence = 0.97
	// tiePenalty lowers the confidence as the second shape gets close, so that a face midway
	// between two shapes is below face.BorderlineConfidence.
	tiePenalty = 0.05
)

// Logits rank the shapes.
type Logits [ShapeCount]float64

// ListShapes returns the shape at each index of a Logits.
func ListShapes() []face.Shape {
	return []face.Shape{face.Oval, face.Round, face.Square, face.Heart, face.Oblong, face.Diamond, face.Triangle}
}

// Evidence is the output of the linear models on which the shape depends.
type Evidence struct {
	LogMeasurements [MeasurementCount]float64
	Discriminants   [LearnedShapeCount]float64
}

// AddScaled returns e + scale*other.
func (e Evidence) AddScaled(scale float64, other Evidence) Evidence {
	floats.AddScaled(e.LogMeasurements[:], scale, other.LogMeasurements[:])
	floats.AddScaled(e.Discriminants[:], scale, other.Discriminants[:])
	return e
}

// ListLogProportions returns the logarithm of each proportion.
func (e Evidence) ListLogProportions() [ProportionCount]float64 {
	m := e.LogMeasurements
	return [...]float64{m[0], m[1], m[2], m[3], m[foreheadToJaw] - m[cheekboneToJaw]}
}

// Classifier names the shape of a face.
type Classifier struct {
	Discriminants [LearnedShapeCount]LinearModel
	// ProportionScales are the medians and standard deviations of the log proportions.
	ProportionScales [ProportionCount]Scale
	// Offsets set how frequent each shape is.
	Offsets Logits
	// RetakeDifferences are differences between two photos of one person, from held-out people.
	RetakeDifferences []Evidence
}

// CalculateLogits scores every shape.
func (c *Classifier) CalculateLogits(evidence Evidence) Logits {
	proportions := evidence.ListLogProportions()
	for index, scale := range c.ProportionScales {
		proportions[index] = scale.Standardize(proportions[index])
	}
	definingProportions := [LearnedShapeCount]float64{
		RoundIndex:  -proportions[lengthToWidth],
		SquareIndex: -proportions[jawAngle],
		HeartIndex:  proportions[foreheadToJaw],
		OblongIndex: proportions[lengthToWidth],
	}
	logits := c.Offsets
	for index, proportion := range definingProportions {
		logits[index] += evidence.Discriminants[index] + definitionWeight*proportion
	}
	logits[HeartIndex] += contradictionWeight * min(definingProportions[HeartIndex], 0)
	logits[RoundIndex] += contradictionWeight * min(definingProportions[RoundIndex]-roundMargin, 0)
	// Diamond and Triangle have no labels. Each replaces the best learned shape once its
	// proportions pass the threshold that its offset sets.
	bestLearned := slices.Max(logits[:LearnedShapeCount])
	logits[DiamondIndex] += bestLearned + definedShapeSlope*min(proportions[cheekboneToJaw], -proportions[foreheadToCheekbone])
	logits[TriangleIndex] += bestLearned - definedShapeSlope*proportions[foreheadToJaw]
	return logits
}

// FindShapeIndex returns the index of the best shape.
func (c *Classifier) FindShapeIndex(evidence Evidence) int {
	logits := c.CalculateLogits(evidence)
	return floats.MaxIdx(logits[:])
}

// Classify returns a profile with its shapes and confidence set. The confidence is the share of
// simulated retakes that keep the shape.
func (c *Classifier) Classify(evidence Evidence, noiseScale float64) face.Profile {
	logits := c.CalculateLogits(evidence)
	var ascending [ShapeCount]int
	floats.ArgsortStable(logits[:], ascending[:])
	first, second := ascending[ShapeCount-1], ascending[ShapeCount-2]

	shares := c.simulateRetakes(evidence, noiseScale)
	closeness := 1 - max(shares[first]-shares[second], 0)
	confidence := max(maxConfidence*shares[first]-tiePenalty*closeness*closeness, 0)
	shapes := ListShapes()
	return face.Profile{Shape: shapes[first], SecondShape: shapes[second], Confidence: scalar.Round(confidence, 2)}
}

// simulateRetakes returns the share of each shape after adding, and subtracting, each retake difference.
func (c *Classifier) simulateRetakes(evidence Evidence, noiseScale float64) [ShapeCount]float64 {
	var shares [ShapeCount]float64
	for _, difference := range c.RetakeDifferences {
		for _, scale := range []float64{noiseScale, -noiseScale} {
			shares[c.FindShapeIndex(evidence.AddScaled(scale, difference))] += 0.5 / float64(len(c.RetakeDifferences))
		}
	}
	return shares
}
