import { fireEvent, render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { MarkdownText } from "./markdown-text";

test("shows emphasis without its markers", () => {
  render(<MarkdownText>You finished **89%** of *your* tasks.</MarkdownText>);

  expect(screen.getByText("You finished 89% of your tasks.")).toBeOnTheScreen();
});

test("numbers an ordered list from its first number", () => {
  render(<MarkdownText>{"3. Stretch\n4. Read"}</MarkdownText>);

  expect(screen.root).toHaveTextContent("3.Stretch4.Read");
});

test("shows escaped markers, HTML and punctuation literally", () => {
  render(<MarkdownText>{'\\*Run\\* <b>"5k"</b> -- (c)'}</MarkdownText>);

  expect(screen.getByText('*Run* <b>"5k"</b> -- (c)')).toBeOnTheScreen();
});

test("omits an image", () => {
  render(<MarkdownText>[![Chart](http://localhost/chart.png)](http://localhost)</MarkdownText>);

  expect(JSON.stringify(screen.toJSON())).not.toContain("localhost");
});

test("does not open a pressed link", () => {
  render(<MarkdownText>[Help](http://localhost/help)</MarkdownText>);

  fireEvent.press(screen.getByText("Help"));

  expect(Linking.openURL).not.toHaveBeenCalled();
});
