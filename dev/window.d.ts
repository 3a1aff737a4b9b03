interface Window {
  /** The running preview's adapters, for the browser console and for browser tests. */
  previewAdapters: import("@/adapters/adapters").Adapters;
  previewControls: typeof import("@/dev/preview-controls").previewControls;
}
