package skin

import "math"

const (
	// maxLumaDeviation, from a patch's median, excludes hair, beard, frames and deep shadow.
	maxLumaDeviation = 0.4
	// maxTextureGradient, per sample, excludes folds and the edges of shadows from the texture.
	maxTextureGradient = 0.06
	// exclusionRadius, in samples, also excludes the blurred border of what is excluded.
	exclusionRadius = 2
	// maxDeviation bounds the weight of one mole or stray hair.
	maxDeviation = 0.02
	// A prior of priorSampleCount samples at a typical deviation keeps the mean defined when
	// almost no skin is visible.
	priorDeviation   = 0.005
	priorSampleCount = 100
)

// band accumulates the mean absolute difference between two box blurs.
type band struct {
	fineRadius, coarseRadius  int
	deviationSum, sampleCount float64
}

func (b *band) add(values, mask grid) {
	fine, coarse := values.blurMasked(mask, b.fineRadius), values.blurMasked(mask, b.coarseRadius)
	for index, maskValue := range mask.values {
		if maskValue == 1 {
			b.deviationSum += min(math.Abs(fine.values[index]-coarse.values[index]), maxDeviation)
			b.sampleCount++
		}
	}
}

func (b *band) calculateLogMean() float64 {
	return math.Log((b.deviationSum + priorDeviation*priorSampleCount) / (b.sampleCount + priorSampleCount))
}

// measureUnevenness returns the logarithms of the local variation in redness (3 to 9 mm) and in
// luma (3 to 7 mm).
func measureUnevenness(patches []patch) (colorUnevenness, textureUnevenness float64) {
	color, texture := band{fineRadius: 1, coarseRadius: 4}, band{fineRadius: 1, coarseRadius: 3}
	for _, p := range patches {
		medianLuma, gradient := estimateMedian(p.luma.values), p.luma.blur(1).calculateGradient()
		isSkin := newGrid(p.luma.size, func(index int) float64 {
			return p.isUnclipped.values[index] * toMaskValue(math.Abs(p.luma.values[index]-medianLuma) < maxLumaDeviation)
		})
		isFlatSkin := newGrid(p.luma.size, func(index int) float64 {
			return isSkin.values[index] * toMaskValue(gradient.values[index] < maxTextureGradient)
		})
		color.add(p.redness, isSkin.erode(exclusionRadius))
		texture.add(p.luma, isFlatSkin.erode(exclusionRadius))
	}
	return color.calculateLogMean(), texture.calculateLogMean()
}
