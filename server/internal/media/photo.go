package media

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"

	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp" // Registers the decoder.
	"golang.org/x/sync/semaphore"

	"madang/server/internal/platform/apperror"
)

const (
	maxPixelCount = 25_000_000
	// The memory that resizing needs grows with the longer side, also when the pixel count is small.
	maxSourceSide = 16_384
	// Cameras write about ten scans. Each takes a pass over all pixels, however few bytes it has.
	maxJPEGScanCount = 500
	photoSide        = 2048
	thumbnailSide    = 640
	jpegQuality      = 82
)

// decodedPixels bounds the pixels of all photos in memory. Decoding takes up to 24 bytes a pixel.
var decodedPixels = semaphore.NewWeighted(maxPixelCount)

var jpegScanMarker = []byte{0xff, 0xda}

// preparePhoto applies the orientation and re-encodes the pixels, which drops all metadata.
func preparePhoto(ctx context.Context, content []byte) (newFile, error) {
	pixelCount, err := countPixels(content)
	if err != nil {
		return newFile{}, err
	}
	if err := decodedPixels.Acquire(ctx, pixelCount); err != nil {
		return newFile{}, fmt.Errorf("wait to decode %d pixels: %w", pixelCount, err)
	}
	defer decodedPixels.Release(pixelCount)

	source, err := imaging.Decode(bytes.NewReader(content), imaging.AutoOrientation(true))
	if err != nil {
		return newFile{}, apperror.Invalid("file", "damaged_media", "the image data is invalid: %v", err)
	}
	resized := imaging.Fit(source, photoSide, photoSide, imaging.CatmullRom)
	// JPEG has no alpha channel, and transparent pixels would turn black.
	photo := imaging.Overlay(imaging.New(resized.Rect.Dx(), resized.Rect.Dy(), color.White), resized, image.Point{}, 1)
	file := newFile{extension: ".jpg"}
	if file.content, err = encodeJPEG(photo); err != nil {
		return newFile{}, err
	}
	file.thumbnail, err = encodeJPEG(imaging.Fit(photo, thumbnailSide, thumbnailSide, imaging.CatmullRom))
	return file, err
}

// countPixels reads the header, and refuses an image that would take too much memory or time to decode.
func countPixels(content []byte) (int64, error) {
	header, format, err := image.DecodeConfig(bytes.NewReader(content))
	pixelCount := int64(header.Width) * int64(header.Height)
	switch {
	case err != nil:
		return 0, apperror.Invalid("file", "damaged_media", "the image header is invalid: %v", err)
	case pixelCount == 0:
		return 0, apperror.Invalid("file", "damaged_media", "the image has %d×%d pixels", header.Width, header.Height)
	case max(header.Width, header.Height) > maxSourceSide || pixelCount > maxPixelCount:
		return 0, apperror.Invalid("file", "photo_too_large", "the image has %d×%d pixels, expected at most %d in total and %d per side",
			header.Width, header.Height, maxPixelCount, maxSourceSide)
	case format == "jpeg" && bytes.Count(content, jpegScanMarker) > maxJPEGScanCount:
		return 0, apperror.Invalid("file", "damaged_media", "the JPEG has more than %d scans", maxJPEGScanCount)
	}
	return pixelCount, nil
}

func encodeJPEG(photo image.Image) ([]byte, error) {
	var output bytes.Buffer
	if err := imaging.Encode(&output, photo, imaging.JPEG, imaging.JPEGQuality(jpegQuality)); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return output.Bytes(), nil
}
