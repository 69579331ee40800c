package analysis

import (
	"math"

	"ovalo.app/server/internal/analysis/mesh"
)

// Limits beyond which a photo is refused.
const (
	// Frontal portraits stay within 20° of yaw; three-quarter views start at 30°.
	maxYawDeg        = 25
	maxPitchDeg      = 35
	minProfileYawDeg = 40
	// A face must have enough pixels for its outline, and be the subject of the photo.
	minFaceHeightPixels = 80
	minFaceHeightRatio  = 0.15
	// maxOverhangRatio is how far the outline may leave the photo, relative to the face's height.
	maxOverhangRatio = 0.03
	// Brightness is judged by the highlights around the eyes, so that dark skin is not dark light.
	minHighlightLevel = 0.18
	minSharpness      = -0.38
)

// Limits beyond which a result carries a warning.
const (
	slightYawDeg      = 12
	slightPitchDeg    = 22
	openMouthRatio    = 0.1
	dimHighlightLevel = 0.33
	softSharpness     = -0.05
	coveredChinShare  = 0.5
)

// checkQuality returns a *QualityError if the face cannot be measured. Size and darkness come
// first, because they also degrade the pose and the sharpness.
func checkQuality(extraction Extraction) error {
	faceHeight := extraction.Mesh.MeasureDistance(mesh.ForeheadTop, mesh.Chin)
	statistics := extraction.Features.Skin
	switch {
	case faceHeight < max(minFaceHeightPixels, minFaceHeightRatio*min(extraction.Width, extraction.Height)):
		return &QualityError{Reason: ReasonTooSmall}
	case math.Exp(statistics.HighlightLuma) < minHighlightLevel:
		return &QualityError{Reason: ReasonTooDark}
	case measureOverhang(extraction) > maxOverhangRatio*faceHeight:
		return &QualityError{Reason: ReasonCutOff}
	case math.Abs(extraction.Pose.YawDeg) > maxYawDeg || math.Abs(extraction.Pose.PitchDeg) > maxPitchDeg:
		return &QualityError{Reason: ReasonTurned}
	case statistics.Sharpness < minSharpness:
		return &QualityError{Reason: ReasonTooBlurred}
	}
	return nil
}

// measureOverhang returns how far the outline extends beyond the photo, in pixels.
func measureOverhang(extraction Extraction) float64 {
	var overhang float64
	for _, index := range mesh.ListOutlineIndices() {
		point := extraction.Mesh[index]
		overhang = max(overhang, -point.X, -point.Y, point.X-extraction.Width, point.Y-extraction.Height)
	}
	return overhang
}

func listWarnings(extraction Extraction, isSmiling bool) []Warning {
	points, pose, statistics := extraction.Mesh, extraction.Pose, extraction.Features.Skin
	lipGap := points.MeasureDistance(mesh.UpperLipInner, mesh.LowerLipInner)
	conditions := []struct {
		warning   Warning
		isPresent bool
	}{
		{WarningSlightTurn, math.Abs(pose.YawDeg) > slightYawDeg || math.Abs(pose.PitchDeg) > slightPitchDeg},
		{WarningOpenMouth, lipGap > openMouthRatio*points.MeasureDistance(mesh.ForeheadTop, mesh.Chin)},
		{WarningSmiling, isSmiling},
		{WarningDimLight, math.Exp(statistics.HighlightLuma) < dimHighlightLevel},
		{WarningSoftFocus, statistics.Sharpness < softSharpness},
		{WarningNoColor, statistics.IsMonochrome()},
		{WarningJawCovered, statistics.CoveredChinShare > coveredChinShare},
	}
	warnings := []Warning{}
	for _, condition := range conditions {
		if condition.isPresent {
			warnings = append(warnings, condition.warning)
		}
	}
	return warnings
}
