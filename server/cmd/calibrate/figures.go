package main

import (
	"errors"
	"fmt"
	"math"
	"slices"

	"gonum.org/v1/gonum/stat"

	"ovalo.app/server/internal/analysis"
	"ovalo.app/server/internal/analysis/estimator"
	"ovalo.app/server/internal/face"
)

// figure is a line of the report.
type figure struct {
	name  string
	value float64
}

// scoreField is one of the six scores.
type scoreField struct {
	name   string
	locate func(*face.Scores) *int
}

func listScoreFields() []scoreField {
	return []scoreField{
		{"symmetry", func(s *face.Scores) *int { return &s.Symmetry }},
		{"skinQuality", func(s *face.Scores) *int { return &s.SkinQuality }},
		{"jawline", func(s *face.Scores) *int { return &s.Jawline }},
		{"cheekbones", func(s *face.Scores) *int { return &s.Cheekbones }},
		{"overall", func(s *face.Scores) *int { return &s.Overall }},
		{"potential", func(s *face.Scores) *int { return &s.Potential }},
	}
}

func calculateMean[T any](values []T, getValue func(T) float64) float64 {
	return stat.Mean(mapSlice(values, getValue), nil)
}

func calculatePercent[T any](values []T, isCounted func(T) bool) float64 {
	return 100 * calculateMean(values, func(value T) float64 { return toIndicator(isCounted(value)) })
}

func (p predictions) getScore(x *sample, score scoreField) float64 {
	scores := p[x].Scores
	return float64(*score.locate(&scores))
}

func (p predictions) calculateScoreChange(photos pair, score scoreField) float64 {
	return p.getScore(photos.second, score) - p.getScore(photos.first, score)
}

func (p predictions) hasSameShape(photos pair) bool {
	return p[photos.first].Profile.Shape == p[photos.second].Profile.Shape
}

func listDetectionFigures(samples sampleSet) []figure {
	return []figure{
		{"portraits accepted, %", calculatePercent(samples.selectPortraits(), func(x *sample) bool { return x.refusal == nil })},
		{"turned heads refused, %", calculatePercent(samples.selectPhotos(turnedSet), func(x *sample) bool { return x.refusal != nil })},
		{"photos without a face reported as such, %", calculatePercent(samples.selectPhotos(noFaceSet), func(x *sample) bool {
			return errors.Is(x.refusal, analysis.ErrNoFace)
		})},
	}
}

func listAccuracyFigures(samples sampleSet, predicted predictions) []figure {
	return slices.Concat(
		listMeasurementFigures(samples, predicted),
		listShapeFigures(samples, predicted),
		listConsistencyFigures(samples.selectPortraits(), predicted),
		listRepeatabilityFigures(samples, predicted),
		listConfidenceFigures(samples, predicted),
		listScoreFigures(samples.selectNeutral(), predicted),
	)
}

func listMeasurementFigures(samples sampleSet, predicted predictions) []figure {
	neutral := samples.selectNeutral()
	var figures []figure
	for index, name := range []string{"faceLengthToWidth", "foreheadToJaw", "cheekboneToJaw", "jawAngleDeg"} {
		figures = append(figures, figure{name + ": mean error, %", 100 * calculateMean(neutral, func(x *sample) float64 {
			m := predicted[x].Profile.Measurements
			actual := []float64{m.FaceLengthToWidth, m.ForeheadToJaw, m.CheekboneToJaw, m.JawAngleDeg}[index]
			return math.Abs(actual/math.Exp(x.template.calculateLogMeasurements()[index]) - 1)
		})})
	}
	stretched := samples.pairWithNeutral(func(x *sample) bool { return x.variation == stretchedVariation })
	return append(figures, figure{"share of a stretch that faceLengthToWidth follows, %", 100 * calculateMean(stretched, func(p pair) float64 {
		first, second := predicted[p.first].Profile.Measurements, predicted[p.second].Profile.Measurements
		expected := p.second.template.calculateLogMeasurements()[0] - p.first.template.calculateLogMeasurements()[0]
		return math.Log(second.FaceLengthToWidth/first.FaceLengthToWidth) / expected
	})})
}

func listShapeFigures(samples sampleSet, predicted predictions) []figure {
	labelled, shapes := samples.selectPhotos(labelledSet), estimator.ListShapes()
	figures := []figure{
		{"label is the shape, %", calculatePercent(labelled, func(x *sample) bool {
			return predicted[x].Profile.Shape == shapes[x.shapeIndex]
		})},
		{"label is the shape or the second shape, %", calculatePercent(labelled, func(x *sample) bool {
			return predicted[x].Profile.Shape == shapes[x.shapeIndex] || predicted[x].Profile.SecondShape == shapes[x.shapeIndex]
		})},
	}
	for _, shape := range face.Shapes() {
		hasShape := func(x *sample) bool { return predicted[x].Profile.Shape == shape }
		figures = append(figures,
			figure{fmt.Sprintf("%s: share of the studio's people, %%", shape), calculatePercent(samples.selectNeutral(), hasShape)},
			figure{fmt.Sprintf("%s: share of all portraits, %%", shape), calculatePercent(samples.selectPortraits(), hasShape)})
	}
	return figures
}

