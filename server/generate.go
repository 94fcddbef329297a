// Package server holds the code generation directives of the module.
package server

//go:generate go run ./api/bundle api/src api/openapi.yaml
//go:generate go tool oapi-codegen -config api/oapi-codegen.yaml api/openapi.yaml
//go:generate go tool -modfile=tools/sqlc.mod sqlc generate
