import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Avatar } from "@/components/Avatar";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import type { LabeledAction } from "@/components/types";

interface ProfileHeaderProps {
  name: string;
  subtitle: string;
  avatarShape?: "circle" | "square";
  editAction?: LabeledAction;
}

/** Names the person or workspace that a screen is about. */
export function ProfileHeader({
  name,
  subtitle,
  avatarShape,
  editAction,
}: ProfileHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3.5 pl-1">
      <Avatar name={name} size={56} shape={avatarShape} />
      <View className="flex-1">
        <Text role="heading" variant="title" numberOfLines={3}>
          {name}
        </Text>
        <Text variant="footnote" className="text-gray-10">
          {subtitle}
        </Text>
      </View>
      {editAction && (
        <IconButton
          icon={PencilSimpleIcon}
          iconSize={20}
          className="-mx-2"
          {...editAction}
        />
      )}
    </View>
  );
}
