version: '2'
run:
  build-tags: [integration]
linters:
  enable: [bodyclose, depguard, errorlint, gocritic, revive, unconvert]
  settings:
    depguard:
      rules:
        production:
          files: ['**/internal/**', '**/cmd/**', '!$test', '!**/internal/testutil/**']
          deny:
            - { pkg: madang/server/dev, desc: production code must not import dev }
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt]
