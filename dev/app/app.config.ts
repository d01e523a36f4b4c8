import { createAppConfig } from "@sheetwright/mobile/config/createAppConfig";

export default createAppConfig(__dirname);
