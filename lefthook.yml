pre-commit:
  jobs:
    - name: biome
      glob: "*.{js,mjs,ts,mts,tsx,json}"
      run: npx biome check --write --no-errors-on-unmatched {staged_files}
      stage_fixed: true
