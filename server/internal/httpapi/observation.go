package httpapi

import (
	"cmp"
	"log/slog"
	"time"

	"github.com/gin-gonic/gin"
)

// observeRequest writes the request's one log line and its metrics. Both hold only values that the
// server chose: no path, header, address or body.
func (h *handlers) observeRequest(c *gin.Context) {
	startTime := time.Now()
	c.Next()
	duration := time.Since(startTime)

	route := cmp.Or(c.FullPath(), "unmatched")
	value, _ := c.Get(failureKey{})
	sentFailure, _ := value.(failure)
	code := cmp.Or(string(sentFailure.body.Code), "OK")
	if sentFailure.status == statusClientClosedRequest {
		code = "CANCELED"
	}
	h.Metrics.ObserveRequest(route, code, duration)

	level := slog.LevelInfo
	attributes := []slog.Attr{
		slog.String("route", route),
		slog.Int("status", c.Writer.Status()),
		slog.String("code", code),
		slog.Float64("durationMs", float64(duration.Microseconds())/1000),
	}
	if sentFailure.loggedCause != nil {
		level = slog.LevelError
		attributes = append(attributes, slog.Any("error", sentFailure.loggedCause))
	}
	h.Logger.LogAttrs(c.Request.Context(), level, "request finished", attributes...)
}
