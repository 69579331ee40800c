package analysis

import (
	"errors"

	"ovalo.app/server/internal/analysis/raster"
)

// Errors caused by the photo. They can be wrapped, so test them with errors.Is.
var (
	ErrInvalidImage  = raster.ErrInvalidImage
	ErrImageTooLarge = raster.ErrImageTooLarge
	ErrNoFace        = errors.New("photo contains no face")
	ErrMultipleFaces = errors.New("photo contains more than one face")
)

// QualityReason is why a face cannot be measured. Its value is the API's enum value.
type QualityReason string

// The reasons for a QualityError.
const (
	ReasonTurned     QualityReason = "turned"
	ReasonTooSmall   QualityReason = "too_small"
	ReasonCutOff     QualityReason = "cut_off"
	ReasonTooDark    QualityReason = "too_dark"
	ReasonTooBlurred QualityReason = "too_blurred"
)

// QualityError reports a photo that contains one face that cannot be measured.
type QualityError struct {
	Reason QualityReason
}

func (e *QualityError) Error() string {
	return "face cannot be measured: reason=" + string(e.Reason)
}
