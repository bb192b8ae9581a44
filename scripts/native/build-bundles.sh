#!/usr/bin/env bash
# Builds, checks and compiles both release bundles into build/bundles.
set -euo pipefail
cd "$(dirname "$0")/../.."

case $(uname -s) in
  Darwin) hermesc=node_modules/hermes-compiler/hermesc/osx-bin/hermesc ;;
  *) hermesc=node_modules/hermes-compiler/hermesc/linux64-bin/hermesc ;;
esac

rm -rf build/bundles
mkdir -p build/bundles

# One at a time, because each Metro start truncates NativeWind's generated styles.
for platform in android ios; do
  bundle=build/bundles/$platform.bundle
  npx react-native bundle --platform "$platform" --dev false --entry-file index.js \
    --bundle-output "$bundle" --sourcemap-output "$bundle.map" \
    --assets-dest "build/bundles/$platform-assets" >"$bundle.log"
  node scripts/native/checkBundle.js "$bundle"
  "$hermesc" -emit-binary -O -w -out "$bundle.hbc" "$bundle"
  echo "$platform: $(wc -c <"$bundle") bytes of JavaScript, $(wc -c <"$bundle.hbc") bytes of bytecode"
done
