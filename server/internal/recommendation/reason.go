package recommendation

import (
	"fmt"

	"ovalo.app/server/internal/face"
)

const (
	// minObservedDeviation leaves the central third of the typical range undescribed.
	minObservedDeviation = 1.0 / 3
	// markedDeviation is the bound of the typical range.
	markedDeviation = 1.0
)

// observationSet holds interchangeable clauses that state one trait.
type observationSet struct {
	Slight []string `json:"slight" validate:"min=1,dive,required"`
	Marked []string `json:"marked" validate:"min=1,dive,required"`
}

// reasonWriter composes the reasons of one category, in rank order. It uses each observation once,
// and never the same trait for two consecutive items.
type reasonWriter struct {
	profile    face.Profile
	deviations map[trait]float64
	// unusedObservations has keys only for the traits that profile shows.
	unusedObservations map[trait][]string
	previousTrait      trait
}

func newReasonWriter(
	profile face.Profile, deviations map[trait]float64, observations map[trait]observationSet,
) *reasonWriter {
	unusedObservations := make(map[trait][]string)
	for trait, deviation := range deviations {
		switch {
		case trait.contradictsShape(profile.Shape):
			// The observation would contradict the reason's first sentence.
		case deviation > markedDeviation:
			unusedObservations[trait] = observations[trait].Marked
		case deviation >= minObservedDeviation:
			unusedObservations[trait] = observations[trait].Slight
		}
	}
	return &reasonWriter{profile: profile, deviations: deviations, unusedObservations: unusedObservations}
}

// writeReason returns the entry's reason for the shape, followed by an adjustment if one applies.
func (w *reasonWriter) writeReason(entry *entry) string {
	if !entry.suitsShape(w.profile.Shape) {
		w.previousTrait = ""
		return fmt.Sprintf("Your face is also close to %s. %s", w.profile.SecondShape, entry.Reasons[w.profile.SecondShape])
	}
	reason := entry.Reasons[w.profile.Shape]
	selected := w.selectTrait(entry)
	w.previousTrait = selected
	if selected == "" {
		return reason
	}
	observations := w.unusedObservations[selected]
	w.unusedObservations[selected] = observations[1:]
	return fmt.Sprintf("%s %s, so %s.", reason, observations[0], entry.Adjustments[selected])
}

// selectTrait returns the trait to describe for entry, or "" if none applies. It prefers traits
// with a large deviation and many unused observations.
func (w *reasonWriter) selectTrait(entry *entry) trait {
	var selected trait
	highestPriority := 0.0
	for _, trait := range listTraits() {
		priority := w.deviations[trait] * float64(len(w.unusedObservations[trait]))
		if priority > highestPriority && trait != w.previousTrait && entry.Adjustments[trait] != "" {
			selected, highestPriority = trait, priority
		}
	}
	return selected
}
