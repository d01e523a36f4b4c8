import type { UpdateAccountRequest } from "@sheetwright/core/api/account";
import { updateAccount } from "@sheetwright/core/client/accountRequests";
import {
  buildCreateChange,
  buildUpdateChange,
} from "@sheetwright/core/records/changes";
import { WORKSPACE_SETTINGS } from "@sheetwright/core/records/collections";
import type { RecordStore } from "@sheetwright/core/records/recordStore";
import { WORKSPACE_SETTINGS_ID } from "@sheetwright/core/records/workspaceSettings";
import type { SessionStore } from "@sheetwright/core/session/sessionStore";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";

export async function updateUser(
  sessionStore: SessionStore,
  values: UpdateAccountRequest,
): Promise<void> {
  await sessionStore.saveAccount(
    await updateAccount(sessionStore.apiClient, values),
  );
}

export function updateDefaultUnit(
  sessionStore: SessionStore,
  defaultUnit: LengthUnit,
): Promise<void> {
  return sessionStore.getAccount()
    ? updateUser(sessionStore, { defaultUnit })
    : sessionStore.saveGuestSession(defaultUnit);
}

export async function updateCurrency(
  store: RecordStore,
  currency: string,
): Promise<void> {
  const settings = (await store.loadRecords(WORKSPACE_SETTINGS)).at(0);
  await store.commitChanges([
    settings
      ? buildUpdateChange(WORKSPACE_SETTINGS, settings, { currency })
      : buildCreateChange(WORKSPACE_SETTINGS, WORKSPACE_SETTINGS_ID, {
          currency,
        }),
  ]);
}
