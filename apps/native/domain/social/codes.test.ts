import { parseCode } from "./codes";

test.each([
  "K7M4QX",
  "k7m4qx",
  " K7M-4QX ",
  "Add me on Emberday. emberday://social?section=friends&code=K7M4QX",
])("parseCode reads the code in %j", (text) => {
  expect(parseCode(text)).toBe("K7M4QX");
});

test.each(["", "K7M4Q", "K7M4QXX", "K7M4Q!", "emberday://social?code=K7M4QXX"])(
  "parseCode refuses %j",
  (text) => {
    expect(parseCode(text)).toBeNull();
  },
);
