#!/usr/bin/env bash
# Compiles both release bundles to Hermes bytecode and checks that they hold no dev or test module.
set -euo pipefail

case "$(uname -s)" in
  Darwin) compiler_directory=osx-bin ;;
  *) compiler_directory=linux64-bin ;;
esac

for platform in android ios; do
  output_directory="build/bundles/$platform"
  mkdir -p "$output_directory"
  npx react-native bundle --platform "$platform" --dev false --minify false --entry-file index.js \
    --bundle-output "$output_directory/index.js" --assets-dest "$output_directory" \
    --sourcemap-output "$output_directory/index.map.json"
  "node_modules/hermes-compiler/hermesc/$compiler_directory/hermesc" -O -w -emit-binary \
    -out "$output_directory/index.hbc" "$output_directory/index.js"

  module_paths=$(node -p "require('./$output_directory/index.map.json').sources
    .map(source => path.relative('.', source)).join('\n')")
  if ! grep -qx 'App.js' <<<"$module_paths"; then
    echo "The $platform source map does not list App.js, so its modules cannot be checked." >&2
    exit 1
  fi
  if grep -E '^(dev|test)/' <<<"$module_paths"; then
    echo "The $platform bundle contains the dev or test modules above." >&2
    exit 1
  fi
  echo "$platform: $(wc -c <"$output_directory/index.hbc") bytes of bytecode"
done
