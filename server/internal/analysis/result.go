package analysis

import "ovalo.app/server/internal/face"

// Result is the analysis of one photo.
type Result struct {
	Profile     face.Profile
	Explanation string
	Scores      face.Scores
	// RetakeNoise is, for each score, the largest difference that a retake commonly produces.
	RetakeNoise  face.Scores
	Landmarks    Landmarks
	Warnings     []Warning
	ModelVersion string
}

// Point is a position as fractions, from 0 to 1, of the photo's size after EXIF orientation.
type Point struct {
	X, Y float64
}

// Landmarks are the points that the app draws on the photo. Left and right are the viewer's,
// with the face upright.
type Landmarks struct {
	// Outline is a closed loop that starts at the estimated hairline.
	Outline        []Point
	LeftPupil      Point
	RightPupil     Point
	FaceLength     [2]Point
	ForeheadWidth  [2]Point
	CheekboneWidth [2]Point
	JawWidth       [2]Point
	// JawAngle is the cheekbone point, the jaw point and the chin.
	JawAngle [3]Point
}

// Warning is a condition of the photo that reduces accuracy. Its value is the API's enum value.
type Warning string

// The photo warnings.
const (
	WarningSlightTurn Warning = "slight_turn"
	WarningOpenMouth  Warning = "open_mouth"
	WarningSmiling    Warning = "smiling"
	WarningDimLight   Warning = "dim_light"
	WarningSoftFocus  Warning = "soft_focus"
	WarningNoColor    Warning = "no_color"
	WarningJawCovered Warning = "jaw_covered"
)
