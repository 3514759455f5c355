import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { View } from "react-native";
import Animated, {
  getAnimatedStyle,
  ReducedMotionConfig,
  ReduceMotion,
} from "react-native-reanimated";

import { AlarmEmblem } from "../../../src/features/alarm/components/AlarmEmblem";

const advanceTime = (durationMs: number) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

function getHaloScale() {
  const haloView = screen.UNSAFE_getByType(Animated.View).findByType(View);
  return getAnimatedStyle(haloView).transform[0].scale;
}

function renderEmblem(motionMode: ReduceMotion) {
  render(
    <>
      <ReducedMotionConfig mode={motionMode} />
      <AlarmEmblem icon="alarm" color="black" discColor="white" />
    </>,
  );
  fireEvent(screen.UNSAFE_getAllByType(View)[0], "layout", {
    nativeEvent: { layout: { height: 200 } },
  });
}

test("the alarm's emblem pulses, and stops within 5 seconds", async () => {
  renderEmblem(ReduceMotion.Never);

  await advanceTime(600);
  expect(getHaloScale()).toBeGreaterThan(1);
  await advanceTime(4400);
  expect(getHaloScale()).toBe(1);
});

test("with reduced motion the alarm's emblem keeps its size", async () => {
  renderEmblem(ReduceMotion.Always);

  await advanceTime(600);

  expect(getHaloScale()).toBe(1);
});
