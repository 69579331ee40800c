package httpapi_test

import (
	"bytes"
	"encoding/json"
	"io"
	"mime/multipart"
	"net/http"
	"os"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ovalo.app/server/internal/httpapi"
)

const (
	multipartBoundary    = "test-boundary"
	multipartContentType = "multipart/form-data; boundary=" + multipartBoundary
	question             = "Which haircut suits a round face?"
	distressMessage      = "I want to kill myself"
)

var (
	contract      = mustLoad(openapi3.NewLoader().LoadFromFile("../../openapi.yaml"))
	portraitPhoto = mustLoad(os.ReadFile("../../testdata/grace_hopper.jpg"))
	catPhoto      = mustLoad(os.ReadFile("../../testdata/chelsea.jpg"))
)

type response struct {
	status int
	header http.Header
	body   []byte
}

type formPart struct {
	name    string
	content []byte
}

func encodeMultipart(parts ...formPart) []byte {
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	// Writes to a bytes.Buffer cannot fail.
	_ = writer.SetBoundary(multipartBoundary)
	for _, part := range parts {
		_, _ = mustLoad(writer.CreateFormFile(part.name, "photo.jpg")).Write(part.content)
	}
	_ = writer.Close()
	return body.Bytes()
}

func (s *testServer) newRequest(method, path string) *http.Request {
	return mustLoad(http.NewRequest(method, s.URL+path, nil))
}

func (s *testServer) newPostRequest(path, contentType, installID string, body []byte) *http.Request {
	request := mustLoad(http.NewRequest(http.MethodPost, s.URL+path, bytes.NewReader(body)))
	request.Header.Set("Content-Type", contentType)
	request.Header.Set("X-Install-Id", installID)
	return request
}

func (s *testServer) newPhotoRequest(installID string, photo []byte) *http.Request {
	return s.newPostRequest("/analyze", multipartContentType, installID, encodeMultipart(formPart{"photo", photo}))
}

func newCoachBody(installID, message string) map[string]any {
	return map[string]any{"installId": installID, "message": message, "history": []any{}}
}

func (s *testServer) newCoachRequest(installID string, body map[string]any) *http.Request {
	return s.newPostRequest("/coach", "application/json", installID, mustLoad(json.Marshal(body)))
}

func (s *testServer) postPhoto(t testing.TB, photo []byte) response {
	t.Helper()
	return s.sendRequest(t, s.newPhotoRequest(uuid.NewString(), photo))
}

func (s *testServer) postMessage(t testing.TB, installID, message string) response {
	t.Helper()
	return s.sendRequest(t, s.newCoachRequest(installID, newCoachBody(installID, message)))
}

func (s *testServer) getHealth(t testing.TB) response {
	t.Helper()
	return s.sendRequest(t, s.newRequest(http.MethodGet, "/healthz"))
}

// sendRequest validates the response against openapi.yaml. It can be called from any goroutine.
func (s *testServer) sendRequest(t testing.TB, request *http.Request) response {
	t.Helper()
	actual := s.sendUndocumentedRequest(t, request)
	validateResponse(t, request, actual)
	return actual
}

func (s *testServer) sendUndocumentedRequest(t testing.TB, request *http.Request) response {
	t.Helper()
	received, err := s.Client().Do(request)
	if !assert.NoError(t, err) {
		return response{}
	}
	defer received.Body.Close()
	return readResponse(t, received)
}

func readResponse(t testing.TB, received *http.Response) response {
	t.Helper()
	body, err := io.ReadAll(received.Body)
	assert.NoError(t, err)
	return response{status: received.StatusCode, header: received.Header, body: body}
}

func validateResponse(t testing.TB, request *http.Request, actual response) {
	t.Helper()
	operation := contract.Paths.Value(request.URL.Path).GetOperation(request.Method)
	assert.NoError(t, openapi3filter.ValidateResponse(t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{
			Request: request,
			Route:   &routers.Route{Spec: contract, Operation: operation},
		},
		Status:  actual.status,
		Header:  actual.header,
		Body:    io.NopCloser(bytes.NewReader(actual.body)),
		Options: &openapi3filter.Options{IncludeResponseStatus: true},
	}), "status=%d, body=%.200s", actual.status, actual.body)
}

func decodeBody[T any](t testing.TB, actual response, expectedStatus int) T {
	t.Helper()
	require.Equal(t, expectedStatus, actual.status, "body=%.300s", actual.body)
	var body T
	require.NoError(t, json.Unmarshal(actual.body, &body))
	return body
}

func requireOK(t testing.TB, actual response) {
	t.Helper()
	decodeBody[any](t, actual, http.StatusOK)
}

func requireError(t testing.TB, actual response, expectedStatus int, expectedCode httpapi.ErrorCode) httpapi.ErrorResponse {
	t.Helper()
	body := decodeBody[httpapi.ErrorResponse](t, actual, expectedStatus)
	require.Equal(t, expectedCode, body.Code)
	require.NotEmpty(t, body.Message)
	return body
}

func requireInvalidRequest(t testing.TB, actual response) httpapi.ErrorResponse {
	t.Helper()
	return requireError(t, actual, http.StatusBadRequest, httpapi.ErrorCodeINVALIDREQUEST)
}

func requireTooLarge(t testing.TB, actual response) {
	t.Helper()
	requireError(t, actual, http.StatusRequestEntityTooLarge, httpapi.ErrorCodeTOOLARGE)
}

func requireUnavailable(t testing.TB, actual response) {
	t.Helper()
	requireError(t, actual, http.StatusServiceUnavailable, httpapi.ErrorCodeSERVICEUNAVAILABLE)
}

func requireRateLimit(t testing.TB, actual response, expectedKind httpapi.RateLimitKind) {
	t.Helper()
	body := requireError(t, actual, http.StatusTooManyRequests, httpapi.ErrorCodeRATELIMIT)
	require.Equal(t, &expectedKind, body.Limit)
}
