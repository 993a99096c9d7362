// Package httpapi serves the OpenAPI contract with Gin.
//
// Handlers pass c.Request.Context() to the services, never c itself, which Gin reuses.
package httpapi

import (
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"siteslip/server/api"
	"siteslip/server/internal/account"
	"siteslip/server/internal/asset"
	"siteslip/server/internal/entitlement"
	"siteslip/server/internal/event"
)

// Handlers implements the operations of the contract.
type Handlers struct {
	Accounts     *account.Service
	Assets       *asset.Service
	Entitlements *entitlement.Service
	Hub          *event.Hub
	Database     Pinger
	Logger       *slog.Logger
	// PingInterval is the period of a WebSocket's pings and session checks.
	PingInterval time.Duration
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the API. X-Forwarded-For is honoured only from trustedProxies.
func NewRouter(handlers *Handlers, trustedProxies []string) (http.Handler, error) {
	validateRequest, err := newRequestValidator()
	if err != nil {
		return nil, err
	}
	engine := gin.New()
	if err := engine.SetTrustedProxies(trustedProxies); err != nil {
		return nil, fmt.Errorf("set trusted proxies: %w", err)
	}
	engine.RemoteIPHeaders = []string{"X-Forwarded-For"}
	engine.RedirectTrailingSlash = false
	engine.Use(handlers.logRequest, gin.CustomRecoveryWithWriter(io.Discard, recoverPanic), setResponseHeaders)
	engine.NoRoute(func(c *gin.Context) { abortWithError(c, errRouteNotFound) })

	operations := engine.Group("", limitDuration, limitBody, handlers.authenticateRequest, validateRequest)
	api.RegisterHandlersWithOptions(operations, handlers, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { abortWithInvalidRequest(c, err.Error()) },
	})
	return engine, nil
}

func setResponseHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}
