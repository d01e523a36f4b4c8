import { ProjectsScreen } from "@/features/projects/components/ProjectsScreen";

export default ProjectsScreen;
