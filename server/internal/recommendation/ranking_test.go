package recommendation_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"ovalo.app/server/internal/face"
	"ovalo.app/server/internal/recommendation"
)

func TestRecommendIsDeterministic(t *testing.T) {
	first, second := loadCatalog(t), loadCatalog(t)
	rapid.Check(t, func(t *rapid.T) {
		profile := drawProfile(t)
		assert.Equal(t, first.Recommend(profile), second.Recommend(profile))
	})
}

func TestRecommendNumbersEachCategoryFromOne(t *testing.T) {
	recommendations := loadCatalog(t).Recommend(newProfile(face.Heart, face.Oval))
	for _, category := range recommendation.Categories() {
		section := filterByCategory(recommendations, category)
		assert.NotEmpty(t, section, category)
		for index, item := range section {
			assert.Equal(t, index+1, item.Rank, item.ID)
		}
	}
}

func TestRecommendIncludesEachItemOfTheShapeOnce(t *testing.T) {
	catalog := loadCatalog(t)
	rapid.Check(t, func(t *rapid.T) {
		profile := drawProfile(t)
		profile.Confidence = max(profile.Confidence, face.BorderlineConfidence)
		var expected []string
		for _, item := range catalog.ListItems() {
			if _, isSuited := item.Reasons[profile.Shape]; isSuited {
				expected = append(expected, item.ID)
			}
		}
		assert.ElementsMatch(t, expected, listIDs(catalog.Recommend(profile)))
	})
}

func TestRecommendOrdersTwoOvalFacesDifferently(t *testing.T) {
	catalog := loadCatalog(t)
	longer, shorter := newProfile(face.Oval, face.Heart), newProfile(face.Oval, face.Heart)
	longer.Measurements.FaceLengthToWidth = 1.39
	shorter.Measurements.FaceLengthToWidth = 1.31

	for _, category := range recommendation.Categories() {
		assert.NotEqual(t,
			listIDs(filterByCategory(catalog.Recommend(longer), category)),
			listIDs(filterByCategory(catalog.Recommend(shorter), category)), category)
	}
}

func TestRecommendRaisesItemThatFavorsAMeasuredTrait(t *testing.T) {
	catalog := loadCatalog(t)
	typical, longer := newProfile(face.Oval, face.Heart), newProfile(face.Oval, face.Heart)
	longer.Measurements.FaceLengthToWidth = 1.42

	assert.Less(t,
		findRecommendation(t, catalog.Recommend(longer), "full-bangs").Rank,
		findRecommendation(t, catalog.Recommend(typical), "full-bangs").Rank)
}

func TestRecommendRaisesItemThatSuitsTheSecondShape(t *testing.T) {
	catalog := loadCatalog(t)

	assert.Less(t,
		findRecommendation(t, catalog.Recommend(newProfile(face.Oval, face.Square)), "round-frames").Rank,
		findRecommendation(t, catalog.Recommend(newProfile(face.Oval, face.Round)), "round-frames").Rank)
}

func TestBorderlineScanIncludesHairstylesOfEachShapeAlone(t *testing.T) {
	profile := newProfile(face.Heart, face.Oblong)
	profile.Confidence = 0.4

	var actual [][]face.Shape
	for _, item := range filterByCategory(loadCatalog(t).Recommend(profile), recommendation.Hair) {
		actual = append(actual, item.Shapes)
	}

	assert.Subset(t, actual, [][]face.Shape{{face.Heart}, {face.Oblong}, {face.Heart, face.Oblong}})
}

func TestRecommendExcludesStylesToAvoid(t *testing.T) {
	catalog := loadCatalog(t)
	rapid.Check(t, func(t *rapid.T) {
		profile := drawProfile(t)
		var titles []string
		for _, item := range catalog.Recommend(profile) {
			titles = append(titles, item.Title)
		}
		for _, style := range catalog.ListStylesToAvoid(profile) {
			assert.NotContains(t, titles, style.Title)
		}
	})
}

func TestTopThreeHairstylesCoverEveryStyleExpression(t *testing.T) {
	catalog := loadCatalog(t)
	rapid.Check(t, func(t *rapid.T) {
		var actual []recommendation.StyleExpression
		for _, item := range filterByCategory(catalog.Recommend(drawProfile(t)), recommendation.Hair)[:3] {
			actual = append(actual, item.Tags.StyleExpression)
		}
		assert.ElementsMatch(t, []recommendation.StyleExpression{"masculine", "neutral", "feminine"}, actual)
	})
}

func TestTopThreeHairstylesCoverEveryTexture(t *testing.T) {
	catalog := loadCatalog(t)
	rapid.Check(t, func(t *rapid.T) {
		var actual []recommendation.HairTexture
		for _, item := range filterByCategory(catalog.Recommend(drawProfile(t)), recommendation.Hair)[:3] {
			actual = slices.Concat(actual, item.Tags.HairTextures)
		}
		assert.Subset(t, actual, []recommendation.HairTexture{"straight", "wavy", "curly", "coily"})
	})
}

func BenchmarkRecommend(b *testing.B) {
	catalog := loadCatalog(b)
	// A borderline Oval scan with four traits returns the most items and adjustments.
	profile := newProfile(face.Oval, face.Heart)
	profile.Confidence = 0.4
	profile.Measurements = profile.TypicalRanges.High
	b.ReportAllocs()
	for b.Loop() {
		catalog.Recommend(profile)
	}
}
