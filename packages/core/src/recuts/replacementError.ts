/** Refuses another layout for a run. Its message is written for users. */
export class ReplacementError extends Error {}
