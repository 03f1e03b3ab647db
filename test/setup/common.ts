import fc from 'fast-check';

const DEFAULT_SEED = 20_270_111;
const TEST_TIMEOUT_MS = 180_000;

// A fixed seed makes every run reproducible. Set FAST_CHECK_SEED to explore other inputs.
fc.configureGlobal({ seed: Number(process.env.FAST_CHECK_SEED ?? DEFAULT_SEED) });

// The first render of a run includes the Babel transform of lazily required modules.
jest.setTimeout(TEST_TIMEOUT_MS);
