import { AccountScreen } from "@/features/account/components/AccountScreen";

export default AccountScreen;
