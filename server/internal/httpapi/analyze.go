package httpapi

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image/jpeg"
	"io"
	"mime/multipart"
	"net/http"
	"time"

	"ovalo.app/server/internal/analysis"
	"ovalo.app/server/internal/quota"
)

const photoPartName = "photo"

// AnalyzePhoto runs the cheap checks first, so that a rejected request never waits for a worker.
func (h *handlers) AnalyzePhoto(ctx context.Context, request AnalyzePhotoRequestObject) (AnalyzePhotoResponseObject, error) {
	c, ctx := unwrapContext(ctx)
	if err := h.ipLimiter.countRequest(c); err != nil {
		return nil, err
	}
	uploadStartTime := time.Now()
	photo, err := readPhoto(request.Body)
	if err != nil {
		return nil, &requestError{err}
	}
	// net/http detects a disconnect, and cancels ctx, only once the body has been read to its end.
	if _, err := io.Copy(io.Discard, c.Request.Body); err != nil {
		return nil, &requestError{err}
	}
	h.Metrics.ObserveScanStage("upload", time.Since(uploadStartTime))
	if err := analysis.CheckPhotoHeader(photo); err != nil {
		return nil, err
	}

	var response AnalysisResponse
	client := newQuotaClient(request.Params.XInstallID, request.Params.XUtcOffsetMinutes)
	err = h.Quota.RunCounted(ctx, client, quota.Scan, func() error {
		result, err := h.analyzeInPool(ctx, photo)
		if err != nil {
			return err
		}
		response = toAnalysisResponse(result,
			h.Catalog.Recommend(result.Profile), h.Catalog.ListStylesToAvoid(result.Profile))
		return nil
	})
	if err != nil {
		return nil, err
	}
	return AnalyzePhoto200JSONResponse(response), nil
}

func (h *handlers) analyzeInPool(ctx context.Context, photo []byte) (result analysis.Result, err error) {
	header, err := jpeg.DecodeConfig(bytes.NewReader(photo))
	if err != nil {
		return analysis.Result{}, fmt.Errorf("read photo dimensions: %w", err)
	}
	queueStartTime := time.Now()
	err = h.ScanPool.Run(ctx, int64(header.Width*header.Height), func() error {
		h.Metrics.ObserveScanStage("queue", time.Since(queueStartTime))
		result, err = h.Analyzer.Analyze(ctx, photo)
		return err
	})
	return result, err
}

// readPhoto reads the one photo part into memory and skips other parts. Request.FormFile would
// write a large part to disk.
func readPhoto(parts *multipart.Reader) ([]byte, error) {
	var photo []byte
	hasPhoto := false
	for {
		part, err := parts.NextPart()
		//nolint:errorlint // Only the unwrapped io.EOF is the closing boundary; a truncated body wraps it.
		if err == io.EOF {
			break
		}
		if err != nil {
			return nil, fmt.Errorf("read multipart body: %w", err)
		}
		if part.FormName() != photoPartName {
			continue
		}
		if hasPhoto {
			return nil, errors.New(`multipart field "photo" is repeated`)
		}
		if photo, err = io.ReadAll(http.MaxBytesReader(nil, part, maxPhotoBytes)); err != nil {
			return nil, fmt.Errorf(`read multipart field "photo": %w`, err)
		}
		hasPhoto = true
	}
	if !hasPhoto {
		return nil, errors.New(`multipart field "photo" is missing`)
	}
	return photo, nil
}
