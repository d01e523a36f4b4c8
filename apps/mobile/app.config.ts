import { createAppConfig } from "./config/createAppConfig";

export default createAppConfig(__dirname);
