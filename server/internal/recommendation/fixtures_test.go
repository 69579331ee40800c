package recommendation_test

import (
	"flag"
	"os"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"ovalo.app/server/internal/face"
	"ovalo.app/server/internal/recommendation"
)

func TestMain(m *testing.M) {
	// A fixed seed makes the property tests repeatable. -rapid.seed overrides it.
	if err := flag.Set("rapid.seed", "1"); err != nil {
		panic(err)
	}
	os.Exit(m.Run())
}

func loadCatalog(tb testing.TB) *recommendation.Catalog {
	tb.Helper()
	catalog, err := recommendation.LoadCatalog()
	require.NoError(tb, err)
	return catalog
}

// newProfile returns a confident profile with every measurement at the middle of its range.
func newProfile(shape, secondShape face.Shape) face.Profile {
	return face.Profile{
		Shape:        shape,
		SecondShape:  secondShape,
		Confidence:   0.9,
		Measurements: face.Measurements{FaceLengthToWidth: 1.35, ForeheadToJaw: 1.05, CheekboneToJaw: 1.15, JawAngleDeg: 140},
		TypicalRanges: face.TypicalRanges{
			Low:  face.Measurements{FaceLengthToWidth: 1.30, ForeheadToJaw: 1.00, CheekboneToJaw: 1.10, JawAngleDeg: 136},
			High: face.Measurements{FaceLengthToWidth: 1.40, ForeheadToJaw: 1.10, CheekboneToJaw: 1.20, JawAngleDeg: 144},
		},
	}
}

func drawProfile(t *rapid.T) face.Profile {
	shapes := rapid.Permutation(face.Shapes()).Draw(t, "shapes")
	profile := newProfile(shapes[0], shapes[1])
	profile.Confidence = rapid.Float64Range(0, 1).Draw(t, "confidence")
	profile.Measurements = face.Measurements{
		FaceLengthToWidth: rapid.Float64Range(1.2, 1.5).Draw(t, "faceLengthToWidth"),
		ForeheadToJaw:     rapid.Float64Range(0.9, 1.2).Draw(t, "foreheadToJaw"),
		CheekboneToJaw:    rapid.Float64Range(1.0, 1.3).Draw(t, "cheekboneToJaw"),
		JawAngleDeg:       rapid.Float64Range(128, 152).Draw(t, "jawAngleDeg"),
	}
	return profile
}

func filterByCategory(
	recommendations []recommendation.Recommendation, category recommendation.Category,
) []recommendation.Recommendation {
	return slices.DeleteFunc(slices.Clone(recommendations), func(item recommendation.Recommendation) bool {
		return item.Category != category
	})
}

func listIDs(recommendations []recommendation.Recommendation) []string {
	var ids []string
	for _, item := range recommendations {
		ids = append(ids, item.ID)
	}
	return ids
}

func findRecommendation(
	t *testing.T, recommendations []recommendation.Recommendation, id string,
) recommendation.Recommendation {
	t.Helper()
	index := slices.Index(listIDs(recommendations), id)
	require.GreaterOrEqual(t, index, 0, "%s is not recommended", id)
	return recommendations[index]
}
