package media_test

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/gif"
	"image/jpeg"
	"image/png"
	"net/http"
	"os"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/database"
	"paceflock/server/internal/media"
	"paceflock/server/internal/model"
)

// transparentWebP is a lossless image of one transparent pixel.
const transparentWebP = "RIFF\x1a\x00\x00\x00WEBPVP8L\x0d\x00\x00\x00\x2f\x00\x00\x00\x10\x07\x10\x11\x11\x88\x88\xfe\x07\x00"

func encodeJPEG(t *testing.T, width, height int) []byte {
	t.Helper()
	var data bytes.Buffer
	require.NoError(t, jpeg.Encode(&data, image.NewRGBA(image.Rect(0, 0, width, height)), nil))
	return data.Bytes()
}

// encodeRotatedJPEG returns a 40 x 20 JPEG whose EXIF orientation, 6, displays it as 20 x 40.
func encodeRotatedJPEG(t *testing.T) []byte {
	t.Helper()
	const exifSegment = "\xff\xe1\x00\x22Exif\x00\x00" + "MM\x00\x2a\x00\x00\x00\x08" +
		"\x00\x01" + "\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00" + "\x00\x00\x00\x00"
	return slices.Insert(encodeJPEG(t, 40, 20), 2, []byte(exifSegment)...)
}

func uploadAndDownload(t *testing.T, data []byte) []byte {
	t.Helper()
	server := apitest.NewServer(t)
	url := apitest.Decode[oapi.Media](server.SignUp("Ana").UploadFile(data)).URL
	response := server.Anonymous().Get(url)
	response.RequireStatus(http.StatusOK)
	require.Equal(t, "image/jpeg", response.Header.Get("Content-Type"))
	return response.Body
}

func decodeJPEG(t *testing.T, data []byte) image.Image {
	t.Helper()
	decoded, err := jpeg.Decode(bytes.NewReader(data))
	require.NoError(t, err)
	return decoded
}

func TestUploadAppliesEXIFOrientation(t *testing.T) {
	t.Parallel()

	stored := decodeJPEG(t, uploadAndDownload(t, encodeRotatedJPEG(t)))

	assert.Equal(t, image.Pt(20, 40), stored.Bounds().Size())
}

func TestUploadRemovesEXIF(t *testing.T) {
	t.Parallel()

	assert.NotContains(t, string(uploadAndDownload(t, encodeRotatedJPEG(t))), "Exif")
}

func TestUploadScalesLargeImageDown(t *testing.T) {
	t.Parallel()

	stored := decodeJPEG(t, uploadAndDownload(t, encodeJPEG(t, 2560, 100)))

	assert.Equal(t, image.Pt(1280, 50), stored.Bounds().Size())
}

func TestUploadKeepsOneRowOfVeryNarrowImage(t *testing.T) {
	t.Parallel()

	stored := decodeJPEG(t, uploadAndDownload(t, encodeJPEG(t, 10_000, 1)))

	assert.Equal(t, image.Pt(1280, 1), stored.Bounds().Size())
}

func TestUploadMakesTransparentPixelsWhite(t *testing.T) {
	t.Parallel()
	var transparentPNG bytes.Buffer
	require.NoError(t, png.Encode(&transparentPNG, image.NewNRGBA(image.Rect(0, 0, 4, 4))))

	for _, data := range [][]byte{transparentPNG.Bytes(), []byte(transparentWebP)} {
		red, _, _, _ := decodeJPEG(t, uploadAndDownload(t, data)).At(0, 0).RGBA()
		assert.EqualValues(t, 0xffff, red)
	}
}

func TestUploadRejectsFilesThatAreNotSupportedImages(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignUp("Ana")
	var animation bytes.Buffer
	require.NoError(t, gif.Encode(&animation, image.NewGray(image.Rect(0, 0, 4, 4)), nil))
	photo := encodeJPEG(t, 400, 400)

	for _, data := range [][]byte{nil, []byte("<svg><script/></svg>"), animation.Bytes(), photo[:len(photo)/2]} {
		ana.UploadFile(data).RequireError(http.StatusUnprocessableEntity, "image_unreadable")
	}
}

func TestUploadNamesFileSizeLimit(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignUp("Ana")

	refusal := ana.UploadFile(make([]byte, media.MaxFileBytes+1)).RequireError(http.StatusRequestEntityTooLarge, "image_too_large")

	assert.Contains(t, refusal.Message, "10 MB")
}

func TestUploadNamesPixelLimit(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignUp("Ana")
	data := encodeJPEG(t, 8, 8)
	const frameMarker, heightOffset, widthOffset = "\xff\xc0", 3, 5
	_, frameHeader, _ := bytes.Cut(data, []byte(frameMarker))
	binary.BigEndian.PutUint16(frameHeader[heightOffset:], 5001)
	binary.BigEndian.PutUint16(frameHeader[widthOffset:], 10_000)

	refusal := ana.UploadFile(data).RequireError(http.StatusRequestEntityTooLarge, "image_too_large")

	assert.Contains(t, refusal.Message, "50 megapixels")
}

func TestUploadRequiresMultipartFile(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignUp("Ana")
	header := http.Header{"Content-Type": {"multipart/form-data; boundary=b"}}

	ana.Post("/media", apitest.JSON{"file": "text"}).RequireInvalid("body")
	ana.Send(http.MethodPost, "/media", header, []byte("--b--\r\n")).RequireInvalid("file")
}

func TestUnknownFileNameIsNotFound(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).Anonymous()

	for _, path := range []string{media.FormatURL(uuid.New()), "/media/", "/media/..%2Fsecret.jpg"} {
		client.Get(path).RequireError(http.StatusNotFound, "not_found")
	}
}

func TestImageOfDeletedAccountIsNotServed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")
	url := ana.UploadImage()

	require.NoError(t, server.DB.Model(&model.User{ID: ana.ID}).Update("deletion_requested_at", server.Clock.Now()).Error)

	server.Anonymous().Get(url).RequireStatus(http.StatusNotFound)
}

func TestDeleteByOwnerKeepsOtherUsersFiles(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")
	ana.UploadImage()
	ana.UploadImage()
	keptURL := server.SignUp("Ben").UploadImage()

	require.NoError(t, database.Transact(t.Context(), server.DB, func(tx *gorm.DB) error {
		return server.Services.Media.DeleteByOwner(tx, ana.ID)
	}))

	files, err := os.ReadDir(server.Config.MediaDirectory)
	require.NoError(t, err)
	require.Len(t, files, 1)
	assert.Equal(t, keptURL, media.URLPrefix+files[0].Name())
}
