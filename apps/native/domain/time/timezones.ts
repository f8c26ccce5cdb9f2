import timezoneGroups from "@vvo/tzdb/raw-time-zones.json";
import { getTimezoneOffset } from "date-fns-tz/getTimezoneOffset";

export type TimezoneEntry = { timezone: string; city: string; region: string };

const UTC_ENTRY = { timezone: "UTC", city: "UTC", region: "Coordinated Universal Time" };

export function describeTimezone(timezone: string): TimezoneEntry {
  if (timezone === UTC_ENTRY.timezone) return UTC_ENTRY;
  const group = timezoneGroups.find(({ name }) => name === timezone);
  return {
    timezone,
    city: timezone.slice(timezone.lastIndexOf("/") + 1).replaceAll("_", " "),
    region: group ? `${group.countryName} · ${group.alternativeName}` : timezone,
  };
}

/** An older phone does not support the zones that were added or renamed since its release. */
export function isTimezoneSupported(timezone: string): boolean {
  return !Number.isNaN(getTimezoneOffset(timezone));
}

function normalizeText(text: string): string {
  return text
    .normalize("NFD")
    .toLowerCase()
    .replace(/[^a-z|]/g, "");
}

/** Matches zone names, countries and main cities, ignoring case, accents and spacing. */
export function searchTimezones(query: string): TimezoneEntry[] {
  const normalizedQuery = normalizeText(query);
  if (normalizedQuery === "") return [];
  const includesQuery = (texts: string[]): boolean =>
    normalizeText(texts.join("|")).includes(normalizedQuery);
  const matches = timezoneGroups
    .filter((zone) =>
      includesQuery([zone.name, zone.countryName, zone.alternativeName, ...zone.mainCities]),
    )
    .map((zone) => describeTimezone(zone.name))
    .sort((a, b) => Number(includesQuery([b.city])) - Number(includesQuery([a.city])));
  return includesQuery([UTC_ENTRY.city]) ? [UTC_ENTRY, ...matches] : matches;
}
