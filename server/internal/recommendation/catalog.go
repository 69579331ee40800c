package recommendation

import (
	"slices"

	"ovalo.app/server/internal/face"
)

// Catalog is the validated style catalog. It is immutable and safe for concurrent use.
type Catalog struct {
	entries map[Category][]*entry
	// generalStylesToAvoid are the styles to avoid that are not items.
	generalStylesToAvoid map[face.Shape][]StyleToAvoid
	observations         map[trait]observationSet
}

// entry is the content of one item file: the item and its ranking inputs.
type entry struct {
	Item `json:",inline"`
	// BestFor lists the keys of Reasons for which the item is a first choice.
	BestFor []face.Shape `json:"bestFor"`
	// FavoredTraits raise the item's score in proportion to their deviation.
	FavoredTraits []trait `json:"favoredTraits" validate:"unique,dive,trait"`
	// Adjustments are imperative clauses that tailor the item to a trait.
	Adjustments map[trait]string `json:"adjustments" validate:"dive,keys,trait,endkeys,required,endsnotwith=."`
}

// Recommend returns the items for profile, grouped by category and ordered by rank. Equal profiles
// give equal results.
func (c *Catalog) Recommend(profile face.Profile) []Recommendation {
	deviations := measureTraits(profile)
	var recommendations []Recommendation
	for _, category := range Categories() {
		writer := newReasonWriter(profile, deviations, c.observations)
		for index, ranked := range rankEntries(c.entries[category], profile, deviations) {
			recommendations = append(recommendations, Recommendation{
				ID:             ranked.ID,
				Category:       category,
				Title:          ranked.Title,
				Reason:         writer.writeReason(ranked),
				Rank:           index + 1,
				Shapes:         listSuitedShapes(ranked, profile),
				IllustrationID: ranked.ID,
				Detail:         ranked.Detail,
				Tags:           ranked.Tags,
			})
		}
	}
	return recommendations
}

// ListStylesToAvoid returns the styles that work against profile.Shape, grouped by category.
// Recommend never returns one of them for the same profile.
func (c *Catalog) ListStylesToAvoid(profile face.Profile) []StyleToAvoid {
	var styles []StyleToAvoid
	for _, category := range Categories() {
		styles = append(styles, c.ListStylesToAvoidForShape(profile.Shape, category)...)
	}
	return styles
}

// ListItems returns every item, grouped by category and ordered by ID.
func (c *Catalog) ListItems() []Item {
	var items []Item
	for _, category := range Categories() {
		items = appendItems(items, c.entries[category])
	}
	return items
}

// ListItemsForShape returns the items of category that suit shape, ranked without measurements.
func (c *Catalog) ListItemsForShape(shape face.Shape, category Category) []Item {
	profile := face.Profile{Shape: shape, Confidence: 1}
	return appendItems(nil, rankEntries(c.entries[category], profile, nil))
}

// ListStylesToAvoidForShape returns the styles of category that work against shape.
func (c *Catalog) ListStylesToAvoidForShape(shape face.Shape, category Category) []StyleToAvoid {
	var styles []StyleToAvoid
	for _, entry := range c.entries[category] {
		if entry.conflictsWithShape(shape) {
			styles = append(styles, StyleToAvoid{Category: category, Title: entry.Title, Reason: entry.Cautions[shape]})
		}
	}
	for _, style := range c.generalStylesToAvoid[shape] {
		if style.Category == category {
			styles = append(styles, style)
		}
	}
	return styles
}

func appendItems(items []Item, entries []*entry) []Item {
	for _, entry := range entries {
		items = append(items, entry.Item)
	}
	return items
}

func listSuitedShapes(entry *entry, profile face.Profile) []face.Shape {
	return slices.DeleteFunc([]face.Shape{profile.Shape, profile.SecondShape}, func(shape face.Shape) bool {
		return !entry.suitsShape(shape)
	})
}
