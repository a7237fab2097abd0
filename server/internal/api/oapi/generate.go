// Package oapi holds the request and response types and the Gin interface that are generated from
// openapi.yaml. Run "npm run generate" after changing a file in server/openapi/.
package oapi

//go:generate go tool oapi-codegen -config codegen.yaml ../../../openapi.yaml
