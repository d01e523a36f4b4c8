import { NotFoundScreen } from "@/features/navigation/components/NotFoundScreen";

export default NotFoundScreen;
