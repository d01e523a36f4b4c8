import { ApiSettingsScreen } from "@/features/apiSettings/components/ApiSettingsScreen";

export default ApiSettingsScreen;
