package httpapi

import (
	"bufio"
	"errors"
	"io"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
)

const (
	maxPhotoBytes = 2 << 20
	// maxUploadBytes leaves room for the multipart boundaries and headers.
	maxUploadBytes = maxPhotoBytes + 16<<10
	// maxJSONBytes fits the longest valid coach request: 21 texts of 1000 six-byte escapes.
	maxJSONBytes = 128 << 10
	// maxDiscardedBytes bounds how much of a rejected body is read and dropped.
	maxDiscardedBytes = 64 << 20
	// uploadBufferBytes replaces the 4 KiB socket reads of mime/multipart.
	uploadBufferBytes = 32 << 10

	analyzeRoute = "/analyze"
)

// timedBodyKey is the gin.Context key of the request's *timedBody.
type timedBodyKey struct{}

// timedBody is a request body with a deadline for each read and for the whole.
type timedBody struct {
	io.ReadCloser
	controller  *http.ResponseController
	deadline    time.Time
	idleTimeout time.Duration
	// err is sticky. A deadline set after io.EOF would expire the read with which net/http watches
	// for a disconnect, and so cancel the request.
	err error
}

func (b *timedBody) Read(buffer []byte) (int, error) {
	if b.err != nil {
		return 0, b.err
	}
	timeout := min(b.idleTimeout, time.Until(b.deadline))
	// On a connection this fails only once it is closed, which Read reports.
	_ = b.controller.SetReadDeadline(time.Now().Add(timeout))
	var byteCount int
	byteCount, b.err = b.ReadCloser.Read(buffer)
	return byteCount, b.err
}

// guardBody applies the body timeouts. After an early error response it discards the rest of the
// body: closing a socket that has unread data resets it, and the client loses the response.
func (h *handlers) guardBody(c *gin.Context) {
	if c.Request.ContentLength == 0 {
		return
	}
	body := &timedBody{
		ReadCloser:  c.Request.Body,
		controller:  http.NewResponseController(c.Writer),
		deadline:    time.Now().Add(h.options.BodyTimeout),
		idleTimeout: h.options.BodyIdleTimeout,
	}
	// net/http inspects the original request's Body after the handler, so replace it on a copy.
	c.Request = c.Request.WithContext(c.Request.Context())
	c.Request.Body = body
	c.Set(timedBodyKey{}, body)
	c.Next()

	if body.err == nil && body.controller.EnableFullDuplex() == nil {
		c.Writer.Flush()
		// The response is already sent, so a read error changes nothing.
		_, _ = io.CopyN(io.Discard, body, maxDiscardedBytes)
	}
}

// hasUnreadBody reports whether the request's body has not been read to its end.
func hasUnreadBody(c *gin.Context) bool {
	body, hasBody := c.Get(timedBodyKey{})
	return hasBody && !errors.Is(body.(*timedBody).err, io.EOF)
}

// limitBodySize bounds the body, and charges a photo upload to the memory budget until the response.
func (h *handlers) limitBodySize(c *gin.Context) {
	isUpload := c.FullPath() == analyzeRoute
	maxBytes := int64(maxJSONBytes)
	if isUpload {
		maxBytes = maxUploadBytes
	}
	if c.Request.ContentLength > maxBytes {
		writeError(c, &http.MaxBytesError{Limit: maxBytes})
		return
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes)
	if isUpload {
		buffered := bufio.NewReaderSize(c.Request.Body, uploadBufferBytes)
		reader := h.UploadBudget.NewReader(c.Request.Context(), buffered)
		defer reader.Close()
		c.Request.Body = reader
	}
	c.Next()
}
