import { screen } from "@testing-library/react-native";

import { CAPSULE_DRAFT } from "@/stores/capsule-writes";
import { enterText, pressButton, pressControl } from "@/tests/interactions";
import { renderApp } from "@/tests/render-app";
import { createSignedInDevice, TODAY } from "@/tests/test-device";

const BODY = "Can you touch your toes yet?";

async function writeLetter(body = BODY) {
  const device = await createSignedInDevice();
  const app = await renderApp(device, { path: "/capsules" });
  await pressButton("Write a letter");
  await enterText("Your letter", body);
  return { ...app, device, listServerCapsules: () => device.database.listRows("timeCapsules") };
}

async function sealLetter() {
  await pressButton("Seal letter");
  await pressButton("Seal it");
}

describe("sealing", () => {
  test("stores the trimmed letter for one month by default", async () => {
    const { listServerCapsules } = await writeLetter(` ${BODY}\n`);

    await sealLetter();

    expect(listServerCapsules()).toMatchObject([{ body: BODY, openOn: "2027-02-22" }]);
  });

  test("uses a quick date", async () => {
    const { listServerCapsules } = await writeLetter();

    await pressControl("radio", "1 year");
    await sealLetter();

    expect(listServerCapsules()).toMatchObject([{ openOn: "2028-01-22" }]);
  });

  test.each([
    ["an empty letter", " \n", "This can’t be empty."],
    ["5,001 characters", "a".repeat(5_001), "Keep it to 5,000 characters."],
  ])("refuses %s", async (_, body, message) => {
    await writeLetter(body);

    await pressButton("Seal letter");

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test("refuses today's date", async () => {
    await writeLetter();

    await enterText("Opens on", TODAY);
    await pressButton("Seal letter");

    expect(screen.getByText("Choose tomorrow or a later day.")).toBeOnTheScreen();
  });

  test("refuses a date that arrives during the confirmation", async () => {
    const { resumeAt, listServerCapsules } = await writeLetter();
    await enterText("Opens on", "2027-01-23");
    await pressButton("Seal letter");

    await resumeAt("2027-01-23T00:01:00Z");
    await pressButton("Seal it");

    expect(listServerCapsules()).toEqual([]);
  });

  test("hides a letter that is still queued offline", async () => {
    const { setOnline } = await writeLetter();
    await setOnline(false);

    await sealLetter();

    expect(screen.getByText("Opens 22 February")).toBeOnTheScreen();
    expect(screen.queryByText(BODY)).not.toBeOnTheScreen();
  });

  test("asks for notification permission", async () => {
    const { services } = await writeLetter();
    const requestPermission = jest.spyOn(services.push, "requestPermission");

    await sealLetter();

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe("the draft", () => {
  test("survives a restart with its date", async () => {
    const { device } = await writeLetter();
    await enterText("Opens on", "2027-06-01");
    screen.unmount();

    await renderApp(device, { path: "/capsules" });
    await pressButton("Continue your letter");

    expect(screen.getByLabelText("Your letter")).toHaveDisplayValue(BODY);
    expect(screen.getByLabelText("Opens on")).toHaveDisplayValue("2027-06-01");
  });

  test("is removed by sealing", async () => {
    const { getAccount } = await writeLetter();

    await sealLetter();

    expect(getAccount().deviceValues.getValue(CAPSULE_DRAFT)).toBeNull();
  });

  test("can be discarded from the list", async () => {
    const { getAccount } = await writeLetter();
    await pressButton("Close");

    await pressButton("Discard draft");
    await pressButton("Discard");

    expect(getAccount().deviceValues.getValue(CAPSULE_DRAFT)).toBeNull();
  });
});
