/** Every tunable parameter of the search. A move is one ruin and one recreate or refill. */
export const SEARCH_CONFIG = {
  budget: {
    /** The time for exporting a plan and planning its cuts, over the time until the first plan. */
    resultTimePerFirstPlanTime: 3,
    /** This much of it may pass the time limit, so that an ordinary job searches for the whole limit. */
    allowedOverrunMs: 200,
  },

  schedule: {
    /** Value correction improves fastest at first, so it starts alone. */
    valueCorrectionLead: 10_000,
    /** Iterations per turn of each algorithm. Value correction stops after the first dive, and ruin and recreate gets its minimum until then. */
    valueCorrectionTurn: 100,
    /** A turn that saves material continues for this many iterations. */
    turnAfterSaving: 2500,
    columnGenerationTurn: 4000,
    minRuinRecreateTurn: 200,
    maxRuinRecreateTurn: 4000,
    /** A move changes only a few sheets, so the turn shrinks in proportion for a plan with more than these. */
    ruinRecreateSheetCount: 8,
    /** Each share is of the budget that remains when its phase starts. */
    costShare: 0.92,
    guillotineShareOfNested: 0.7,
    remnantShare: 0.25,
    offcutShare: 0.4,
    /** The search ends after the smaller of these counts passes without a saving. */
    stalledIterationsPerInstance: 4000,
    maxStalledIterations: 1_000_000,
    /** It also ends when the relaxation rules out a saving by this many sheets, divided by the dive count. */
    relaxationMargin: 0.15,
    /** The relaxation's last change is expected to repeat for this many dives. */
    extrapolatedDiveCount: 2,
    /** Move counts shrink for jobs with fewer parts, and for sheets with more. */
    typicalPartCount: 30,
  },

  bounds: {
    /** Products of two shares per bound. The first bounds use fewer, so that the search starts sooner. */
    evaluationCount: 1_000_000,
    firstEvaluationCount: 30_000,
    /** Above this many combinations of footprint and stock, only area bounds apply. */
    maxOptionCount: 4000,
    maxCoverNodeCount: 5000,
  },

  packing: {
    /** The largest subtree that one removal takes. */
    maxRemovedPartCount: 12,
    /** Local search skips sheets with more parts. */
    maxEditablePartCount: 300,
  },
  nested: {
    /** Of removing each neighbour along with a part. */
    maxNeighbourProbability: 0.3,
    /** Of sliding the other parts away from a removed part. */
    slideProbability: 0.7,
    /** A plan with more parts on one sheet stays a guillotine plan. */
    maxPartCount: 120,
    /** Of a pricing attempt converting its cut tree to a nested packing. */
    searchProbability: 0.5,
  },
  bestFit: {
    slotAreaWeight: 0.02,
    skipProbability: 0.02,
  },

  stripGeneration: {
    /** Strips sampled per rectangle; the densest is kept. */
    sampleCount: 12,
    /** For the first plan, which must be fast. */
    greedySampleCount: 3,
    /** Footprints considered per rectangle. */
    maxCandidateCount: 120,
    /** A higher exponent favours more valuable leading parts. */
    leaderBias: 3,
  },
  packingImprovement: {
    /** The share of the best value that a move may lose, over the waste share of the incumbent. */
    acceptedLossPerWaste: 0.1,
  },
  refill: {
    /** Each refill samples its three weights up to these maxima. */
    maxAreaDiscount: 0.3,
    maxRemainderShare: 1,
    maxValueNoise: 0.1,
    skipProbability: 0.1,
    scannedSlotCount: 1,
    /** Footprints evaluated per slot and dimension. */
    candidateCount: 5,
    maxInsertionCount: 48,
  },
  tabulation: {
    /** The base count of grid cells per side of the sheet. Each run samples a count up to `cellCountNoise` above it. */
    baseCellsPerEffort: 300,
    maxBaseCellCount: 280,
    cellCountNoise: 0.5,
    packingCount: 20,
    minSheetsPerPartType: 1,
    /** The most copies of the smallest part that a sheet may hold. */
    maxPartCount: 2000,
  },

  sequentialPacking: {
    areaExponent: 1.05,
    movesPerEffort: 15,
    /** Exhausted part types slow every scan, so the knapsack is rebuilt after this many patterns. */
    patternsPerKnapsack: 200,
    maxRemovalCount: 2,
  },
  valueCorrection: {
    maxValueFactor: 2,
    learningRate: 0.15,
    maxEffort: 2,
    /** The most recent packings that a pass may reuse. */
    maxKnownPackingCount: 200,
  },

  columnGeneration: {
    /** Effort grows with each relaxation and multiplies round, move and dive counts. */
    firstEffort: 0.35,
    effortIncrement: 0.4,
    maxEffort: 8,
    rootRoundCount: 36,
    /** Of scarce stock, for its first dual. */
    expectedFillRatio: 0.85,
    /** Ruin and recreate on the emptiest sheets after a dive. */
    repairMoveCount: 5000,
    repairSheetCount: 8,
    /** Dives that replace only the worst sheets of the incumbent, per full dive. */
    partialDiveCount: 12,
    /** Times the waste share: the sheets by which a relaxation may exceed the cost of a partial dive's mix. */
    tolerancePerWaste: 0.4,
    partialEffortShare: 0.55,
    partialRoundCount: 12,
    minReplacedSheetCount: 4,
    maxReplacedSheetCount: 12,
    /** In the first partial dive within a mix of several sheet sizes. */
    newMixReplacedSheetCount: 24,
    /** Times the waste share: the noise on the value by which the worst sheets are selected. */
    replacementNoisePerWaste: 0.06,
    /** Columns kept from all levels of all dives. */
    minPoolSize: 30,
    poolSizePerPartType: 4,
    maxPoolSize: 500,
  },
  masterProblem: {
    /** The temperature is the reduced cost, in sheets, that divides a level by e. It falls with waste and effort. */
    temperaturePerWaste: 0.08,
    coolingExponent: 0.3,
    /** The level of a column with a reduced cost of 0. */
    neutralLevel: 0.05,
    negligibleLevel: 0.00001,
    /** A level is at most this multiple of the copies that demand allows. */
    maxLevelFactor: 2,
    /** Gradient steps per round. */
    stepCount: 14,
    stepSize: 1,
    momentum: 0.5,
    /** The share of a column's log weight that it keeps for the next round. The minimum lets an unused column return. */
    biasShare: 0.98,
    minLogWeight: -2,
    /** Caps the logarithm of demand over coverage in one step. */
    maxShortfall: 1.5,
    /** A column of a warm start is skipped when less of its part area is still in demand. */
    minOpenShare: 0.75,
    minColumnCount: 100,
    columnsPerRow: 2,
    /** Bounds the memory of a job with thousands of part types, and the time of each of its steps. */
    maxColumnCount: 1200,
    /** Raises that maximum, because a solution needs more columns than sheets. */
    columnsPerOpenSheet: 2,
    pruningFactor: 1.3,
  },
  pricing: {
    minAttemptCount: 4,
    attemptsPerPartType: 0.05,
    movesPerAttempt: 12,
    maxRemovalCount: 3,
    newPackingProbability: 0.05,
    minStartLevel: 0.04,
    /** Rounds between runs of the dynamic program. */
    tabulationInterval: 10,
    /** Replaces `stripGeneration.sampleCount` for a new packing. */
    stripSampleCount: 4,
  },
  recombination: {
    /** Holes sampled per round. Each also contributes its block. */
    minHoleCount: 300,
    holesPerPartType: 16,
    maxHoleCount: 3000,
    /** A column loses the parts whose value per area is below a random share of its own, up to this one. */
    maxDroppedValueShare: 0.8,
    /** Per hole and dimension. */
    scannedBlockCount: 16,
    /** Of the table that finds the best block for a length. */
    cellCount: 512,
    holesPerIteration: 16,
  },
  dive: {
    /** Of the open sheets, per level. */
    fixedShare: 0.2,
    roundsPerLevel: 7,
    largePartBias: 0.7,
    priorityNoise: 0.2,
    /** Open parts of less than this many sheets are packed sequentially. */
    greedySheetCount: 0.4,
    completionEffort: 12,
  },
  coverSearch: {
    maxPartTypeCount: 30,
    moveCount: 400,
    /** Of the demand's dual value that a cover lacks. An open part starts with its dual as its weight. */
    openValueWeight: 400,
    /** Per move in which a part is open. */
    weightIncrementPerDual: 0.1,
    minWeightIncrement: 0.002,
  },

  ruinRecreate: {
    firstRunLength: 2000,
    runLengthGrowth: 1.5,
    maxRunLength: 200_000,
    maxSheetCount: 40,
    sheetSelectionNoise: 1,
    maxPendingCount: 64,
    completionEffort: 2,
    maxRuinedSheetCount: 3,
    maxRemovalsPerSheet: 3,
    tournamentProbability: 0.7,
    tournamentSize: 4,
    orderNoise: 0.3,
  },
  annealing: {
    /** Temperatures are shares of the mean part area. */
    startTemperature: 0.04,
    endTemperature: 0.004,
    freeAreaWeight: 0.6,
    /** A move ends when its pending area passes the threshold by this share of a sheet. */
    abortMargin: 0.008,
  },
  stockMix: {
    sampleCount: 200,
    maxRemovedSheetCount: 8,
    maxAddedSheetCount: 24,
    droppedSheetPenalty: 0.8,
    /** A lower exponent repeats the most promising mixes more often. */
    attemptExponent: 0.4,
    /** The share of its cost that a stock type is expected to lose when the relaxation has no column for it. */
    defaultLossShare: 0.05,
  },

  remnantFilling: {
    moveCount: 10_000,
    maxNewSheetCount: 30,
    remnantAreaWeight: 0.000001,
  },
  offcut: {
    /** Each step asks for `growthShare` of the rest of the sheet, repacks `sheetCount` sheets and repeats until it fails. */
    steps: [
      { growthShare: 0.2, moveCount: 100, sheetCount: 1 },
      { growthShare: 0.02, moveCount: 300, sheetCount: 1 },
      { growthShare: 0.08, moveCount: 1000, sheetCount: Infinity },
      { growthShare: 0.005, moveCount: 4000, sheetCount: Infinity },
    ],
    maxSheetCount: 30,
    maxSheetCountWithCopies: 4,
  },
  cutSimplification: {
    passCount: 10,
    /** In the last and longest pass. */
    movesPerPart: 80,
    maxMovesPerPass: 25_000,
    maxBatchSize: 4,
    /** In cuts. */
    startTemperature: 0.7,
    penaltyNoise: 2,
    sameBreadthFactor: 0.05,
  },
  /** In cuts. */
  sawingEffort: {
    perFenceMove: 0.5,
    perStage: 1,
    perSheetSideOfCutLength: 0.3,
    perSheetOfBoundingBox: 3,
  },
} as const;
