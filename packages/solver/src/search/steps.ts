/** A resumable computation. Each `yield` ends one iteration of a few microseconds. */
export type Steps<Result = void> = Generator<void, Result, void>;
