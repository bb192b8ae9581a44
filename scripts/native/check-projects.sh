#!/usr/bin/env bash
# Checks android/ and ios/ as far as is possible without their SDKs. Nothing is compiled.
set -euo pipefail
cd "$(dirname "$0")/../.."

rm -rf build/native
mkdir -p build/native
npx react-native config >build/native/autolinking.json
npx react-native codegen --platform all --outputPath build/native/codegen >build/native/codegen.log

# Optimizing the WebAssembly grammars takes far longer than parsing with them.
node --liftoff-only --test --test-reporter=spec scripts/native/*.test.js
