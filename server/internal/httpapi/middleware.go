package httpapi

import (
	"context"
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"siteslip/server/internal/account"
	"siteslip/server/internal/asset"
)

const (
	requestTimeout = 30 * time.Second
	maxBodySize    = 64 << 10
	// maxUploadBodySize leaves room for the multipart framing around the file.
	maxUploadBodySize = asset.MaxFileSize + maxBodySize

	sessionKey = "session"
)

// isPublic lists the only operations that need no token.
func isPublic(c *gin.Context) bool {
	switch c.Request.Method + " " + c.FullPath() {
	case "POST /auth/code", "POST /auth/session", "GET /healthz", "GET /readyz":
		return true
	default:
		return false
	}
}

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

func (h *Handlers) authenticate(c *gin.Context) {
	if isPublic(c) {
		return
	}
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		abortWithError(c, account.ErrUnauthorized)
		return
	}
	session, err := h.Accounts.Authenticate(c.Request.Context(), token)
	if err != nil {
		// A phone that is still sending an upload would see a connection reset instead of the reply.
		_, _ = io.Copy(io.Discard, c.Request.Body)
		abortWithError(c, err)
		return
	}
	c.Set(sessionKey, session)
}

func getSession(c *gin.Context) account.Session {
	return c.MustGet(sessionKey).(account.Session)
}
