import { screen } from "@testing-library/react-native";

import { pressButton } from "@/tests/interactions";
import { renderApp } from "@/tests/render-app";
import { createSignedInDevice } from "@/tests/test-device";

test("unblocking removes the person from the list", async () => {
  const device = await createSignedInDevice();
  const blockedUsers = [{ userId: "oskar", displayName: "Oskar" }];
  device.backend.stubRoute("GET /blocks", () => ({ blockedUsers }));
  device.backend.stubRoute("DELETE /blocks/{userId}", () => void blockedUsers.pop());
  await renderApp(device, { path: "/settings/blocked" });
  await pressButton("Unblock");
  expect(screen.getByText("Unblock Oskar?")).toBeOnTheScreen();

  await pressButton("Unblock");

  expect(await screen.findByText("Nobody is blocked")).toBeOnTheScreen();
});
