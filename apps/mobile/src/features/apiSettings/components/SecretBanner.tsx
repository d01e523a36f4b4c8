import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { KeyIcon } from "phosphor-react-native/src/icons/Key";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { copyText } from "@/lib/copyText";
import { runUserAction } from "@/lib/runUserAction";

interface SecretBannerProps {
  title: string;
  message: string;
  secret: string;
}

/** Shows a secret that the server returns only once. */
export function SecretBanner({
  title,
  message,
  secret,
}: SecretBannerProps): ReactElement {
  return (
    <Banner tone="warning" icon={KeyIcon} title={title} message={message}>
      <View className="bg-card flex-row items-center gap-3 rounded-xl py-2 pr-2 pl-3.5">
        <Text
          selectable
          variant="footnote"
          weight="medium"
          className="web:break-all flex-1"
        >
          {secret}
        </Text>
        <Button
          label="Copy"
          icon={CopyIcon}
          size="compact"
          onPress={() => runUserAction(() => copyText(secret, "Copied"))}
        />
      </View>
    </Banner>
  );
}
