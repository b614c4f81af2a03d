/** A trailing season: "3", "2026" or "2026/27". */
const SEASON_PATTERN = /\b\d{1,4}([/-]\d{2,4})?$/;

/** "League 2027" for "League 2026", and "League 2" for "League". */
export function getNextSeasonName(name: string): string {
  if (!SEASON_PATTERN.test(name)) return `${name} 2`;
  return name.replace(SEASON_PATTERN, season =>
    season.replace(/\d+/g, digits => String(Number(digits) + 1).padStart(digits.length, '0')),
  );
}
