package: api
output: internal/api/api.gen.go
generate:
  models: true
  gin-server: true
  strict-server: true
output-options:
  nullable-type: true
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
compatibility:
  always-prefix-enum-values: true
