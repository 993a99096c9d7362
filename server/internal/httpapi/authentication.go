package httpapi

import (
	"io"
	"strings"

	"github.com/gin-gonic/gin"

	"siteslip/server/internal/account"
)

const sessionKey = "session"

// isPublic lists the only operations that need no token.
func isPublic(c *gin.Context) bool {
	switch c.Request.Method + " " + c.FullPath() {
	case "POST /auth/code", "POST /auth/session", "GET /healthz", "GET /readyz":
		return true
	default:
		return false
	}
}

// isSessionCheckedByQuery lists the reads whose only query starts from the session's row, and so
// fails once the session has ended. A separate check would double their database round trips.
func isSessionCheckedByQuery(c *gin.Context) bool {
	switch c.Request.Method + " " + c.FullPath() {
	case "GET /assets/:kind", "GET /entitlements/current":
		return true
	default:
		return false
	}
}

func (h *Handlers) authenticateRequest(c *gin.Context) {
	if isPublic(c) {
		return
	}
	session, err := h.Accounts.ParseToken(getBearerToken(c))
	if err == nil && !isSessionCheckedByQuery(c) {
		err = h.Accounts.CheckSession(c.Request.Context(), session)
	}
	if err != nil {
		// A phone that is still sending an upload would see a connection reset instead of the reply.
		_, _ = io.Copy(io.Discard, c.Request.Body)
		abortWithError(c, err)
		return
	}
	c.Set(sessionKey, session)
}

// getBearerToken returns "" unless the Authorization header has the Bearer scheme.
func getBearerToken(c *gin.Context) string {
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

func getSession(c *gin.Context) account.Session {
	return c.MustGet(sessionKey).(account.Session)
}
