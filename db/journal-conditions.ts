import type { SqlValue } from "@/adapters/database";
import { JSON_LIST_SQL } from "@/db/rows";
import type { JournalFilter } from "@/domain/journal-filter";
import { NAIL_SHAPES } from "@/domain/nail";
import { getSeasonMonths } from "@/domain/season";
import { getSearchTerms, getTermSpellings } from "@/domain/text";

export type SqlCondition = [sql: string, ...parameters: SqlValue[]];

/** Returns the conditions on `records` that `filter` requires, the cheapest first. */
export function buildJournalConditions(filter: JournalFilter): SqlCondition[] {
  const { searchText = "", seasons = [], regionCode = null, tagIds = [], isFavorite, salonId, polishKey } = filter;
  const conditions: SqlCondition[] = [];

  if (isFavorite) {
    conditions.push(["favorite = 1"]);
  }
  if (salonId !== undefined) {
    conditions.push(["salon_id = ?", salonId]);
  }
  if (polishKey !== undefined) {
    conditions.push(["id IN (SELECT record_id FROM colors WHERE polish_key = ?)", polishKey]);
  }
  if (seasons.length > 0) {
    const months = seasons.flatMap((season) => getSeasonMonths(season, regionCode));
    conditions.push([`substr(date, 6, 2) IN ${JSON_LIST_SQL}`, JSON.stringify(months)]);
  }
  conditions.push(...getSearchTerms(searchText).map(buildTermCondition));
  conditions.push(...tagIds.map(buildTagCondition));
  return conditions;
}

/** `instr` matches literally, whereas LIKE treats "%" and "_" as wildcards. */
function buildTermCondition(term: string): SqlCondition {
  const spellings = getTermSpellings(term);
  if (spellings.length > 1) {
    // The code's number excludes most rows in one scan, so that few are scanned for each spelling.
    const spellingsSql = spellings.map(() => "instr(' ' || search_text, ?)").join(" OR ");
    return [`instr(search_text, ?) AND (${spellingsSql})`, term.replace(/^\D+/, ""), ...spellings];
  }
  const shapes = NAIL_SHAPES.filter((shape) => shape.startsWith(term));
  if (shapes.length === 0) {
    return ["instr(search_text, ?)", term];
  }
  return [`(shape IN ${JSON_LIST_SQL} OR instr(search_text, ?))`, JSON.stringify(shapes), term];
}

/** The unary plus keeps the scan on the Journal's index, which stops at a full page instead of sorting every match. */
function buildTagCondition(tagId: string): SqlCondition {
  return ["+id IN (SELECT record_id FROM record_tags WHERE tag_id = ?)", tagId];
}
