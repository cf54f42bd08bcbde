import fc from 'fast-check';

fc.configureGlobal({ seed: 68, numRuns: 500 });
