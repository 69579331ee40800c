package httpapi

import (
	"ovalo.app/server/internal/analysis"
	"ovalo.app/server/internal/face"
	"ovalo.app/server/internal/recommendation"
)

func toAnalysisResponse(
	result analysis.Result,
	recommendations []recommendation.Recommendation,
	stylesToAvoid []recommendation.StyleToAvoid,
) AnalysisResponse {
	profile := result.Profile
	return AnalysisResponse{
		FaceShape:   FaceShape(profile.Shape),
		SecondShape: FaceShape(profile.SecondShape),
		Confidence:  profile.Confidence,
		Explanation: result.Explanation,
		Measurements: Measurements{
			FaceLengthToWidth: profile.Measurements.FaceLengthToWidth,
			ForeheadToJaw:     profile.Measurements.ForeheadToJaw,
			CheekboneToJaw:    profile.Measurements.CheekboneToJaw,
			JawAngleDeg:       profile.Measurements.JawAngleDeg,
		},
		TypicalRanges:   toTypicalRanges(profile.TypicalRanges),
		Scores:          toScores(result.Scores),
		RetakeNoise:     toScores(result.RetakeNoise),
		Landmarks:       toLandmarks(result.Landmarks),
		PhotoWarnings:   convertEnums[PhotoWarning](result.Warnings),
		ModelVersion:    result.ModelVersion,
		Recommendations: mapSlice(recommendations, toRecommendation),
		StylesToAvoid:   mapSlice(stylesToAvoid, toStyleToAvoid),
	}
}

func toTypicalRanges(ranges face.TypicalRanges) TypicalRanges {
	low, high := ranges.Low, ranges.High
	return TypicalRanges{
		FaceLengthToWidth: Range{Low: low.FaceLengthToWidth, High: high.FaceLengthToWidth},
		ForeheadToJaw:     Range{Low: low.ForeheadToJaw, High: high.ForeheadToJaw},
		CheekboneToJaw:    Range{Low: low.CheekboneToJaw, High: high.CheekboneToJaw},
		JawAngleDeg:       Range{Low: low.JawAngleDeg, High: high.JawAngleDeg},
	}
}

func toScores(scores face.Scores) Scores {
	return Scores{
		Overall:     scores.Overall,
		Potential:   scores.Potential,
		Symmetry:    scores.Symmetry,
		SkinQuality: scores.SkinQuality,
		Jawline:     scores.Jawline,
		Cheekbones:  scores.Cheekbones,
	}
}

func toLandmarks(landmarks analysis.Landmarks) Landmarks {
	return Landmarks{
		Outline:        mapSlice(landmarks.Outline, toPoint),
		LeftPupil:      toPoint(landmarks.LeftPupil),
		RightPupil:     toPoint(landmarks.RightPupil),
		FaceLength:     mapSlice(landmarks.FaceLength[:], toPoint),
		ForeheadWidth:  mapSlice(landmarks.ForeheadWidth[:], toPoint),
		CheekboneWidth: mapSlice(landmarks.CheekboneWidth[:], toPoint),
		JawWidth:       mapSlice(landmarks.JawWidth[:], toPoint),
		JawAngle:       mapSlice(landmarks.JawAngle[:], toPoint),
	}
}

func toPoint(point analysis.Point) Point {
	return Point(point)
}

func toRecommendation(item recommendation.Recommendation) Recommendation {
	return Recommendation{
		ID:             item.ID,
		Category:       Category(item.Category),
		Title:          item.Title,
		Reason:         item.Reason,
		Rank:           item.Rank,
		Shapes:         convertEnums[FaceShape](item.Shapes),
		IllustrationID: item.IllustrationID,
		Detail:         mapSlice(item.Detail, toDetailSection),
		Tags: RecommendationTags{
			HairTextures:    convertEnums[HairTexture](item.Tags.HairTextures),
			HairLengths:     convertEnums[HairLength](item.Tags.HairLengths),
			SkinTypes:       convertEnums[SkinType](item.Tags.SkinTypes),
			StyleExpression: StyleExpression(item.Tags.StyleExpression),
		},
	}
}

func toDetailSection(section recommendation.DetailSection) DetailSection {
	return DetailSection{Heading: section.Heading, Paragraphs: section.Paragraphs, IsOrdered: section.IsOrdered}
}

func toStyleToAvoid(style recommendation.StyleToAvoid) StyleToAvoid {
	return StyleToAvoid{Category: Category(style.Category), Title: style.Title, Reason: style.Reason}
}

// mapSlice never returns nil, which would encode as null where the contract has an array.
func mapSlice[From, To any](values []From, convert func(From) To) []To {
	converted := make([]To, len(values))
	for index, value := range values {
		converted[index] = convert(value)
	}
	return converted
}

func convertEnums[To, From ~string](values []From) []To {
	return mapSlice(values, func(value From) To { return To(value) })
}
