// Runs after `npm run build`. Verifies the size, the modules and the fonts of each phone bundle.
import assert from "node:assert/strict";
import { hash } from "node:crypto";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = "dist";
const MAX_BUNDLE_BYTES = 7_500_000;
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|test|bench)\/|\.test\.tsx?$|\/node_modules\/(canvaskit-wasm|idb-keyval|react-native-web|sql\.js)\//;

const TEXT_FONTS = [
  "@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf",
  "@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf",
  "@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf",
  "@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf",
];
const ANDROID_ICON_FONTS = [
  "@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf",
  // The tab bar's icons.
  "@expo-google-fonts/material-symbols/400Regular/MaterialSymbols_400Regular.ttf",
];
/** iOS draws its icons with SF Symbols. */
const EXPECTED_FONTS = { ios: TEXT_FONTS, android: [...TEXT_FONTS, ...ANDROID_ICON_FONTS] };

/** An export names each asset by the MD5 hash of its content. */
function getAssetPath(modulePath: string): string {
  return `assets/${hash("md5", readFileSync(path.join("node_modules", modulePath)))}`;
}

const { fileMetadata } = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, "metadata.json"), "utf8"));

for (const [platform, expectedFonts] of Object.entries(EXPECTED_FONTS)) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const { size } = statSync(bundlePath);
  assert.ok(size < MAX_BUNDLE_BYTES, `The ${platform} bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`);

  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")).sources;
  assert.ok(sources.includes("/main.tsx"), `The ${platform} source map does not list /main.tsx`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert.deepEqual(developmentSources, [], `The ${platform} bundle contains development code`);

  const assets: { path: string; ext: string }[] = fileMetadata[platform].assets;
  const fontPaths = assets.filter(({ ext }) => ext === "ttf" || ext === "otf").map((asset) => asset.path);
  assert.deepEqual(
    new Set(fontPaths),
    new Set(expectedFonts.map(getAssetPath)),
    `The ${platform} bundle has the fonts ${fontPaths.join(", ")}; expected ${expectedFonts.join(", ")}`,
  );

  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules, ${fontPaths.length} fonts`);
}
