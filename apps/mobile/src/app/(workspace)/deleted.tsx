import { DeletedProjectsScreen } from "@/features/projects/components/DeletedProjectsScreen";

export default DeletedProjectsScreen;
