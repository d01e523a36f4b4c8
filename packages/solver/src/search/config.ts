/** Every tunable parameter of the search. */
export const SEARCH_CONFIG = {
  packing: {
    /** The largest subtree that one removal takes. */
    maxRemovedNodeCount: 24,
  },
  stripGeneration: {
    /** Strips sampled per rectangle; the densest is kept. */
    sampleCount: 6,
    /** Footprints considered per rectangle. */
    maxCandidateCount: 300,
    /** A higher exponent favours more valuable leading parts. */
    leaderBias: 3,
  },
} as const;
