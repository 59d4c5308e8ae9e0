version: '2'
run:
  build-tags: [system, tesseract]
linters:
  default: standard
  enable: [bodyclose, depguard, errorlint, misspell, unconvert, unparam]
  exclusions:
    presets: [std-error-handling]
  settings:
    depguard:
      rules:
        release:
          files: ['**/cmd/**', '**/internal/**', '!$test', '!**/*test/*.go']
          deny:
            - { pkg: faxroom/server/dev, desc: release code imports nothing from dev/ }
        fax:
          files: ['**/internal/fax/**', '!$test', '!**/*test/*.go']
          deny:
            - { pkg: faxroom/server/internal/api, desc: see docs/architecture.md }
            - { pkg: faxroom/server/internal/application, desc: see docs/architecture.md }
        workspace:
          files: ['**/internal/workspace/**', '!$test', '!**/*test/*.go']
          deny:
            - { pkg: faxroom/server/internal/api, desc: see docs/architecture.md }
            - { pkg: faxroom/server/internal/application, desc: see docs/architecture.md }
            - { pkg: faxroom/server/internal/fax, desc: see docs/architecture.md }
        features:
          files:
            [
              '**/internal/audit/**',
              '**/internal/auth/**',
              '**/internal/bulletin/**',
              '**/internal/notification/**',
              '**/internal/subscription/**',
              '**/internal/support/**',
              '**/internal/maintenance/**',
              '!$test',
              '!**/*test/*.go',
            ]
          deny:
            - { pkg: faxroom/server/internal/api, desc: see docs/architecture.md }
            - { pkg: faxroom/server/internal/application, desc: see docs/architecture.md }
            - { pkg: faxroom/server/internal/fax, desc: see docs/architecture.md }
            - { pkg: faxroom/server/internal/workspace, desc: see docs/architecture.md }
        dependencies:
          files:
            [
              '**/internal/apperror/**',
              '**/internal/database/**',
              '**/internal/document/**',
              '**/internal/efax/**',
              '**/internal/encryption/**',
              '**/internal/job/**',
              '**/internal/keyset/**',
              '**/internal/mail/**',
              '**/internal/ocr/**',
              '**/internal/pagecache/**',
              '**/internal/phone/**',
              '**/internal/push/**',
              '**/internal/ratelimit/**',
              '**/internal/search/**',
              '!$test',
              '!**/*test/*.go',
            ]
          deny:
            - { pkg: faxroom/server/internal/api, desc: see docs/architecture.md }
            - { pkg: faxroom/server/internal/application, desc: see docs/architecture.md }
            - { pkg: faxroom/server/internal/fax, desc: see docs/architecture.md }
            - { pkg: faxroom/server/internal/workspace, desc: see docs/architecture.md }
            - { pkg: faxroom/server/internal/audit, desc: see docs/architecture.md }
            - { pkg: faxroom/server/internal/auth, desc: see docs/architecture.md }
            - { pkg: faxroom/server/internal/bulletin, desc: see docs/architecture.md }
            - { pkg: faxroom/server/internal/notification, desc: see docs/architecture.md }
            - { pkg: faxroom/server/internal/subscription, desc: see docs/architecture.md }
            - { pkg: faxroom/server/internal/support, desc: see docs/architecture.md }
formatters:
  enable: [gofmt]
