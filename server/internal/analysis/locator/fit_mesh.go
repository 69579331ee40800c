package locator

import (
	"context"
	"image"
	"time"

	"gonum.org/v1/gonum/spatial/r2"
	"gonum.org/v1/gonum/spatial/r3"

	"ovalo.app/server/internal/analysis/mesh"
	"ovalo.app/server/internal/analysis/raster"
	"ovalo.app/server/internal/facemodel"
)

const (
	// The crop is a square of the canonical mesh's front view, 1.5 times the face's height.
	cropSideCm    = 26
	cropCenterYCm = 0.25
	// The mean size and vertical offset of that crop, in units of a detection's size.
	detectionCropScale   = 1.61
	detectionCropOffsetY = -0.03
	// The mesh depends slightly on its crop, so passes continue until the last two crops differ
	// by less than cropTolerance of their side. Nearly every upright face needs minPassCount.
	cropTolerance = 0.012
	minPassCount  = 3
	maxPassCount  = 6
	// minCandidateLogit ends the passes early for what is clearly not a face.
	minCandidateLogit = 0
	// targetFaceLuma is the brightness to which every face is scaled, whatever its exposure or tone.
	targetFaceLuma = 0.6
)

func calculateDetectionCrop(detection facemodel.Detection, view raster.Frame) raster.Frame {
	xAxis := r2.Scale(detection.Size, r2.Unit(detection.EyeAxis))
	box := raster.NewSquareFrame(detection.Center, xAxis)
	center := r2.Add(detection.Center, r2.Scale(detectionCropOffsetY, box.YAxis))
	return view.MapFrame(raster.NewSquareFrame(center, r2.Scale(detectionCropScale, xAxis)))
}

// pass is one run of the mesh model.
type pass struct {
	crop       raster.Frame
	prediction *facemodel.MeshPrediction
	// points are in image pixels.
	points *mesh.Mesh
}

// fitMesh runs the mesh model on crops that follow the face, mirroring every second one, and
// averages the last two passes. The average cancels the model's own left-right bias, so a
// mirrored photo gives a mirrored mesh.
func (s *search) fitMesh(ctx context.Context, crop raster.Frame) (Face, error) {
	defer addElapsedTime(&s.result.MeshDuration, time.Now())
	var previous pass
	for passCount := 1; ; passCount++ {
		current, err := s.runPass(ctx, crop, passCount%2 == 0)
		if err != nil {
			return Face{}, err
		}
		if passCount == 1 {
			previous = current
		}
		fitted := averagePasses(previous, current)
		hasConverged := passCount >= minPassCount && measureCropChange(previous.crop, crop) < cropTolerance
		if hasConverged || passCount == maxPassCount || fitted.PresenceLogit < minCandidateLogit {
			return fitted, nil
		}
		previous, crop = current, s.calculateCrop(fitted.Mesh, 1)
	}
}

// RefineFace fits a face again from four more passes, direct and mirrored at two crop sizes. The
// average has less of the model's own noise.
func (l *Locator) RefineFace(ctx context.Context, photo *raster.Image, found Face) (Face, error) {
	s := search{Locator: l, image: photo, input: l.inputs.Get().(*inputBuffer)}
	defer l.inputs.Put(s.input)
	var passes []pass
	for _, scale := range []float64{0.985, 1.015} {
		for _, isMirrored := range []bool{false, true} {
			current, err := s.runPass(ctx, l.calculateCrop(found.Mesh, scale), isMirrored)
			if err != nil {
				return Face{}, err
			}
			passes = append(passes, current)
		}
	}
	return averagePasses(passes...), nil
}

func (l *Locator) calculateCrop(points *mesh.Mesh, scale float64) raster.Frame {
	canonicalCrop := raster.NewSquareFrame(r2.Vec{Y: cropCenterYCm}, r2.Vec{X: scale * cropSideCm})
	return l.canonical.FitSimilarity(points).MapFrame(canonicalCrop)
}

func (s *search) runPass(ctx context.Context, crop raster.Frame, isMirrored bool) (pass, error) {
	if err := ctx.Err(); err != nil {
		return pass{}, err
	}
	sampled := crop
	if isMirrored {
		sampled = crop.MapFrame(raster.NewRectangleFrame(1, 0, 0, 1))
	}
	inputSize := image.Pt(facemodel.MeshInputSide, facemodel.MeshInputSide)
	s.image.SampleRGB(sampled, inputSize, s.calculateFaceGain(crop), s.input[:])
	prediction, err := s.models.PredictMesh(s.input[:])
	if err != nil {
		return pass{}, err
	}
	points := (*mesh.Mesh)(&prediction.Points)
	if isMirrored {
		points = s.canonical.Mirror(points, 0.5)
	}
	return pass{crop: crop, prediction: prediction, points: mapToImage(points, crop)}, nil
}

func (s *search) calculateFaceGain(crop raster.Frame) float64 {
	faceCenter := crop.MapFrame(raster.NewRectangleFrame(0.35, 0.35, 0.65, 0.65))
	samples := s.image.SampleLuma(faceCenter, image.Pt(16, 16))
	var lumaSum float64
	for _, luma := range samples {
		lumaSum += float64(luma)
	}
	return min(targetFaceLuma*float64(len(samples))/lumaSum, maxGain)
}

func averagePasses(passes ...pass) Face {
	weight := 1 / float64(len(passes))
	average := Face{Mesh: &mesh.Mesh{}, FeatureMap: make([]float64, facemodel.FeatureMapLength)}
	for _, current := range passes {
		average.PresenceLogit += weight * current.prediction.PresenceLogit
		for index, point := range current.points {
			average.Mesh[index] = r3.Add(average.Mesh[index], r3.Scale(weight, point))
		}
		for index, value := range current.prediction.FeatureMap {
			average.FeatureMap[index] += weight * float64(value)
		}
	}
	return average
}

func mapToImage(points *mesh.Mesh, crop raster.Frame) *mesh.Mesh {
	var mapped mesh.Mesh
	depthScale := crop.Width()
	for index, point := range points {
		position := crop.MapPoint(points.Project(index))
		mapped[index] = r3.Vec{X: position.X, Y: position.Y, Z: point.Z * depthScale}
	}
	return &mapped
}

// measureCropChange bounds how far a corner moves between two crops, as a fraction of the side.
func measureCropChange(first, second raster.Frame) float64 {
	translation := r2.Norm(r2.Sub(first.Center(), second.Center()))
	return (translation + r2.Norm(r2.Sub(first.XAxis, second.XAxis))/2) / first.Width()
}
