import { ArrowRightIcon } from "phosphor-react-native/src/icons/ArrowRight";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { useSession } from "@/features/auth/hooks/useSession";
import { Wordmark } from "@/features/navigation/components/Wordmark";
import { runUserAction } from "@/lib/runUserAction";

export function WelcomeScreen(): ReactElement {
  const session = useSession();

  return (
    <Screen className="justify-end gap-6 p-6">
      <Wordmark logoSize={34} />
      <Button
        label="Try once"
        icon={ArrowRightIcon}
        iconPosition="end"
        onPress={() =>
          runUserAction(() => session.writeValue({ kind: "guest" }))
        }
      />
    </Screen>
  );
}
