// The dev server calls Promise.withResolvers, which Node 20 lacks.
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) => Object.assign(resolvers, { resolve, reject }));
  return resolvers;
};

const { availableParallelism } = require("node:os");
const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withUniwindConfig } = require("uniwind/metro");

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.resolver.assetExts.push("wasm");
// The default leaves one core idle, which is half of a two-core machine.
config.maxWorkers = availableParallelism();

// Uniwind resolves cssEntryFile against the working directory, which is the repository root.
module.exports = withUniwindConfig(config, { cssEntryFile: "./globals.css" });
