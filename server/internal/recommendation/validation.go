package recommendation

import (
	"errors"
	"fmt"
	"slices"

	"ovalo.app/server/internal/face"
)

// minHairstylesPerTexture is the number of hairstyles that the app shows for any style profile.
const minHairstylesPerTexture = 4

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
	for _, texture := range listHairTextures() {
		hairstyles := slices.DeleteFunc(catalog.ListItemsForShape(shape, Hair), func(item Item) bool {
			return !item.Tags.suitsTexture(texture)
		})
		if len(hairstyles) < minHairstylesPerTexture {
			errs = append(errs, fmt.Errorf(
				"shape %s has %d %s hairstyles, expected at least %d", shape, len(hairstyles), texture, minHairstylesPerTexture))
		}
		for _, length := range listHairLengths() {
			if !slices.ContainsFunc(hairstyles, func(item Item) bool { return item.Tags.suitsLength(length) }) {
				errs = append(errs, fmt.Errorf("shape %s has no %s, %s hairstyle", shape, length, texture))
			}
		}
	}
	return errors.Join(errs...)
}
