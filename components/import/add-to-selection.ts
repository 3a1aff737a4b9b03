import { playHaptic } from "@/components/ui/haptics";
import type { LibraryAsset } from "@/domain/library-asset";
import { LIMITS } from "@/domain/limits";
import { formatCount } from "@/domain/text";
import { selectAssets } from "@/store/import-selection";
import { showToast } from "@/store/toast";

/** Selects `assets`, or shows the limit when they do not all fit. */
export function addToSelection(assets: readonly LibraryAsset[]): void {
  if (selectAssets(assets)) {
    playHaptic("selection");
  } else {
    playHaptic("error");
    showToast({
      message: `You can import up to ${formatCount(LIMITS.photosPerImport, "photo")} at a time.`,
      isError: true,
    });
  }
}
