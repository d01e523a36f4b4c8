import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { useRequireFeature } from "@/features/plans/hooks/useFeature";

export function WatermarkBanner(): ReactElement {
  const requireFeature = useRequireFeature();

  return (
    <Banner
      title="Free adds a watermark"
      message="Pro removes it."
      action={{
        label: "See plans",
        onPress: () => requireFeature("cleanExports"),
      }}
    />
  );
}
