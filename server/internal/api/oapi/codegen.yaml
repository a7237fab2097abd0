package: oapi
output: oapi.gen.go
generate:
  gin-server: true
  strict-server: true
  models: true
  embedded-spec: true
compatibility:
  # Otherwise adding an enum renames the constants of any other enum that shares a value.
  always-prefix-enum-values: true
output-options:
  nullable-type: true
  name-normalizer: ToCamelCaseWithInitialisms
  # WebSocket message schemas are not referenced by any path.
  skip-prune: true
