import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { AppThemeProvider } from "../../src/app/AppThemeProvider";
import { OverlayHost } from "../../src/components/Overlay";
import { createI18n } from "../../src/core/i18n/createI18n";

const Stack = createNativeStackNavigator();
const i18n = createI18n("de");

/** Renders a shared component on a screen of its own, without the app's state. */
export async function renderComponent(element) {
  const view = render(
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <AppThemeProvider setting="light">
          <NavigationContainer>
            <Stack.Navigator>
              <Stack.Screen name="Test">
                {() => <OverlayHost>{element}</OverlayHost>}
              </Stack.Screen>
            </Stack.Navigator>
          </NavigationContainer>
        </AppThemeProvider>
      </I18nextProvider>
    </GestureHandlerRootView>,
  );
  await act(() => jest.advanceTimersByTimeAsync(500));
  return view;
}
