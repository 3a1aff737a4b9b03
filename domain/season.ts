export const SEASONS = ["spring", "summer", "autumn", "winter"] as const;
export type Season = (typeof SEASONS)[number];

export const SEASON_LABELS: Record<Season, string> = {
  spring: "Spring",
  summer: "Summer",
  autumn: "Autumn",
  winter: "Winter",
};

const NORTHERN_MONTHS: Record<Season, readonly string[]> = {
  spring: ["03", "04", "05"],
  summer: ["06", "07", "08"],
  autumn: ["09", "10", "11"],
  winter: ["12", "01", "02"],
};

const OPPOSITE_SEASONS: Record<Season, Season> = {
  spring: "autumn",
  summer: "winter",
  autumn: "spring",
  winter: "summer",
};

/** Regions in which most of the population lives south of the equator. */
const SOUTHERN_REGION_CODES = new Set(
  (
    "AO AQ AR AS AU BI BO BR BV BW CC CD CG CK CL CX EC FJ FK GS HM ID IO KE KM LS MG MU MW MZ NA NC NF NR NU NZ " +
    "PE PF PG PN PY RE RW SB SC SH SZ TF TK TL TO TV TZ UY VU WF WS YT ZA ZM ZW"
  ).split(" "),
);

/** Returns the two-digit months of `season`. An unknown region counts as northern. */
export function getSeasonMonths(season: Season, regionCode: string | null): readonly string[] {
  const isSouthern = regionCode !== null && SOUTHERN_REGION_CODES.has(regionCode.toUpperCase());
  return NORTHERN_MONTHS[isSouthern ? OPPOSITE_SEASONS[season] : season];
}

export function getSeason(date: string, regionCode: string | null): Season {
  const season = SEASONS.find((candidate) => getSeasonMonths(candidate, regionCode).includes(date.slice(5, 7)));
  if (season === undefined) {
    throw new RangeError(`date must have the format YYYY-MM-DD, received "${date}"`);
  }
  return season;
}
