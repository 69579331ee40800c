package main

import (
	"fmt"
	"maps"
	"math"
	"math/rand/v2"
	"runtime"
	"slices"

	"golang.org/x/sync/errgroup"

	"ovalo.app/server/internal/analysis"
	"ovalo.app/server/internal/analysis/estimator"
	"ovalo.app/server/internal/face"
)

const (
	foldCount = 6
	// partitionCount is the number of random partitions into folds. Figures are their mean.
	partitionCount = 2
	// retakeNoiseQuantile is the share of retakes whose score difference is within the retake noise.
	retakeNoiseQuantile = 0.8
)

// fold is a model, and the people that it was not fitted on.
type fold struct {
	coefficients *estimator.Coefficients
	heldOut      sampleSet
}

// predictions hold the analysis of each sample by a model that has never seen the person.
type predictions map[*sample]analysis.Result

// calibrate returns the coefficients fitted on all samples, and the cross-validated figures.
func calibrate(samples sampleSet) (*estimator.Coefficients, []figure, error) {
	accepted := samples.filter(func(x *sample) bool { return x.refusal == nil && x.set != turnedSet && x.set != noFaceSet })
	if err := checkSampleCounts(accepted); err != nil {
		return nil, nil, err
	}
	coefficients, err := fitCoefficients(accepted)
	if err != nil {
		return nil, nil, err
	}
	var figuresByPartition [][]figure
	for seed := range uint64(partitionCount) {
		folds, err := fitFolds(accepted, seed)
		if err != nil {
			return nil, nil, err
		}
		predicted := predictHeldOut(folds)
		figuresByPartition = append(figuresByPartition, listAccuracyFigures(accepted, predicted))
		if seed == 0 {
			coefficients.Classifier.RetakeDifferences = listRetakeDifferences(folds)
			coefficients.Scorer.RetakeNoise = calculateRetakeNoise(accepted.listDayPairs(), predicted)
		}
	}
	figures := slices.Concat(listDetectionFigures(samples), averageFigures(figuresByPartition), listNoiseFigures(coefficients))
	return coefficients, figures, nil
}

// checkSampleCounts requires enough people of each kind for every fold to be fitted.
func checkSampleCounts(samples sampleSet) error {
	const minSubjectCount = 2 * foldCount
	groups := map[string]sampleSet{
		"neutral studio": samples.selectNeutral(),
		"smiling studio": mapSlice(samples.listSmilePairs(), func(p pair) *sample { return p.second }),
		"repeat":         mapSlice(samples.listDayPairs(), func(p pair) *sample { return p.second }),
	}
	for index, shape := range estimator.ListShapes()[:estimator.LearnedShapeCount] {
		groups["labelled "+string(shape)] = samples.filter(func(x *sample) bool { return x.shapeIndex == index })
	}
	for _, name := range slices.Sorted(maps.Keys(groups)) {
		if subjectCount := len(groups[name].groupBy(getSubjectID)); subjectCount < minSubjectCount {
			return fmt.Errorf("need %s photos of at least %d people, found %d", name, minSubjectCount, subjectCount)
		}
	}
	return nil
}

func getSubjectID(x *sample) string {
	return x.subjectID
}

// assignFolds returns the fold of each subject, spreading every set evenly over the folds.
func assignFolds(samples sampleSet, seed uint64) map[string]int {
	random := rand.New(rand.NewPCG(seed, 0))
	foldBySubject := map[string]int{}
	for _, set := range []string{studioSet, labelledSet, repeatSet} {
		subjectIDs := slices.Sorted(maps.Keys(samples.selectPhotos(set).groupBy(getSubjectID)))
		for position, index := range random.Perm(len(subjectIDs)) {
			foldBySubject[subjectIDs[index]] = position % foldCount
		}
	}
	return foldBySubject
}

func fitFolds(samples sampleSet, seed uint64) ([]fold, error) {
	foldBySubject := assignFolds(samples, seed)
	folds := make([]fold, foldCount)
	var group errgroup.Group
	group.SetLimit(runtime.GOMAXPROCS(0))
	for index := range folds {
		group.Go(func() (err error) {
			folds[index].heldOut = samples.filter(func(x *sample) bool { return foldBySubject[x.subjectID] == index })
			training := samples.filter(func(x *sample) bool { return foldBySubject[x.subjectID] != index })
			folds[index].coefficients, err = fitCoefficients(training)
			return err
		})
	}
	return folds, group.Wait()
}

// listRetakeDifferences returns how the evidence changes from a neutral photo to a smiling one.
func listRetakeDifferences(folds []fold) []estimator.Evidence {
	var differences []estimator.Evidence
	for _, current := range folds {
		for _, photos := range current.heldOut.listSmilePairs() {
			neutral := current.coefficients.PredictEvidence(photos.first.extraction.Features)
			smiling := current.coefficients.PredictEvidence(photos.second.extraction.Features)
			differences = append(differences, smiling.AddScaled(-1, neutral))
		}
	}
	return differences
}

func predictHeldOut(folds []fold) predictions {
	predicted := predictions{}
	for index, current := range folds {
		otherFolds := slices.Concat(folds[:index], folds[index+1:])
		current.coefficients.Classifier.RetakeDifferences = listRetakeDifferences(otherFolds)
		for _, member := range current.heldOut {
			extraction := member.extraction
			if current.coefficients.IsNearBoundary(extraction.Features) {
				extraction = member.refined
			}
			predicted[member] = analysis.Interpret(extraction, current.coefficients)
		}
	}
	return predicted
}

func calculateRetakeNoise(pairs []pair, predicted predictions) face.Scores {
	var noise face.Scores
	for _, score := range listScoreFields() {
		differences := mapSlice(pairs, func(p pair) float64 { return math.Abs(predicted.calculateScoreChange(p, score)) })
		*score.locate(&noise) = int(calculateQuantile(differences, retakeNoiseQuantile))
	}
	return noise
}
