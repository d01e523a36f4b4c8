import { SignInLayout } from "@/features/auth/components/SignInLayout";

export default SignInLayout;
