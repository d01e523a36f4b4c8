/** Calls `onClose` when `write` succeeds. After a failure the form stays open with its input. */
export async function closeAfterWrite(
  write: Promise<boolean>,
  onClose: () => void,
): Promise<void> {
  if (await write) onClose();
}
