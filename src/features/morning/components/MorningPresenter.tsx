import {
  CommonActions,
  NavigationContainerRefContext,
  type NavigationState,
} from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useContext, useEffect, useRef } from "react";

import { morningViewsAtom } from "../../../atoms/morningAtoms";
import { isAlarmView } from "../../../core/occurrence/selectMorningViews";

const ROUTE_NAME = "Morning";

/** Adds the route on top, or removes it, and leaves the other screens as they are. */
function buildResetAction(state: NavigationState, isShown: boolean) {
  const routes = [
    ...state.routes.filter(({ name }) => name !== ROUTE_NAME),
    ...(isShown ? [{ name: ROUTE_NAME }] : []),
  ];
  return CommonActions.reset({
    ...state,
    routes,
    index: routes.length - 1,
  } as NavigationState);
}

/** Opens each new view once, keeps an alarm in front, and closes the route when no view is left. */
export function MorningPresenter(): null {
  const navigation = useContext(NavigationContainerRefContext);
  const views = useAtomValue(morningViewsAtom);
  const presentedKeys = useRef<string[]>([]);

  useEffect(() => {
    const keys = views.map(
      ({ kind, occurrenceId }) => `${kind}/${occurrenceId}`,
    );
    const hasNewView = keys.some((key) => !presentedKeys.current.includes(key));
    presentedKeys.current = keys;

    function followViews(shouldOpen: boolean): void {
      const state = navigation?.getRootState();
      const routeNames = state?.routes.map(({ name }) => name) ?? [];
      const isMisplaced =
        views.length === 0
          ? routeNames.includes(ROUTE_NAME)
          : shouldOpen && routeNames.at(-1) !== ROUTE_NAME;
      if (state && isMisplaced) {
        navigation?.dispatch(buildResetAction(state, views.length > 0));
      }
    }

    const isAlarmDue = views.some(isAlarmView);
    followViews(isAlarmDue || hasNewView);
    return navigation?.addListener("state", () => followViews(isAlarmDue));
  }, [navigation, views]);

  return null;
}
