import tailwindConfig from "../../apps/mobile/tailwind.config";

// NativeWind runs Tailwind with the config of the working directory.
export default tailwindConfig;
