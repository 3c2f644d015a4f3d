#!/usr/bin/env bash
# Runs the steps of a native build that need only Node: autolinking and codegen.
# Codegen writes React Native's own Android specs inside node_modules whatever --outputPath is.
set -euo pipefail
cd "$(dirname "$0")/.."

output_directory=build/native
rm -rf "$output_directory"
mkdir -p "$output_directory"

npx react-native config >"$output_directory/config.json"
npx react-native codegen --platform all --outputPath "$output_directory" >"$output_directory/codegen.log"
echo "Autolinking and codegen passed; output is in $output_directory"
