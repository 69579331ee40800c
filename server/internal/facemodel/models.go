// Package facemodel runs the embedded MediaPipe face models on ONNX Runtime. It works on tensors
// and knows nothing of photos.
package facemodel

import (
	"crypto/sha256"
	"embed"
	"errors"
	"fmt"
	"os"
	"strings"
	"sync"

	ort "github.com/yalue/onnxruntime_go"
)

//go:embed models/*.onnx
var modelFiles embed.FS

//go:embed models/SHA256SUMS
var checksums string

// runtimeMutex guards the initialization of ONNX Runtime, which has one environment per process.
var runtimeMutex sync.Mutex

// Models holds the loaded models. It is safe for concurrent use; each call runs on one thread.
type Models struct {
	ShortRangeDetector *Detector
	FullRangeDetector  *Detector
	mesh               *session
	sessions           []*session
}

// Load loads ONNX Runtime from libraryPath, once per process, and creates the model sessions.
func Load(libraryPath string) (*Models, error) {
	if err := initializeRuntime(libraryPath); err != nil {
		return nil, fmt.Errorf("initialize ONNX Runtime (libraryPath=%q): %w", libraryPath, err)
	}
	models := &Models{}
	for _, spec := range []modelSpec{shortRangeSpec(), fullRangeSpec(), meshSpec()} {
		loaded, err := newSession(spec)
		if err != nil {
			return nil, errors.Join(fmt.Errorf("load model %s: %w", spec.fileName, err), models.Close())
		}
		models.sessions = append(models.sessions, loaded)
	}
	models.ShortRangeDetector = newShortRangeDetector(models.sessions[0])
	models.FullRangeDetector = newFullRangeDetector(models.sessions[1])
	models.mesh = models.sessions[2]
	return models, nil
}

// Checksums returns the SHA-256 of every model file, in the format of sha256sum.
func Checksums() string {
	return checksums
}

// Close releases the sessions. No other call may be in progress.
func (m *Models) Close() error {
	var errs []error
	for _, loaded := range m.sessions {
		errs = append(errs, loaded.runtime.Destroy())
	}
	m.sessions = nil
	return errors.Join(errs...)
}

func initializeRuntime(libraryPath string) error {
	runtimeMutex.Lock()
	defer runtimeMutex.Unlock()
	if ort.IsInitialized() {
		return nil
	}
	// Official builds send their first telemetry event before DisableTelemetry can run.
	if err := os.Setenv("ORT_DISABLE_TELEMETRY", "1"); err != nil {
		return err
	}
	ort.SetSharedLibraryPath(libraryPath)
	return ort.InitializeEnvironment()
}

func readModelFile(fileName string) ([]byte, error) {
	content, err := modelFiles.ReadFile("models/" + fileName)
	if err != nil {
		return nil, err
	}
	checksum := sha256.Sum256(content)
	if !strings.Contains(checksums, fmt.Sprintf("%x  %s", checksum, fileName)) {
		return nil, fmt.Errorf("checksum %x is not in SHA256SUMS", checksum)
	}
	return content, nil
}
