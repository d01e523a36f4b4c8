import { EMAIL_CODE_LENGTH } from "@sheetwright/core/api/auth";
import { hasErrorCode } from "@sheetwright/core/client/apiError";
import { verifyEmailCode } from "@sheetwright/core/client/authRequests";
import { addEmailBreaks } from "@sheetwright/core/text/addEmailBreaks";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { EnvelopeOpenIcon } from "phosphor-react-native/src/icons/EnvelopeOpen";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { InlineError } from "@/components/InlineError";
import { Text } from "@/components/Text";
import { CodeField } from "@/features/auth/components/CodeField";
import { ResendCodeButton } from "@/features/auth/components/ResendCodeButton";
import { SignInStep } from "@/features/auth/components/SignInStep";
import { useSignInParams } from "@/features/auth/hooks/useSignInParams";
import { useSessionStore } from "@/features/auth/sessionStoreContext";
import { describeError } from "@/lib/describeError";
import { useDefaultUnit } from "../hooks/useDefaultUnit";

interface CodeScreenProps {
  email: string;
  /** Present when the code also links an Apple or Google identity to the account. */
  linkToken?: string;
}

function CodeDescription({ email, linkToken }: CodeScreenProps): ReactElement {
  const params = useSignInParams();

  return (
    <>
      <Text className="text-gray-11">
        {linkToken
          ? "You already have an account. To link this sign-in to it, enter the six-digit code we sent to"
          : "Enter the six-digit code we sent to"}
      </Text>
      <View className="flex-row flex-wrap items-center">
        <Text weight="semibold" className="mr-2 shrink">
          {addEmailBreaks(email)}
        </Text>
        {!linkToken && (
          <Button
            label="Change"
            variant="text"
            className="-my-3 -ml-2"
            onPress={() =>
              router.dismissTo({ pathname: "/sign-in/email", params })
            }
          />
        )}
      </View>
    </>
  );
}

export function CodeScreen({
  email,
  linkToken,
}: CodeScreenProps): ReactElement {
  const sessionStore = useSessionStore();
  const defaultUnit = useDefaultUnit();
  const [code, setCode] = useState("");
  const {
    mutate: submitCode,
    isPending,
    error,
    reset: clearError,
  } = useMutation({
    mutationFn: async (submittedCode: string) => {
      const request = { email, code: submittedCode, linkToken, defaultUnit };
      await sessionStore.startUserSession(
        await verifyEmailCode(sessionStore.apiClient, request),
      );
    },
    onError: (submitError) => {
      if (hasErrorCode(submitError, "invalid_code")) setCode("");
    },
  });
  const isCodeUnusable = hasErrorCode(
    error,
    "code_expired",
    "too_many_attempts",
  );

  function changeCode(nextCode: string): void {
    if (isPending) return;
    setCode(nextCode);
    clearError();
    if (nextCode.length === EMAIL_CODE_LENGTH) submitCode(nextCode);
  }

  return (
    <SignInStep
      icon={EnvelopeOpenIcon}
      title={"Check your e\u2011mail"}
      description={<CodeDescription email={email} linkToken={linkToken} />}
      submitButton={
        <Button
          label="Sign in"
          disabled={code.length < EMAIL_CODE_LENGTH || isCodeUnusable}
          loading={isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <CodeField
        code={code}
        invalid={isCodeUnusable || hasErrorCode(error, "invalid_code")}
        onChange={changeCode}
      />
      {error && <InlineError message={describeError(error)} />}
      <ResendCodeButton
        email={email}
        isCodeUnusable={isCodeUnusable}
        onSent={() => changeCode("")}
      />
    </SignInStep>
  );
}
