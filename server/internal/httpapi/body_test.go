package httpapi_test

import (
	"bufio"
	"bytes"
	"context"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ovalo.app/server/internal/upload"
)

const shortTimeout = 200 * time.Millisecond

// rawUpload writes a request to a socket at the test's pace, and reads only when asked to.
type rawUpload struct {
	request    *http.Request
	connection net.Conn
	unsent     *bytes.Buffer
}

func (s *testServer) startRawUpload(t *testing.T, request *http.Request) *rawUpload {
	connection, err := net.Dial("tcp", s.Listener.Addr().String())
	require.NoError(t, err)
	t.Cleanup(func() { connection.Close() })
	require.NoError(t, connection.SetDeadline(time.Now().Add(generousTimeout)))
	unsent := new(bytes.Buffer)
	require.NoError(t, request.Write(unsent))
	return &rawUpload{request: request, connection: connection, unsent: unsent}
}

func (u *rawUpload) sendBytes(t *testing.T, byteCount int) {
	_, err := u.connection.Write(u.unsent.Next(byteCount))
	require.NoError(t, err)
}

func (u *rawUpload) receiveResponse(t *testing.T) response {
	received, err := http.ReadResponse(bufio.NewReader(u.connection), u.request)
	require.NoError(t, err)
	defer received.Body.Close()
	actual := readResponse(t, received)
	validateResponse(t, u.request, actual)
	return actual
}

func TestOversizedBodyGetsReadableResponse(t *testing.T) {
	t.Parallel()
	const unknownLength = -1
	server := startServer(t)
	photoBody := encodeMultipart(formPart{"photo", make([]byte, 50_000_000)})
	jsonBody := []byte(`{"message": "` + strings.Repeat("a", 1_000_000) + `"}`)
	testCases := map[string]struct {
		path, contentType string
		body              []byte
		contentLength     int
	}{
		"50 MB photo":          {"/analyze", multipartContentType, photoBody, len(photoBody)},
		"50 MB photo, chunked": {"/analyze", multipartContentType, photoBody, unknownLength},
		"1 MB JSON":            {"/coach", "application/json", jsonBody, len(jsonBody)},
		"1 MB JSON, chunked":   {"/coach", "application/json", jsonBody, unknownLength},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			request := server.newPostRequest(testCase.path, testCase.contentType, uuid.NewString(), testCase.body)
			request.ContentLength = int64(testCase.contentLength)
			client := server.startRawUpload(t, request)

			client.sendBytes(t, client.unsent.Len())

			requireTooLarge(t, client.receiveResponse(t))
		})
	}
}

func TestOversizedBodyIsRefusedBeforeItArrives(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	client := server.startRawUpload(t, server.newPhotoRequest(uuid.NewString(), make([]byte, 2*maxPhotoBytes)))

	client.sendBytes(t, 1000)

	requireTooLarge(t, client.receiveResponse(t))
}

func TestStalledUploadTimesOut(t *testing.T) {
	t.Parallel()
	server := startServer(t, func(settings *serverSettings) { settings.BodyIdleTimeout = shortTimeout })
	installID := uuid.NewString()
	requests := map[string]*http.Request{
		"photo": server.newPhotoRequest(installID, portraitPhoto),
		"JSON":  server.newCoachRequest(installID, newCoachBody(installID, question)),
	}
	for name, request := range requests {
		t.Run(name, func(t *testing.T) {
			client := server.startRawUpload(t, request)

			client.sendBytes(t, client.unsent.Len()-50)

			assert.Contains(t, requireInvalidRequest(t, client.receiveResponse(t)).Message, "timeout")
		})
	}
}

func TestSlowUploadTimesOut(t *testing.T) {
	t.Parallel()
	server := startServer(t, func(settings *serverSettings) { settings.BodyTimeout = shortTimeout })
	client := server.startRawUpload(t, server.newPhotoRequest(uuid.NewString(), portraitPhoto))
	client.sendBytes(t, 1000)

	go func() {
		for range time.Tick(shortTimeout / 10) {
			if _, err := client.connection.Write([]byte{0}); err != nil {
				return
			}
		}
	}()

	assert.Contains(t, requireInvalidRequest(t, client.receiveResponse(t)).Message, "timeout")
}

func TestBodyTimeoutDoesNotCancelSlowAnalysis(t *testing.T) {
	t.Parallel()
	const idleTimeout = time.Second
	server := startServer(t,
		func(settings *serverSettings) { settings.BodyIdleTimeout = idleTimeout },
		interceptAnalysis(func(context.Context) error { time.Sleep(idleTimeout + shortTimeout); return nil }),
	)

	requireOK(t, server.postPhoto(t, portraitPhoto))
}

func TestStalledUploadsDoNotBlockOtherScans(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	limits := upload.DefaultLimits()
	largePhoto := padPortrait(int(2 * limits.SmallUploadBytes))
	for range 2 * limits.LargeUploadCount {
		client := server.startRawUpload(t, server.newPhotoRequest(uuid.NewString(), largePhoto))
		// The server pauses some of these uploads, so the write can block until the test ends.
		go func() { _, _ = client.connection.Write(client.unsent.Next(client.unsent.Len() - 1000)) }()
	}
	for range 100 {
		server.startRawUpload(t, server.newPhotoRequest(uuid.NewString(), portraitPhoto)).sendBytes(t, 1000)
	}

	requireOK(t, server.postPhoto(t, portraitPhoto))
}

// limitUploadMemory makes the budget too small for two copies of portraitPhoto.
func limitUploadMemory(settings *serverSettings) {
	limits := upload.DefaultLimits()
	limits.SharedBytes = int64(len(portraitPhoto)) * 3 / 2
	settings.UploadBudget = upload.NewBudget(limits)
}

func TestUploadBeyondMemoryBudgetIsUnavailable(t *testing.T) {
	t.Parallel()
	server := startServer(t, limitUploadMemory)

	requireUnavailable(t, server.postPhoto(t, padPortrait(2*len(portraitPhoto))))
}

func TestFinishedUploadReturnsItsMemory(t *testing.T) {
	t.Parallel()
	server := startServer(t, limitUploadMemory)
	requireOK(t, server.postPhoto(t, portraitPhoto))

	requireOK(t, server.postPhoto(t, portraitPhoto))
}
