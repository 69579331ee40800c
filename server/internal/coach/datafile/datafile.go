// Package datafile decodes the coach's embedded YAML files.
package datafile

import (
	"fmt"
	"io/fs"

	"github.com/go-playground/validator/v10"
	"github.com/goccy/go-yaml"
)

// Decode reads the YAML file at path into a struct. An unknown key, a duplicate key or a failed
// `validate` tag is an error.
func Decode[T any](files fs.FS, path string) (T, error) {
	var value T
	content, err := fs.ReadFile(files, path)
	if err != nil {
		return value, fmt.Errorf("read data file: %w", err)
	}
	if err := yaml.UnmarshalWithOptions(content, &value, yaml.Strict()); err != nil {
		return value, fmt.Errorf("parse data file (path=%s): %w", path, err)
	}
	if err := validator.New().Struct(value); err != nil {
		return value, fmt.Errorf("validate data file (path=%s): %w", path, err)
	}
	return value, nil
}
