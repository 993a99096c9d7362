package httpapi

import (
	"bytes"
	"errors"
	"io"
	"net/http"
	"strings"
	"sync"

	"github.com/gin-gonic/gin"

	"siteslip/server/api"
)

var errMissingFilePart = errors.New(`the body must be multipart/form-data with a part named "file"`)

// downloadBuffers spares the garbage collector an image-sized allocation for each download.
var downloadBuffers = sync.Pool{New: func() any { return new(bytes.Buffer) }}

// PutAsset implements api.ServerInterface.
func (h *Handlers) PutAsset(c *gin.Context, kind api.AssetKind) {
	content, err := readFilePart(c.Request)
	if errors.Is(err, errMissingFilePart) {
		abortWithInvalidRequest(c, err.Error())
		return
	}
	if err != nil {
		abortWithBodyError(c, err)
		return
	}
	stored, err := h.Assets.Put(c.Request.Context(), getSession(c).AccountID, string(kind), content)
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.Header("ETag", stored.ETag)
	c.JSON(http.StatusOK, api.StoredAsset{Etag: stored.ETag})
}

// GetAsset implements api.ServerInterface.
func (h *Handlers) GetAsset(c *gin.Context, kind api.AssetKind, params api.GetAssetParams) {
	stored, err := h.Assets.Find(c.Request.Context(), getSession(c), string(kind))
	if err != nil {
		abortWithError(c, err)
		return
	}
	// The header is a list of quoted tags, each possibly marked as weak by a proxy.
	if params.IfNoneMatch != nil && strings.Contains(*params.IfNoneMatch, stored.ETag) {
		c.Header("ETag", stored.ETag)
		c.Status(http.StatusNotModified)
		return
	}
	// The image is read in full first, so that a storage failure can still be answered with 503.
	content := downloadBuffers.Get().(*bytes.Buffer)
	defer downloadBuffers.Put(content)
	content.Reset()
	if err := h.Assets.ReadContent(c.Request.Context(), stored, content); err != nil {
		abortWithError(c, err)
		return
	}
	c.Header("ETag", stored.ETag)
	c.Data(http.StatusOK, stored.ContentType, content.Bytes())
}

// DeleteAsset implements api.ServerInterface.
func (h *Handlers) DeleteAsset(c *gin.Context, kind api.AssetKind) {
	if err := h.Assets.Delete(c.Request.Context(), getSession(c).AccountID, string(kind)); err != nil {
		abortWithError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}

// readFilePart streams the body, so that an upload never reaches a temporary file.
func readFilePart(request *http.Request) ([]byte, error) {
	reader, err := request.MultipartReader()
	if err != nil {
		return nil, errMissingFilePart
	}
	for {
		part, err := reader.NextPart()
		if errors.Is(err, io.EOF) {
			return nil, errMissingFilePart
		}
		if err != nil {
			return nil, err
		}
		if part.FormName() == "file" {
			return io.ReadAll(part)
		}
	}
}
