import type { ReactElement } from "react";
import { View } from "react-native";
import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { useRecordStore } from "@/records/recordStoreContext";
import { useAuthorName } from "../hooks/useAuthorName";

interface ConflictVersionRowProps {
  text: string;
  /** Null for a deleted account; undefined when the value was changed again after the conflict. */
  authorId: string | null | undefined;
  isCurrent?: boolean;
  onSelect: () => void;
}

export function ConflictVersionRow({
  text,
  authorId,
  isCurrent,
  onSelect,
}: ConflictVersionRowProps): ReactElement {
  const { userId } = useRecordStore();
  const authorName = useAuthorName(authorId ?? null);
  const authorText = authorId === userId ? `${authorName} (you)` : authorName;
  const hasAuthor = authorId !== undefined;
  const actionLabel = isCurrent ? "Keep" : "Restore";

  return (
    <View className="border-gray-4 flex-row items-center gap-3 border-t px-4 py-3">
      {hasAuthor && <Avatar name={authorName} />}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="headline" className="shrink">
            {text}
          </Text>
          {isCurrent && (
            <Badge label="In use" tone="success" className="self-center" />
          )}
        </View>
        <Text variant="caption" className="text-gray-10">
          {hasAuthor ? authorText : "Changed again since"}
        </Text>
      </View>
      <Button
        label={actionLabel}
        aria-label={`${actionLabel} ${text}`}
        variant={isCurrent ? "soft" : "secondary"}
        size="compact"
        className="min-w-20"
        onPress={onSelect}
      />
    </View>
  );
}
