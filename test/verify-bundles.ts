// Runs after `npm run build`. Reads the source maps to verify that the phone bundles contain no development code.
import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|test|bench)\/|\.test\.tsx?$|\/node_modules\/(canvaskit-wasm|idb-keyval|react-native-web|sql\.js)\//;

function listBundledSources(platform: string): string[] {
  const directory = path.join("dist/_expo/static/js", platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(directory, fileName), "utf8")).sources);
}

for (const platform of ["ios", "android"]) {
  const sources = listBundledSources(platform);
  assert.ok(sources.includes("/main.tsx"), `The ${platform} source map does not list /main.tsx`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert.deepEqual(developmentSources, [], `The ${platform} bundle contains development code`);
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or bench/`);
}
