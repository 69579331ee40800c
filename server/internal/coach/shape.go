package coach

import (
	"regexp"
	"slices"
	"strings"

	"ovalo.app/server/internal/face"
)

var (
	// shapeWords name a face shape unless an object follows, as in "round glasses".
	shapeWords = map[string]face.Shape{
		"oval": face.Oval, "round": face.Round, "roundish": face.Round, "square": face.Square,
		"squarish": face.Square, "heart": face.Heart, "diamond": face.Diamond, "oblong": face.Oblong,
		"triangle": face.Triangle, "triangular": face.Triangle, "pear": face.Triangle,
	}
	// faceAdjectives name a face shape only beside the word "face", as in "long face".
	faceAdjectives = map[string]face.Shape{
		"long": face.Oblong, "longish": face.Oblong, "rectangle": face.Oblong, "rectangular": face.Oblong,
		"circle": face.Round, "circular": face.Round, "rounder": face.Round, "boxy": face.Square,
	}
	objectSuffix = regexp.MustCompile(`^((or|vs) \S+ )?((shaped|metal|wire|wired|gold|black) )?` +
		`(glasses|sunglasses|sunnies|specs|shades|frames?|lens|lenses|ones|brush|earrings|neck|neckline|beard|of|two|rate|root|feet|meters)\b`)
	faceSuffix = regexp.MustCompile(`^((ish|shaped|shape|narrow|thin|skinny|ass) )?(faces?|head)\b`)
	facePrefix = regexp.MustCompile(`\b(face|head) (shape )?(is|looks) ((kinda|kind of|pretty|really|very|so|too|quite|super|a bit) )?$`)
	negation   = regexp.MustCompile(`\bnot (an? )?$`)
)

// shapeContextWordCount is how many words on each side decide whether a word names a shape.
const shapeContextWordCount = 5

// extractShapes returns the face shapes that words name, in order, and words with each of them
// replaced by "face shape", so that one answer serves every shape.
func extractShapes(words []string) (shapes []face.Shape, searchWords []string) {
	for index, word := range words {
		before := strings.Join(words[max(0, index-shapeContextWordCount):index], " ") + " "
		after := strings.Join(words[index+1:min(len(words), index+1+shapeContextWordCount)], " ")
		shape, isShape := shapeWords[word]
		if isShape {
			isShape = !objectSuffix.MatchString(after)
		} else if shape, isShape = faceAdjectives[word]; isShape {
			isShape = faceSuffix.MatchString(after) || facePrefix.MatchString(before)
		}
		if !isShape {
			searchWords = append(searchWords, word)
			continue
		}
		if strings.HasSuffix(before, "inverted ") {
			shape = face.Heart
		}
		if !negation.MatchString(before) {
			shapes = append(shapes, shape)
		}
		searchWords = append(searchWords, "face", "shape")
	}
	return shapes, searchWords
}

// resolveShape prefers a shape that the message names, then one named in the messages that it
// follows up on, then the scan's. It returns "" when there is none.
func (c conversation) resolveShape() face.Shape {
	var scannedShape face.Shape
	if c.request.ResultSummary != nil {
		scannedShape = c.request.ResultSummary.FaceShape
	}
	for _, message := range append([]parsedMessage{c.current}, c.antecedents...) {
		// In "it says heart but I think I'm round", the other shape is the one being asked about.
		for _, shape := range slices.Backward(message.shapes) {
			if shape != scannedShape {
				return shape
			}
		}
		if len(message.shapes) > 0 {
			break
		}
	}
	return scannedShape
}

// formatShapeName returns the name as the app shows it: "Heart".
func formatShapeName(shape face.Shape) string {
	return strings.ToUpper(string(shape[:1])) + string(shape[1:])
}
