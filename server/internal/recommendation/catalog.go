package recommendation

import "ovalo.app/server/internal/face"

// Catalog is the validated style catalog. It is immutable and safe for concurrent use.
type Catalog struct{}

// LoadCatalog parses and validates the embedded data files.
func LoadCatalog() (*Catalog, error) { return &Catalog{}, nil }

// Recommend returns the items for profile, grouped by category and ordered by rank.
func (c *Catalog) Recommend(_ face.Profile) []Recommendation { return nil }

// ListStylesToAvoid returns the styles that work against profile, grouped by category.
func (c *Catalog) ListStylesToAvoid(_ face.Profile) []StyleToAvoid { return nil }

// ListItems returns every item, grouped by category.
func (c *Catalog) ListItems() []Item { return nil }

// ListItemsForShape returns the items of category that suit shape, best first.
func (c *Catalog) ListItemsForShape(_ face.Shape, _ Category) []Item { return nil }

// ListStylesToAvoidForShape returns the styles of category that work against shape.
func (c *Catalog) ListStylesToAvoidForShape(_ face.Shape, _ Category) []StyleToAvoid { return nil }
