// Command calibrate fits the analysis coefficients to a photo directory, and prints their accuracy
// cross-validated by person. docs/analysis.md describes the directory's format.
package main

import (
	"context"
	"encoding/json"
	"errors"
	"flag"
	"fmt"
	"os"

	"ovalo.app/server/internal/analysis"
	"ovalo.app/server/internal/facemodel"
)

func main() {
	dataDirectory := flag.String("data", "", "directory with manifest.csv, landmarks.json and the photos (required)")
	outputPath := flag.String("output", "internal/analysis/estimator/coefficients.json", "file to write")
	flag.Parse()
	if err := run(context.Background(), *dataDirectory, *outputPath); err != nil {
		fmt.Fprintln(os.Stderr, "calibrate:", err)
		os.Exit(1)
	}
}

func run(ctx context.Context, dataDirectory, outputPath string) error {
	libraryPath := os.Getenv("ONNXRUNTIME_LIBRARY_PATH")
	if dataDirectory == "" || libraryPath == "" {
		return errors.New("-data and the environment variable ONNXRUNTIME_LIBRARY_PATH are required")
	}
	records, err := readRecords(os.DirFS(dataDirectory))
	if err != nil {
		return err
	}
	models, err := facemodel.Load(libraryPath)
	if err != nil {
		return err
	}
	defer models.Close()
	extractor, err := analysis.NewExtractor(models)
	if err != nil {
		return err
	}
	samples, err := extractSamples(ctx, extractor, os.DirFS(dataDirectory), records)
	if err != nil {
		return err
	}
	coefficients, figures, err := calibrate(samples)
	if err != nil {
		return err
	}
	for _, reported := range figures {
		fmt.Printf("%-62s %6.1f\n", reported.name, reported.value)
	}
	content, err := json.Marshal(coefficients)
	if err != nil {
		return fmt.Errorf("encode coefficients: %w", err)
	}
	return os.WriteFile(outputPath, append(content, '\n'), 0o644)
}
