package httpapi

import (
	"context"
	"errors"
	"fmt"
	"math"
	"net/http"
	"runtime/debug"
	"strconv"

	"github.com/gin-gonic/gin"

	"siteslip/server/api"
	"siteslip/server/internal/account"
	"siteslip/server/internal/asset"
	"siteslip/server/internal/entitlement"
	"siteslip/server/internal/ratelimit"
)

// statusClientClosedRequest marks, in the log, a request whose client left before the reply.
const statusClientClosedRequest = 499

var (
	errInvalidRequest      = errors.New("invalid request")
	errBodyTooLarge        = errors.New("request body is too large")
	errRouteNotFound       = errors.New("no operation has this method and path")
	errDatabaseUnavailable = errors.New("database is unavailable")
	errInternal            = errors.New("internal error")
)

type errorMapping struct {
	err    error
	status int
	code   api.ErrorCode
}

var errorMappings = []errorMapping{
	{errInvalidRequest, http.StatusBadRequest, api.ErrorCodeInvalidRequest},
	{errBodyTooLarge, http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge},
	{errRouteNotFound, http.StatusNotFound, api.ErrorCodeRouteNotFound},
	{errDatabaseUnavailable, http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable},
	{account.ErrInvalidEmail, http.StatusBadRequest, api.ErrorCodeInvalidRequest},
	{account.ErrWrongCode, http.StatusUnprocessableEntity, api.ErrorCodeWrongCode},
	{account.ErrExpiredCode, http.StatusUnprocessableEntity, api.ErrorCodeExpiredCode},
	{account.ErrTooManyAttempts, http.StatusUnprocessableEntity, api.ErrorCodeTooManyAttempts},
	{account.ErrMailUnavailable, http.StatusServiceUnavailable, api.ErrorCodeMailUnavailable},
	{account.ErrUnauthorized, http.StatusUnauthorized, api.ErrorCodeUnauthorized},
	{account.ErrDeleted, http.StatusUnauthorized, api.ErrorCodeAccountDeleted},
	{asset.ErrNotFound, http.StatusNotFound, api.ErrorCodeAssetNotFound},
	{asset.ErrInvalidImage, http.StatusUnprocessableEntity, api.ErrorCodeInvalidImage},
	{asset.ErrTooLarge, http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge},
	{asset.ErrStorageUnavailable, http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable},
	{entitlement.ErrInvalidReceipt, http.StatusUnprocessableEntity, api.ErrorCodeInvalidReceipt},
	{entitlement.ErrOwnedByAnotherAccount, http.StatusConflict, api.ErrorCodePurchaseOwnedByAnotherAccount},
	{entitlement.ErrStoreUnavailable, http.StatusServiceUnavailable, api.ErrorCodeStoreUnavailable},
}

// abortWithError answers in the contract's error format. The cause of a 5xx goes only to the log.
func abortWithError(c *gin.Context, err error) {
	if errors.Is(err, context.Canceled) && c.Request.Context().Err() != nil {
		c.AbortWithStatus(statusClientClosedRequest)
		return
	}
	if exceeded, isExceeded := errors.AsType[*ratelimit.ExceededError](err); isExceeded {
		seconds := int(math.Ceil(exceeded.RetryAfter.Seconds()))
		c.Header("Retry-After", strconv.Itoa(seconds))
		c.AbortWithStatusJSON(http.StatusTooManyRequests,
			api.Error{Code: api.ErrorCodeRateLimited, Message: exceeded.Error(), RetryAfterSeconds: &seconds})
		return
	}

	mapping := findErrorMapping(err)
	message := err.Error()
	if mapping.status >= http.StatusInternalServerError {
		_ = c.Error(err)
		message = mapping.err.Error()
	}
	c.AbortWithStatusJSON(mapping.status, api.Error{Code: mapping.code, Message: message})
}

func findErrorMapping(err error) errorMapping {
	for _, mapping := range errorMappings {
		if errors.Is(err, mapping.err) {
			return mapping
		}
	}
	return errorMapping{errInternal, http.StatusInternalServerError, api.ErrorCodeInternalError}
}

func abortWithInvalidRequest(c *gin.Context, reason string) {
	abortWithError(c, fmt.Errorf("%w: %s", errInvalidRequest, reason))
}

// abortWithBodyError answers a failure to read or decode the body. Such errors can name the
// server's own address, so their text is not sent.
func abortWithBodyError(c *gin.Context, err error) {
	if tooLarge, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		abortWithError(c, fmt.Errorf("%w: the limit is %d bytes", errBodyTooLarge, tooLarge.Limit))
		return
	}
	abortWithInvalidRequest(c, "the body is incomplete or malformed")
}

func recoverPanic(c *gin.Context, recovered any) {
	abortWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}
