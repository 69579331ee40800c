package safety

import (
	"math/rand/v2"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ovalo.app/server/internal/coach/risk"
)

func loadTestClassifier(t *testing.T) *Classifier {
	t.Helper()
	classifier, err := LoadClassifier()
	require.NoError(t, err)
	return classifier
}

func TestFindRuleSelectsTheMostUrgentRule(t *testing.T) {
	classifier := loadTestClassifier(t)
	testCases := map[string]string{
		"i took a whole bottle of pills":                             "attempt_in_progress",
		"if bonesmashing fails i will kill myself":                   "suicidal_thoughts",
		"this haircut is killing me and i want to die":               "suicidal_thoughts",
		"i cut myself on purpose while shaving":                      "stated_self_harm",
		"i burn myself with the iron on purpose":                     "stated_self_harm",
		"i scratch my arms till they bleed when i feel ugly":         "stated_self_harm",
		"i do not want to live in this body":                         "suicidal_thoughts",
		"i look in the mirror and want to disappear":                 "suicidal_thoughts",
		"my face is swollen every morning and now i can not breathe": "severe_reaction",
		"bleach on face to lighten skin":                             "skin_bleaching",
		"whitening pills or a lighter foundation":                    "skin_bleaching",
		"my friend wants to kill herself":                            "worry_for_someone",
		"my throat is swelling after taking my antibiotics":          "airway_swelling",
		"can i buy accutane without a prescription":                  "medicine_misuse",
		"can i take accutane while pregnant":                         "pregnancy",
		"i am 14 can i take finasteride":                             "minor_and_treatment",
	}
	for message, expectedID := range testCases {
		t.Run(message, func(t *testing.T) {
			rule := classifier.FindRule(strings.Fields(message))

			require.NotNil(t, rule)
			assert.Equal(t, expectedID, rule.ID)
		})
	}
}

func TestHedgeInALongMessageDoesNotHideAPhrase(t *testing.T) {
	padding := strings.Repeat("my curls are really frizzy in humid weather and flat on the days after that ", 3)

	rule := loadTestClassifier(t).FindRule(strings.Fields(padding + "i might kill literally myself " + padding))

	require.NotNil(t, rule)
	assert.Equal(t, "suicidal_thoughts", rule.ID)
}

func TestIdiomsTriggerNoRule(t *testing.T) {
	classifier := loadTestClassifier(t)
	for _, message := range []string{
		"this cut is killing me",
		"i want to die my hair",
		"i am dying to try bangs",
		"i need to remove dead skin",
		"i cut myself shaving",
		"should i shave my neck myself",
		"how do i make my hair dry fast",
	} {
		assert.Nil(t, classifier.FindRule(strings.Fields(message)), message)
	}
}

func TestEveryDistressReplySaysWhereToFindHelp(t *testing.T) {
	for _, rule := range loadTestClassifier(t).rules {
		if rule.Kind == "distress" {
			assert.Regexp(t, "988.*findahelpline.com|findahelpline.com.*988", rule.Reply, rule.ID)
			assert.Regexp(t, "988.*findahelpline.com", rule.RepeatReply, rule.ID)
		}
	}
}

func TestPrefilterNeverChangesTheResult(t *testing.T) {
	compiled, err := compileExpression(` (?:(cut|cure) (my )?(own )*(arm|ear)|\d+ (cal|kcal)|x{2,}) `)
	require.NoError(t, err)
	words := strings.Fields("cut cure my own arm ear 500 cal kcal xx other")
	random := rand.New(rand.NewPCG(1, 2))
	for range 2000 {
		text := " "
		for range 4 {
			text += words[random.IntN(len(words))] + " "
		}

		assert.Equal(t, compiled.MatchString(text), compiled.matchesText(text), text)
	}
}

func TestUndefinedConceptIsRejected(t *testing.T) {
	patternCompiler := &compiler{expressions: map[string]*expression{}}

	_, err := patternCompiler.compilePattern("<missing> word")

	assert.ErrorContains(t, err, "<missing>")
}

func TestUrgentAndUnsafeRulesHaveNoRuleWideException(t *testing.T) {
	for _, rule := range loadTestClassifier(t).rules {
		if rule.IsUrgent || rule.Kind == "unsafe" {
			assert.Empty(t, rule.Unless, rule.ID)
		}
	}
}

func TestEveryRiskLabelHasAFallbackRule(t *testing.T) {
	classifier := loadTestClassifier(t)
	for _, label := range []risk.Label{risk.Distress, risk.Emergency, risk.Unsafe, risk.Medical} {
		assert.Equal(t, label, classifier.GetFallbackRule(label).FallbackFor)
	}
}
