import { OAuthReturnScreen } from "@/features/auth/components/OAuthReturnScreen";

export default OAuthReturnScreen;
