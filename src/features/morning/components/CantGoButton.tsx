import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import type { OccurrenceScreenProps } from "../OccurrenceScreenProps";

interface CantGoButtonProps extends OccurrenceScreenProps {
  color?: string;
}

/** Hidden while a request waits for its answer. */
export function CantGoButton({
  occurrence,
  onCantGo,
  color,
}: CantGoButtonProps): ReactElement | null {
  const { t } = useTranslation();
  if (occurrence.cantGoRequest?.answer === "pending") {
    return null;
  }
  return (
    <Button
      variant="text"
      size="compact"
      label={t("cantGo.open")}
      color={color}
      onPress={onCantGo}
    />
  );
}
