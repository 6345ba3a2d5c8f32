#!/usr/bin/env bash
# Checks the syntax and format of every Swift file, then runs the Swift tests. Needs Swift 6.
set -euo pipefail
cd "$(dirname "$0")/.."

if ! command -v swift >/dev/null; then
  echo 'swift was not found on PATH. Install Swift 6 to run these checks.' >&2
  exit 1
fi

find_swift_files() {
  find modules -name .build -prune -o -name '*.swift' -print0
}

# Files that import an Apple framework can be parsed, but not type-checked, without the iOS SDK.
find_swift_files | xargs -0 swiftc -frontend -parse
find_swift_files | xargs -0 swift format lint --strict
swift test --package-path modules/screen-time "$@"
