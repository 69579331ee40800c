package main

import (
	"errors"
	"math"

	"gonum.org/v1/gonum/floats"
	"gonum.org/v1/gonum/floats/scalar"
	"gonum.org/v1/gonum/mat"
	"gonum.org/v1/gonum/stat"

	"ovalo.app/server/internal/analysis/estimator"
)

const (
	componentCount = 250
	// featureMapWeight is the total spread of the feature map relative to the mesh's.
	featureMapWeight = 0.85
	// spreadFloor, relative to the mean spread, keeps nearly constant activations from being amplified.
	spreadFloor = 0.3
	// significantDigitCount keeps the coefficients file small, at no measurable cost in accuracy.
	significantDigitCount = 3
)

// basis projects the thousands of shape features onto their leading principal components, which
// a few hundred people can support.
type basis struct {
	mean []float64
	// components has one row per component, and one column per feature.
	components *mat.Dense
}

func getShapeFeatures(x *sample) []float64 {
	return x.extraction.Features.Shape
}

func fitBasis(portraits sampleSet) (*basis, error) {
	features := &space{getVector: getShapeFeatures}
	centered := stackRows(features.listCenteredVectors(portraits))
	scales := calculateFeatureScales(centered)
	applyScales := func(_, column int, value float64) float64 { return value * scales[column] }
	centered.Apply(applyScales, centered)

	// There are fewer photos than features, so the Gram matrix is the smaller problem.
	var gram mat.SymDense
	gram.SymOuterK(1, centered)
	var decomposition mat.EigenSym
	if !decomposition.Factorize(&gram, true) {
		return nil, errors.New("fit principal components: eigendecomposition failed")
	}
	var eigenvectors mat.Dense
	decomposition.VectorsTo(&eigenvectors)
	photoCount := len(portraits)
	firstIndex := max(photoCount-componentCount, 1)
	eigenvalues := decomposition.Values(nil)[firstIndex:]

	var components mat.Dense
	components.Mul(eigenvectors.Slice(0, photoCount, firstIndex, photoCount).T(), centered)
	components.Apply(func(row, column int, value float64) float64 {
		return value * scales[column] / math.Sqrt(eigenvalues[row])
	}, &components)
	return &basis{mean: features.calculateMean(portraits), components: &components}, nil
}

// calculateFeatureScales evens out the feature map's activations, and gives the mesh a total
// spread of 1 and the feature map one of featureMapWeight.
func calculateFeatureScales(centered *mat.Dense) []float64 {
	_, featureCount := centered.Dims()
	spreads, scales := make([]float64, featureCount), make([]float64, featureCount)
	for column := range spreads {
		spreads[column] = stat.StdDev(mat.Col(nil, column, centered), nil)
	}
	meshSpreads, mapSpreads := spreads[:estimator.MeshFeatureCount], spreads[estimator.MeshFeatureCount:]
	meshScales, mapScales := scales[:estimator.MeshFeatureCount], scales[estimator.MeshFeatureCount:]
	floats.AddConst(1/floats.Norm(meshSpreads, 2), meshScales)

	floor := spreadFloor * stat.Mean(mapSpreads, nil)
	for index, spread := range mapSpreads {
		mapScales[index] = 1 / (spread + floor)
	}
	floats.Mul(mapSpreads, mapScales)
	floats.Scale(featureMapWeight/floats.Norm(mapSpreads, 2), mapScales)
	return scales
}

// newProjectedSpace returns the space of the samples' principal components.
func (b *basis) newProjectedSpace(samples sampleSet) *space {
	centered := stackRows(mapSlice(samples, func(x *sample) []float64 { return subtract(getShapeFeatures(x), b.mean) }))
	var projected mat.Dense
	projected.Mul(centered, b.components.T())
	vectors := map[*sample][]float64{}
	for index, member := range samples {
		vectors[member] = projected.RawRowView(index)
	}
	return newSpace(samples, func(x *sample) []float64 { return vectors[x] })
}

// expand converts a model of the principal components to the same model of the features.
func (b *basis) expand(model estimator.LinearModel) estimator.LinearModel {
	var product mat.VecDense
	product.MulVec(b.components.T(), mat.NewVecDense(len(model.Weights), model.Weights))
	weights := mapSlice(product.RawVector().Data, roundSignificant)
	return estimator.LinearModel{Bias: model.Bias - floats.Dot(weights, b.mean), Weights: weights}
}

func roundSignificant(value float64) float64 {
	if value == 0 {
		return 0
	}
	return scalar.Round(value, significantDigitCount-1-int(math.Floor(math.Log10(math.Abs(value)))))
}
