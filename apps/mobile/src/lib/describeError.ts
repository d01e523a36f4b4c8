import { ApiError } from "@sheetwright/core/client/apiError";
import { BillingError } from "@sheetwright/core/plans/billing";
import { ReplacementError } from "@sheetwright/core/recuts/replacementError";
import { StorageError } from "@sheetwright/core/storage/storageError";

const STORAGE_MESSAGES: Record<StorageError["failure"], string> = {
  read: "Your saved work could not be read. Nothing has been changed or deleted.",
  corrupt:
    "The copy on this device is damaged. If it was synced, it downloads again when you’re online.",
  write:
    "That was not saved. Free up some storage on this device and try again.",
  newerFormat:
    "Your work was saved by a newer Sheetwright. Update the app to open it.",
};

/** Returns the message that users see for `error`. */
export function describeError(error: unknown): string {
  if (error instanceof StorageError) return STORAGE_MESSAGES[error.failure];
  if (
    error instanceof ApiError ||
    error instanceof BillingError ||
    error instanceof ReplacementError
  )
    return error.message;
  return "Something went wrong. Please try again.";
}
