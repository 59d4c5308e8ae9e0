package: openapi
output: openapi.gen.go
generate: { models: true, std-http-server: true, strict-server: true }
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [IDs, SHA256]
  prefer-skip-optional-pointer-on-container-types: true
compatibility: { always-prefix-enum-values: true }
