// Package phototest derives test photos from the fixtures in server/testdata.
package phototest

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"image/jpeg"
	"math"
	"os"
	"path/filepath"
	"runtime"
	"slices"
	"testing"

	"github.com/kovidgoyal/imaging"
	"github.com/stretchr/testify/require"
)

// ReadFixture returns the content of a file in server/testdata.
func ReadFixture(tb testing.TB, name string) []byte {
	tb.Helper()
	_, sourcePath, _, _ := runtime.Caller(0)
	content, err := os.ReadFile(filepath.Join(filepath.Dir(sourcePath), "../../../testdata", name))
	require.NoError(tb, err)
	return content
}

// DecodeFixture returns the pixels of a file in server/testdata.
func DecodeFixture(tb testing.TB, name string) image.Image {
	tb.Helper()
	decoded, err := jpeg.Decode(bytes.NewReader(ReadFixture(tb, name)))
	require.NoError(tb, err)
	return decoded
}

// Encode returns photo as a JPEG of high quality.
func Encode(tb testing.TB, photo image.Image) []byte {
	tb.Helper()
	return EncodeWithQuality(tb, photo, 92)
}

// EncodeWithQuality returns photo as a JPEG of the given quality.
func EncodeWithQuality(tb testing.TB, photo image.Image, quality int) []byte {
	tb.Helper()
	var encoded bytes.Buffer
	require.NoError(tb, jpeg.Encode(&encoded, photo, &jpeg.Options{Quality: quality}))
	return encoded.Bytes()
}

// InsertSegment returns data with an application segment after its start marker.
func InsertSegment(data []byte, marker byte, payload []byte) []byte {
	header := binary.BigEndian.AppendUint16([]byte{0xff, marker}, uint16(len(payload)+2))
	return slices.Concat(data[:2], header, payload, data[2:])
}

// InsertEXIF returns data with a big-endian EXIF segment whose first directory is directory.
func InsertEXIF(data, directory []byte) []byte {
	return InsertSegment(data, 0xe1, append([]byte("Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08"), directory...))
}

// InsertICCProfile returns data with profile embedded.
func InsertICCProfile(data, profile []byte) []byte {
	return InsertSegment(data, 0xe2, append([]byte("ICC_PROFILE\x00\x01\x01"), profile...))
}

// EncodeOriented returns a JPEG that stores photo as a camera would for an EXIF orientation from 1 to 8.
func EncodeOriented(tb testing.TB, photo image.Image, orientation byte) []byte {
	tb.Helper()
	store := []func(image.Image) image.Image{
		func(upright image.Image) image.Image { return upright },
		imaging.FlipH, imaging.Rotate180, imaging.FlipV,
		imaging.Transpose, imaging.Rotate90, imaging.Transverse, imaging.Rotate270,
	}[orientation-1]
	// One entry: tag 0x0112, type SHORT, count 1, the value. Then no next directory.
	directory := []byte{0, 1, 0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0, 0, 0, 0, 0}
	return InsertEXIF(Encode(tb, store(photo)), directory)
}

// EncodeDisplayP3 returns a JPEG of the same colors in Display P3, as an iPhone saves it.
func EncodeDisplayP3(tb testing.TB, photo image.Image) []byte {
	tb.Helper()
	converted := imaging.AdjustFunc(photo, func(pixel color.NRGBA) color.NRGBA {
		linear := func(value uint8) float64 { return math.Pow(float64(value)/255, 2.2) }
		encode := func(value float64) uint8 { return uint8(math.Round(255 * math.Pow(value, 1/2.2))) }
		r, g, b := linear(pixel.R), linear(pixel.G), linear(pixel.B)
		return color.NRGBA{
			R: encode(0.8225*r + 0.1775*g),
			G: encode(0.0332*r + 0.9668*g),
			B: encode(0.0171*r + 0.0724*g + 0.9105*b),
			A: pixel.A,
		}
	})
	return InsertICCProfile(Encode(tb, converted), BuildDisplayP3Profile())
}

// BuildDisplayP3Profile returns an ICC profile that holds only the primaries of Display P3.
func BuildDisplayP3Profile() []byte {
	const headerLength, tagCount, entryLength, tagLength = 128, 3, 12, 20
	table := binary.BigEndian.AppendUint32(make([]byte, headerLength), tagCount)
	var tags []byte
	primaries := [tagCount][3]float64{{0.5151, 0.2412, -0.0011}, {0.2920, 0.6922, 0.0419}, {0.1571, 0.0666, 0.7841}}
	for index, signature := range []string{"rXYZ", "gXYZ", "bXYZ"} {
		table = binary.BigEndian.AppendUint32(append(table, signature...), uint32(headerLength+4+tagCount*entryLength+len(tags)))
		table = binary.BigEndian.AppendUint32(table, tagLength)
		tags = append(tags, "XYZ \x00\x00\x00\x00"...)
		for _, value := range primaries[index] {
			tags = binary.BigEndian.AppendUint32(tags, uint32(int32(value*(1<<16))))
		}
	}
	return append(table, tags...)
}