// listConsistencyFigures reports how often each shape's defining measurement is on its side of the median.
func listConsistencyFigures(portraits sampleSet, predicted predictions) []figure {
	definitions := []struct {
		shape    face.Shape
		getValue func(face.Measurements) float64
	}{
		{face.Round, func(m face.Measurements) float64 { return -m.FaceLengthToWidth }},
		{face.Square, func(m face.Measurements) float64 { return -m.JawAngleDeg }},
		{face.Heart, func(m face.Measurements) float64 { return m.ForeheadToJaw }},
		{face.Diamond, func(m face.Measurements) float64 { return m.CheekboneToJaw }},
		{face.Oblong, func(m face.Measurements) float64 { return m.FaceLengthToWidth }},
		{face.Triangle, func(m face.Measurements) float64 { return -m.ForeheadToJaw }},
	}
	var figures []figure
	for _, definition := range definitions {
		getValue := func(x *sample) float64 { return definition.getValue(predicted[x].Profile.Measurements) }
		median := calculateQuantile(mapSlice(portraits, getValue), 0.5)
		members := portraits.filter(func(x *sample) bool { return predicted[x].Profile.Shape == definition.shape })
		figures = append(figures, figure{
			fmt.Sprintf("%s: agrees with its defining measurement, %%", definition.shape),
			calculatePercent(members, func(x *sample) bool { return getValue(x) > median }),
		})
	}
	return figures
}

func listRepeatabilityFigures(samples sampleSet, predicted predictions) []figure {
	var figures []figure
	addFigures := func(name string, pairs []pair) {
		figures = append(figures, figure{name + ": same shape, %", calculatePercent(pairs, predicted.hasSameShape)})
		for _, score := range listScoreFields()[:4] {
			change := calculateMean(pairs, func(p pair) float64 { return math.Abs(predicted.calculateScoreChange(p, score)) })
			figures = append(figures, figure{fmt.Sprintf("%s: mean change in %s", name, score.name), change})
		}
	}
	addFigures("smiling", samples.listSmilePairs())
	addFigures("different days", samples.listDayPairs())
	for _, varied := range listVariations() {
		addFigures(varied.name, samples.pairWithNeutral(func(x *sample) bool { return x.variation == varied.name }))
	}
	return figures
}

func listConfidenceFigures(samples sampleSet, predicted predictions) []figure {
	isBorderline := func(x *sample) bool { return predicted[x].Profile.Confidence < face.BorderlineConfidence }
	const highConfidence = 0.8
	confidentPairs := slices.DeleteFunc(samples.listDayPairs(), func(p pair) bool {
		return predicted[p.first].Profile.Confidence < highConfidence
	})
	borderlinePairs := slices.DeleteFunc(samples.listDayPairs(), func(p pair) bool { return !isBorderline(p.first) })
	return []figure{
		{"smiling: mean confidence, %", 100 * calculateMean(samples.listSmilePairs(), func(p pair) float64 {
			return (predicted[p.first].Profile.Confidence + predicted[p.second].Profile.Confidence) / 2
		})},
		{"borderline results among the studio's people, %", calculatePercent(samples.selectNeutral(), isBorderline)},
		{"different days: same shape at confidence 0.8 or more, %", calculatePercent(confidentPairs, predicted.hasSameShape)},
		{"different days: same shape when borderline, %", calculatePercent(borderlinePairs, predicted.hasSameShape)},
	}
}

func listScoreFigures(neutral sampleSet, predicted predictions) []figure {
	var figures []figure
	for _, score := range listScoreFields() {
		getScore := func(x *sample) float64 { return predicted.getScore(x, score) }
		figures = append(figures, figure{score.name + ": standard deviation between people", stat.StdDev(mapSlice(neutral, getScore), nil)})
		for _, compared := range listAttributes() {
			var largestGap float64
			for value, group := range neutral.groupBy(compared.getValue) {
				others := neutral.filter(func(x *sample) bool { return compared.getValue(x) != value })
				largestGap = max(largestGap, math.Abs(calculateMean(group, getScore)-calculateMean(others, getScore)))
			}
			figures = append(figures, figure{fmt.Sprintf("%s: largest gap to the rest by %s", score.name, compared.name), largestGap})
		}
	}
	return figures
}

func listNoiseFigures(coefficients *estimator.Coefficients) []figure {
	return mapSlice(listScoreFields(), func(score scoreField) figure {
		return figure{score.name + ": retake noise", float64(*score.locate(&coefficients.Scorer.RetakeNoise))}
	})
}

// averageFigures takes lists that hold the same names in the same order.
func averageFigures(lists [][]figure) []figure {
	averages := slices.Clone(lists[0])
	for index := range averages {
		averages[index].value = calculateMean(lists, func(list []figure) float64 { return list[index].value })
	}
	return averages
}
