import "@expo/metro-runtime";
import { createDeviceDependencies } from "@/platform/createDeviceDependencies";
import { registerApp } from "@/registerApp";

registerApp(createDeviceDependencies());
