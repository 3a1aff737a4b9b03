import { z } from "zod";

const STORAGE_KEY = "preview-parameters";

const parametersSchema = z.object({
  currentDate: z.iso.date("Expected a date in YYYY-MM-DD format").optional(),
  regionCode: z
    .string()
    .regex(/^[A-Za-z]{2}$/, "Expected a two-letter region code, such as AU")
    .toUpperCase()
    .default("US"),
  fontScale: z.coerce.number().min(1).max(2).default(1),
  libraryPermission: z.enum(["granted", "limited", "denied", "undetermined"]).default("granted"),
  librarySize: z.enum(["empty", "small", "large"]).default("small"),
  cameraPermission: z.enum(["granted", "denied"]).default("granted"),
  notificationPermission: z.enum(["granted", "denied", "undetermined"]).default("granted"),
  launchSource: z.enum(["icon", "notification"]).default("icon"),
  diskState: z.enum(["available", "full"]).default("available"),
  networkState: z.enum(["online", "offline"]).default("online"),
  launchState: z.enum(["normal", "stalled", "failing", "crashing"]).default("normal"),
  databaseState: z.enum(["normal", "stalled", "failing"]).default("normal"),
  photoStorageState: z.enum(["normal", "stalled", "failing"]).default("normal"),
});

const querySchema = parametersSchema.extend({
  dataset: z.enum(["empty", "sparse", "demo", "extreme", "large"]).optional(),
});

export type PreviewParameters = z.output<typeof parametersSchema>;
export type PreviewQuery = Partial<z.output<typeof querySchema>>;
export type Dataset = NonNullable<PreviewQuery["dataset"]>;

/** Returns the parameters of this browser tab. Call it at each use: the settings stand-in changes the permissions. */
export function getPreviewParameters(): PreviewParameters {
  return parametersSchema.parse(JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? "{}"));
}

export function updatePreviewParameters(changes: Partial<PreviewParameters>): void {
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify({ ...getPreviewParameters(), ...changes }));
}

export function resetPreviewParameters(): void {
  sessionStorage.removeItem(STORAGE_KEY);
}

/**
 * Moves the preview's query parameters from the URL to session storage, so that they outlast navigation and the router
 * does not treat them as route parameters. Returns `dataset`, which is not stored. Throws on an invalid value.
 */
export function consumeQueryParameters(): Dataset | undefined {
  const url = new URL(location.href);
  const result = querySchema.safeParse({ ...getPreviewParameters(), ...Object.fromEntries(url.searchParams) });
  if (!result.success) {
    throw new Error(`Invalid query parameter.\n${z.prettifyError(result.error)}`);
  }
  const { dataset, ...parameters } = result.data;
  if (dataset !== undefined && !url.searchParams.has("librarySize")) {
    parameters.librarySize = dataset === "large" ? "large" : "small";
  }
  updatePreviewParameters(parameters);
  querySchema.keyof().options.forEach((name) => url.searchParams.delete(name));
  history.replaceState(null, "", url);
  return dataset;
}
