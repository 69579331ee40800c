package httpapi_test

import (
	"bytes"
	"context"
	"encoding/binary"
	"image"
	"image/draw"
	"image/jpeg"
	"image/png"
	"net/http"
	"slices"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ovalo.app/server/internal/analysis"
	"ovalo.app/server/internal/httpapi"
	"ovalo.app/server/internal/postgres/postgrestest"
)

const maxPhotoBytes = 2 << 20

func encodeJPEG(t testing.TB, picture image.Image) []byte {
	var buffer bytes.Buffer
	require.NoError(t, jpeg.Encode(&buffer, picture, nil))
	return buffer.Bytes()
}

func createBlankJPEG(t testing.TB, width, height int) []byte {
	return encodeJPEG(t, image.NewGray(image.Rect(0, 0, width, height)))
}

// declareSideLength returns a small JPEG whose frame header declares sideLength pixels on each side.
func declareSideLength(t testing.TB, sideLength uint16) []byte {
	photo := createBlankJPEG(t, 8, 8)
	heightOffset := bytes.Index(photo, []byte{0xFF, 0xC0}) + 5
	binary.BigEndian.PutUint16(photo[heightOffset:], sideLength)
	binary.BigEndian.PutUint16(photo[heightOffset+2:], sideLength)
	return photo
}

// padPortrait appends bytes after the end-of-image marker, where decoders ignore them.
func padPortrait(byteCount int) []byte {
	return slices.Concat(portraitPhoto, make([]byte, byteCount-len(portraitPhoto)))
}

func TestAnalyzeReturnsTheAnalysisOfThePhoto(t *testing.T) {
	t.Parallel()
	expected, err := sharedAnalyzer.Analyze(t.Context(), portraitPhoto)
	require.NoError(t, err)

	actual := decodeBody[httpapi.AnalysisResponse](t, startServer(t).postPhoto(t, portraitPhoto), http.StatusOK)

	assert.EqualValues(t, expected.Profile.Shape, actual.FaceShape)
	assert.EqualValues(t, expected.Profile.SecondShape, actual.SecondShape)
	assert.InDelta(t, expected.Profile.Measurements.ForeheadToJaw, actual.Measurements.ForeheadToJaw, 1e-9)
	assert.InDelta(t, expected.Profile.TypicalRanges.High.JawAngleDeg, actual.TypicalRanges.JawAngleDeg.High, 1e-9)
	assert.Equal(t, expected.Scores.Overall, actual.Scores.Overall)
	assert.Equal(t, expected.RetakeNoise.Jawline, actual.RetakeNoise.Jawline)
	assert.EqualValues(t, expected.Landmarks.LeftPupil, actual.Landmarks.LeftPupil)
	assert.Len(t, actual.Recommendations, len(sharedCatalog.Recommend(expected.Profile)))
	assert.Len(t, actual.StylesToAvoid, len(sharedCatalog.ListStylesToAvoid(expected.Profile)))
}

func TestAnalyzeAcceptsPhotoAtTheSizeLimit(t *testing.T) {
	t.Parallel()
	requireOK(t, startServer(t).postPhoto(t, padPortrait(maxPhotoBytes)))
}

func TestAnalyzeIgnoresOtherParts(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	body := encodeMultipart(formPart{"note", []byte("text")}, formPart{"photo", portraitPhoto})

	requireOK(t, server.sendRequest(t, server.newPostRequest("/analyze", multipartContentType, uuid.NewString(), body)))
}

