import type { ScreenState } from "@/test/screenshots/screen-state";
import { APP_STATES } from "@/test/screenshots/states/app";
import { BACKUP_STATES } from "@/test/screenshots/states/backup";
import { EDITOR_STATES } from "@/test/screenshots/states/editor";
import { IMPORT_STATES } from "@/test/screenshots/states/import";
import { JOURNAL_STATES } from "@/test/screenshots/states/journal";
import { NAILS_STATES } from "@/test/screenshots/states/nails";
import { POLISHES_STATES } from "@/test/screenshots/states/polishes";
import { RATING_STATES } from "@/test/screenshots/states/rating";
import { RECORD_STATES } from "@/test/screenshots/states/record";
import { SALON_VIEW_STATES } from "@/test/screenshots/states/salon-view";
import { SAMPLER_STATES } from "@/test/screenshots/states/sampler";
import { SETTINGS_STATES } from "@/test/screenshots/states/settings";
import { TRENDS_STATES } from "@/test/screenshots/states/trends";
import { WISHLIST_STATES } from "@/test/screenshots/states/wishlist";

const STATES_BY_SCREEN = {
  app: APP_STATES,
  journal: JOURNAL_STATES,
  editor: EDITOR_STATES,
  nails: NAILS_STATES,
  sampler: SAMPLER_STATES,
  record: RECORD_STATES,
  "salon-view": SALON_VIEW_STATES,
  trends: TRENDS_STATES,
  polishes: POLISHES_STATES,
  wishlist: WISHLIST_STATES,
  import: IMPORT_STATES,
  rating: RATING_STATES,
  settings: SETTINGS_STATES,
  backup: BACKUP_STATES,
};

/** Every state of every screen, named `<screen>/<state>`. */
export const SCREEN_STATES: ScreenState[] = Object.entries(STATES_BY_SCREEN).flatMap(([screenName, states]) =>
  states.map((state) => ({ ...state, name: `${screenName}/${state.name}` })),
);
