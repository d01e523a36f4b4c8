import { MaterialsScreen } from "@/features/materials/components/MaterialsScreen";

export default MaterialsScreen;
