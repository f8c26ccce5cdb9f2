import { fireEvent, screen } from "@testing-library/react-native";

import { advanceTimers } from "./render-app";

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTimers();
}

export async function pressButton(name: string | RegExp) {
  await pressControl("button", name);
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTimers();
}
