// Package locator finds the faces in an image, in any rotation, and fits a mesh to each.
package locator

import (
	"cmp"
	"context"
	"image"
	"slices"
	"sync"
	"time"

	"gonum.org/v1/gonum/spatial/r2"

	"ovalo.app/server/internal/analysis/mesh"
	"ovalo.app/server/internal/analysis/raster"
	"ovalo.app/server/internal/facemodel"
)

const (
	// viewScale leaves a margin around the image, without which the detectors miss close-ups.
	viewScale = 1.15
	// Portraits have a presence logit of 14 or more, and mostly over 20. A pet can come
	// close, but without a confident detection.
	minPresenceLogit           = 11
	minUnassistedPresenceLogit = 16
	// confidentDetectorLogit is reached by upright faces, and not by pets or inverted faces.
	confidentDetectorLogit = 1.5
	// backgroundSizeRatio is the size, relative to the main face, below which a face is ignored.
	backgroundSizeRatio = 1.0 / 3
	// minShortRangeSizeRatio is the smallest face, relative to the image, that the short-range
	// detector finds reliably.
	minShortRangeSizeRatio = 0.14
	// maxCandidateCount bounds the mesh passes per detector run.
	maxCandidateCount = 4
	// minBrightestLuma is the level to which the brightest area of a detector's input is raised.
	minBrightestLuma = 0.55
	// maxGain bounds the brightening of a model's input.
	maxGain = 6
)

// Face is a face candidate with its mesh, in image pixels.
type Face struct {
	Mesh *mesh.Mesh
	// FeatureMap is the mean of the mesh model's feature maps over direct and mirrored crops.
	FeatureMap    []float64
	PresenceLogit float64
	DetectorLogit float64
}

// Height returns the distance from the top of the mesh to the chin, in pixels.
func (f Face) Height() float64 {
	return f.Mesh.MeasureDistance(mesh.ForeheadTop, mesh.Chin)
}

func (f Face) isConfirmed() bool {
	return f.PresenceLogit >= minUnassistedPresenceLogit ||
		(f.PresenceLogit >= minPresenceLogit && f.DetectorLogit >= confidentDetectorLogit)
}

// Result lists what an image contains.
type Result struct {
	// Faces are the confirmed faces, largest first, without those in the background.
	Faces []Face
	// Unconfirmed are the confident detections that the mesh model rejected, such as profiles.
	Unconfirmed []Face
	// DetectorDuration and MeshDuration include the sampling of each model's input.
	DetectorDuration, MeshDuration time.Duration
}

// Locator is safe for concurrent use.
type Locator struct {
	models    *facemodel.Models
	canonical *mesh.Canonical
	inputs    sync.Pool
}

// inputBuffer is large enough for the input of every model.
type inputBuffer [3 * facemodel.MeshInputSide * facemodel.MeshInputSide]float32

// search is the state of one call to FindFaces or RefineFace.
type search struct {
	*Locator
	image  *raster.Image
	input  *inputBuffer
	result Result
}

// New returns a Locator.
func New(models *facemodel.Models, canonical *mesh.Canonical) *Locator {
	return &Locator{models: models, canonical: canonical, inputs: sync.Pool{New: func() any { return new(inputBuffer) }}}
}

// FindFaces returns ctx.Err() if ctx is done before a model run.
func (l *Locator) FindFaces(ctx context.Context, photo *raster.Image) (Result, error) {
	s := search{Locator: l, image: photo, input: l.inputs.Get().(*inputBuffer)}
	defer l.inputs.Put(s.input)

	faces, direction, err := s.searchRotations(ctx)
	if err != nil {
		return Result{}, err
	}
	minShortRangeHeight := minShortRangeSizeRatio * max(photo.Width, photo.Height)
	if len(faces) == 0 || faces[0].Height()*backgroundSizeRatio < minShortRangeHeight {
		if faces, err = s.addFaces(ctx, faces, l.models.FullRangeDetector, direction); err != nil {
			return Result{}, err
		}
	}
	for _, found := range faces {
		if found.Height() >= faces[0].Height()*backgroundSizeRatio {
			s.result.Faces = append(s.result.Faces, found)
		}
	}
	return s.result, nil
}

// searchRotations runs the short-range detector on each quarter turn of the image until it is
// confident. It returns the faces of the best view, and the direction of that view's top edge.
func (s *search) searchRotations(ctx context.Context) ([]Face, r2.Vec, error) {
	var bestFaces []Face
	bestDirection := r2.Vec{X: 1}
	for _, direction := range []r2.Vec{{X: 1}, {Y: 1}, {Y: -1}, {X: -1}} {
		faces, err := s.addFaces(ctx, nil, s.models.ShortRangeDetector, direction)
		if err != nil {
			return nil, r2.Vec{}, err
		}
		if len(faces) > 0 && (len(bestFaces) == 0 || faces[0].DetectorLogit > bestFaces[0].DetectorLogit) {
			bestFaces, bestDirection = faces, direction
		}
		if len(bestFaces) > 0 && bestFaces[0].DetectorLogit >= confidentDetectorLogit {
			break
		}
	}
	return bestFaces, bestDirection, nil
}

// addFaces returns faces plus the new ones that detector finds, largest first.
func (s *search) addFaces(ctx context.Context, faces []Face, detector *facemodel.Detector, direction r2.Vec) ([]Face, error) {
	center := r2.Vec{X: s.image.Width / 2, Y: s.image.Height / 2}
	view := raster.NewSquareFrame(center, r2.Scale(viewScale*max(s.image.Width, s.image.Height), direction))
	detections, err := s.detect(ctx, detector, view)
	if err != nil {
		return nil, err
	}
	for _, detection := range detections[:min(len(detections), maxCandidateCount)] {
		if containsFaceAt(faces, view.MapPoint(detection.Center)) {
			continue
		}
		candidate, err := s.fitMesh(ctx, calculateDetectionCrop(detection, view))
		if err != nil {
			return nil, err
		}
		candidate.DetectorLogit = detection.Logit
		switch {
		case containsFaceAt(faces, candidate.Mesh.Project(mesh.NoseTip)):
			// The mesh converged on a face that is already listed.
		case candidate.isConfirmed():
			faces = append(faces, candidate)
		case candidate.DetectorLogit >= confidentDetectorLogit:
			s.result.Unconfirmed = append(s.result.Unconfirmed, candidate)
		}
	}
	slices.SortStableFunc(faces, func(a, b Face) int { return cmp.Compare(b.Height(), a.Height()) })
	return faces, nil
}

func (s *search) detect(ctx context.Context, detector *facemodel.Detector, view raster.Frame) ([]facemodel.Detection, error) {
	if err := ctx.Err(); err != nil {
		return nil, err
	}
	defer addElapsedTime(&s.result.DetectorDuration, time.Now())
	// Brightening lets a dark photo be refused as dark, not as empty.
	brightest := slices.Max(s.image.SampleLuma(view, image.Pt(32, 32)))
	side := detector.InputSide()
	input := s.input[:3*side*side]
	s.image.SampleRGB(view, image.Pt(side, side), min(max(minBrightestLuma/float64(brightest), 1), maxGain), input)
	return detector.Detect(input)
}

func containsFaceAt(faces []Face, point r2.Vec) bool {
	return slices.ContainsFunc(faces, func(found Face) bool {
		return r2.Norm(r2.Sub(found.Mesh.Project(mesh.NoseTip), point)) < found.Height()/3
	})
}

func addElapsedTime(total *time.Duration, startTime time.Time) {
	*total += time.Since(startTime)
}
