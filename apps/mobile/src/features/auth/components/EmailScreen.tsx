import { zodResolver } from "@hookform/resolvers/zod";
import { sendCodeRequestSchema } from "@sheetwright/core/api/auth";
import { requestEmailCode } from "@sheetwright/core/client/authRequests";
import { router } from "expo-router";
import { EnvelopeSimpleIcon } from "phosphor-react-native/src/icons/EnvelopeSimple";
import type { ReactElement } from "react";
import { FormProvider, useForm, useFormState } from "react-hook-form";
import { Button } from "@/components/Button";
import { EmailField } from "@/components/EmailField";
import { InlineError } from "@/components/InlineError";
import { Text } from "@/components/Text";
import { SignInStep } from "@/features/auth/components/SignInStep";
import { useSession } from "@/features/auth/hooks/useSession";
import { useSignInParams } from "@/features/auth/hooks/useSignInParams";
import { useApiClient } from "@/features/auth/sessionStoreContext";
import { describeError } from "@/lib/describeError";
import { useIsOnline } from "@/lib/useIsOnline";

export function EmailScreen(): ReactElement {
  const apiClient = useApiClient();
  const session = useSession();
  const signInParams = useSignInParams();
  const form = useForm({
    resolver: zodResolver(sendCodeRequestSchema),
    defaultValues: {
      email: session?.kind === "expired" ? session.account.user.email : "",
    },
  });
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const isOnline = useIsOnline();
  const requestError = errors.root?.message;

  const submitForm = form.handleSubmit(async ({ email }) => {
    try {
      await requestEmailCode(apiClient, email);
      router.navigate({
        pathname: "/sign-in/code",
        params: { ...signInParams, email },
      });
    } catch (error) {
      // Offline, SignInStep shows a banner instead.
      if (isOnline) form.setError("root", { message: describeError(error) });
    }
  });

  return (
    <FormProvider {...form}>
      <SignInStep
        icon={EnvelopeSimpleIcon}
        title={"Enter your e\u2011mail"}
        description={
          <Text className="text-gray-11">
            We’ll send you a six-digit code. If you’re new, it also creates your
            free account.
          </Text>
        }
        submitButton={
          <Button
            label="Send code"
            loading={isSubmitting}
            onPress={submitForm}
          />
        }
      >
        <EmailField autoComplete="email" onSubmit={submitForm} />
        {requestError ? <InlineError message={requestError} /> : null}
      </SignInStep>
    </FormProvider>
  );
}
