package recommendation

import (
	"embed"
	"errors"
	"fmt"
	"io/fs"
	"path"
	"regexp"
	"slices"
	"strings"

	"github.com/go-playground/validator/v10"
	"github.com/goccy/go-yaml"

	"ovalo.app/server/internal/face"
)

//go:embed data
var embeddedFiles embed.FS

const (
	itemPathPattern   = "data/items/*/*"
	stylesToAvoidPath = "data/styles_to_avoid.yaml"
	observationsPath  = "data/observations.yaml"
)

var itemFileNamePattern = regexp.MustCompile(`^[a-z]+(-[a-z]+)*\.yaml$`)

// LoadCatalog parses and validates the embedded data files. The error names the invalid file or the
// shape that lacks items.
func LoadCatalog() (*Catalog, error) {
	catalog, err := loadCatalogFrom(embeddedFiles)
	if err != nil {
		return nil, fmt.Errorf("load style catalog: %w", err)
	}
	return catalog, nil
}

func loadCatalogFrom(files fs.FS) (*Catalog, error) {
	validate, err := newValidator()
	if err != nil {
		return nil, err
	}
	decoder := fileDecoder{files: files, validate: validate}
	catalog := &Catalog{entries: make(map[Category][]*entry)}
	if err := decoder.decodeFile(stylesToAvoidPath, &catalog.generalStylesToAvoid, "dive,keys,shape,endkeys,dive"); err != nil {
		return nil, err
	}
	observationRules := fmt.Sprintf("len=%d,dive,keys,trait,endkeys,required", len(listTraits()))
	if err := decoder.decodeFile(observationsPath, &catalog.observations, observationRules); err != nil {
		return nil, err
	}
	itemPaths, err := fs.Glob(files, itemPathPattern)
	if err != nil {
		return nil, fmt.Errorf("list %s: %w", itemPathPattern, err)
	}
	for _, itemPath := range itemPaths {
		entry, err := decoder.decodeEntry(itemPath)
		if err != nil {
			return nil, err
		}
		catalog.entries[entry.Category] = append(catalog.entries[entry.Category], entry)
	}
	if err := validateCatalog(catalog); err != nil {
		return nil, err
	}
	return catalog, nil
}

// newValidator returns a validator that knows the rules "shape" and "trait".
func newValidator() (*validator.Validate, error) {
	validate := validator.New(validator.WithRequiredStructEnabled())
	return validate, errors.Join(
		validate.RegisterValidation("shape", newEnumRule(face.Shapes())),
		validate.RegisterValidation("trait", newEnumRule(listTraits())),
	)
}

func newEnumRule[T ~string](values []T) validator.Func {
	return func(field validator.FieldLevel) bool { return slices.Contains(values, T(field.Field().String())) }
}

type fileDecoder struct {
	files    fs.FS
	validate *validator.Validate
}

// decodeFile reads YAML into target, rejects unknown fields, and checks rules and the struct tags.
func (d fileDecoder) decodeFile(filePath string, target any, rules string) error {
	content, err := fs.ReadFile(d.files, filePath)
	if err != nil {
		return fmt.Errorf("read %s: %w", filePath, err)
	}
	if err := yaml.UnmarshalWithOptions(content, target, yaml.Strict()); err != nil {
		return fmt.Errorf("parse %s: %w", filePath, err)
	}
	if err := d.validate.Var(target, rules); err != nil {
		return fmt.Errorf("validate %s: %w", filePath, err)
	}
	return nil
}

func (d fileDecoder) decodeEntry(itemPath string) (*entry, error) {
	fileName, category := path.Base(itemPath), Category(path.Base(path.Dir(itemPath)))
	if !itemFileNamePattern.MatchString(fileName) || !slices.Contains(Categories(), category) {
		return nil, fmt.Errorf("validate %s: path must end in <category>/<kebab-case-id>.yaml", itemPath)
	}
	decoded := &entry{}
	if err := d.decodeFile(itemPath, decoded, "required"); err != nil {
		return nil, err
	}
	decoded.ID, decoded.Category = strings.TrimSuffix(fileName, ".yaml"), category
	// The API requires arrays, so an omitted tag list must be empty rather than nil.
	tags := &decoded.Tags
	tags.HairTextures = append([]HairTexture{}, tags.HairTextures...)
	tags.HairLengths = append([]HairLength{}, tags.HairLengths...)
	tags.SkinTypes = append([]SkinType{}, tags.SkinTypes...)
	if err := validateShapeReferences(decoded); err != nil {
		return nil, fmt.Errorf("validate %s: %w", itemPath, err)
	}
	return decoded, nil
}
