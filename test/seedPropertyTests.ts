import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 68, numRuns: 500 });
