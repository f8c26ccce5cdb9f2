import timezoneGroups from "@vvo/tzdb/raw-time-zones.json";
import { getTimezoneOffset } from "date-fns-tz/getTimezoneOffset";

export type TimezoneEntry = { timezone: string; city: string; region: string };

const UTC_ENTRY = { timezone: "UTC", city: "UTC", region: "Coordinated Universal Time" };

export function describeTimezone(timezone: string): TimezoneEntry {
  if (timezone === UTC_ENTRY.timezone) return UTC_ENTRY;
  const group =
    timezoneGroups.find(({ name }) => name === timezone) ??
    timezoneGroups.find((candidate) => candidate.group.includes(timezone));
  return {
    timezone,
    city: timezone.slice(timezone.lastIndexOf("/") + 1).replaceAll("_", " "),
    region: group ? `${group.countryName} · ${group.mainCities.join(", ")}` : timezone,
  };
}

function isTimezoneSupported(timezone: string): boolean {
  return !Number.isNaN(getTimezoneOffset(timezone));
}

const resolvedTimezones = new Map<string, string>();

/**
 * Returns a name for `timezone` that this device's Intl accepts, or else the device's own zone.
 * Hermes accepts only the names that the system lists, and iOS omits some, such as Asia/Kolkata.
 */
export function resolveTimezone(timezone: string): string {
  let name = resolvedTimezones.get(timezone);
  if (name === undefined) {
    const aliases = timezoneGroups.find(({ group }) => group.includes(timezone))?.group ?? [];
    name =
      [timezone, ...aliases].find(isTimezoneSupported) ??
      new Intl.DateTimeFormat().resolvedOptions().timeZone;
    resolvedTimezones.set(timezone, name);
  }
  return name;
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
