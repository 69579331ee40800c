package recommendation

import (
	"errors"
	"fmt"

	"ovalo.app/server/internal/face"
)

// minHairstyleMatchCount is the minimum for each combination of shape, texture and length.
const minHairstyleMatchCount = 4

func validateShapeReferences(entry *entry) error {
	for _, shape := range entry.BestFor {
		if !entry.suitsShape(shape) {
			return fmt.Errorf("bestFor has shape %q, which reasons lacks", shape)
		}
	}
	for shape := range entry.Cautions {
		if entry.suitsShape(shape) {
			return fmt.Errorf("shape %q is in both reasons and cautions", shape)
		}
	}
	return nil
}

// validateCatalog checks the rules that span files, and reports every violation.
func validateCatalog(catalog *Catalog) error {
	errs := []error{validateUniqueNames(catalog.ListItems())}
	for _, shape := range face.Shapes() {
		errs = append(errs, validateItemCounts(catalog, shape), validateHairCoverage(catalog, shape))
	}
	return errors.Join(errs...)
}

func validateUniqueNames(items []Item) error {
	var errs []error
	hasID := make(map[string]bool)
	idByAlias := make(map[string]string)
	for _, item := range items {
		if hasID[item.ID] {
			errs = append(errs, fmt.Errorf("id %q is in two categories", item.ID))
		}
		hasID[item.ID] = true
		for _, alias := range item.Aliases {
			if otherID, isDuplicate := idByAlias[alias]; isDuplicate {
				errs = append(errs, fmt.Errorf("alias %q belongs to both %s and %s", alias, otherID, item.ID))
			}
			idByAlias[alias] = item.ID
		}
	}
	return errors.Join(errs...)
}

func validateItemCounts(catalog *Catalog, shape face.Shape) error {
	minItemCounts := map[Category]int{Hair: 10, Glasses: 6, Makeup: 5, Beard: 5, Guide: 4}
	var errs []error
	for _, category := range Categories() {
		if itemCount := len(catalog.ListItemsForShape(shape, category)); itemCount < minItemCounts[category] {
			errs = append(errs, fmt.Errorf(
				"shape %s has %d %s items, expected at least %d", shape, itemCount, category, minItemCounts[category]))
		}
		if len(catalog.ListStylesToAvoidForShape(shape, category)) == 0 {
			errs = append(errs, fmt.Errorf("shape %s has no %s style to avoid", shape, category))
		}
	}
	return errors.Join(errs...)
}

func validateHairCoverage(catalog *Catalog, shape face.Shape) error {
	var errs []error
	hairstyles := catalog.ListItemsForShape(shape, Hair)
	for _, texture := range listHairTextures() {
		for _, length := range listHairLengths() {
			matchCount := 0
			for _, hairstyle := range hairstyles {
				if hairstyle.Tags.suitsTexture(texture) && hairstyle.Tags.suitsLength(length) {
					matchCount++
				}
			}
			if matchCount < minHairstyleMatchCount {
				errs = append(errs, fmt.Errorf("shape %s has %d %s, %s hairstyles, expected at least %d",
					shape, matchCount, length, texture, minHairstyleMatchCount))
			}
		}
	}
	return errors.Join(errs...)
}
