package recommendation_test

import (
	"regexp"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"ovalo.app/server/internal/face"
	"ovalo.app/server/internal/recommendation"
)

func TestReasonDescribesTheMeasurement(t *testing.T) {
	catalog := loadCatalog(t)
	testCases := map[string]struct {
		faceLengthToWidth float64
		expected          string
	}{
		"above range":   {1.45, "Your face is long for its width, so "},
		"high in range": {1.38, "Your face runs slightly long, so "},
		"low in range":  {1.32, "Your face runs slightly short, so "},
		"below range":   {1.25, "Your face is short for its width, so "},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			profile := newProfile(face.Oval, face.Heart)
			profile.Measurements.FaceLengthToWidth = testCase.faceLengthToWidth

			assert.Contains(t, joinReasons(catalog.Recommend(profile)), testCase.expected)
		})
	}
}

func TestReasonNamesTheSideOfEachMeasurement(t *testing.T) {
	catalog := loadCatalog(t)
	testCases := map[string]struct {
		modify   func(*face.Measurements)
		expected string
	}{
		"high foreheadToJaw":  {func(m *face.Measurements) { m.ForeheadToJaw = 1.15 }, "Your forehead is wide"},
		"low foreheadToJaw":   {func(m *face.Measurements) { m.ForeheadToJaw = 0.95 }, "Your forehead is narrow"},
		"high cheekboneToJaw": {func(m *face.Measurements) { m.CheekboneToJaw = 1.25 }, "Your cheekbones are wide"},
		"low cheekboneToJaw":  {func(m *face.Measurements) { m.CheekboneToJaw = 1.05 }, "straight from cheek to jaw"},
		"high jawAngleDeg":    {func(m *face.Measurements) { m.JawAngleDeg = 148 }, "Your jaw angle is gentle"},
		"low jawAngleDeg":     {func(m *face.Measurements) { m.JawAngleDeg = 132 }, "Your jaw is angular"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			profile := newProfile(face.Oval, face.Heart)
			testCase.modify(&profile.Measurements)

			assert.Contains(t, joinReasons(catalog.Recommend(profile)), testCase.expected)
		})
	}
}

func TestReasonHasNoObservationForCentralMeasurements(t *testing.T) {
	reasons := joinReasons(loadCatalog(t).Recommend(newProfile(face.Oval, face.Heart)))

	assert.NotContains(t, reasons, ". You")
}

func TestReasonHasNoObservationWithoutTypicalRanges(t *testing.T) {
	profile := newProfile(face.Oval, face.Heart)
	profile.TypicalRanges = face.TypicalRanges{}

	assert.NotContains(t, joinReasons(loadCatalog(t).Recommend(profile)), ". You")
}

func TestReasonOmitsTraitThatContradictsTheShape(t *testing.T) {
	profile := newProfile(face.Round, face.Oval)
	profile.Measurements.FaceLengthToWidth = 1.45

	assert.NotContains(t, joinReasons(loadCatalog(t).Recommend(profile)), ". You")
}

func TestReasonOfSecondShapeItemNamesThatShape(t *testing.T) {
	profile := newProfile(face.Heart, face.Oblong)
	profile.Confidence = 0.4

	actual := findRecommendation(t, loadCatalog(t).Recommend(profile), "chevron-mustache").Reason

	assert.Contains(t, actual, "also close to oblong")
}

func TestObservationsAreUniqueWithinACategory(t *testing.T) {
	catalog := loadCatalog(t)
	observationPattern := regexp.MustCompile(`\. You[^,.]+, so `)
	rapid.Check(t, func(t *rapid.T) {
		recommendations := catalog.Recommend(drawProfile(t))
		for _, category := range recommendation.Categories() {
			observations := observationPattern.FindAllString(joinReasons(filterByCategory(recommendations, category)), -1)
			for index, observation := range observations {
				assert.NotContains(t, observations[:index], observation)
			}
		}
	})
}

func TestReasonIsAtMost200Characters(t *testing.T) {
	catalog := loadCatalog(t)
	rapid.Check(t, func(t *rapid.T) {
		for _, item := range catalog.Recommend(drawProfile(t)) {
			assert.LessOrEqual(t, utf8.RuneCountInString(item.Reason), 200, item.Reason)
		}
	})
}

func joinReasons(recommendations []recommendation.Recommendation) string {
	joined := ""
	for _, item := range recommendations {
		joined += item.Reason + "\n"
	}
	return joined
}
