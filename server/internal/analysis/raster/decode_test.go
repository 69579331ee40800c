package raster_test

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"runtime"
	"slices"
	"testing"

	"github.com/kovidgoyal/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ovalo.app/server/internal/analysis/phototest"
	"ovalo.app/server/internal/analysis/raster"
)

// sampleWhole returns the whole image as planar RGB on a grid of the given side.
func sampleWhole(tb testing.TB, data []byte, side int) []float32 {
	tb.Helper()
	decoded, err := raster.Decode(data)
	require.NoError(tb, err)
	rgb := make([]float32, 3*side*side)
	decoded.SampleRGB(raster.NewRectangleFrame(0, 0, decoded.Width, decoded.Height), image.Pt(side, side), 1, rgb)
	return rgb
}

func encodeUniform(tb testing.TB, width, height int, fill color.Color) []byte {
	tb.Helper()
	return phototest.Encode(tb, imaging.New(width, height, fill))
}

func TestDecodeRejectsInvalidData(t *testing.T) {
	photo := phototest.ReadFixture(t, "grace_hopper.jpg")
	testCases := map[string][]byte{
		"empty":          {},
		"PNG":            []byte("\x89PNG\r\n\x1a\n"),
		"truncated":      photo[:len(photo)/2],
		"too many scans": slices.Concat(photo, bytes.Repeat([]byte{0xff, 0xda}, 101)),
	}
	for name, data := range testCases {
		t.Run(name, func(t *testing.T) {
			_, err := raster.Decode(data)
			assert.ErrorIs(t, err, raster.ErrInvalidImage)
		})
	}
}

func TestCheckHeaderRejectsSideOverLimit(t *testing.T) {
	assert.ErrorIs(t, raster.CheckHeader(encodeUniform(t, raster.MaxSidePixels+1, 8, color.White)), raster.ErrImageTooLarge)
}

func TestSampleRGBReturnsColorAtAnyImageSize(t *testing.T) {
	for _, size := range []image.Point{{1, 1}, {2048, 1}, {1, 2048}, {3, 3}, {333, 777}} {
		t.Run(size.String(), func(t *testing.T) {
			actual := sampleWhole(t, encodeUniform(t, size.X, size.Y, color.NRGBA{R: 204, G: 153, B: 102, A: 255}), 1)
			assert.InDeltaSlice(t, []float32{0.8, 0.6, 0.4}, actual, 0.01)
		})
	}
}

func TestSampleRGBAveragesDetailFinerThanTheGrid(t *testing.T) {
	stripes := image.NewGray(image.Rect(0, 0, 250, 250))
	for index := range stripes.Pix {
		stripes.Pix[index] = uint8(255 * (index % 2))
	}
	actual := sampleWhole(t, phototest.Encode(t, stripes), 37)
	assert.InDeltaSlice(t, slices.Repeat([]float32{0.5}, len(actual)), actual, 0.02)
}

func TestDecodeAppliesEXIFOrientation(t *testing.T) {
	photo := imaging.Resize(phototest.DecodeFixture(t, "chelsea.jpg"), 128, 96, imaging.Box)
	expected := sampleWhole(t, phototest.Encode(t, photo), 16)
	for orientation := byte(1); orientation <= 8; orientation++ {
		t.Run(fmt.Sprint(orientation), func(t *testing.T) {
			assert.InDeltaSlice(t, expected, sampleWhole(t, phototest.EncodeOriented(t, photo, orientation), 16), 0.03)
		})
	}
}

func TestDecodeConvertsDisplayP3SkinToneToSRGB(t *testing.T) {
	skinTone := imaging.New(16, 16, color.NRGBA{R: 204, G: 153, B: 128, A: 255})
	assert.InDeltaSlice(t, []float32{0.8, 0.6, 0.5}, sampleWhole(t, phototest.EncodeDisplayP3(t, skinTone), 1), 0.012)
}

func listMalformedMetadata(photo []byte) map[string][]byte {
	return map[string][]byte{
		"EXIF count overflows":   phototest.InsertEXIF(photo, []byte{0, 1, 0x01, 0x12, 0, 4, 0x40, 0, 0, 1, 0, 0, 0, 6, 0, 0, 0, 0}),
		"EXIF directories cycle": phototest.InsertEXIF(photo, []byte{0, 0, 0, 0, 0, 14, 0, 0, 0, 0, 0, 8}),
		"ICC tag count is huge":  phototest.InsertICCProfile(photo, bytes.Repeat([]byte{0xff}, 200)),
		"ICC tag is out of range": phototest.InsertICCProfile(photo,
			append(make([]byte, 132), "rXYZ\xff\xff\xff\xff\xff\xff\xff\xff"...)),
	}
}

func TestDecodeIgnoresMalformedMetadata(t *testing.T) {
	photo := phototest.ReadFixture(t, "chelsea.jpg")
	expected := sampleWhole(t, photo, 8)
	for name, data := range listMalformedMetadata(photo) {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, expected, sampleWhole(t, data, 8))
		})
	}
}

func TestDecodeDoesNotAllocateSizesDeclaredInMetadata(t *testing.T) {
	for name, data := range listMalformedMetadata(encodeUniform(t, 8, 8, color.White)) {
		t.Run(name, func(t *testing.T) {
			var before, after runtime.MemStats
			runtime.ReadMemStats(&before)
			sampleWhole(t, data, 1)
			runtime.ReadMemStats(&after)
			assert.Less(t, after.TotalAlloc-before.TotalAlloc, uint64(1<<20))
		})
	}
}

func FuzzDecode(f *testing.F) {
	photo := imaging.Resize(phototest.DecodeFixture(f, "chelsea.jpg"), 24, 16, imaging.Box)
	f.Add(phototest.EncodeOriented(f, photo, 6))
	f.Add(phototest.EncodeDisplayP3(f, photo))
	f.Fuzz(func(t *testing.T, data []byte) {
		if _, err := raster.Decode(data); err == nil {
			for _, value := range sampleWhole(t, data, 4) {
				assert.True(t, value >= 0 && value <= 1, "value=%v", value)
			}
		}
	})
}
