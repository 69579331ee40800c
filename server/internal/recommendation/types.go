// Package recommendation holds the style catalog and ranks it for a measured face.
//
// Returned values share their nested slices with the Catalog. Callers must not modify them.
package recommendation

import (
	"slices"

	"ovalo.app/server/internal/face"
)

// Category is a section of the catalog. Its value is the API's enum value.
type Category string

// The five categories.
const (
	Hair    Category = "hair"
	Glasses Category = "glasses"
	Makeup  Category = "makeup"
	Beard   Category = "beard"
	Guide   Category = "guide"
)

// Categories returns every category in display order.
func Categories() []Category {
	return []Category{Hair, Glasses, Makeup, Beard, Guide}
}

// HairTexture is straight, wavy, curly or coily.
type HairTexture string

func listHairTextures() []HairTexture {
	return []HairTexture{"straight", "wavy", "curly", "coily"}
}

// HairLength is short, medium or long.
type HairLength string

func listHairLengths() []HairLength {
	return []HairLength{"short", "medium", "long"}
}

// SkinType is normal, dry, oily, combination or sensitive.
type SkinType string

// StyleExpression is masculine, neutral or feminine. It describes a style, never a user.
type StyleExpression string

// Tags are the attributes that the app filters by. An empty list means that the item suits every
// value. The lists are never nil.
type Tags struct {
	HairTextures    []HairTexture   `json:"hairTextures" validate:"unique,dive,oneof=straight wavy curly coily"`
	HairLengths     []HairLength    `json:"hairLengths" validate:"unique,dive,oneof=short medium long"`
	SkinTypes       []SkinType      `json:"skinTypes" validate:"unique,dive,oneof=normal dry oily combination sensitive"`
	StyleExpression StyleExpression `json:"styleExpression" validate:"oneof=masculine neutral feminine"`
}

func (tags *Tags) suitsTexture(texture HairTexture) bool {
	return len(tags.HairTextures) == 0 || slices.Contains(tags.HairTextures, texture)
}

func (tags *Tags) suitsLength(length HairLength) bool {
	return len(tags.HairLengths) == 0 || slices.Contains(tags.HairLengths, length)
}

// DetailSection is one headed part of an item's instructions.
type DetailSection struct {
	Heading    string   `json:"heading" validate:"required"`
	Paragraphs []string `json:"paragraphs" validate:"min=1,dive,required"`
	// IsOrdered reports whether Paragraphs are numbered steps.
	IsOrdered bool `json:"isOrdered"`
}

// Recommendation is a catalog item ranked and explained for one scan.
type Recommendation struct {
	ID       string   `json:"id"`
	Category Category `json:"category"`
	Title    string   `json:"title"`
	Reason   string   `json:"reason"`
	// Rank is the 1-based position within Category.
	Rank int `json:"rank"`
	// Shapes lists which of the scan's shape and second shape the item suits.
	Shapes         []face.Shape    `json:"shapes"`
	IllustrationID string          `json:"illustrationId"`
	Detail         []DetailSection `json:"detail"`
	Tags           Tags            `json:"tags"`
}

// StyleToAvoid is a style that works against a shape.
type StyleToAvoid struct {
	Category Category `json:"category" validate:"oneof=hair glasses makeup beard guide"`
	Title    string   `json:"title" validate:"required"`
	Reason   string   `json:"reason" validate:"required"`
}

// Item is a catalog entry, independent of any scan. ID and Category come from its file's path.
type Item struct {
	ID       string   `json:"-"`
	Category Category `json:"-"`
	Title    string   `json:"title" validate:"required"`
	// Aliases are lowercase everyday names, such as "buzz cut" and "shaved head".
	Aliases []string `json:"aliases" validate:"min=1,dive,required,lowercase"`
	// Reasons explains the fit for each shape that the item suits, and has no other keys.
	Reasons map[face.Shape]string `json:"reasons" validate:"min=1,dive,keys,shape,endkeys,endswith=."`
	// Cautions explains the mismatch for each shape that the item works against. A shape in
	// neither Reasons nor Cautions is neutral.
	Cautions map[face.Shape]string `json:"cautions" validate:"dive,keys,shape,endkeys,endswith=."`
	Detail   []DetailSection       `json:"detail" validate:"min=1,dive"`
	Tags     Tags                  `json:"tags"`
}

func (item *Item) suitsShape(shape face.Shape) bool {
	return item.Reasons[shape] != ""
}

func (item *Item) conflictsWithShape(shape face.Shape) bool {
	return item.Cautions[shape] != ""
}
