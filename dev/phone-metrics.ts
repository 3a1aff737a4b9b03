import { Dimensions } from "react-native";

/** Makes `Dimensions` report the phone frame (the body element) and scales text as the system setting does. */
export function applyPhoneMetrics(fontScale: number): void {
  // React Native Web rejects Dimensions.set in a browser. This listener runs before those of the app's hooks.
  function overrideWindowDimensions(): void {
    const { clientWidth: width, clientHeight: height } = document.body;
    Object.assign(Dimensions.get("window"), { width, height, fontScale });
  }
  overrideWindowDimensions();
  Dimensions.addEventListener("change", overrideWindowDimensions);
  scaleTextVariables(fontScale);
}

function scaleTextVariables(fontScale: number): void {
  const rootElement = document.documentElement;
  const computedStyle = getComputedStyle(rootElement);
  for (const name of Array.from(computedStyle)) {
    const value = computedStyle.getPropertyValue(name);
    if (name.startsWith("--text-") && value.endsWith("px")) {
      rootElement.style.setProperty(name, `${Number.parseFloat(value) * fontScale}px`);
    }
  }
}
