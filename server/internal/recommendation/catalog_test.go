package recommendation_test

import (
	"encoding/json"
	"maps"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"ovalo.app/server/internal/face"
	"ovalo.app/server/internal/recommendation"
)

func TestItemHasADifferentReasonForEachShape(t *testing.T) {
	for _, item := range loadCatalog(t).ListItems() {
		assert.Len(t, slices.Compact(slices.Sorted(maps.Values(item.Reasons))), len(item.Reasons), item.ID)
	}
}

// A shape's reason is sent whatever the measurements are, so it must not describe the user.
func TestShapeReasonsDoNotAddressTheUser(t *testing.T) {
	for _, item := range loadCatalog(t).ListItems() {
		for _, reason := range item.Reasons {
			assert.NotRegexp(t, `(?i)\byour (face|forehead|jaw|cheek|chin)`, reason, item.ID)
		}
	}
}

func TestItemsHaveNoScoresOrJudgments(t *testing.T) {
	for _, item := range loadCatalog(t).ListItems() {
		encoded, err := json.Marshal(item)
		require.NoError(t, err)
		assert.NotRegexp(t, `(?i)\b(scores?|ratings?|flaws?|attractive|ugly|weak|men|women)\b`, string(encoded), item.ID)
	}
}

func TestEveryShapeHasTwoStylesToAvoidInEachCategory(t *testing.T) {
	catalog := loadCatalog(t)
	for _, shape := range face.Shapes() {
		countByCategory := make(map[recommendation.Category]int)
		for _, style := range catalog.ListStylesToAvoid(face.Profile{Shape: shape}) {
			countByCategory[style.Category]++
		}
		for _, category := range recommendation.Categories() {
			assert.GreaterOrEqual(t, countByCategory[category], 2, "shape=%s, category=%s", shape, category)
		}
	}
}

func TestListItemsForShapeStartsWithAFirstChoice(t *testing.T) {
	items := loadCatalog(t).ListItemsForShape(face.Oblong, recommendation.Beard)

	assert.Contains(t, []string{"beardstache", "chevron-mustache"}, items[0].ID)
}

func TestRecommendationsEncodeWithoutNull(t *testing.T) {
	encoded, err := json.Marshal(loadCatalog(t).Recommend(newProfile(face.Oval, face.Heart)))

	require.NoError(t, err)
	assert.NotContains(t, string(encoded), "null")
}

func TestResponseIsAtMost60Kilobytes(t *testing.T) {
	catalog := loadCatalog(t)
	rapid.Check(t, func(t *rapid.T) {
		profile := drawProfile(t)
		encoded, err := json.Marshal([]any{catalog.Recommend(profile), catalog.ListStylesToAvoid(profile)})
		require.NoError(t, err)
		assert.LessOrEqual(t, len(encoded), 60_000)
	})
}
