package mesh

import (
	"errors"
	"fmt"
	"math"
	"slices"

	"gonum.org/v1/gonum/mat"
	"gonum.org/v1/gonum/spatial/r2"
	"gonum.org/v1/gonum/spatial/r3"

	"ovalo.app/server/internal/analysis/raster"
	"ovalo.app/server/internal/facemodel"
)

// Canonical is the average face, in centimeters, to which measured meshes are aligned.
type Canonical struct {
	Points Mesh
	// mirrorIndices maps each point to its counterpart on the other side of the face.
	mirrorIndices [facemodel.MeshPointCount]int
}

// Pose is the direction of the camera from the face. It is zero for a frontal photo, and does not
// depend on rotation in the image plane.
type Pose struct {
	YawDeg, PitchDeg float64
}

// LoadCanonical returns the embedded canonical mesh.
func LoadCanonical() (*Canonical, error) {
	points, err := facemodel.ReadCanonicalMesh()
	if err != nil {
		return nil, err
	}
	canonical := &Canonical{Points: points}
	for index, point := range points {
		canonical.mirrorIndices[index] = slices.Index(points[:], r3.Vec{X: -point.X, Y: point.Y, Z: point.Z})
		if canonical.mirrorIndices[index] < 0 {
			return nil, fmt.Errorf("canonical mesh has no counterpart for point %d", index)
		}
	}
	return canonical, nil
}

// Mirror reflects source about the plane X = axisX, and exchanges left and right points.
func (c *Canonical) Mirror(source *Mesh, axisX float64) *Mesh {
	var mirrored Mesh
	for index, mirrorIndex := range c.mirrorIndices {
		mirrored[index] = source[mirrorIndex]
		mirrored[index].X = 2*axisX - mirrored[index].X
	}
	return &mirrored
}

// Align translates, rotates and scales source onto the canonical mesh (Procrustes analysis).
func (c *Canonical) Align(source *Mesh) (*Mesh, Pose, error) {
	sourceCentroid, targetCentroid := source.calculateCentroid(), c.Points.calculateCentroid()
	covariance, product := r3.NewMat(nil), r3.NewMat(nil)
	var sourceVariance, targetVariance float64
	for index := range source {
		from, to := r3.Sub(source[index], sourceCentroid), r3.Sub(c.Points[index], targetCentroid)
		product.Outer(1, to, from)
		covariance.Add(covariance, product)
		sourceVariance += r3.Norm2(from)
		targetVariance += r3.Norm2(to)
	}
	var decomposition mat.SVD
	if !decomposition.Factorize(covariance, mat.SVDFull) {
		return nil, Pose{}, errors.New("align mesh: singular value decomposition failed")
	}
	var u, v mat.Dense
	decomposition.UTo(&u)
	decomposition.VTo(&v)
	rotation := r3.NewMat(nil)
	rotation.Mul(&u, v.T())

	var aligned Mesh
	scale := math.Sqrt(targetVariance / sourceVariance)
	for index, point := range source {
		aligned[index] = r3.Add(targetCentroid, r3.Scale(scale, rotation.MulVec(r3.Sub(point, sourceCentroid))))
	}
	viewDirection := rotation.MulVec(r3.Vec{Z: 1})
	return &aligned, Pose{
		YawDeg:   math.Atan2(viewDirection.X, viewDirection.Z) * 180 / math.Pi,
		PitchDeg: math.Atan2(viewDirection.Y, math.Hypot(viewDirection.X, viewDirection.Z)) * 180 / math.Pi,
	}, nil
}

// FitSimilarity returns the least-squares translation, rotation and scale from the canonical
// mesh's front view to source's image plane.
func (c *Canonical) FitSimilarity(source *Mesh) raster.Frame {
	sourceCentroid, targetCentroid := source.calculateCentroid(), c.Points.calculateCentroid()
	from, to := r2.Vec{X: targetCentroid.X, Y: targetCentroid.Y}, r2.Vec{X: sourceCentroid.X, Y: sourceCentroid.Y}
	var axis r2.Vec
	var variance float64
	for index := range source {
		canonical, measured := r2.Sub(c.Points.Project(index), from), r2.Sub(source.Project(index), to)
		axis = r2.Add(axis, r2.Vec{X: r2.Dot(canonical, measured), Y: r2.Cross(canonical, measured)})
		variance += r2.Norm2(canonical)
	}
	similarity := raster.NewSquareFrame(r2.Vec{}, r2.Scale(1/variance, axis))
	similarity.Origin = r2.Sub(to, similarity.MapVector(from))
	return similarity
}

// LocateRegion returns where a rectangle of the canonical mesh's front view lies in source's image
// plane, by an affine fit to the points around it.
func (c *Canonical) LocateRegion(source *Mesh, region r2.Box) (raster.Frame, error) {
	const marginCm = 0.7
	margin := r2.Vec{X: marginCm, Y: marginCm}
	neighborhood := r2.Box{Min: r2.Sub(region.Min, margin), Max: r2.Add(region.Max, margin)}
	var from, to []float64
	for index, point := range c.Points {
		if neighborhood.Contains(c.Points.Project(index)) {
			from, to = append(from, 1, point.X, point.Y), append(to, source[index].X, source[index].Y)
		}
	}
	var solution mat.Dense
	if err := solution.Solve(mat.NewDense(len(to)/2, 3, from), mat.NewDense(len(to)/2, 2, to)); err != nil {
		return raster.Frame{}, fmt.Errorf("locate region %v: %w", region, err)
	}
	readRow := func(row int) r2.Vec { return r2.Vec{X: solution.At(row, 0), Y: solution.At(row, 1)} }
	affine := raster.Frame{Origin: readRow(0), XAxis: readRow(1), YAxis: readRow(2)}
	return affine.MapFrame(raster.NewRectangleFrame(region.Min.X, region.Min.Y, region.Max.X, region.Max.Y)), nil
}
