import { fireEvent, render, screen } from "@testing-library/react-native";

import { GoogleMap } from "../../../src/components/device/GoogleMap";

jest.mock("react-native-maps", () => {
  const { View } = require("react-native");
  return {
    __esModule: true,
    default: ({ ref: _ref, ...props }) => <View {...props} />,
    Marker: View,
    Polyline: View,
  };
});

const stop = {
  id: "stop",
  kind: "stop",
  label: "07:01",
  color: "#000000",
  lat: 52,
  lon: 9,
};

function renderMap(props) {
  render(
    <GoogleMap
      visibleCoordinates={[stop]}
      lines={[]}
      markers={[]}
      isInteractive
      isDark={false}
      accessibilityLabel="Karte"
      {...props}
    />,
  );
  return screen.getByLabelText("Karte");
}

test("centres the camera on the visible coordinates, with a margin", () => {
  const map = renderMap({ visibleCoordinates: [stop, { lat: 53, lon: 11 }] });

  expect(map.props.initialRegion).toEqual({
    latitude: 52.5,
    longitude: 10,
    latitudeDelta: 1.6,
    longitudeDelta: 3.2,
  });
});

test("labels stops and people", () => {
  renderMap({
    lines: [{ coordinates: [stop], color: "#000000", isDotted: true }],
    markers: [
      stop,
      { ...stop, id: "mia", kind: "person", label: "M" },
      { ...stop, id: "pin", kind: "pin" },
    ],
  });

  expect(screen.getByText("07:01")).toBeOnTheScreen();
  expect(screen.getByText("M")).toBeOnTheScreen();
});

test("reports the pressed coordinate", () => {
  const onPressCoordinate = jest.fn();

  fireEvent.press(renderMap({ onPressCoordinate }), {
    nativeEvent: { coordinate: { latitude: 52, longitude: 9 } },
  });

  expect(onPressCoordinate).toHaveBeenCalledWith({ lat: 52, lon: 9 });
});
