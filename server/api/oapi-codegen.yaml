package: api
output: api.gen.go
generate:
  models: true
  gin-server: true
  strict-server: true
output-options:
  # No route references the WebSocket message schemas.
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
compatibility:
  always-prefix-enum-values: true
