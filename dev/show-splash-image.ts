/** Sets the images that phone-frame.css draws behind the app, where they show until the first screen covers them. */
export function showSplashImage(): void {
  const { style } = document.documentElement;
  style.setProperty("--light-splash-image", `url("${require("@/assets/images/splash-icon.png").uri}")`);
  style.setProperty("--dark-splash-image", `url("${require("@/assets/images/splash-icon-dark.png").uri}")`);
}
