version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - misspell
    - nilerr
    - nolintlint
    - revive
    - unconvert
    - usetesting
  settings:
    depguard:
      rules:
        production:
          list-mode: lax
          files: ['${config-path}/cmd/**', '${config-path}/internal/**', '!$test']
          deny:
            - pkg: tercet/server/dev
              desc: the production binary contains no stand-in
            - pkg: tercet/server/test
              desc: the production binary contains no test code
    nolintlint:
      require-explanation: true
      require-specific: true
  exclusions:
    generated: strict
    presets: [std-error-handling]

formatters:
  enable: [gofmt]

issues:
  max-issues-per-linter: 0
  max-same-issues: 0
