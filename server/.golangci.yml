version: '2'

run:
  allow-parallel-runners: true
  build-tags: [faults]

linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - errorlint
    - exhaustive
    - gochecknoglobals
    - gocritic
    - misspell
    - nilerr
    - noctx
    - revive
    - rowserrcheck
    - testifylint
    - unconvert
    - usestdlibvars
  settings:
    depguard:
      rules:
        production:
          files: ['**/internal/**', '**/cmd/**']
          deny:
            - pkg: paceflock/server/dev
              desc: the release must build with dev/ deleted
    exhaustive:
      default-signifies-exhaustive: true
    testifylint:
      disable:
        # Stored distances and times are compared exactly on purpose.
        - float-compare
        # A loop over cases should report every failing case.
        - require-error
  exclusions:
    presets: [std-error-handling]
    rules:
      - path: (_test\.go|^internal/apitest/|^dev/)
        linters: [gochecknoglobals]

formatters:
  enable: [goimports]
  settings:
    goimports:
      local-prefixes: [paceflock/server]
