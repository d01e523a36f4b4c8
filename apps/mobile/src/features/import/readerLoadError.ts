/** The website could not fetch the reader's bundle, as happens once another tab has activated a new version. */
export class ReaderLoadError extends Error {
  override readonly name = "ReaderLoadError";

  constructor(cause: unknown) {
    super("Loading the workbook reader failed", { cause });
  }
}
