import { WATERMARK_TEXT } from "@sheetwright/core/documents/watermark";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { useRequireFeature } from "@/features/plans/hooks/useFeature";

export function WatermarkBanner(): ReactElement {
  const requireFeature = useRequireFeature();

  return (
    <Banner
      title="Free adds a watermark"
      message={`Pro leaves “${WATERMARK_TEXT}” off your exports.`}
      action={{
        label: "See plans",
        onPress: () => requireFeature("cleanExports"),
      }}
    />
  );
}
