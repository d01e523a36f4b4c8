import type { ShareLink } from "@sheetwright/core/api/share";
import { formatDayInSentence } from "@sheetwright/core/text/formatDate";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { EyeIcon } from "phosphor-react-native/src/icons/Eye";
import { LinkIcon } from "phosphor-react-native/src/icons/Link";
import { ShareNetworkIcon } from "phosphor-react-native/src/icons/ShareNetwork";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import { copyText } from "@/lib/copyText";
import { runUserAction } from "@/lib/runUserAction";
import { useCurrentTime } from "@/lib/useCurrentTime";
import { useIsOnline } from "@/lib/useIsOnline";
import { usePageViewer } from "@/platform/pageViewer/usePageViewer";
import { sendLink } from "@/platform/sendLink";

interface ActiveLinkCardProps {
  link: ShareLink;
  projectName: string;
  onRevoke: () => void;
}

export function ActiveLinkCard({
  link,
  projectName,
  onRevoke,
}: ActiveLinkCardProps): ReactElement {
  const isOnline = useIsOnline();
  const now = useCurrentTime();
  const { openPage, viewer } = usePageViewer("Shared page");

  return (
    <View className="gap-3">
      <ListSection
        title="Link"
        action={{
          label: "Revoke link",
          variant: "destructiveText",
          disabled: !isOnline,
          onPress: onRevoke,
        }}
        footer={
          isOnline
            ? undefined
            : "You’re offline. Connect to view or revoke this link."
        }
      >
        <ListRow
          icon={LinkIcon}
          title="Anyone with the link can view"
          subtitle={`Run ${link.runNumber}, no prices · created ${formatDayInSentence(link.createdAt, now)}`}
          trailing={
            <IconButton
              label="Copy link"
              icon={CopyIcon}
              iconSize={20}
              onPress={() =>
                runUserAction(() => copyText(link.url, "Link copied"))
              }
            />
          }
          className="py-2 pr-1.5"
        />
      </ListSection>
      <View className="flex-row gap-2.5">
        <Button
          label="View"
          variant="secondary"
          icon={EyeIcon}
          disabled={!isOnline}
          onPress={() => openPage(link.url)}
        />
        <Button
          label="Share link"
          icon={ShareNetworkIcon}
          onPress={() => runUserAction(() => sendLink(link.url, projectName))}
          className="flex-1"
        />
      </View>
      {viewer}
    </View>
  );
}
