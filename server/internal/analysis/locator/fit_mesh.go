package locator

import (
	"context"
	"image"
	"slices"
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
	// The mesh depends slightly on its crop, so the crop is refitted until a corner moves by less
	// than cropTolerance of its side.
	cropTolerance = 0.01
	maxPassCount  = 4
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

// fitMesh refines crop on the face, then averages the predictions for it and for its mirror image.
// The average cancels the model's own left-right bias, so a mirrored photo gives a mirrored mesh.
func (s *search) fitMesh(ctx context.Context, crop raster.Frame) (Face, error) {
	defer addElapsedTime(&s.result.MeshDuration, time.Now())
	for passCount := 1; ; passCount++ {
		s.sampleCrop(crop)
		prediction, err := s.predictMesh(ctx)
		if err != nil {
			return Face{}, err
		}
		points := mapToImage((*mesh.Mesh)(&prediction.Points), crop)
		if prediction.PresenceLogit < minCandidateLogit {
			return Face{Mesh: points, PresenceLogit: prediction.PresenceLogit}, nil
		}
		nextCrop := s.canonical.FitSimilarity(points).MapFrame(
			raster.NewSquareFrame(r2.Vec{Y: cropCenterYCm}, r2.Vec{X: cropSideCm}))
		if passCount == maxPassCount || (passCount > 1 && measureCropChange(crop, nextCrop) < cropTolerance) {
			return s.averageWithMirrorImage(ctx, prediction, crop)
		}
		crop = nextCrop
	}
}

func (s *search) sampleCrop(crop raster.Frame) {
	const gridSide = 16
	var lumaSum float64
	faceCenter := crop.MapFrame(raster.NewRectangleFrame(0.35, 0.35, 0.65, 0.65))
	for _, luma := range s.image.SampleLuma(faceCenter, image.Pt(gridSide, gridSide)) {
		lumaSum += float64(luma)
	}
	gain := min(targetFaceLuma*gridSide*gridSide/lumaSum, maxGain)
	s.image.SampleRGB(crop, image.Pt(facemodel.MeshInputSide, facemodel.MeshInputSide), gain, s.input[:])
}

func (s *search) predictMesh(ctx context.Context) (*facemodel.MeshPrediction, error) {
	if err := ctx.Err(); err != nil {
		return nil, err
	}
	return s.models.PredictMesh(s.input[:])
}

// averageWithMirrorImage expects s.input to hold the crop from which direct was predicted.
func (s *search) averageWithMirrorImage(ctx context.Context, direct *facemodel.MeshPrediction, crop raster.Frame) (Face, error) {
	for row := range slices.Chunk(s.input[:], facemodel.MeshInputSide) {
		slices.Reverse(row)
	}
	mirrored, err := s.predictMesh(ctx)
	if err != nil {
		return Face{}, err
	}
	featureMap := make([]float64, len(direct.FeatureMap))
	for index := range featureMap {
		featureMap[index] = float64(direct.FeatureMap[index]+mirrored.FeatureMap[index]) / 2
	}
	points := mesh.Average((*mesh.Mesh)(&direct.Points), s.canonical.Mirror((*mesh.Mesh)(&mirrored.Points), 0.5))
	return Face{
		Mesh:          mapToImage(points, crop),
		FeatureMap:    featureMap,
		PresenceLogit: (direct.PresenceLogit + mirrored.PresenceLogit) / 2,
	}, nil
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
