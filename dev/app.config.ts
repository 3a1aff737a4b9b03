import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Topcoat",
  slug: "topcoat-preview",
  platforms: ["web"],
  userInterfaceStyle: "automatic",
  web: { output: "single", favicon: `${__dirname}/../assets/images/icon.png` },
  experiments: { reactCompiler: true },
};

export default config;
