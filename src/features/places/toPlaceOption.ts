import type { IconName } from "../../components/Icon";
import { PLACE_KIND_ICONS } from "../../components/icons";
import type { Place } from "../../models/Place";

export function toPlaceOption({ id, kind, name }: Place): {
  value: string;
  icon: IconName;
  label: string;
} {
  return { value: id, icon: PLACE_KIND_ICONS[kind], label: name };
}
