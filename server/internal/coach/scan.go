package coach

import (
	"cmp"
	"fmt"
	"math"
	"slices"
	"strings"

	"ovalo.app/server/internal/face"
)

type namedScore struct {
	key   string
	label string
	value *int
	// advice says where effort goes when this is the lowest score. It is empty when nothing helps.
	advice string
}

func listVisibleScores(scores VisibleScores) []namedScore {
	return slices.DeleteFunc([]namedScore{
		{"overall", "Overall", scores.Overall, ""},
		{"potential", "Potential", scores.Potential, ""},
		{"symmetry", "Symmetry", scores.Symmetry, ""},
		{"skinQuality", "Skin Quality", scores.SkinQuality, "a steady skincare routine"},
		{"jawline", "Jawline", scores.Jawline, "posture and a haircut, beard line or contour that frames your jaw"},
		{"cheekbones", "Cheekbones", scores.Cheekbones, "sleep, and a haircut or blush that points to your cheekbones"},
	}, func(score namedScore) bool { return score.value == nil })
}

// describeScan returns the sentence for an answer's scanDetail, or "" when that value is locked or
// there is no scan.
func describeScan(detail string, summary *ResultSummary) string {
	if summary == nil || detail == "" {
		return ""
	}
	scores := listVisibleScores(summary.Scores)
	switch detail {
	case "shape":
		return describeShape(summary)
	case "priority":
		return describePriority(scores)
	}
	var parts []string
	for _, score := range scores {
		if detail == score.key || detail == "allScores" {
			parts = append(parts, fmt.Sprintf("%s %d", score.label, *score.value))
		}
	}
	if len(parts) == 0 {
		return ""
	}
	return "Your latest scan shows " + strings.Join(parts, ", ") + "."
}

func describeShape(summary *ResultSummary) string {
	shape, secondShape := formatShapeName(summary.FaceShape), formatShapeName(summary.SecondShape)
	percent := math.Round(summary.Confidence * 100)
	if summary.Confidence < face.BorderlineConfidence {
		return fmt.Sprintf("Your latest scan is borderline between %s and %s, at %.0f%% confidence.", shape, secondShape, percent)
	}
	return fmt.Sprintf("Your latest scan reads %s at %.0f%% confidence, with %s as the next closest shape.", shape, percent, secondShape)
}

func describePriority(scores []namedScore) string {
	scores = slices.DeleteFunc(scores, func(score namedScore) bool { return score.advice == "" })
	if len(scores) == 0 {
		return ""
	}
	lowest := slices.MinFunc(scores, func(left, right namedScore) int { return cmp.Compare(*left.value, *right.value) })
	return fmt.Sprintf("In your latest scan, %s (%d) has the most room to move, which points to %s.", lowest.label, *lowest.value, lowest.advice)
}
