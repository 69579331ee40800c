package main

import (
	"fmt"
	"maps"
	"slices"

	"gonum.org/v1/gonum/floats"
	"gonum.org/v1/gonum/mat"

	"ovalo.app/server/internal/analysis/estimator"
)

// space gives each sample a vector, and solves regularized linear problems on those vectors.
type space struct {
	getVector func(*sample) []float64
	// The covariances of what a model must ignore.
	smile, day, variation, group *mat.SymDense
}

// penalty weighs a space's covariances, and the identity, against the fit to the targets. Every
// penalty in this command was chosen by cross-validation.
type penalty struct {
	smile, day, variation, group, ridge float64
}

func newSpace(samples sampleSet, getVector func(*sample) []float64) *space {
	s := &space{getVector: getVector}
	s.smile = s.calculatePairCovariance(samples.listSmilePairs())
	s.day = s.calculatePairCovariance(samples.listDayPairs())
	s.variation = s.calculatePairCovariance(samples.listVariationPairs())
	s.group = s.calculateGroupCovariance(samples.selectNeutral())
	return s
}

// calculatePairCovariance returns the covariance within a person, half that of the differences.
func (s *space) calculatePairCovariance(pairs []pair) *mat.SymDense {
	covariance := calculateSecondMoment(mapSlice(pairs, func(p pair) []float64 {
		return subtract(s.getVector(p.second), s.getVector(p.first))
	}))
	covariance.ScaleSym(0.5, covariance)
	return covariance
}

// calculateGroupCovariance returns the covariance of the means of each gender and each ethnicity.
func (s *space) calculateGroupCovariance(samples sampleSet) *mat.SymDense {
	overallMean := s.calculateMean(samples)
	var offsets [][]float64
	for _, attribute := range listAttributes() {
		groups := samples.groupBy(attribute.getValue)
		for _, name := range slices.Sorted(maps.Keys(groups)) {
			offset := subtract(s.calculateMean(groups[name]), overallMean)
			offsets = append(offsets, slices.Repeat([][]float64{offset}, len(groups[name]))...)
		}
	}
	return calculateSecondMoment(offsets)
}

// attribute is a manifest column by which no score should differ.
type attribute struct {
	name     string
	getValue func(*sample) string
}

func listAttributes() []attribute {
	return []attribute{
		{"gender", func(x *sample) string { return x.gender }},
		{"ethnicity", func(x *sample) string { return x.ethnicity }},
	}
}

func (s *space) calculateMean(samples sampleSet) []float64 {
	mean := make([]float64, len(s.getVector(samples[0])))
	for _, member := range samples {
		floats.AddScaled(mean, 1/float64(len(samples)), s.getVector(member))
	}
	return mean
}

func (s *space) listCenteredVectors(samples sampleSet) [][]float64 {
	mean := s.calculateMean(samples)
	return mapSlice(samples, func(x *sample) []float64 { return subtract(s.getVector(x), mean) })
}

// addPenalty returns covariance plus the weighted covariances of what a model must ignore.
func (s *space) addPenalty(covariance *mat.SymDense, weights penalty) *mat.SymDense {
	size := covariance.SymmetricDim()
	sum := mat.NewSymDense(size, nil)
	for row := range size {
		for column := row; column < size; column++ {
			sum.SetSym(row, column, covariance.At(row, column)+
				weights.smile*s.smile.At(row, column)+weights.day*s.day.At(row, column)+
				weights.variation*s.variation.At(row, column)+weights.group*s.group.At(row, column))
		}
		sum.SetSym(row, row, sum.At(row, row)+weights.ridge)
	}
	return sum
}

// regress returns the penalized least-squares model of getTarget.
func (s *space) regress(samples sampleSet, getTarget func(*sample) float64, weights penalty) (estimator.LinearModel, error) {
	centered := s.listCenteredVectors(samples)
	crossCovariance, targetMean := make([]float64, len(centered[0])), 0.0
	for index, member := range samples {
		weightedTarget := getTarget(member) / float64(len(samples))
		floats.AddScaled(crossCovariance, weightedTarget, centered[index])
		targetMean += weightedTarget
	}
	solution, err := solve(s.addPenalty(calculateSecondMoment(centered), weights), crossCovariance)
	if err != nil {
		return estimator.LinearModel{}, err
	}
	return estimator.LinearModel{Bias: targetMean - floats.Dot(solution, s.calculateMean(samples)), Weights: solution}, nil
}

func calculateSecondMoment(rows [][]float64) *mat.SymDense {
	var moment mat.SymDense
	moment.SymOuterK(1/float64(len(rows)), stackRows(rows).T())
	return &moment
}

func stackRows(rows [][]float64) *mat.Dense {
	return mat.NewDense(len(rows), len(rows[0]), slices.Concat(rows...))
}

func subtract(first, second []float64) []float64 {
	return floats.SubTo(make([]float64, len(first)), first, second)
}

func solve(matrix mat.Matrix, rightSide []float64) ([]float64, error) {
	var solution mat.VecDense
	if err := solution.SolveVec(matrix, mat.NewVecDense(len(rightSide), rightSide)); err != nil {
		return nil, fmt.Errorf("solve linear system (size=%d): %w", len(rightSide), err)
	}
	return solution.RawVector().Data, nil
}
