import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { accountAtom } from "../../../atoms/accountAtoms";
import { useRuntime } from "../../../atoms/runtimeAtoms";
import { todayAtom } from "../../../atoms/timeAtoms";
import type { IconName } from "../../../components/Icon";
import { IconButton } from "../../../components/IconButton";
import { IconTile } from "../../../components/IconTile";
import { Row } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";
import { SectionLabel } from "../../../components/SectionLabel";
import { dismissNotice } from "../../../core/account/messageService";
import type { BufferLevel } from "../../../models/Plan";
import { useAccountAction } from "../../account/hooks/useAccountAction";
import { listNews, type NewsItem } from "../listNews";

const APPEARANCES: Record<NewsItem["kind"], [IconName, BufferLevel?]> = {
  notLeft: ["clock-alert-outline", "tight"],
  noNews: ["cellphone-off", "tight"],
  missedConnection: ["bus-alert", "tight"],
  arrived: ["flag-checkered", "relaxed"],
  missed: ["alarm-off", "hurry"],
  cancelled: ["calendar-remove-outline"],
  cantGoAnswer: ["message-reply-text-outline"],
  accepted: ["handshake-outline", "relaxed"],
  rejected: ["calendar-remove-outline"],
};

function NewsRow({ item }: { item: NewsItem }): ReactElement {
  const { t } = useTranslation();
  const { buffer } = useAppTheme();
  const runtime = useRuntime();
  const { runAction } = useAccountAction();
  const [icon, level] = APPEARANCES[item.kind];
  return (
    <Row
      leading={
        <IconTile
          icon={icon}
          color={level && buffer[level].color}
          backgroundColor={level && buffer[level].container}
        />
      }
      label={item.title}
      description={item.body}
      trailing={
        item.isDismissible ? (
          <IconButton
            icon="close"
            iconSize={20}
            style={styles.dismissButton}
            label={`${t("common.close")}: ${item.title}`}
            onPress={() => runAction(() => dismissNotice(runtime, item.id))}
          />
        ) : undefined
      }
    />
  );
}

export function NewsList(): ReactElement | null {
  const { t } = useTranslation();
  const items = listNews(t, useAtomValue(accountAtom), useAtomValue(todayAtom));
  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t("family.notices")}</SectionLabel>
      <RowGroup>
        {items.map((item) => (
          <NewsRow key={item.id} item={item} />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target overlaps the padding, which leaves the text more width.
  dismissButton: { marginHorizontal: -spacing.md },
});
