import "./workbench.css";

import { createRoot } from "react-dom/client";

import type { DevInfo } from "../../servers/devControlSchema";
import { sendControl } from "../controlApi";
import { createWorkbench } from "./createWorkbench";
import { WorkbenchPage } from "./WorkbenchPage";

const { nowMs } = await sendControl<DevInfo>("/info");
window.workbench = createWorkbench(nowMs);
createRoot(document.getElementById("workbench")!).render(
  <WorkbenchPage workbench={window.workbench} />,
);
