package analysis

import (
	"context"
	"math"
	"time"

	"ovalo.app/server/internal/analysis/estimator"
	"ovalo.app/server/internal/analysis/locator"
	"ovalo.app/server/internal/analysis/mesh"
	"ovalo.app/server/internal/analysis/raster"
	"ovalo.app/server/internal/analysis/skin"
	"ovalo.app/server/internal/facemodel"
)

// Stage is a step of the analysis. Its value is a metric label.
type Stage string

// The stages, in order.
const (
	StageDecode  Stage = "decode"
	StageDetect  Stage = "detect"
	StageMesh    Stage = "mesh"
	StageMeasure Stage = "measure"
	// StageRefine runs only for a face near the boundary between two shapes.
	StageRefine Stage = "refine"
)

// StageObserver receives the duration of each stage that completes. It is called concurrently.
type StageObserver func(stage Stage, duration time.Duration)

// Extraction is everything that is read from a photo before any fitted coefficient applies.
type Extraction struct {
	Features estimator.Features
	// Mesh is in pixels of the upright photo, whose size is Width by Height.
	Mesh          *mesh.Mesh
	Width, Height float64
	Pose          mesh.Pose
}

// Extractor is the part of the analysis that needs no coefficients, so calibration uses it too.
// It is safe for concurrent use.
type Extractor struct {
	canonical *mesh.Canonical
	locator   *locator.Locator
	observers []StageObserver
}

// NewExtractor returns an Extractor that runs models.
func NewExtractor(models *facemodel.Models, observers ...StageObserver) (*Extractor, error) {
	canonical, err := mesh.LoadCanonical()
	if err != nil {
		return nil, err
	}
	return &Extractor{canonical: canonical, locator: locator.New(models, canonical), observers: observers}, nil
}

// Extract returns the same errors as Analyzer.Analyze. It offers its first extraction to
// shouldRefine, and returns a slower, steadier one if that reports true.
func (e *Extractor) Extract(ctx context.Context, photo []byte, shouldRefine func(Extraction) bool) (Extraction, error) {
	if err := ctx.Err(); err != nil {
		return Extraction{}, err
	}
	startTime := time.Now()
	image, err := raster.Decode(photo)
	if err != nil {
		return Extraction{}, err
	}
	e.reportStage(StageDecode, time.Since(startTime))

	located, err := e.locator.FindFaces(ctx, image)
	if err != nil {
		return Extraction{}, err
	}
	e.reportStage(StageDetect, located.DetectorDuration)
	e.reportStage(StageMesh, located.MeshDuration)
	if len(located.Faces) == 0 {
		return Extraction{}, e.explainMissingFace(located.Unconfirmed)
	}
	if len(located.Faces) > 1 {
		return Extraction{}, ErrMultipleFaces
	}

	startTime = time.Now()
	extraction, err := e.measureFace(image, located.Faces[0])
	if err != nil {
		return Extraction{}, err
	}
	e.reportStage(StageMeasure, time.Since(startTime))
	if err := checkQuality(extraction); err != nil {
		return Extraction{}, err
	}
	if !shouldRefine(extraction) {
		return extraction, nil
	}

	startTime = time.Now()
	refined, err := e.locator.RefineFace(ctx, image, located.Faces[0])
	if err != nil {
		return Extraction{}, err
	}
	extraction, err = e.measureFace(image, refined)
	e.reportStage(StageRefine, time.Since(startTime))
	return extraction, err
}

// explainMissingFace tells a face in profile, which the mesh model does not confirm, from no face.
func (e *Extractor) explainMissingFace(unconfirmed []locator.Face) error {
	for _, candidate := range unconfirmed {
		_, pose, err := e.canonical.Align(candidate.Mesh)
		if err != nil {
			return err
		}
		if math.Abs(pose.YawDeg) > minProfileYawDeg {
			return &QualityError{Reason: ReasonTurned}
		}
	}
	return ErrNoFace
}

func (e *Extractor) measureFace(image *raster.Image, found locator.Face) (Extraction, error) {
	aligned, pose, err := e.canonical.Align(found.Mesh)
	if err != nil {
		return Extraction{}, err
	}
	statistics, err := skin.Measure(image, e.canonical, found.Mesh)
	if err != nil {
		return Extraction{}, err
	}
	return Extraction{
		Features: estimator.NewFeatures(aligned, e.canonical.Mirror(aligned, 0), pose, found.FeatureMap, statistics),
		Mesh:     found.Mesh,
		Width:    image.Width,
		Height:   image.Height,
		Pose:     pose,
	}, nil
}

func (e *Extractor) reportStage(stage Stage, duration time.Duration) {
	for _, observe := range e.observers {
		observe(stage, duration)
	}
}
