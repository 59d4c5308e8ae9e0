// Package openapi holds the types and routes that are generated from openapi.yaml.
// Features accept and return these types, so the data model is declared once.
package openapi

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml
