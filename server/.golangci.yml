version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - gocritic
    - godox
    - misspell
    - nilerr
    - nolintlint
    - revive
    - sloglint
    - testifylint
    - unconvert
    - usetesting
  settings:
    depguard:
      rules:
        gin:
          files: ['!**/internal/httpapi/**']
          deny:
            - { pkg: github.com/gin-gonic, desc: only internal/httpapi imports Gin }
            - { pkg: github.com/gin-contrib, desc: only internal/httpapi imports Gin }
        database:
          files: ['!**/internal/postgres/**']
          deny:
            - { pkg: gorm.io, desc: only internal/postgres imports GORM }
            - { pkg: github.com/jackc, desc: only internal/postgres imports the driver }
            - { pkg: database/sql, desc: only internal/postgres runs SQL }
        onnxruntime:
          files: ['!**/internal/facemodel/**']
          deny:
            - pkg: github.com/yalue/onnxruntime_go
              desc: only internal/facemodel imports ONNX Runtime
        wiring:
          files: ['**/internal/**', '!**/postgrestest/**', '!$test']
          deny:
            - { pkg: ovalo.app/server/internal/config, desc: only cmd reads the configuration }
            - { pkg: ovalo.app/server/internal/httpapi, desc: only cmd wires the HTTP adapter }
            - { pkg: ovalo.app/server/internal/postgres, desc: only cmd wires the database adapter }
        face:
          files: ['**/internal/face/**', '!$test']
          deny:
            - { pkg: ovalo.app/server, desc: internal/face is shared and imports no other package }
    nolintlint:
      require-explanation: true
      require-specific: true
    testifylint:
      # Helpers that run on other goroutines must use assert.
      disable: [require-error]
  exclusions:
    generated: strict
    presets: [std-error-handling]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [ovalo.app/server]
issues:
  max-issues-per-linter: 0
  max-same-issues: 0
