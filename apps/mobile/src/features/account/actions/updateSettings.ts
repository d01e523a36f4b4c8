import type { UpdateAccountRequest } from "@sheetwright/core/api/account";
import { updateAccount } from "@sheetwright/core/client/accountRequests";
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
