import fc from "fast-check";
import { storeListingsSchema } from "@/domain/store-listing";

const LISTING = { name: "Sillage", description: "A perfume diary.", storeUrl: "https://example.com/sillage" };

test.each([
  ["an object instead of a list", { apps: [LISTING] }],
  ["a blank name", [{ ...LISTING, name: " " }]],
  ["a name of 101 characters", [{ ...LISTING, name: "a".repeat(101) }]],
  ["a missing description", [{ ...LISTING, description: undefined }]],
  ["an http link", [{ ...LISTING, storeUrl: "http://example.com/sillage" }]],
  ["a link with an app scheme", [{ ...LISTING, storeUrl: "market://details?id=sillage" }]],
  ["one invalid listing among valid ones", [LISTING, null]],
  ["21 listings", Array.from({ length: 21 }, () => LISTING)],
])("a document with %s is invalid", (_, document) => {
  expect(storeListingsSchema.safeParse(document).success).toBe(false);
});

test("an image URL is dropped", () => {
  expect(storeListingsSchema.parse([{ ...LISTING, iconUrl: "https://example.com/icon.png" }])).toEqual([LISTING]);
});

test("a link is accepted only when its scheme is https", () => {
  fc.assert(
    fc.property(fc.webUrl({ validSchemes: ["https", "http", "ftp", "httpsx"] }), (storeUrl) => {
      const isAccepted = storeListingsSchema.safeParse([{ ...LISTING, storeUrl }]).success;
      expect(isAccepted && !storeUrl.startsWith("https://")).toBe(false);
    }),
  );
});
