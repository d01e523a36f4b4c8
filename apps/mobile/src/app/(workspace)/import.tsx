import { ImportScreen } from "@/features/import/components/ImportScreen";

export default ImportScreen;
