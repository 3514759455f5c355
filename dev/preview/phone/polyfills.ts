import { BackHandler, TextInput } from "react-native";

// The bottom sheet's text input calls this, which react-native-web has only under its former name.
const inputState = TextInput.State as unknown as Record<string, unknown>;
inputState.currentlyFocusedInput = inputState.currentlyFocusedField;

// The Escape key stands in for Android's back button, which react-native-web lacks.
type BackListener = Parameters<typeof BackHandler.addEventListener>[1];
let backListeners: BackListener[] = [];

BackHandler.addEventListener = (_eventName, listener) => {
  backListeners = [listener, ...backListeners];
  return {
    remove() {
      backListeners = backListeners.filter(
        (candidate) => candidate !== listener,
      );
    },
  };
};

window.addEventListener("keydown", ({ key, timeStamp }) => {
  if (key === "Escape") {
    backListeners.some((listener) =>
      listener({ type: "hardwareBackPress", timeStamp }),
    );
  }
});

// In a browser, React Navigation mirrors its state into the address. A phone has no address, and a
// relaunch must not start on the previous screen.
for (const method of ["pushState", "replaceState", "go"] as const) {
  window.history[method] = () => undefined;
}
