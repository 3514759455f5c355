import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PLACE_KIND_ICONS } from "../../../components/icons";
import { IconTile } from "../../../components/IconTile";
import { Row } from "../../../components/Row";
import type { AppointmentDraft } from "../../../models/EncryptedContent";
import { formatSchedule } from "../../account/formatSchedule";

interface DraftRowProps {
  /** Undefined if it could not be decrypted. */
  draft: AppointmentDraft | undefined;
}

export function DraftRow({ draft }: DraftRowProps): ReactElement {
  const { t } = useTranslation();
  if (!draft) {
    return <Row icon="lock-alert-outline" label={t("proposal.unreadable")} />;
  }
  const { name, address, kind } = draft.destination;
  const lines = [
    formatSchedule(t, draft),
    name !== draft.title && name,
    address,
  ];
  return (
    <Row
      leading={<IconTile icon={PLACE_KIND_ICONS[kind]} />}
      label={draft.title}
      description={lines.filter(Boolean).join("\n")}
    />
  );
}
