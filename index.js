import "./src/core/platform/device/polyfills";

import { AppRegistry } from "react-native";

import { name as appName } from "./app.json";
import { createApp } from "./src/app/createApp";
import { createDeviceDependencies } from "./src/app/createDeviceDependencies";
import { registerBackgroundTasks } from "./src/app/registerBackgroundTasks";
import { assertBerlinOffsets } from "./src/core/time/berlinTime";

assertBerlinOffsets();

const app = createApp(createDeviceDependencies());

AppRegistry.registerComponent(appName, () => app.Root);
registerBackgroundTasks(app.loadRuntime);
