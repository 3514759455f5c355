import { getBerlinTime } from "../../../src/core/time/berlinTime";
import type { FakeDevice } from "../../fakes/createFakeDevice";

function isDarkBehindStatusBar(): boolean {
  for (const element of document.elementsFromPoint(4, 4)) {
    const [red, green, blue, alpha = 1] =
      getComputedStyle(element)
        .backgroundColor.match(/[\d.]+/g)
        ?.map(Number) ?? [];
    if (alpha >= 0.5) {
      return red + green + blue < 3 * 128;
    }
  }
  return false;
}

export function drawStatusBar({ clock, network }: FakeDevice): void {
  const statusBar = document.getElementById("status-bar")!;
  statusBar.textContent = getBerlinTime(clock.getNowMs());
  statusBar.classList.toggle("offline", !network.isOnline());
  statusBar.style.color = isDarkBehindStatusBar() ? "#E4E1E7" : "#1B1B20";
}
