import type { StoreProduct } from "@sheetwright/core/plans/billing";
import { formatPrice } from "@sheetwright/core/plans/prices";
import { PRODUCT_NAMES } from "@sheetwright/core/plans/products";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import {
  closeOverlay,
  createStackIndex,
  upsertOverlay,
} from "@/components/overlay/overlayStore";
import { Panel } from "@/components/overlay/Panel";
import { Text } from "@/components/Text";
import {
  type FakeOutcome,
  PENDING_DURATION_SECONDS,
} from "../billing/fakeStore";

const OVERLAY_ID = "fakeStore";
const DIALOG_WIDTH = 340;

const OUTCOME_ROWS: {
  outcome: FakeOutcome;
  title: string;
  subtitle: string;
}[] = [
  { outcome: "success", title: "Success", subtitle: "Returns a valid receipt" },
  {
    outcome: "pending",
    title: "Pending",
    subtitle: `Approved after ${PENDING_DURATION_SECONDS} s; reopen the app`,
  },
  {
    outcome: "failure",
    title: "Failure",
    subtitle: "The store declines the payment",
  },
  {
    outcome: "expiredPass",
    title: "Expired pass",
    subtitle: "Returns a pass that ended yesterday",
  },
  {
    outcome: "cancel",
    title: "Cancel",
    subtitle: "The user leaves without paying",
  },
];

interface StoreDialogProps {
  product: StoreProduct;
  onSelect: (outcome: FakeOutcome) => void;
}

function StoreDialog({ product, onSelect }: StoreDialogProps): ReactElement {
  return (
    <Panel
      role="dialog"
      label="Test store"
      position="center"
      centeredWidth={DIALOG_WIDTH}
      onClose={() => onSelect("cancel")}
      className="bg-background"
    >
      <ScrollView contentContainerClassName="gap-3 p-4">
        <View className="items-center gap-1">
          <Text role="heading" variant="headline">
            Test store
          </Text>
          <Text className="text-gray-11">{`${PRODUCT_NAMES[product.productId]} · ${formatPrice(product)}`}</Text>
        </View>
        <ListSection title="Outcome" footer="Nothing is charged.">
          {OUTCOME_ROWS.map(({ outcome, ...rowProps }) => (
            <ListRow
              key={outcome}
              chevron
              onPress={() => onSelect(outcome)}
              {...rowProps}
            />
          ))}
        </ListSection>
      </ScrollView>
    </Panel>
  );
}

/** Shows the fake store's payment dialog above the app, and resolves to the selected outcome. */
export function showStoreDialog(product: StoreProduct): Promise<FakeOutcome> {
  return new Promise((resolve) => {
    function selectOutcome(outcome: FakeOutcome): void {
      closeOverlay(OVERLAY_ID);
      resolve(outcome);
    }
    upsertOverlay({
      id: OVERLAY_ID,
      stackIndex: createStackIndex(),
      content: <StoreDialog product={product} onSelect={selectOutcome} />,
      onClose: () => selectOutcome("cancel"),
      isOpen: true,
    });
  });
}
