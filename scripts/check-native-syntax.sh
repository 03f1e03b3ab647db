#!/usr/bin/env bash
# Parses every Swift and Kotlin file of the repository. It checks syntax and Kotlin style, not
# types. Needs ktlint, and Python with tree_sitter and tree_sitter_swift, on PATH.
set -euo pipefail
cd "$(dirname "$0")/.."

list_files() {
  git ls-files -z --cached --others --exclude-standard -- "$@"
}

list_files '*.swift' | xargs -0 python scripts/check_swift_syntax.py
list_files '*.kt' '*.kts' | xargs -0 ktlint --relative
echo "ktlint accepted $(list_files '*.kt' '*.kts' | tr -cd '\0' | wc -c) Kotlin files"
