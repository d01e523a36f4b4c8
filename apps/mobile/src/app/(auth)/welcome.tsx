import { WelcomeScreen } from "@/features/auth/components/WelcomeScreen";

export default WelcomeScreen;
