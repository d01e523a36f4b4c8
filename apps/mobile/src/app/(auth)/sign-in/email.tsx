import { EmailScreen } from "@/features/auth/components/EmailScreen";

export default EmailScreen;
