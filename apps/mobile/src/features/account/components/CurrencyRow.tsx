import {
  formatCurrency,
  searchCurrencies,
} from "@sheetwright/core/units/currencies";
import { type ReactElement, useState } from "react";
import { BottomSheet } from "@/components/BottomSheet";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import { SearchField } from "@/components/SearchField";
import { closeAfterWrite } from "@/lib/closeAfterWrite";
import { runUserAction } from "@/lib/runUserAction";
import { useRecordStore } from "@/records/recordStoreContext";
import { useCurrency } from "@/records/useCurrency";
import { updateWorkspaceSettings } from "@/records/workspaceSettings";

const MAX_ROW_COUNT = 20;

function CurrencySheet({ onClose }: { onClose: () => void }): ReactElement {
  const store = useRecordStore();
  const selectedCode = useCurrency();
  const [query, setQuery] = useState("");
  const currencies = searchCurrencies(query, selectedCode).slice(
    0,
    MAX_ROW_COUNT,
  );

  function selectCurrency(code: string): Promise<void> {
    return closeAfterWrite(
      runUserAction(() => updateWorkspaceSettings(store, { currency: code })),
      onClose,
    );
  }

  // The minimum height keeps the search field still while the results change.
  return (
    <BottomSheet
      visible
      onClose={onClose}
      title="Currency"
      action={{ label: "Cancel", onPress: onClose }}
      contentClassName="min-h-[380px] gap-3"
    >
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder="Search all currencies"
      />
      <ListSection footer="Applies to everyone in this workspace. Prices keep their numbers and are not converted.">
        {currencies.map(({ code, name }) => (
          <ListRow
            key={code}
            title={name}
            value={formatCurrency(code)}
            selected={code === selectedCode}
            onPress={() => selectCurrency(code)}
          />
        ))}
        {currencies.length === 0 && (
          <ListRow
            title="No matching currency"
            subtitle="Try its three-letter code, such as SEK."
          />
        )}
      </ListSection>
    </BottomSheet>
  );
}

export function CurrencyRow(): ReactElement {
  const currency = useCurrency();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        title="Currency"
        value={formatCurrency(currency)}
        chevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <CurrencySheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
