import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactElement, ReactNode } from "react";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { ColumnScreen } from "@/components/ColumnScreen";
import { DrawerButton } from "@/components/DrawerButton";
import { EmptyState } from "@/components/EmptyState";
import { ErrorState } from "@/components/ErrorState";
import { FloatingActionButton } from "@/components/FloatingActionButton";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SearchField } from "@/components/SearchField";
import { SkeletonRows } from "@/components/SkeletonRows";
import { describeError } from "@/lib/describeError";
import type { StorageQuery } from "@/records/useStorageQuery";

const ROW_HEIGHT = 190;

interface LibraryScreenProps<Item> {
  /** Singular and in lower case, such as "material". */
  noun: string;
  /** Pinned above the search field. */
  tabs: ReactNode;
  itemsQuery: StorageQuery<Item[]>;
  emptyState: { illustration: ReactNode; title: string; message: string };
  isMatch: (item: Item, query: string) => boolean;
  renderList: (items: Item[]) => ReactElement;
  renderAddSheet: (onClose: () => void) => ReactElement;
}

/** One tab of Materials: a searchable list with its loading, failed and empty states. */
export function LibraryScreen<Item>({
  noun,
  tabs,
  itemsQuery,
  emptyState,
  isMatch,
  renderList,
  renderAddSheet,
}: LibraryScreenProps<Item>): ReactElement {
  const { data: items, error, retry } = itemsQuery;
  const [query, setQuery] = useState("");
  const [isAdding, setIsAdding] = useState(false);
  const hasItems = items !== undefined && items.length > 0;

  function startAdding(): void {
    // An active query would hide the new item.
    setQuery("");
    setIsAdding(true);
  }

  function renderContent(): ReactElement {
    if (error)
      return (
        <ErrorState
          title={`Couldn’t load your ${noun}s`}
          message={describeError(error)}
          onRetry={retry}
        />
      );
    if (!items) return <SkeletonRows rowCount={3} rowHeight={ROW_HEIGHT} />;
    if (!hasItems) {
      return (
        <EmptyState {...emptyState}>
          <Button label={`Add ${noun}`} icon={PlusIcon} onPress={startAdding} />
        </EmptyState>
      );
    }

    const matchingItems = items.filter((item) => isMatch(item, query));
    if (matchingItems.length > 0) return renderList(matchingItems);
    return (
      <EmptyState
        icon={MagnifyingGlassIcon}
        tone="neutral"
        title={`No matching ${noun}s`}
        message="Search by name, thickness or size."
      >
        <Button
          label={`Show all ${noun}s`}
          variant="secondary"
          onPress={() => setQuery("")}
        />
      </EmptyState>
    );
  }

  return (
    <ColumnScreen>
      <ScreenHeader title="Materials" fade={false} left={<DrawerButton />}>
        <View className="mb-3 gap-2.5">
          {tabs}
          {hasItems && (
            <SearchField
              value={query}
              onChangeText={setQuery}
              placeholder={`Search ${noun}s`}
            />
          )}
        </View>
      </ScreenHeader>
      {renderContent()}
      {hasItems && (
        <FloatingActionButton label={`Add ${noun}`} onPress={startAdding} />
      )}
      {isAdding && renderAddSheet(() => setIsAdding(false))}
    </ColumnScreen>
  );
}
