import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { suggestionsAtom } from "../../../atoms/progressAtoms";
import { IconTile } from "../../../components/IconTile";
import { Row } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";
import { formatTargetName } from "../describeSuggestion";

export function SuggestionsLink(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const suggestions = useAtomValue(suggestionsAtom);
  const [first] = suggestions;
  if (!first) {
    return null;
  }
  return (
    <RowGroup>
      <Row
        leading={<IconTile icon="lightbulb-on-outline" size={40} />}
        label={t("suggestions.count", { count: suggestions.length })}
        description={t("suggestions.summary", {
          name: formatTargetName(t, first.target),
          proposedMin: first.proposedMin,
          currentMin: first.target.currentMin,
        })}
        onPress={() => navigation.navigate("Suggestions")}
      />
    </RowGroup>
  );
}
