import type { ReactElement } from "react";
import { ColumnScreen } from "@/components/ColumnScreen";
import { DrawerButton } from "@/components/DrawerButton";
import { ListSection } from "@/components/ListSection";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenScrollView } from "@/components/ScreenScrollView";
import { AppearanceRow } from "@/features/account/components/AppearanceRow";
import { CurrencyRow } from "@/features/account/components/CurrencyRow";
import { DefaultUnitRow } from "@/features/account/components/DefaultUnitRow";
import { DeleteAccountRow } from "@/features/account/components/DeleteAccountRow";
import { GuestHeader } from "@/features/account/components/GuestHeader";
import { PaperSizeRow } from "@/features/account/components/PaperSizeRow";
import { SignOutRow } from "@/features/account/components/SignOutRow";
import { UserHeader } from "@/features/account/components/UserHeader";
import { ApiSettingsRow } from "@/features/apiSettings/components/ApiSettingsRow";
import { useLastAccount } from "@/features/auth/hooks/useSession";
import { PlanSummary } from "@/features/plans/components/PlanSummary";
import { BusinessDetailsRow } from "@/features/quotes/components/BusinessDetailsRow";
import { useSyncEngine } from "@/records/useSyncEngine";

export function AccountScreen(): ReactElement {
  const account = useLastAccount();
  const syncEngine = useSyncEngine();

  return (
    <ColumnScreen>
      <ScreenHeader title="Account" left={<DrawerButton />} />
      <ScreenScrollView>
        {account ? <UserHeader user={account.user} /> : <GuestHeader />}
        <ListSection title="Plan">
          <PlanSummary />
          <ApiSettingsRow />
        </ListSection>
        <ListSection title="Defaults">
          <DefaultUnitRow />
          <CurrencyRow />
          <PaperSizeRow />
          <BusinessDetailsRow />
          <AppearanceRow />
        </ListSection>
        {account && syncEngine && (
          <ListSection>
            <SignOutRow syncEngine={syncEngine} />
            <DeleteAccountRow account={account} syncEngine={syncEngine} />
          </ListSection>
        )}
      </ScreenScrollView>
    </ColumnScreen>
  );
}
