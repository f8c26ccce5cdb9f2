import openapi from "../../server/openapi.json";
import { createRequiredTextSchema, TEXT_LIMITS } from "./text-limits";

test("the limits equal the server's", () => {
  const { schemas } = openapi.components;

  expect(TEXT_LIMITS).toEqual({
    displayName: schemas.ProfilePayload.properties.displayName.maxLength,
    title: schemas.TaskPayload.properties.title.maxLength,
    note: schemas.CompletionPayload.properties.note.anyOf[0].maxLength,
    experimentVariant: schemas.ExperimentPayload.properties.variantA.maxLength,
    chatMessage: schemas.CoachMessageRequest.properties.text.maxLength,
    capsuleBody: schemas.TimeCapsulePayload.properties.body.maxLength,
  });
});

test.each([
  ["🔥🔥🔥", undefined],
  [" abc ", undefined],
  ["abcd", "tooLong"],
  ["  ", "required"],
  ["a\u0000", "invalidText"],
  ["a\ud83d", "invalidText"],
])("%j has the issue %s with a limit of 3", (text, expected) => {
  expect(createRequiredTextSchema(3).safeParse(text).error?.issues[0].message).toBe(expected);
});
