import "@expo/metro-runtime";
import { createDeviceDependencies } from "@/platform/createDeviceDependencies";
import { registerApp } from "@/registerApp";
import { getDevServerUrl } from "./devServerUrl";

registerApp(createDeviceDependencies(getDevServerUrl()));
