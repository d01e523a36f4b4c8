export function createJobRequest(overrides = {}) {
  return {
    timeLimitMs: 100,
    sheets: [{ id: "mdf", lengthMm: 2440, widthMm: 1220, kerfMm: 3 }],
    parts: [{ id: "side", lengthMm: 720, widthMm: 560, qty: 2 }],
    ...overrides,
  };
}

/** Returns a job with so many different parts that its search lasts until `timeLimitMs`. */
export function createLongJobRequest(timeLimitMs: number) {
  const parts = Array.from({ length: 400 }, (_, index) => ({
    id: `p${index}`,
    lengthMm: 300 + ((index * 137) % 900),
    widthMm: 150 + ((index * 71) % 500),
  }));
  return createJobRequest({ timeLimitMs, parts });
}
