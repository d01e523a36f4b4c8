import { TeamScreen } from "@/features/team/components/TeamScreen";

export default TeamScreen;
