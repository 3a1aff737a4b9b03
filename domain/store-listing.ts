import { z } from "zod";

const MAX_LISTING_COUNT = 20;

export const httpsUrlSchema = z.url({ protocol: /^https$/ });

const storeListingSchema = z.object({
  name: z.string().trim().min(1).max(100),
  description: z.string().trim().min(1).max(300),
  storeUrl: httpsUrlSchema,
});

/** The document that the More apps URL serves. Unknown keys are dropped, so an image URL never reaches the screen. */
export const storeListingsSchema = z.array(storeListingSchema).max(MAX_LISTING_COUNT);

export type StoreListing = z.infer<typeof storeListingSchema>;
