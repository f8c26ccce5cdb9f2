import { getLocalTime } from "./dates";
import { searchTimezones } from "./timezones";

afterEach(() => jest.restoreAllMocks());

test("a zone that the device's Intl refuses is resolved through its alias", () => {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, "DateTimeFormat").mockImplementation((locale, options) => {
    if (options?.timeZone === "Asia/Kolkata")
      throw new RangeError("Incorrect timeZone information");
    return new DateTimeFormat(locale, options);
  });

  expect(getLocalTime("2027-01-22T12:00:00Z", "Asia/Kolkata")).toBe("17:30");
});

test.each([
  ["mumbai", "Asia/Kolkata"],
  ["New york", "America/New_York"],
  ["japan", "Asia/Tokyo"],
])("searching for %j finds %s first", (query, expected) => {
  expect(searchTimezones(query)[0].timezone).toBe(expected);
});
