package knowledge

import "slices"

const (
	// A message with more terms than this names subjects in passing.
	maxFocusedTermCount  = 4
	missingSubjectFactor = 0.75
	otherAreaFactor      = 0.6
)

// findMainTerm returns the query's most specific subject term, or "". In "what do I tell the barber
// for a mullet" it is "mullet".
func (b *Base) findMainTerm(query Query) string {
	if len(query.Terms) > maxFocusedTermCount {
		return ""
	}
	var mainTerm string
	for _, term := range query.Terms {
		if b.IsSubjectTerm(term) && b.termImportances[term] > b.termImportances[mainTerm] {
			mainTerm = term
		}
	}
	return mainTerm
}

// listAreas returns the areas that terms name or imply, such as "hair" for "dandruff".
func (b *Base) listAreas(terms []string) []string {
	var areas []string
	for _, term := range terms {
		if b.analyzer.areaTerms[term] {
			areas = append(areas, term)
		} else {
			areas = append(areas, b.listAreas(b.analyzer.broaderTerms[term])...)
		}
	}
	return areas
}

// calculateSubjectFactor discounts an answer that never mentions mainTerm, and one that is
// about none of areas.
func calculateSubjectFactor(answer *Answer, mainTerm string, areas []string) float64 {
	factor := 1.0
	if answer.Subject.IsConversational {
		return factor
	}
	if mainTerm != "" && answer.termWeights[mainTerm] == 0 {
		factor *= missingSubjectFactor
	}
	isShared := func(area string) bool { return slices.Contains(answer.areas, area) }
	if len(areas) > 0 && !slices.ContainsFunc(areas, isShared) {
		factor *= otherAreaFactor
	}
	return factor
}
