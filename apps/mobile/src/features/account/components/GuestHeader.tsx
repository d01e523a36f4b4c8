import { FREE_MONTHLY_CALCULATION_LIMIT } from "@sheetwright/core/plans/quota";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ProfileHeader } from "@/components/ProfileHeader";
import { Text } from "@/components/Text";
import { useOpenSignIn } from "@/features/auth/hooks/useOpenSignIn";

export function GuestHeader(): ReactElement {
  const openSignIn = useOpenSignIn();

  return (
    <>
      <ProfileHeader name="Guest" subtitle="Your work is only on this device" />
      <Card className="gap-1 p-4">
        <Text variant="headline">Keep your work safe</Text>
        <Text variant="label" className="text-gray-11">
          A free account backs up your projects, opens them on any device and
          gives you {FREE_MONTHLY_CALCULATION_LIMIT} calculations a month.
        </Text>
        <Button
          label="Sign in or create account"
          className="mt-3"
          onPress={openSignIn}
        />
      </Card>
    </>
  );
}
