import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import {
  type QuoteParams,
  QuoteScreen,
} from "@/features/quotes/components/QuoteScreen";

export default function QuoteRoute(): ReactElement {
  return <QuoteScreen {...useLocalSearchParams<QuoteParams>()} />;
}
