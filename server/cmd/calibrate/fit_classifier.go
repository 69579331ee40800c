package main

import (
	"math"
	"slices"

	"gonum.org/v1/gonum/floats"
	"gonum.org/v1/gonum/mat"
	"gonum.org/v1/gonum/stat"

	"ovalo.app/server/internal/analysis/estimator"
)

const (
	// The shares of all portraits that the two defined shapes receive. Triangle's is smaller,
	// because nearly all of it falls on the studio's people.
	diamondShare  = 0.036
	triangleShare = 0.03
	// Among ordinary people, the share of each learned shape is kept within these bounds.
	minShapeShare = 0.03
	maxShapeShare = 0.28
	offsetStep    = 0.01
	maxStepCount  = 500
	// heartOffset returns to Heart the share that the classifier's contradiction penalty takes.
	heartOffset = 0.3
	// setOffsetWeight penalizes the direction from the labelled photos to the studio's.
	setOffsetWeight = 1.3
)

func fitClassifier(coefficients *estimator.Coefficients, fitter shapeFitter, samples sampleSet) error {
	discriminants, err := fitDiscriminants(fitter.space, samples)
	if err != nil {
		return err
	}
	classifier := &coefficients.Classifier
	for index, discriminant := range discriminants {
		classifier.Discriminants[index] = fitter.basis.expand(discriminant)
	}
	predictEvidence := func(x *sample) estimator.Evidence { return coefficients.PredictEvidence(x.extraction.Features) }
	portraits := mapSlice(samples.selectPortraits(), predictEvidence)
	for index := range classifier.ProportionScales {
		values := mapSlice(portraits, func(e estimator.Evidence) float64 { return e.ListLogProportions()[index] })
		classifier.ProportionScales[index] = estimator.Scale{Center: calculateQuantile(values, 0.5), Spread: stat.StdDev(values, nil)}
	}
	classifier.Offsets[estimator.HeartIndex] = heartOffset
	setDefinedShapeOffsets(classifier, portraits)
	balanceLearnedShapes(classifier, mapSlice(samples.selectPhotos(studioSet), predictEvidence))
	return nil
}

// fitDiscriminants is linear discriminant analysis in two steps. The first, heavily penalized,
// finds the directions that separate the labels and are steady between photos of one person. The
// second, within those few directions, turns them into log-probabilities.
func fitDiscriminants(components *space, samples sampleSet) ([]estimator.LinearModel, error) {
	labelled := samples.selectPhotos(labelledSet)
	classes := make([]sampleSet, estimator.LearnedShapeCount)
	for _, member := range labelled {
		classes[member.shapeIndex] = append(classes[member.shapeIndex], member)
	}
	weights := penalty{smile: 45, day: 2, variation: 40, ridge: 0.03}
	covariance := components.addPenalty(calculateWithinClassCovariance(components, classes), weights)
	// The labelled photos differ from the studio's in lens, pose and makeup, which is not shape.
	labelledMean := components.calculateMean(labelled)
	setOffset := subtract(components.calculateMean(samples.selectNeutral()), labelledMean)
	covariance.SymRankOne(covariance, setOffsetWeight, mat.NewVecDense(len(setOffset), setOffset))

	// The class means span one dimension fewer than there are classes.
	directions := make([][]float64, len(classes)-1)
	for index := range directions {
		var err error
		if directions[index], err = solve(covariance, subtract(components.calculateMean(classes[index]), labelledMean)); err != nil {
			return nil, err
		}
	}
	reduced := &space{getVector: func(x *sample) []float64 {
		return mapSlice(directions, func(direction []float64) float64 { return floats.Dot(direction, components.getVector(x)) })
	}}
	reducedCovariance := calculateWithinClassCovariance(reduced, classes)

	var models []estimator.LinearModel
	for _, class := range classes {
		mean := reduced.calculateMean(class)
		solution, err := solve(reducedCovariance, mean)
		if err != nil {
			return nil, err
		}
		logPrior := math.Log(float64(len(class)) / float64(len(labelled)))
		model := estimator.LinearModel{Bias: logPrior - floats.Dot(solution, mean)/2, Weights: make([]float64, len(labelledMean))}
		for index, direction := range directions {
			floats.AddScaled(model.Weights, solution[index], direction)
		}
		models = append(models, model)
	}
	return models, nil
}

func calculateWithinClassCovariance(vectors *space, classes []sampleSet) *mat.SymDense {
	return calculateSecondMoment(slices.Concat(mapSlice(classes, vectors.listCenteredVectors)...))
}

func setDefinedShapeOffsets(classifier *estimator.Classifier, portraits []estimator.Evidence) {
	for index, share := range map[int]float64{estimator.DiamondIndex: diamondShare, estimator.TriangleIndex: triangleShare} {
		margins := mapSlice(portraits, func(evidence estimator.Evidence) float64 {
			logits := classifier.CalculateLogits(evidence)
			return logits[index] - slices.Max(logits[:estimator.LearnedShapeCount])
		})
		classifier.Offsets[index] = -calculateQuantile(margins, 1-share)
	}
}

// balanceLearnedShapes moves the offsets no further than the bounds on each share require.
func balanceLearnedShapes(classifier *estimator.Classifier, ordinaryPeople []estimator.Evidence) {
	for range maxStepCount {
		var shares [estimator.ShapeCount]float64
		for _, evidence := range ordinaryPeople {
			shares[classifier.FindShapeIndex(evidence)] += 1 / float64(len(ordinaryPeople))
		}
		for index, share := range shares[:estimator.LearnedShapeCount] {
			classifier.Offsets[index] += offsetStep * (toIndicator(share < minShapeShare) - toIndicator(share > maxShapeShare))
		}
	}
}