func TestAnalyzeRejectsUnusablePhoto(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	portrait, err := jpeg.Decode(bytes.NewReader(portraitPhoto))
	require.NoError(t, err)
	var pngPhoto bytes.Buffer
	require.NoError(t, png.Encode(&pngPhoto, image.NewGray(image.Rect(0, 0, 64, 64))))
	size := portrait.Bounds().Size()
	twoPortraits := image.NewRGBA(image.Rect(0, 0, 2*size.X, size.Y))
	draw.Draw(twoPortraits, twoPortraits.Bounds(), portrait, image.Point{}, draw.Src)
	draw.Draw(twoPortraits, twoPortraits.Bounds(), portrait, image.Pt(-size.X, 0), draw.Src)

	testCases := map[string]struct {
		photo          []byte
		expectedStatus int
		expectedCode   httpapi.ErrorCode
	}{
		"empty":                {nil, 400, "INVALID_IMAGE"},
		"text":                 {[]byte("not a photo"), 400, "INVALID_IMAGE"},
		"PNG":                  {pngPhoto.Bytes(), 400, "INVALID_IMAGE"},
		"truncated header":     {portraitPhoto[:20], 400, "INVALID_IMAGE"},
		"truncated scan data":  {portraitPhoto[:len(portraitPhoto)/2], 400, "INVALID_IMAGE"},
		"declares 65535 px":    {declareSideLength(t, 65535), 413, "TOO_LARGE"},
		"2049x1":               {createBlankJPEG(t, 2049, 1), 413, "TOO_LARGE"},
		"one byte above 2 MiB": {padPortrait(maxPhotoBytes + 1), 413, "TOO_LARGE"},
		"1x1":                  {createBlankJPEG(t, 1, 1), 422, "NO_FACE"},
		"2048x1":               {createBlankJPEG(t, 2048, 1), 422, "NO_FACE"},
		"cat":                  {catPhoto, 422, "NO_FACE"},
		"two faces":            {encodeJPEG(t, twoPortraits), 422, "MULTI_FACE"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			requireError(t, server.postPhoto(t, testCase.photo), testCase.expectedStatus, testCase.expectedCode)
			assert.Empty(t, postgrestest.DumpUsages(t, server.databaseURL))
		})
	}
}

func TestAnalyzeReportsQualityReason(t *testing.T) {
	t.Parallel()
	server := startServer(t, interceptAnalysis(func(context.Context) error {
		return &analysis.QualityError{Reason: analysis.ReasonTooDark}
	}))

	body := requireError(t, server.postPhoto(t, portraitPhoto), 422, httpapi.ErrorCodeLOWIMAGEQUALITY)

	assert.Equal(t, new(httpapi.ImageQualityReasonTooDark), body.Reason)
}

func TestAnalyzeRejectsMalformedBody(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	photoPart := formPart{"photo", portraitPhoto}
	validBody := encodeMultipart(photoPart)
	testCases := map[string]struct {
		contentType string
		body        []byte
	}{
		"no body":             {multipartContentType, nil},
		"missing part":        {multipartContentType, encodeMultipart(formPart{"image", portraitPhoto})},
		"repeated part":       {multipartContentType, encodeMultipart(photoPart, photoPart)},
		"no closing boundary": {multipartContentType, validBody[:len(validBody)-len(multipartBoundary)]},
		"different boundary":  {"multipart/form-data; boundary=other", validBody},
		"no boundary":         {"multipart/form-data", validBody},
		"bare JPEG":           {"image/jpeg", portraitPhoto},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			request := server.newPostRequest("/analyze", testCase.contentType, uuid.NewString(), testCase.body)
			requireInvalidRequest(t, server.sendRequest(t, request))
		})
	}
}

func TestTwoReplicasAdmitExactly20Of100SimultaneousScans(t *testing.T) {
	t.Parallel()
	first := startServer(t)
	second := startServer(t, func(settings *serverSettings) { settings.databaseURL = first.databaseURL })
	installID := uuid.NewString()
	statuses := make([]int, 100)

	var clients sync.WaitGroup
	for index := range statuses {
		replica := []*testServer{first, second}[index%2]
		clients.Go(func() {
			statuses[index] = replica.sendRequest(t, replica.newPhotoRequest(installID, portraitPhoto)).status
		})
	}
	clients.Wait()

	statusCounts := map[int]int{}
	for _, status := range statuses {
		statusCounts[status]++
	}
	assert.Equal(t, map[int]int{http.StatusOK: 20, http.StatusTooManyRequests: 80}, statusCounts)
}
