import { useLocalSearchParams } from "expo-router";
import {
  type SignInParams,
  signInParamsSchema,
} from "@/features/auth/signInRoutes";

export function useSignInParams(): SignInParams {
  return signInParamsSchema.parse(useLocalSearchParams());
}
