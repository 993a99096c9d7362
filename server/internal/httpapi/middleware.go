package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"

	"siteslip/server/internal/asset"
)

const (
	requestTimeout = 30 * time.Second
	maxBodySize    = 64 << 10
	// maxUploadBodySize leaves room for the multipart framing around the file.
	maxUploadBodySize = asset.MaxFileSize + maxBodySize
)

func isUpload(c *gin.Context) bool {
	return c.Request.Method == http.MethodPut && c.FullPath() == "/assets/:kind"
}

// logRequest logs the route pattern and never the URL, headers or body, which can hold secrets.
func (h *Handlers) logRequest(c *gin.Context) {
	startedAt := time.Now()
	c.Next()

	level := slog.LevelInfo
	attributes := []slog.Attr{
		slog.String("method", c.Request.Method),
		slog.String("route", c.FullPath()),
		slog.Int("status", c.Writer.Status()),
		slog.Int64("duration_ms", time.Since(startedAt).Milliseconds()),
	}
	if err := c.Errors.Last(); err != nil {
		level = slog.LevelError
		attributes = append(attributes, slog.String("error", err.Error()))
	}
	h.Logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
}

func recoverPanic(c *gin.Context, recovered any) {
	abortWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}

func setResponseHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}

func limitDuration(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), requestTimeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Next()
}

func limitBody(c *gin.Context) {
	limit := int64(maxBodySize)
	if isUpload(c) {
		limit = maxUploadBodySize
	}
	if c.Request.ContentLength > limit {
		abortWithBodyError(c, &http.MaxBytesError{Limit: limit})
		return
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, limit)
}
