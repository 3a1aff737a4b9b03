import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Topcoat",
  slug: "topcoat-preview",
  platforms: ["web"],
  userInterfaceStyle: "automatic",
  web: { output: "single", favicon: "../assets/images/icon.png" },
  experiments: { reactCompiler: true },
};

export default config;
