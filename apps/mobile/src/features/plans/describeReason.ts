import {
  type Feature,
  FREE_PROJECT_LIMIT,
} from "@sheetwright/core/plans/features";
import { FREE_MONTHLY_CALCULATION_LIMIT } from "@sheetwright/core/plans/quota";

interface ReasonText {
  title: string;
  message: string;
}

const DEFAULT_TEXT: ReasonText = {
  title: "Choose your plan",
  message: "Your projects stay yours on every plan.",
};

const FEATURE_TEXTS: Record<Feature, ReasonText> = {
  unlimitedCalculations: {
    title: "Keep cutting with Pro",
    message: `You’ve used this month’s ${FREE_MONTHLY_CALCULATION_LIMIT} free calculations.`,
  },
  unlimitedProjects: {
    title: "Room for every job",
    message: `The Free plan holds ${FREE_PROJECT_LIMIT} projects.`,
  },
  nested: {
    title: "Nest parts with Pro",
    message: "Parts are placed freely, for a CNC or a laser.",
  },
  multistage: {
    title: "Simpler cuts with Pro",
    message: "Each sheet is sawn in at most 3 stages.",
  },
  shapes: {
    title: "Cut shapes with Pro",
    message: "Shapes other than rectangles need Pro.",
  },
  cleanExports: {
    title: "Lose the watermark",
    message: "Exports on the Free plan carry a watermark.",
  },
  api: {
    title: "Connect your tools",
    message: "API keys and webhooks need Pro + API.",
  },
};

/** Returns the headline of Plans, which says why it opened. */
export function describeReason(feature?: Feature): ReasonText {
  return feature ? FEATURE_TEXTS[feature] : DEFAULT_TEXT;
}
