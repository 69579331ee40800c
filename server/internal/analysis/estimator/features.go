// Package estimator turns the features of a face into measurements, a shape and scores, with the
// coefficients that cmd/calibrate fits.
package estimator

import (
	"ovalo.app/server/internal/analysis/mesh"
	"ovalo.app/server/internal/analysis/skin"
)

const (
	// meshPointStride selects every fourth point. The rest add nothing, as neighbors move together.
	meshPointStride = 4
	// MeshFeatureCount is the number of values in Features.Shape that come from the mesh.
	MeshFeatureCount = 3 * len(mesh.Mesh{}) / meshPointStride
	// depthWeight scales Z down, because the mesh model infers depth and does not see it.
	depthWeight = 0.3
	// colorShare is under a half, because JPEG keeps less of the color than of the texture.
	colorShare = 0.4
)

// Features are the inputs of the fitted models.
type Features struct {
	// Shape is the symmetric part of the aligned mesh, MeshFeatureCount values, followed by the
	// mesh model's feature map.
	Shape []float64
	// Asymmetry is, for each paired feature point, its X and Y offset from the symmetric position.
	Asymmetry []float64
	YawDeg    float64
	Skin      skin.Statistics
}

// NewFeatures takes a mesh that is aligned to the canonical one, and its mirror image.
func NewFeatures(aligned, mirrored *mesh.Mesh, pose mesh.Pose, featureMap []float64, statistics skin.Statistics) Features {
	features := Features{
		Shape:  make([]float64, 0, MeshFeatureCount+len(featureMap)),
		YawDeg: pose.YawDeg,
		Skin:   statistics,
	}
	symmetric := mesh.Average(aligned, mirrored)
	for index := 0; index < len(symmetric); index += meshPointStride {
		point := symmetric[index]
		features.Shape = append(features.Shape, point.X, point.Y, depthWeight*point.Z)
	}
	features.Shape = append(features.Shape, featureMap...)

	// The left eye (4 points), brow (3) and nostril (2). The mouth is left out, as smiles are often one-sided.
	for _, index := range []int{33, 133, 159, 145, 70, 105, 107, 129, 98} {
		features.Asymmetry = append(features.Asymmetry,
			aligned[index].X-symmetric[index].X, aligned[index].Y-symmetric[index].Y)
	}
	return features
}

// ListSkinTerms returns the unevenness of the skin, followed by the conditions that bias it. The
// cheeks' darkness is relative to the highlights, so that it follows skin tone and not exposure.
func (f Features) ListSkinTerms() []float64 {
	s := f.Skin
	return []float64{
		colorShare*s.ColorUnevenness + (1-colorShare)*s.TextureUnevenness,
		s.HighlightLuma - s.Luma, s.Redness, s.Yellowness, s.FineDetail, s.Resolution,
	}
}

// ListMonochromeSkinTerms is ListSkinTerms without the terms that need color.
func (f Features) ListMonochromeSkinTerms() []float64 {
	s := f.Skin
	return []float64{s.TextureUnevenness, s.HighlightLuma - s.Luma, s.FineDetail, s.Resolution}
}
