import { LinkIcon } from "phosphor-react-native/src/icons/Link";
import { LinkBreakIcon } from "phosphor-react-native/src/icons/LinkBreak";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";

const LINK_DESCRIPTION = "A link shows this run read-only, without prices.";

const ROWS = {
  none: { icon: LinkIcon, title: "No link yet", subtitle: LINK_DESCRIPTION },
  loading: {
    icon: LinkIcon,
    title: "Checking for a link…",
    subtitle: LINK_DESCRIPTION,
  },
  revoked: {
    icon: LinkBreakIcon,
    title: "Link no longer available",
    subtitle: "It was revoked. A new link gets a new address.",
  },
  offline: {
    icon: WifiSlashIcon,
    title: "You’re offline",
    subtitle: "Links need a connection. Files work without one.",
  },
  failed: {
    icon: WarningCircleIcon,
    title: "Couldn’t load the links",
    subtitle: "Check your connection.",
  },
};

export type NoLinkStatus = keyof typeof ROWS;

interface NoLinkCardProps {
  status: NoLinkStatus;
  /** The action that leads to a link. */
  children: ReactNode;
}

export function NoLinkCard({
  status,
  children,
}: NoLinkCardProps): ReactElement {
  return (
    <View className="gap-3">
      <ListSection title="Link">
        <ListRow {...ROWS[status]} />
      </ListSection>
      {children}
    </View>
  );
}
