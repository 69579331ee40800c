package raster

import (
	"bytes"
	"encoding/binary"

	"github.com/bep/imagemeta"
	"github.com/kovidgoyal/imaging/prism/meta/jpegmeta"
	"gonum.org/v1/gonum/spatial/r3"
)

// Layout of an ICC profile, in bytes (ICC.1:2022, sections 7.3 and 10.31).
const (
	iccTagTableOffset = 132
	iccTagEntryLength = 12
	iccXYZTagLength   = 20
)

// readOrientation returns the EXIF orientation, from 1 to 8. As in photo viewers, a missing or
// malformed tag means upright.
func readOrientation(data []byte) int {
	orientation := 1
	_, _ = imagemeta.Decode(imagemeta.Options{
		R:           bytes.NewReader(data),
		ImageFormat: imagemeta.JPEG,
		Sources:     imagemeta.EXIF,
		ShouldHandleTag: func(tag imagemeta.TagInfo) bool {
			return tag.Namespace == "IFD0" && tag.Tag == "Orientation"
		},
		HandleTag: func(tag imagemeta.TagInfo) error {
			if value, isShort := tag.Value.(uint16); isShort && value >= 1 && value <= 8 {
				orientation = int(value)
			}
			return imagemeta.ErrStopWalking
		},
	})
	return orientation
}

// readGamut returns the matrix from the image's RGB to sRGB: the identity unless an ICC profile
// names other primaries. The matrix is defined for linear light. Applied to encoded values it is
// exact for grays, and within a few levels for skin tones.
func readGamut(data []byte) *r3.Mat {
	metadata, err := jpegmeta.ExtractMetadata(bytes.NewReader(data))
	if err != nil || metadata == nil {
		return r3.Eye()
	}
	profile, err := metadata.ICCProfileData()
	if err != nil {
		return r3.Eye()
	}
	toXYZ := r3.NewMat(nil)
	for column, signature := range []string{"rXYZ", "gXYZ", "bXYZ"} {
		tag := findXYZTag(profile, signature)
		if tag == nil {
			return r3.Eye()
		}
		for row := range 3 {
			toXYZ.Set(row, column, float64(int32(binary.BigEndian.Uint32(tag[8+4*row:])))/(1<<16))
		}
	}
	xyzD50ToSRGB := r3.NewMat([]float64{
		3.1339, -1.6169, -0.4906,
		-0.9788, 1.9161, 0.0335,
		0.0719, -0.2290, 1.4052,
	})
	toSRGB := r3.NewMat(nil)
	toSRGB.Mul(xyzD50ToSRGB, toXYZ)
	return toSRGB
}

// findXYZTag returns nil if profile has no such tag. The imaging module's ICC parser is not used
// because it allocates the sizes that a profile declares, up to gigabytes.
func findXYZTag(profile []byte, signature string) []byte {
	for start := iccTagTableOffset; start+iccTagEntryLength <= len(profile); start += iccTagEntryLength {
		offset := int(binary.BigEndian.Uint32(profile[start+4:]))
		if string(profile[start:start+4]) == signature && offset+iccXYZTagLength <= len(profile) {
			return profile[offset : offset+iccXYZTagLength]
		}
	}
	return nil
}
