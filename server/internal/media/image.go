package media

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"
	"io"
	"net/http"

	"github.com/kovidgoyal/imaging"

	"paceflock/server/internal/apperror"
)

const (
	maxMegapixels = 50
	maxSidePixels = 1280
	jpegQuality   = 85
)

func readUpload(source io.Reader) ([]byte, error) {
	data, err := io.ReadAll(io.LimitReader(source, MaxFileBytes+1))
	if err != nil {
		return nil, apperror.Invalid("file", "the upload is incomplete")
	}
	if len(data) > MaxFileBytes {
		return nil, apperror.TooLarge("image_too_large", fmt.Sprintf("the image exceeds %d MB", MaxFileBytes>>20))
	}
	return data, nil
}

// reencodeImage returns an upright, opaque JPEG. Only pixels are copied, so EXIF positions are lost.
func reencodeImage(data []byte) ([]byte, error) {
	// The header is checked first, because a small file can declare gigabytes of pixels.
	header, _, err := image.DecodeConfig(bytes.NewReader(data))
	if err != nil || header.Width == 0 || header.Height == 0 {
		return nil, newUnreadableError()
	}
	if header.Width*header.Height > maxMegapixels*1_000_000 {
		return nil, apperror.TooLarge("image_too_large", fmt.Sprintf("the image exceeds %d megapixels", maxMegapixels))
	}
	decoded, err := decodeImage(data)
	if err != nil {
		return nil, newUnreadableError()
	}

	scaled := imaging.Fit(decoded, maxSidePixels, maxSidePixels, imaging.CatmullRom)
	background := imaging.New(scaled.Bounds().Dx(), scaled.Bounds().Dy(), color.White)
	opaque := imaging.OverlayCenter(background, scaled, 1)

	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, opaque, &jpeg.Options{Quality: jpegQuality}); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return encoded.Bytes(), nil
}

func decodeImage(data []byte) (image.Image, error) {
	switch http.DetectContentType(data) {
	case "image/jpeg":
		// By default imaging also passes its input to ImageMagick, where that is installed.
		return imaging.Decode(bytes.NewReader(data), imaging.AutoOrientation(true), imaging.Backends(imaging.GO_IMAGE))
	case "image/png", "image/webp":
		// imaging.Decode would allocate every frame of an animation, which the pixel limit does not count.
		decoded, _, err := image.Decode(bytes.NewReader(data))
		return decoded, err
	default:
		return nil, image.ErrFormat
	}
}

func newUnreadableError() error {
	return apperror.Unprocessable("image_unreadable", "the file is not a valid JPEG, PNG or WebP image")
}
