package main

import (
	"bufio"
	"bytes"
	"encoding/json"
	"io"
	"mime/multipart"
	"net/http"
	"net/http/httptrace"
	"os"
	"os/exec"
	"slices"
	"strings"
	"sync"
	"syscall"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ovalo.app/server/internal/postgres/postgrestest"
)

// runMainVariable makes the test binary act as the server, so that tests can signal a real process.
const runMainVariable = "OVALO_TEST_RUN_MAIN"

func TestMain(m *testing.M) {
	if os.Getenv(runMainVariable) != "" {
		main()
		return
	}
	m.Run()
}

type serverProcess struct {
	*exec.Cmd
	logs *bufio.Scanner
}

// startProcess runs the server with directory as its working, home and temporary directory.
func startProcess(t *testing.T, directory string, environment ...string) *serverProcess {
	executablePath, err := os.Executable()
	require.NoError(t, err)
	command := exec.CommandContext(t.Context(), executablePath)
	command.Dir = directory
	command.Env = slices.Concat(os.Environ(), []string{
		runMainVariable + "=1", "HTTP_ADDRESS=127.0.0.1:0", "LOG_LEVEL=info",
		"HOME=" + directory, "TMPDIR=" + directory, "XDG_CACHE_HOME=", "ORT_DISABLE_TELEMETRY=",
	}, environment)
	logs, err := command.StderrPipe()
	require.NoError(t, err)
	require.NoError(t, command.Start())
	// The end of the test's context kills the process.
	t.Cleanup(func() { _ = command.Wait() })
	return &serverProcess{Cmd: command, logs: bufio.NewScanner(logs)}
}

func startWithDatabase(t *testing.T, directory string, environment ...string) *serverProcess {
	return startProcess(t, directory, append(environment, "DATABASE_URL="+postgrestest.CreateDatabase(t))...)
}

type logRecord struct {
	Msg, Listener, Address, Error string
}

// waitForLog returns the next record with message. Every line must be JSON.
func (p *serverProcess) waitForLog(t *testing.T, message string) logRecord {
	var record logRecord
	for record.Msg != message {
		require.True(t, p.logs.Scan(), "process ended: expected message=%q, last record=%+v", message, record)
		record = logRecord{}
		require.NoError(t, json.Unmarshal(p.logs.Bytes(), &record), p.logs.Text())
	}
	return record
}

// waitForURLs returns the base URL of each listener by name.
func (p *serverProcess) waitForURLs(t *testing.T, listenerCount int) map[string]string {
	urls := map[string]string{}
	for range listenerCount {
		record := p.waitForLog(t, "listening")
		urls[record.Listener] = "http://" + record.Address
	}
	return urls
}

// newScanRequest pads the photo to 2 MiB, past any buffer that could hide a write to disk.
func newScanRequest(t *testing.T, baseURL string) *http.Request {
	photo, err := os.ReadFile("../../testdata/grace_hopper.jpg")
	require.NoError(t, err)
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("photo", "photo.jpg")
	require.NoError(t, err)
	_, err = part.Write(slices.Concat(photo, make([]byte, 2<<20-len(photo))))
	require.NoError(t, err)
	require.NoError(t, form.Close())
	request, err := http.NewRequestWithContext(t.Context(), http.MethodPost, baseURL+"/analyze", &body)
	require.NoError(t, err)
	request.Header.Set("Content-Type", form.FormDataContentType())
	request.Header.Set("X-Install-Id", uuid.NewString())
	return request
}

// fetchBody expects status 200. It can be called from any goroutine.
func fetchBody(t *testing.T, request *http.Request) string {
	response, err := http.DefaultClient.Do(request)
	if !assert.NoError(t, err) {
		return ""
	}
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	assert.NoError(t, err)
	assert.Equal(t, http.StatusOK, response.StatusCode, "body=%.200s", body)
	return string(body)
}

func TestSIGTERMFinishesScansInFlight(t *testing.T) {
	t.Parallel()
	process := startWithDatabase(t, t.TempDir())
	apiURL := process.waitForURLs(t, 1)["api"]
	var started, finished sync.WaitGroup
	shutdownStarted := make(chan struct{})
	for range 4 {
		// The server sends 100 Continue once a handler reads the body. The client then holds the body.
		started.Add(1)
		request := newScanRequest(t, apiURL)
		request.Header.Set("Expect", "100-continue")
		request = request.WithContext(httptrace.WithClientTrace(t.Context(), &httptrace.ClientTrace{
			Got100Continue: func() { started.Done(); <-shutdownStarted },
		}))
		finished.Go(func() { assert.Contains(t, fetchBody(t, request), "faceShape") })
	}
	started.Wait()

	require.NoError(t, process.Process.Signal(syscall.SIGTERM))
	process.waitForLog(t, "shutting down")
	close(shutdownStarted)

	finished.Wait()
	process.waitForLog(t, "server stopped")
	assert.NoError(t, process.Wait())
}

func TestReplicasStartTogetherOnEmptyDatabase(t *testing.T) {
	t.Parallel()
	databaseVariable := "DATABASE_URL=" + postgrestest.CreateDatabase(t)
	replicas := []*serverProcess{
		startProcess(t, t.TempDir(), databaseVariable),
		startProcess(t, t.TempDir(), databaseVariable),
	}

	for _, replica := range replicas {
		assert.Contains(t, fetchBody(t, newScanRequest(t, replica.waitForURLs(t, 1)["api"])), "faceShape")
	}
}

// A file that is created and then deleted still changes the directory's modification time. With
// telemetry on, ONNX Runtime writes a device ID under the home directory, so this covers that too.
func TestServerCreatesNoFile(t *testing.T) {
	t.Parallel()
	directory := t.TempDir()
	expectedTime := time.Date(2020, time.January, 1, 0, 0, 0, 0, time.UTC)
	require.NoError(t, os.Chtimes(directory, expectedTime, expectedTime))
	process := startWithDatabase(t, directory)

	fetchBody(t, newScanRequest(t, process.waitForURLs(t, 1)["api"]))

	info, err := os.Stat(directory)
	require.NoError(t, err)
	assert.Equal(t, expectedTime, info.ModTime().UTC())
}

func TestMetricsAddressServesLatencyOfEachStage(t *testing.T) {
	t.Parallel()
	urls := startWithDatabase(t, t.TempDir(), "METRICS_ADDRESS=127.0.0.1:0").waitForURLs(t, 2)
	fetchBody(t, newScanRequest(t, urls["api"]))
	request, err := http.NewRequest(http.MethodGet, urls["metrics"]+"/metrics", nil)
	require.NoError(t, err)

	exposition := fetchBody(t, request)

	for stage := range strings.FieldsSeq("upload queue decode detect mesh measure") {
		assert.Contains(t, exposition, `ovalo_scan_stage_duration_seconds_count{stage="`+stage+`"}`)
	}
}

func TestStartupFailsWhenDatabaseIsUnreachable(t *testing.T) {
	t.Parallel()
	proxy := postgrestest.StartProxy(t, postgrestest.CreateDatabase(t))
	proxy.SetMode(postgrestest.Refusing)

	process := startProcess(t, t.TempDir(), "DATABASE_URL="+proxy.URL)

	assert.Contains(t, process.waitForLog(t, "server failed").Error, "DATABASE_URL")
	assert.Error(t, process.Wait())
}
