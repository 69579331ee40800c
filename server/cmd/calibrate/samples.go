package main

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	"image/jpeg"
	"io/fs"
	"math/rand/v2"
	"runtime"
	"slices"

	"golang.org/x/sync/errgroup"

	"ovalo.app/server/internal/analysis"
)

const (
	stretchedVariation = "stretched"
	// variationQuality is the JPEG quality of a varied photo, whose source is already compressed.
	variationQuality = 85
)

// sample is a photo, or a variation of one, as the server's code sees it.
type sample struct {
	record
	// variation is empty for an unchanged photo.
	variation     string
	isPhotometric bool
	// The extractions are valid if refusal is nil. The fit uses the first, as most scans do.
	extraction, refined analysis.Extraction
	refusal             error
}

// pair is two samples of one person.
type pair struct {
	first, second *sample
}

// sampleSet is a list of samples with the selections that fitting and reporting share.
type sampleSet []*sample

func (s sampleSet) filter(isIncluded func(*sample) bool) sampleSet {
	return slices.DeleteFunc(slices.Clone(s), func(candidate *sample) bool { return !isIncluded(candidate) })
}

// selectPhotos returns the unchanged photos in the given sets.
func (s sampleSet) selectPhotos(sets ...string) sampleSet {
	return s.filter(func(x *sample) bool { return x.variation == "" && slices.Contains(sets, x.set) })
}

func (s sampleSet) selectPortraits() sampleSet {
	return s.selectPhotos(studioSet, labelledSet, repeatSet)
}

// selectNeutral returns the reference population: one neutral studio photo of each person.
func (s sampleSet) selectNeutral() sampleSet {
	return s.selectPhotos(studioSet).filter(func(x *sample) bool { return !x.isSmiling })
}

// pairWithNeutral pairs each selected sample, second, with the same person's neutral photo.
func (s sampleSet) pairWithNeutral(isSelected func(*sample) bool) []pair {
	neutralBySubject := s.selectNeutral().groupBy(func(x *sample) string { return x.subjectID })
	var pairs []pair
	for _, second := range s.filter(isSelected) {
		for _, first := range neutralBySubject[second.subjectID] {
			pairs = append(pairs, pair{first, second})
		}
	}
	return pairs
}

func (s sampleSet) listSmilePairs() []pair {
	return s.pairWithNeutral(func(x *sample) bool { return x.isSmiling })
}

func (s sampleSet) listVariationPairs() []pair {
	return s.pairWithNeutral(func(x *sample) bool { return x.variation != "" && x.variation != stretchedVariation })
}

// listDayPairs returns every pair of one person's photos from different days.
func (s sampleSet) listDayPairs() []pair {
	photos := s.selectPhotos(repeatSet)
	var pairs []pair
	for index, first := range photos {
		for _, second := range photos[index+1:] {
			if first.subjectID == second.subjectID {
				pairs = append(pairs, pair{first, second})
			}
		}
	}
	return pairs
}

func (s sampleSet) groupBy(getKey func(*sample) string) map[string]sampleSet {
	groups := map[string]sampleSet{}
	for _, member := range s {
		groups[getKey(member)] = append(groups[getKey(member)], member)
	}
	return groups
}

func mapSlice[From, To any](values []From, convert func(From) To) []To {
	converted := make([]To, len(values))
	for index, value := range values {
		converted[index] = convert(value)
	}
	return converted
}

// extractSamples runs every photo, and the variations of each templated one, through extractor.
func extractSamples(ctx context.Context, extractor *analysis.Extractor, directory fs.FS, records []record) (sampleSet, error) {
	samplesByRecord := make([]sampleSet, len(records))
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(runtime.GOMAXPROCS(0))
	for index, source := range records {
		group.Go(func() (err error) {
			random := rand.New(rand.NewPCG(uint64(index), 0))
			if samplesByRecord[index], err = extractRecord(ctx, extractor, directory, source, random); err != nil {
				return fmt.Errorf("extract %s: %w", source.path, err)
			}
			return nil
		})
	}
	err := group.Wait()
	return slices.Concat(samplesByRecord...), err
}

func extractRecord(ctx context.Context, extractor *analysis.Extractor, directory fs.FS, source record, random *rand.Rand) (sampleSet, error) {
	content, err := fs.ReadFile(directory, source.path)
	if err != nil {
		return nil, err
	}
	original := &sample{record: source}
	if err := original.extract(ctx, extractor, content); err != nil || source.template == nil {
		return sampleSet{original}, err
	}
	photo, err := jpeg.Decode(bytes.NewReader(content))
	if err != nil {
		return nil, err
	}

	samples, images := sampleSet{}, []image.Image{}
	for _, varied := range listVariations() {
		samples = append(samples, &sample{record: source, variation: varied.name, isPhotometric: varied.isPhotometric})
		images = append(images, varied.apply(photo, source.template, random))
	}
	for _, factor := range []float64{drawUniform(random, 0.88, 0.96), drawUniform(random, 1.04, 1.13)} {
		stretched := &sample{record: source, variation: stretchedVariation}
		var stretchedPhoto image.Image
		stretchedPhoto, stretched.template = stretch(photo, source.template, factor)
		samples, images = append(samples, stretched), append(images, stretchedPhoto)
	}
	for index, varied := range samples {
		var encoded bytes.Buffer
		if err := jpeg.Encode(&encoded, images[index], &jpeg.Options{Quality: variationQuality}); err != nil {
			return nil, err
		}
		if err := varied.extract(ctx, extractor, encoded.Bytes()); err != nil {
			return nil, err
		}
	}
	return append(samples, original), nil
}

// extract stores the features or the refusal. It fails on any other error, such as a corrupt file.
func (s *sample) extract(ctx context.Context, extractor *analysis.Extractor, photo []byte) error {
	var err error
	s.refined, err = extractor.Extract(ctx, photo, func(first analysis.Extraction) bool {
		s.extraction = first
		return true
	})
	if isQualityError(err) || errors.Is(err, analysis.ErrNoFace) || errors.Is(err, analysis.ErrMultipleFaces) {
		s.refusal = err
		return nil
	}
	return err
}

func isQualityError(err error) bool {
	_, isMatch := errors.AsType[*analysis.QualityError](err)
	return isMatch
}
