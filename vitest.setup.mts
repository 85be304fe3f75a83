import fc from 'fast-check'

// A fixed seed makes property tests deterministic. PROPERTY_SEED and PROPERTY_RUNS widen the search.
fc.configureGlobal({
  seed: Number(process.env.PROPERTY_SEED ?? 20270108),
  numRuns: Number(process.env.PROPERTY_RUNS ?? 200),
})
