import "@expo/metro-runtime";
import { createDeviceDependencies } from "@/platform/createDeviceDependencies";
import { getServerUrl } from "@/platform/serverUrl";
import { registerApp } from "@/registerApp";

registerApp(createDeviceDependencies(getServerUrl()));
