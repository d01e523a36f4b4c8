import "@expo/metro-runtime";
import { createDeviceDependencies } from "@/platform/createDeviceDependencies";
import { registerApp } from "@/registerApp";
import { createFakeStore } from "../billing/fakeStore";
import { getDevServerUrl } from "./devServerUrl";
import { reportEmulatedFontScale } from "./reportEmulatedFontScale";
import { showStoreDialog } from "./showStoreDialog";

const dependencies = createDeviceDependencies(getDevServerUrl());

reportEmulatedFontScale();
registerApp({
  ...dependencies,
  termsUrl: "https://example.com/terms",
  privacyUrl: "https://example.com/privacy",
  billing: createFakeStore({
    documents: dependencies.documents,
    chooseOutcome: showStoreDialog,
  }),
});
