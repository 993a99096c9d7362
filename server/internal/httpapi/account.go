package httpapi

import (
	"net/http"
	"net/netip"

	"github.com/gin-gonic/gin"

	"siteslip/server/api"
)

// RequestSignInCode implements api.ServerInterface.
func (h *Handlers) RequestSignInCode(c *gin.Context) {
	var request api.SignInCodeRequest
	if !bindJSON(c, &request) {
		return
	}
	var language string
	if request.Language != nil {
		language = *request.Language
	}
	if err := h.Accounts.RequestCode(c.Request.Context(), request.Email, language, getClientIP(c)); err != nil {
		abortWithError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}

// CreateSession implements api.ServerInterface.
func (h *Handlers) CreateSession(c *gin.Context) {
	var request api.SessionRequest
	if !bindJSON(c, &request) {
		return
	}
	result, err := h.Accounts.SignIn(c.Request.Context(), request.Email, request.Code, getClientIP(c))
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.JSON(http.StatusCreated, api.Session{Token: result.Token, AccountID: result.AccountID, IsExistingAccount: result.IsExistingAccount})
}

// DeleteSession implements api.ServerInterface.
func (h *Handlers) DeleteSession(c *gin.Context) {
	if err := h.Accounts.SignOut(c.Request.Context(), getSession(c)); err != nil {
		abortWithError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}

// DeleteAccount implements api.ServerInterface.
func (h *Handlers) DeleteAccount(c *gin.Context) {
	if err := h.Accounts.Delete(c.Request.Context(), getSession(c).AccountID); err != nil {
		abortWithError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}

// getClientIP returns the zero address for a peer that has none, so such peers share one limit.
func getClientIP(c *gin.Context) netip.Addr {
	address, _ := netip.ParseAddr(c.ClientIP())
	return address
}
