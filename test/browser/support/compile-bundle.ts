import type { FullConfig } from "@playwright/test";

/** The server compiles the bundle on the first request. Requesting it here keeps that time out of a test's timeout. */
export default async function compileBundle(config: FullConfig): Promise<void> {
  const baseUrl = config.projects[0]?.use.baseURL;
  const html = await (await fetch(new URL("/", baseUrl))).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) {
    throw new Error(`The page at ${baseUrl} has no script element`);
  }
  const response = await fetch(new URL(bundlePath, baseUrl));
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`The preview bundle failed to compile: ${body}`);
  }
}
