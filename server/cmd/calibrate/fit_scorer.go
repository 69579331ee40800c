package main

import (
	"slices"

	"gonum.org/v1/gonum/floats"
	"gonum.org/v1/gonum/mat"
	"gonum.org/v1/gonum/stat"

	"ovalo.app/server/internal/analysis/estimator"
)

func fitScorer(coefficients *estimator.Coefficients, fitter shapeFitter, samples sampleSet) (err error) {
	scorer, neutral := &coefficients.Scorer, samples.selectNeutral()
	weights := penalty{smile: 4, day: 1, variation: 10, group: 40, ridge: 0.005}
	getJawline := func(x *sample) float64 { return x.template.calculateJawlineDefinition() }
	if scorer.Jawline, err = fitter.regress(neutral, getJawline, weights); err != nil {
		return err
	}
	getCheekbones := func(x *sample) float64 { return x.template.calculateCheekboneProminence() }
	if scorer.Cheekbones, err = fitter.regress(neutral, getCheekbones, weights); err != nil {
		return err
	}
	if scorer.SkinUnevenness, err = fitSkinModel(samples, estimator.Features.ListSkinTerms); err != nil {
		return err
	}
	if scorer.MonochromeSkinUnevenness, err = fitSkinModel(samples, estimator.Features.ListMonochromeSkinTerms); err != nil {
		return err
	}
	scorer.AsymmetryPerYawDeg = fitAsymmetryPerYaw(samples.selectPortraits())

	traits := mapSlice(neutral, func(x *sample) estimator.Traits { return scorer.MeasureTraits(x.extraction.Features) })
	for index := range scorer.TraitScales {
		mean, deviation := stat.MeanStdDev(mapSlice(traits, func(t estimator.Traits) float64 { return t[index] }), nil)
		scorer.TraitScales[index] = estimator.Scale{Center: mean, Spread: deviation}
	}
	return nil
}

// fitSkinModel keeps the first term, the unevenness, and subtracts the part of it that the other
// terms predict across people, groups, retakes and variations.
func fitSkinModel(samples sampleSet, listTerms func(estimator.Features) []float64) (estimator.LinearModel, error) {
	samples = samples.filter(func(x *sample) bool { return x.variation == "" || x.isPhotometric })
	terms := newSpace(samples, func(x *sample) []float64 { return listTerms(x.extraction.Features) })
	betweenPeople := calculateSecondMoment(terms.listCenteredVectors(samples.selectPhotos(studioSet)))
	covariance := terms.addPenalty(betweenPeople, penalty{smile: 1, day: 0.5, variation: 40, group: 14})
	slopes, err := solve(covariance.SliceSym(1, covariance.SymmetricDim()), mat.Col(nil, 0, covariance)[1:])
	if err != nil {
		return estimator.LinearModel{}, err
	}
	floats.Scale(-1, slopes)
	return estimator.LinearModel{Weights: slices.Insert(slopes, 0, 1)}, nil
}

// fitAsymmetryPerYaw regresses through the origin, because mirroring negates both sides.
func fitAsymmetryPerYaw(portraits sampleSet) []float64 {
	slopes := make([]float64, len(portraits[0].extraction.Features.Asymmetry))
	var yawSquareSum float64
	for _, portrait := range portraits {
		features := portrait.extraction.Features
		floats.AddScaled(slopes, features.YawDeg, features.Asymmetry)
		yawSquareSum += features.YawDeg * features.YawDeg
	}
	floats.Scale(1/yawSquareSum, slopes)
	return slopes
}
