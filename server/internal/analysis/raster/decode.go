// Package raster decodes a JPEG and resamples regions of it as upright sRGB. It never rotates or
// converts the whole image: orientation and color apply to the sampled pixels only.
package raster

import (
	"bytes"
	"errors"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"
)

const (
	// MaxSidePixels bounds the decoder's memory at about 100 MB, for a progressive CMYK image.
	MaxSidePixels = 2048
	// maxScanCount bounds the decoder's time: each progressive scan visits the whole image and
	// can be a few bytes long. Encoders write about ten.
	maxScanCount = 100
)

// Errors caused by the input.
var (
	ErrInvalidImage  = errors.New("photo is not a readable JPEG")
	ErrImageTooLarge = errors.New("photo exceeds the maximum side length")
)

// CheckHeader returns ErrInvalidImage or ErrImageTooLarge without decoding any pixel.
func CheckHeader(data []byte) error {
	config, err := jpeg.DecodeConfig(bytes.NewReader(data))
	if err != nil {
		return fmt.Errorf("%w: %w", ErrInvalidImage, err)
	}
	if min(config.Width, config.Height) < 1 {
		return fmt.Errorf("%w: width=%d, height=%d", ErrInvalidImage, config.Width, config.Height)
	}
	if max(config.Width, config.Height) > MaxSidePixels {
		return fmt.Errorf("%w: width=%d, height=%d", ErrImageTooLarge, config.Width, config.Height)
	}
	startOfScanMarker := []byte{0xff, 0xda}
	if scanCount := bytes.Count(data, startOfScanMarker); scanCount > maxScanCount {
		return fmt.Errorf("%w: scanCount=%d exceeds %d", ErrInvalidImage, scanCount, maxScanCount)
	}
	return nil
}

// Decode returns the image in data, or ErrInvalidImage or ErrImageTooLarge.
func Decode(data []byte) (*Image, error) {
	if err := CheckHeader(data); err != nil {
		return nil, err
	}
	decoded, err := jpeg.Decode(bytes.NewReader(data))
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrInvalidImage, err)
	}
	return newImage(splitPlanes(decoded), readOrientation(data), readGamut(data)), nil
}

// splitPlanes returns the Y, Cb and Cr planes of one of the image types that jpeg.Decode returns.
func splitPlanes(decoded image.Image) [3]*plane {
	size := decoded.Bounds().Size()
	switch typed := decoded.(type) {
	case *image.YCbCr:
		factors := getSubsamplingFactors(typed.SubsampleRatio)
		return [3]*plane{
			newPlane(typed.Y, typed.YStride, size, image.Pt(1, 1)),
			newPlane(typed.Cb, typed.CStride, size, factors),
			newPlane(typed.Cr, typed.CStride, size, factors),
		}
	case *image.Gray:
		neutralChroma := newPlane([]uint8{128}, 1, size, size)
		return [3]*plane{newPlane(typed.Pix, typed.Stride, size, image.Pt(1, 1)), neutralChroma, neutralChroma}
	default:
		return splitPlanes(convertToYCbCr(decoded.(image.RGBA64Image)))
	}
}

func getSubsamplingFactors(ratio image.YCbCrSubsampleRatio) image.Point {
	return map[image.YCbCrSubsampleRatio]image.Point{
		image.YCbCrSubsampleRatio444: {1, 1},
		image.YCbCrSubsampleRatio440: {1, 2},
		image.YCbCrSubsampleRatio422: {2, 1},
		image.YCbCrSubsampleRatio420: {2, 2},
		image.YCbCrSubsampleRatio411: {4, 1},
		image.YCbCrSubsampleRatio410: {4, 2},
	}[ratio]
}

// convertToYCbCr handles the CMYK and RGB encodings, which phones do not write.
func convertToYCbCr(source image.RGBA64Image) *image.YCbCr {
	converted := image.NewYCbCr(source.Bounds(), image.YCbCrSubsampleRatio444)
	for y := range converted.Rect.Dy() {
		for x := range converted.Rect.Dx() {
			pixel, offset := source.RGBA64At(x, y), converted.YOffset(x, y)
			converted.Y[offset], converted.Cb[offset], converted.Cr[offset] = color.RGBToYCbCr(
				uint8(pixel.R>>8), uint8(pixel.G>>8), uint8(pixel.B>>8))
		}
	}
	return converted
}
