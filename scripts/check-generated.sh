#!/usr/bin/env bash
# Fails when a generated file differs from its source.
set -euo pipefail
cd "$(dirname "$0")/.."

generated_files=(server/openapi.yaml src/lib/api/generated{Api,Limits}.ts)
previous_checksums=$(cksum "${generated_files[@]}")
bash scripts/generate-api.sh
if [ "$previous_checksums" != "$(cksum "${generated_files[@]}")" ]; then
  echo "${generated_files[*]} were out of date and have been regenerated: commit them." >&2
  exit 1
fi
