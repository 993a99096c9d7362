package httpapi

import (
	"bytes"
	"fmt"
	"io"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	ginmiddleware "github.com/oapi-codegen/gin-middleware"

	"siteslip/server/api"
)

// newRequestValidator returns the middleware that checks requests against the contract.
func newRequestValidator() (gin.HandlerFunc, error) {
	spec, err := api.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI spec: %w", err)
	}
	// authenticateRequest has already enforced this requirement.
	spec.Security = nil

	newValidator := func(options openapi3filter.Options) gin.HandlerFunc {
		return ginmiddleware.OapiRequestValidatorWithOptions(spec, &ginmiddleware.Options{
			Options:      options,
			ErrorHandler: func(c *gin.Context, message string, _ int) { abortWithInvalidRequest(c, message) },
		})
	}
	validateParameters := newValidator(openapi3filter.Options{ExcludeRequestBody: true})
	validateParametersAndBody := newValidator(openapi3filter.Options{})

	return func(c *gin.Context) {
		// The asset service judges an upload by its bytes, whatever type its part declares.
		if isUpload(c) {
			validateParameters(c)
			return
		}
		// The validator would report an oversized body as a malformed one.
		body, err := io.ReadAll(c.Request.Body)
		if err != nil {
			abortWithBodyError(c, err)
			return
		}
		c.Request.Body = io.NopCloser(bytes.NewReader(body))
		validateParametersAndBody(c)
	}, nil
}

// bindJSON decodes the body into target. If it cannot, it answers the request and returns false.
func bindJSON(c *gin.Context, target any) bool {
	if err := c.ShouldBindJSON(target); err != nil {
		abortWithBodyError(c, err)
		return false
	}
	return true
}
