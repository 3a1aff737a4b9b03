declare module "*.wasm" {
  /** Metro resolves an asset import to its URL on the web. */
  const url: string;
  export default url;
}
