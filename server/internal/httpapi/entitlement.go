package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"siteslip/server/api"
	"siteslip/server/internal/entitlement"
)

// VerifyEntitlement implements api.ServerInterface.
func (h *Handlers) VerifyEntitlement(c *gin.Context) {
	var request api.VerificationRequest
	if !bindJSON(c, &request) {
		return
	}
	current, err := h.Entitlements.Verify(c.Request.Context(), getSession(c), entitlement.Store(request.Store), request.Receipt)
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.JSON(http.StatusOK, toAPIEntitlement(current))
}

// GetCurrentEntitlement implements api.ServerInterface.
func (h *Handlers) GetCurrentEntitlement(c *gin.Context) {
	current, err := h.Entitlements.GetCurrent(c.Request.Context(), getSession(c))
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.JSON(http.StatusOK, toAPIEntitlement(current))
}

func toAPIEntitlement(current entitlement.Entitlement) api.Entitlement {
	if current.ProductID == "" {
		return api.Entitlement{}
	}
	return api.Entitlement{ProductID: &current.ProductID, Active: current.IsActive, ExpiresAt: new(current.ExpiresAt.UTC())}
}
