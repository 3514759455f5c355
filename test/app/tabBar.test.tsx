import { ScrollView } from "react-native";

import { renderApp } from "../support/renderApp";

beforeEach(() => ScrollView.prototype.scrollTo.mockClear());

test("pressing the tab that is in front scrolls it to the top", async () => {
  const app = await renderApp();

  await app.openTab("Termine");

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({
    y: 0,
    animated: true,
  });
});

test("returning to a tab keeps its scroll position", async () => {
  const app = await renderApp();

  await app.openTab("Erfolge");
  await app.openTab("Termine");

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
