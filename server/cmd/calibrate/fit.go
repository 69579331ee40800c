package main

import (
	"slices"

	"gonum.org/v1/gonum/spatial/r2"
	"gonum.org/v1/gonum/stat"

	"ovalo.app/server/internal/analysis/estimator"
	"ovalo.app/server/internal/analysis/mesh"
	"ovalo.app/server/internal/face"
)

// shapeFitter fits linear models of the shape features, by way of their principal components.
type shapeFitter struct {
	basis *basis
	space *space
}

func (f shapeFitter) regress(samples sampleSet, getTarget func(*sample) float64, weights penalty) (estimator.LinearModel, error) {
	model, err := f.space.regress(samples, getTarget, weights)
	if err != nil {
		return estimator.LinearModel{}, err
	}
	return f.basis.expand(model), nil
}

// fitCoefficients fits everything except the retake noise, which needs held-out people.
func fitCoefficients(samples sampleSet) (*estimator.Coefficients, error) {
	components, err := fitBasis(samples.selectPortraits())
	if err != nil {
		return nil, err
	}
	fitter := shapeFitter{basis: components, space: components.newProjectedSpace(samples)}
	coefficients := &estimator.Coefficients{}
	// Each step can use the coefficients of the steps before it.
	for _, fitStep := range []func(*estimator.Coefficients, shapeFitter, sampleSet) error{
		fitMeasurements, fitClassifier, fitScorer, fitHairline, fitSmile,
	} {
		if err := fitStep(coefficients, fitter, samples); err != nil {
			return nil, err
		}
	}
	return coefficients, nil
}

func fitMeasurements(coefficients *estimator.Coefficients, fitter shapeFitter, samples sampleSet) error {
	weights := penalty{smile: 5, day: 1.2, variation: 10, ridge: 0.002}
	neutral := samples.selectNeutral()
	templated := slices.Concat(neutral, samples.filter(func(x *sample) bool { return x.variation == stretchedVariation }))
	var lowerQuartiles, upperQuartiles [estimator.MeasurementCount]float64
	for index := range coefficients.LogMeasurements {
		getTarget := func(x *sample) float64 { return x.template.calculateLogMeasurements()[index] }
		model, err := fitter.regress(templated, getTarget, weights)
		if err != nil {
			return err
		}
		coefficients.LogMeasurements[index] = model
		values := mapSlice(neutral, func(x *sample) float64 { return model.Predict(getShapeFeatures(x)) })
		lowerQuartiles[index], upperQuartiles[index] = calculateQuantile(values, 0.25), calculateQuantile(values, 0.75)
	}
	coefficients.TypicalRanges = face.TypicalRanges{
		Low:  estimator.NewMeasurements(lowerQuartiles),
		High: estimator.NewMeasurements(upperQuartiles),
	}
	return nil
}

// fitHairline follows the photo more closely than the measurements do, because it is drawn on it.
func fitHairline(coefficients *estimator.Coefficients, fitter shapeFitter, samples sampleSet) (err error) {
	coefficients.HairlineHeight, err = fitter.regress(samples.selectNeutral(), func(x *sample) float64 {
		top := x.extraction.Mesh.Project(mesh.ForeheadTop)
		up := r2.Sub(top, x.extraction.Mesh.Project(mesh.Chin))
		return r2.Dot(r2.Sub(x.template[hairline], top), up) / r2.Norm2(up)
	}, penalty{smile: 1, day: 0.1, variation: 1, ridge: 0.002})
	return err
}

func fitSmile(coefficients *estimator.Coefficients, fitter shapeFitter, samples sampleSet) (err error) {
	coefficients.Smile, err = fitter.regress(samples.selectPhotos(studioSet), func(x *sample) float64 {
		return toIndicator(x.isSmiling)
	}, penalty{variation: 1, ridge: 0.02})
	return err
}

func toIndicator(condition bool) float64 {
	if condition {
		return 1
	}
	return 0
}

func calculateQuantile(values []float64, fraction float64) float64 {
	return stat.Quantile(fraction, stat.Empirical, slices.Sorted(slices.Values(values)), nil)
}
