import type { ReactElement } from "react";
import { View } from "react-native";

import { useAppTheme } from "../app/theme";
import { Icon } from "./Icon";
import { Row, type RowContent } from "./Row";
import { RowGroup } from "./RowGroup";

interface RadioListProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: (RowContent & { value: Value })[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function RadioList<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: RadioListProps<Value>): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View role="radiogroup" aria-label={label}>
      <RowGroup>
        {options.map(({ value: optionValue, ...content }) => {
          const isChecked = optionValue === value;
          return (
            <Row
              key={optionValue}
              {...content}
              role="radio"
              isChecked={isChecked}
              onPress={() => onChange(optionValue)}
              trailing={
                <Icon
                  name={isChecked ? "radiobox-marked" : "radiobox-blank"}
                  color={isChecked ? colors.primary : colors.outline}
                />
              }
            />
          );
        })}
      </RowGroup>
    </View>
  );
}
