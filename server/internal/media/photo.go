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
	photoSide     = 2048
	thumbnailSide = 640
	jpegQuality   = 82
)

// decodeSlots bounds memory: decoding the largest photo takes over 200 MB.
var decodeSlots = semaphore.NewWeighted(2)

// preparePhoto applies the orientation and re-encodes the pixels, which drops all metadata.
func preparePhoto(ctx context.Context, content []byte) (newFile, error) {
	header, _, err := image.DecodeConfig(bytes.NewReader(content))
	if err != nil {
		return newFile{}, apperror.Invalid("file", "damaged_media", "the image header is invalid: %v", err)
	}
	if min(header.Width, header.Height) == 0 {
		return newFile{}, apperror.Invalid("file", "damaged_media", "the image has %d×%d pixels", header.Width, header.Height)
	}
	if max(header.Width, header.Height) > maxSourceSide || header.Width*header.Height > maxPixelCount {
		return newFile{}, apperror.Invalid("file", "photo_too_large", "the image has %d×%d pixels, expected at most %d in total and %d per side",
			header.Width, header.Height, maxPixelCount, maxSourceSide)
	}
	if err := decodeSlots.Acquire(ctx, 1); err != nil {
		return newFile{}, fmt.Errorf("wait for a decode slot: %w", err)
	}
	defer decodeSlots.Release(1)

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

func encodeJPEG(photo image.Image) ([]byte, error) {
	var output bytes.Buffer
	if err := imaging.Encode(&output, photo, imaging.JPEG, imaging.JPEGQuality(jpegQuality)); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return output.Bytes(), nil
}
