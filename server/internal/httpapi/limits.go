package httpapi

import (
	"context"
	"net/http"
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
