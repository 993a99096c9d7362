package asset

import (
	"bytes"
	"context"
	"fmt"
	"image"
	_ "image/jpeg" // Registers the JPEG decoder.
	_ "image/png"  // Registers the PNG decoder.

	"golang.org/x/sync/semaphore"
)

const (
	// MaxFileSize is the largest accepted image, in bytes.
	MaxFileSize = 5 << 20
	// MaxDimension is the largest accepted width or height, in pixels.
	MaxDimension = 4096
)

// decodedPixelBudget bounds the memory of concurrent decodes, since a file of a few kilobytes
// can expand to over 100 MiB.
var decodedPixelBudget = semaphore.NewWeighted(2 * MaxDimension * MaxDimension)

// validateImage returns the content type that the bytes really have.
func validateImage(ctx context.Context, content []byte) (string, error) {
	if len(content) > MaxFileSize {
		return "", ErrTooLarge
	}
	header, format, err := image.DecodeConfig(bytes.NewReader(content))
	if err != nil || (format != "png" && format != "jpeg") {
		return "", fmt.Errorf("%w: the format is not PNG or JPEG", ErrInvalidImage)
	}
	if min(header.Width, header.Height) < 1 || max(header.Width, header.Height) > MaxDimension {
		return "", fmt.Errorf("%w: %dx%d is outside 1 to %d pixels a side", ErrInvalidImage, header.Width, header.Height, MaxDimension)
	}

	pixelCount := int64(header.Width) * int64(header.Height)
	if err := decodedPixelBudget.Acquire(ctx, pixelCount); err != nil {
		return "", fmt.Errorf("wait for decoder memory: %w", err)
	}
	defer decodedPixelBudget.Release(pixelCount)
	if _, _, err := image.Decode(bytes.NewReader(content)); err != nil {
		return "", fmt.Errorf("%w: the %s data is truncated or corrupt", ErrInvalidImage, format)
	}
	return "image/" + format, nil
}
