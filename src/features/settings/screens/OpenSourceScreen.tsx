import { FlashList, type ListRenderItemInfo } from "@shopify/flash-list";
import { type ReactElement, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { radii, spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { AppText } from "../../../components/AppText";
import { Row } from "../../../components/Row";
import { Screen } from "../../../components/Screen";
import { Sheet } from "../../../components/Sheet";
import notices from "../../../generated/notices.json";

type Notice = (typeof notices.packages)[number];

export function OpenSourceScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [openNotice, setOpenNotice] = useState<Notice | null>(null);

  const renderNotice = useCallback(
    ({ item, index }: ListRenderItemInfo<Notice>) => (
      <View
        style={[
          styles.row,
          index === 0 && styles.firstRow,
          index === notices.packages.length - 1 && styles.lastRow,
          { backgroundColor: colors.surface },
        ]}
      >
        {index > 0 && <Divider bold />}
        <Row
          label={item.name}
          description={item.license}
          onPress={() => setOpenNotice(item)}
        />
      </View>
    ),
    [colors.surface],
  );

  return (
    <Screen title={t("openSource.title")} isScrollable={false}>
      <FlashList
        data={notices.packages}
        keyExtractor={({ name }) => name}
        renderItem={renderNotice}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <AppText isMuted style={styles.introduction}>
            {t("openSource.intro")}
          </AppText>
        }
      />
      {openNotice && (
        <Sheet
          isVisible
          title={openNotice.name}
          onClose={() => setOpenNotice(null)}
        >
          {openNotice.copyright !== "" && (
            <AppText variant="label" style={styles.text}>
              {openNotice.copyright}
            </AppText>
          )}
          <AppText variant="caption" isMuted style={styles.text}>
            {notices.texts[openNotice.textIndex]}
          </AppText>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  introduction: { marginHorizontal: spacing.sm, marginBottom: spacing.lg },
  row: { paddingHorizontal: spacing.lg },
  firstRow: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  text: { marginHorizontal: spacing.sm },
});
