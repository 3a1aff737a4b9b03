import { getSeasonMonths, type Season, SEASONS } from "@/domain/season";

/** The inverse of `getSeasonMonths`. */
export function getSeason(date: string, regionCode: string | null): Season {
  const season = SEASONS.find((candidate) => getSeasonMonths(candidate, regionCode).includes(date.slice(5, 7)));
  if (season === undefined) {
    throw new RangeError(`date must have the format YYYY-MM-DD, received "${date}"`);
  }
  return season;
}
