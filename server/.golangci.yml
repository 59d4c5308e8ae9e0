version: '2'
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
formatters:
  enable: [gofmt]
