// Package api holds the OpenAPI contract and the Gin interface generated from it.
package api

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml
