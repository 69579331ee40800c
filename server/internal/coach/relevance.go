package coach

import (
	"slices"

	"ovalo.app/server/internal/coach/knowledge"
)

// The thresholds were chosen on the questions in package corpus.
const (
	// minAlternativeRatio is how close to the top hit another must be to stand in for it.
	minAlternativeRatio = 0.75
	// A close score takes about three specific terms in common with one phrasing.
	minCloseScore = 11

	// Lower bounds of Hit.Coverage.
	minPartialCoverage  = 0.22
	minFollowUpCoverage = 0.35
	minFairCoverage     = 0.5
	minCloseCoverage    = 0.6
	minFullCoverage     = 0.9
	// Lower bounds of Hit.PhrasingCoverage.
	minRelatedPhrasingCoverage = 0.4
	minClosePhrasingCoverage   = 0.7
	// Lower bounds of the sum of both coverages, for a message with and without a subject term.
	minSubjectCoverageSum   = 0.9
	minNoSubjectCoverageSum = 1.15
)

// isRelevant reports whether hit is good enough to give as the answer. A message that names a
// subject may ramble; one that names none has to be matched almost entirely.
func isRelevant(hit knowledge.Hit, conversation conversation) bool {
	coverageSum := hit.Coverage + hit.PhrasingCoverage
	switch {
	case hit.Answer.Subject.IsOffTopic:
		return hit.PhrasingCoverage >= minClosePhrasingCoverage
	case hit.Answer.Subject.IsConversational:
		isCovered := hit.Coverage >= minCloseCoverage || len(conversation.current.terms) == 0
		return isCovered && hit.PhrasingCoverage >= minClosePhrasingCoverage
	case conversation.current.hasSubject:
		isPartialMatch := hit.Coverage >= minPartialCoverage && coverageSum >= minSubjectCoverageSum
		return hit.Coverage >= minFairCoverage || isPartialMatch || hit.Score >= minCloseScore
	case hit.FitsContext:
		return hit.Coverage >= minFollowUpCoverage
	default:
		return hit.Coverage >= minFairCoverage && coverageSum >= minNoSubjectCoverageSum
	}
}

// listRelevantHits returns the hits that could be the answer, best first.
func listRelevantHits(hits []knowledge.Hit, conversation conversation) []knowledge.Hit {
	// In "my dog is shedding", the word that the top hit ignores decides what the message is about.
	offTopicIndex := slices.IndexFunc(hits, func(hit knowledge.Hit) bool {
		return hit.Answer.Subject.IsOffTopic && hit.PhrasingCoverage == 1 && len(hit.MatchedTerms) >= max(1, len(hits[0].MatchedTerms))
	})
	if offTopicIndex >= 0 && hits[0].Coverage < minFairCoverage && hits[0].Score < minCloseScore {
		return hits[offTopicIndex : offTopicIndex+1]
	}
	return slices.DeleteFunc(slices.Clone(hits), func(hit knowledge.Hit) bool {
		return hit.Score < hits[0].Score*minAlternativeRatio || !isRelevant(hit, conversation)
	})
}
