import { ScanScreen } from "@/features/labels/components/ScanScreen";

export default ScanScreen;
