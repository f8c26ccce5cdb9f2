import { getButton, getHeading, signIn } from "../support/actions";
import { captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";

test("sign-in, onboarding and the first routine", async ({ page }) => {
  await page.goto("/");
  await expect(getHeading(page, "Emberday")).toBeVisible();
  await captureScreen(page, "start/sign-in");

  await signIn(page, "noor");
  for (const step of ["name", "timezone", "personality", "privacy"]) {
    if (step === "timezone") await page.getByRole("textbox").fill("new");
    await captureScreen(page, `start/onboarding-${step}`);
    await getButton(page, /^(Continue|Get started)$/).click();
  }

  await expect(getHeading(page, "Create your first routine")).toBeVisible();
  await captureScreen(page, "start/today-empty");
  await getButton(page, "Add task").click();
  await captureScreen(page, "start/first-task");
  await getButton(page, "Close").click();
  await getButton(page, "New routine").click();
  await getButton(page, "Save").click();
  await captureScreen(page, "start/routine-editor-error");
  await getButton(page, /^Sunday reset/).click();
  await captureScreen(page, "start/routine-editor-weekly");
  await getButton(page, "Close").click();
  await captureScreen(page, "start/discard");
});
