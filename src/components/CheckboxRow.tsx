import type { ReactElement } from "react";

import { useAppTheme } from "../app/theme";
import { Icon } from "./Icon";
import { Row, type RowContent } from "./Row";

interface CheckboxRowProps extends RowContent {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function CheckboxRow({
  value,
  onChange,
  ...rowProps
}: CheckboxRowProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Row
      {...rowProps}
      role="checkbox"
      isChecked={value}
      onPress={() => onChange(!value)}
      trailing={
        <Icon
          name={value ? "checkbox-marked" : "checkbox-blank-outline"}
          color={value ? colors.primary : colors.outline}
        />
      }
    />
  );
}
