import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../../components/EmptyState";

export function AddHomeState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="home"
      sideIcons={["soccer", "school"]}
      title={t("places.addHomeTitle")}
      message={t("places.addHomeMessage")}
      action={{
        label: t("places.addHome"),
        onPress: () => navigation.navigate("PlaceEditor", { kind: "home" }),
      }}
    />
  );
}
