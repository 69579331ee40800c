package recommendation

import (
	"cmp"
	"slices"

	"ovalo.app/server/internal/face"
)

const (
	// traitWeight lets two favored traits at their range bounds equal the step from a suitable item
	// to a first choice.
	traitWeight = 0.5
	// maxSecondShapeCount bounds, per category, the items that suit only the second shape.
	maxSecondShapeCount = 2
	// featuredCount is the number of items per category that a free user sees.
	featuredCount = 3

	// The next two penalties exceed any score difference, so they act as constraints.
	repeatedExpressionPenalty = 100.0
	uncoveredTexturePenalty   = 20.0
	// repeatedLengthPenalty equals the step from a suitable item to a first choice.
	repeatedLengthPenalty = 1.0
)

type candidate struct {
	*entry
	score float64
}

// rankEntries selects the entries of one category that suit profile and orders them, best first.
// Equal scores keep the order of entries.
func rankEntries(entries []*entry, profile face.Profile, deviations map[trait]float64) []*entry {
	var candidates, secondShapeCandidates []candidate
	isBorderline := profile.Confidence < face.BorderlineConfidence
	for _, entry := range entries {
		scored := candidate{entry, calculateScore(entry, profile, deviations)}
		switch {
		case entry.suitsShape(profile.Shape):
			candidates = append(candidates, scored)
		case isBorderline && entry.suitsShape(profile.SecondShape) && !entry.conflictsWithShape(profile.Shape):
			secondShapeCandidates = append(secondShapeCandidates, scored)
		}
	}
	sortByScore(secondShapeCandidates)
	candidates = append(candidates, secondShapeCandidates[:min(len(secondShapeCandidates), maxSecondShapeCount)]...)
	sortByScore(candidates)
	if len(candidates) > 0 && candidates[0].Category == Hair {
		diversifyFeatured(candidates)
	}

	ranked := make([]*entry, len(candidates))
	for index, candidate := range candidates {
		ranked[index] = candidate.entry
	}
	return ranked
}

func sortByScore(candidates []candidate) {
	slices.SortStableFunc(candidates, func(a, b candidate) int { return cmp.Compare(b.score, a.score) })
}

func calculateScore(entry *entry, profile face.Profile, deviations map[trait]float64) float64 {
	score := calculateFit(entry, profile.Shape) + (1-profile.Confidence)*calculateFit(entry, profile.SecondShape)
	for _, favored := range entry.FavoredTraits {
		score += traitWeight * deviations[favored]
	}
	return score
}

func calculateFit(entry *entry, shape face.Shape) float64 {
	switch {
	case slices.Contains(entry.BestFor, shape):
		return 2
	case entry.suitsShape(shape):
		return 1
	case entry.conflictsWithShape(shape):
		return -2
	default:
		return 0
	}
}

// diversifyFeatured reorders hairstyles, which must be sorted by score, so that the first
// featuredCount differ in style expression, cover every texture and tend to differ in length. The
// server knows neither the user's hair nor their taste. The remainder keeps its order.
func diversifyFeatured(hairstyles []candidate) {
	for position := 1; position < min(featuredCount, len(hairstyles)); position++ {
		featured := hairstyles[:position]
		adjustScore := func(next candidate) float64 { return next.score - calculateSimilarityPenalty(featured, next) }
		bestIndex := position
		for index := position + 1; index < len(hairstyles); index++ {
			if adjustScore(hairstyles[index]) > adjustScore(hairstyles[bestIndex]) {
				bestIndex = index
			}
		}
		best := hairstyles[bestIndex]
		copy(hairstyles[position+1:], hairstyles[position:bestIndex])
		hairstyles[position] = best
	}
}

func calculateSimilarityPenalty(featured []candidate, next candidate) float64 {
	penalty := 0.0
	for _, previous := range featured {
		if previous.Tags.StyleExpression == next.Tags.StyleExpression {
			penalty += repeatedExpressionPenalty
		}
		if slices.Equal(previous.Tags.HairLengths, next.Tags.HairLengths) {
			penalty += repeatedLengthPenalty
		}
	}
	for _, texture := range listHairTextures() {
		suitsTexture := func(hairstyle candidate) bool { return hairstyle.Tags.suitsTexture(texture) }
		if !suitsTexture(next) && !slices.ContainsFunc(featured, suitsTexture) {
			penalty += uncoveredTexturePenalty
		}
	}
	return penalty
}
