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

// detectorView is a detector's output for a square around the image, whose top edge has direction.
type detectorView struct {
	direction  r2.Vec
	frame      raster.Frame
	detections []facemodel.Detection
}

func (v detectorView) getBestLogit() float64 {
	if len(v.detections) == 0 {
		return 0
	}
	return v.detections[0].Logit
}

// New returns a Locator.
func New(models *facemodel.Models, canonical *mesh.Canonical) *Locator {
	return &Locator{models: models, canonical: canonical, inputs: sync.Pool{New: func() any { return new(inputBuffer) }}}
}

// FindFaces returns ctx.Err() if ctx is done before a model run.
func (l *Locator) FindFaces(ctx context.Context, photo *raster.Image) (Result, error) {
	s := search{Locator: l, image: photo, input: l.inputs.Get().(*inputBuffer)}
	defer l.inputs.Put(s.input)

	view, err := s.selectRotation(ctx)
	if err != nil {
		return Result{}, err
	}
	faces, err := s.addFaces(ctx, nil, view)
	if err != nil {
		return Result{}, err
	}
	minShortRangeHeight := minShortRangeSizeRatio * max(photo.Width, photo.Height)
	if len(faces) == 0 || faces[0].Height()*backgroundSizeRatio < minShortRangeHeight {
		if len(faces) == 0 {
			view.direction = r2.Vec{X: 1}
		}
		if view, err = s.detect(ctx, l.models.FullRangeDetector, view.direction); err != nil {
			return Result{}, err
		}
		if faces, err = s.addFaces(ctx, faces, view); err != nil {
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

// selectRotation runs the short-range detector on each quarter turn of the image until it is
// confident, and returns the view with the highest logit.
func (s *search) selectRotation(ctx context.Context) (detectorView, error) {
	var best detectorView
	for _, direction := range []r2.Vec{{X: 1}, {X: -1}, {Y: 1}, {Y: -1}} {
		view, err := s.detect(ctx, s.models.ShortRangeDetector, direction)
		if err != nil {
			return detectorView{}, err
		}
		if view.getBestLogit() > best.getBestLogit() {
			best = view
		}
		if best.getBestLogit() >= confidentDetectorLogit {
			break
		}
	}
	return best, nil
}

// addFaces returns faces plus the new ones among the view's detections, largest first.
func (s *search) addFaces(ctx context.Context, faces []Face, view detectorView) ([]Face, error) {
	for _, detection := range view.detections[:min(len(view.detections), maxCandidateCount)] {
		if containsFaceAt(faces, view.frame.MapPoint(detection.Center)) {
			continue
		}
		candidate, err := s.fitMesh(ctx, calculateDetectionCrop(detection, view.frame))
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

func (s *search) detect(ctx context.Context, detector *facemodel.Detector, direction r2.Vec) (detectorView, error) {
	if err := ctx.Err(); err != nil {
		return detectorView{}, err
	}
	defer addElapsedTime(&s.result.DetectorDuration, time.Now())
	center := r2.Vec{X: s.image.Width / 2, Y: s.image.Height / 2}
	frame := raster.NewSquareFrame(center, r2.Scale(viewScale*max(s.image.Width, s.image.Height), direction))
	// Brightening lets a dark photo be refused as dark, not as empty.
	brightest := slices.Max(s.image.SampleLuma(frame, image.Pt(32, 32)))
	side := detector.InputSide()
	input := s.input[:3*side*side]
	s.image.SampleRGB(frame, image.Pt(side, side), min(max(minBrightestLuma/float64(brightest), 1), maxGain), input)
	detections, err := detector.Detect(input)
	return detectorView{direction: direction, frame: frame, detections: detections}, err
}

func containsFaceAt(faces []Face, point r2.Vec) bool {
	return slices.ContainsFunc(faces, func(found Face) bool {
		return r2.Norm(r2.Sub(found.Mesh.Project(mesh.NoseTip), point)) < found.Height()/3
	})
}

func addElapsedTime(total *time.Duration, startTime time.Time) {
	*total += time.Since(startTime)
}
