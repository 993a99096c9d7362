package httpapi

import (
	"context"
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"
)

// Pinger checks that the database answers.
type Pinger interface {
	Ping(ctx context.Context) error
}

// GetLiveness implements api.ServerInterface.
func (h *Handlers) GetLiveness(c *gin.Context) {
	c.Status(http.StatusNoContent)
}

// GetReadiness implements api.ServerInterface.
func (h *Handlers) GetReadiness(c *gin.Context) {
	if err := h.Database.Ping(c.Request.Context()); err != nil {
		abortWithError(c, fmt.Errorf("%w: %w", errDatabaseUnavailable, err))
		return
	}
	c.Status(http.StatusNoContent)
}
