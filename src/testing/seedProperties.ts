import fc from 'fast-check';

// A fixed seed keeps every property test repeatable.
fc.configureGlobal({ seed: Number(process.env.SEED ?? 20270106) });
