package main

import (
	"bytes"
	"cmp"
	"encoding/csv"
	"encoding/json"
	"fmt"
	"io/fs"
	"slices"

	"gonum.org/v1/gonum/spatial/r2"

	"ovalo.app/server/internal/analysis/estimator"
	"ovalo.app/server/internal/face"
)

// Values of the manifest's set column.
const (
	studioSet   = "studio"
	labelledSet = "labelled"
	repeatSet   = "repeat"
	turnedSet   = "turned"
	noFaceSet   = "no_face"
)

// record is a row of manifest.csv.
type record struct {
	path, set, subjectID string
	gender, ethnicity    string
	isSmiling            bool
	// shapeIndex is the label's index in an estimator.Logits, or -1.
	shapeIndex int
	// template is nil unless the photo is a neutral studio photo.
	template template
}

func readRecords(directory fs.FS) ([]record, error) {
	templates, err := readTemplates(directory)
	if err != nil {
		return nil, err
	}
	content, err := fs.ReadFile(directory, "manifest.csv")
	if err != nil {
		return nil, err
	}
	rows, err := csv.NewReader(bytes.NewReader(content)).ReadAll()
	if err != nil {
		return nil, fmt.Errorf("parse manifest.csv: %w", err)
	}
	var records []record
	for rowIndex := 1; rowIndex < len(rows); rowIndex++ {
		fields := map[string]string{}
		for column, name := range rows[0] {
			fields[name] = rows[rowIndex][column]
		}
		parsed, err := parseRecord(fields, templates)
		if err != nil {
			return nil, fmt.Errorf("manifest.csv, line %d: %w", rowIndex+1, err)
		}
		records = append(records, parsed)
	}
	return records, nil
}

func parseRecord(fields map[string]string, templates map[string]template) (record, error) {
	learnedShapes := estimator.ListShapes()[:estimator.LearnedShapeCount]
	parsed := record{
		path:       fields["path"],
		set:        fields["set"],
		subjectID:  cmp.Or(fields["subject_id"], fields["path"]),
		gender:     fields["gender"],
		ethnicity:  fields["ethnicity"],
		isSmiling:  fields["expression"] == "smiling",
		shapeIndex: slices.Index(learnedShapes, face.Shape(fields["shape"])),
		template:   templates[fields["path"]],
	}
	sets := []string{studioSet, labelledSet, repeatSet, turnedSet, noFaceSet}
	switch {
	case !slices.Contains(sets, parsed.set):
		return record{}, fmt.Errorf("set must be one of %v, received %q", sets, parsed.set)
	case parsed.set == labelledSet && parsed.shapeIndex < 0:
		return record{}, fmt.Errorf("shape must be one of %v, received %q", learnedShapes, fields["shape"])
	case parsed.set == studioSet && !parsed.isSmiling && len(parsed.template) != templatePointCount:
		return record{}, fmt.Errorf("landmarks.json must have %d points for %q, found %d",
			templatePointCount, parsed.path, len(parsed.template))
	}
	return parsed, nil
}

func readTemplates(directory fs.FS) (map[string]template, error) {
	content, err := fs.ReadFile(directory, "landmarks.json")
	if err != nil {
		return nil, err
	}
	var pointsByPath map[string][][2]float64
	if err := json.Unmarshal(content, &pointsByPath); err != nil {
		return nil, fmt.Errorf("parse landmarks.json: %w", err)
	}
	templates := map[string]template{}
	for path, points := range pointsByPath {
		for _, point := range points {
			templates[path] = append(templates[path], r2.Vec{X: point[0], Y: point[1]})
		}
	}
	return templates, nil
}
