import type { ReactNode } from "react";
import { Dimensions, type TextProps } from "react-native";
import { getPreviewParameters } from "@/dev/preview-parameters";

/** Makes `Dimensions` report the phone frame (the body element) and scales text as the system setting does. */
export function applyPhoneMetrics(): void {
  addScaledTextVariables();
  honorMaxFontSizeMultiplier();
  updateMetrics();
  // This listener runs before those of the app's hooks.
  Dimensions.addEventListener("change", updateMetrics);
}

/** Applies a changed `fontScale` parameter to the running app. */
export function refreshPhoneMetrics(): void {
  window.visualViewport?.dispatchEvent(new Event("resize"));
}

function updateMetrics(): void {
  const { fontScale } = getPreviewParameters();
  const { clientWidth: width, clientHeight: height } = document.body;
  // React Native Web rejects Dimensions.set in a browser.
  Object.assign(Dimensions.get("window"), { width, height, fontScale });
  document.documentElement.style.setProperty("--font-scale", String(fontScale));
}

/** Multiplies the type scale by `--font-scale`, or by an element's `--max-font-scale` when that is smaller. */
function addScaledTextVariables(): void {
  const rootStyle = getComputedStyle(document.documentElement);
  const scale = "min(var(--font-scale), var(--max-font-scale, var(--font-scale)))";
  const declarations = Array.from(rootStyle)
    .filter((name) => name.startsWith("--text-") && rootStyle.getPropertyValue(name).endsWith("px"))
    .map((name) => `${name}: calc(${rootStyle.getPropertyValue(name)} * ${scale});`);
  const stylesheet = new CSSStyleSheet();
  stylesheet.replaceSync(`:root, [style*="--max-font-scale"] { ${declarations.join(" ")} }`);
  document.adoptedStyleSheets.push(stylesheet);
}

/** React Native Web drops `maxFontSizeMultiplier`, so its `Text` is wrapped to pass the value on as a CSS variable. */
function honorMaxFontSizeMultiplier(): void {
  const webText: { render: (props: TextProps, ref: unknown) => ReactNode } = require("react-native-web").Text;
  const renderText = webText.render;
  webText.render = (props, ref) => {
    const limitStyle: object = { "--max-font-scale": String(props.maxFontSizeMultiplier) };
    return renderText(props.maxFontSizeMultiplier ? { ...props, style: [props.style, limitStyle] } : props, ref);
  };
}
