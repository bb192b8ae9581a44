#!/usr/bin/env bash
# Writes server/openapi.yaml from the views, then the app's endpoints, types and limits from that file.
set -euo pipefail
cd "$(dirname "$0")/.."

server/.venv/bin/python server/manage.py spectacular --settings=dev.settings \
  --fail-on-warn --file server/openapi.yaml
npx rtk-query-codegen-openapi openapi-codegen.json
node scripts/generateLimits.js
npx prettier --write --log-level warn src/lib/api/generated{Api,Limits}.ts
