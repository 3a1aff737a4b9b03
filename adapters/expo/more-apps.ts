import axios from "axios";
import type { MoreApps } from "@/adapters/more-apps";
import { httpsUrlSchema, type StoreListing, storeListingsSchema } from "@/domain/store-listing";

const TIMEOUT_MS = 5000;
const MAX_RESPONSE_BYTES = 64 * 1024;

/** Makes no request when `url` is unset, which gives an empty list, or is not an https URL, which rejects. */
export function createExpoMoreApps(url: string | undefined): MoreApps {
  return { list: async () => (url ? fetchStoreListings(httpsUrlSchema.parse(url)) : []) };
}

export async function fetchStoreListings(url: string): Promise<StoreListing[]> {
  const abortController = new AbortController();
  // On iOS, the `timeout` option is an idle timeout, which restarts with every received byte.
  const timeoutId = setTimeout(() => abortController.abort(), TIMEOUT_MS);
  try {
    const response = await axios.get<unknown>(url, {
      // The fetch adapter ignores `withCredentials` on React Native, and so sends cookies.
      adapter: "xhr",
      withCredentials: false,
      signal: abortController.signal,
      // The XHR adapter ignores `maxContentLength`.
      onDownloadProgress: ({ loaded }) => {
        if (loaded > MAX_RESPONSE_BYTES) {
          abortController.abort();
        }
      },
    });
    return storeListingsSchema.parse(response.data);
  } finally {
    clearTimeout(timeoutId);
  }
}
