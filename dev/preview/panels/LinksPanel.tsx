import type { ReactElement } from "react";

import {
  ActionButton,
  ControlRow,
  Item,
  Note,
  TextAction,
} from "../controls/controls";
import type { PanelDefinition, PanelProps } from "../controls/PanelDefinition";

function LinksPanel({ phone, workbench }: PanelProps): ReactElement {
  const { camera, device } = phone;
  const otherPhone = workbench
    .getPhones()
    .find((candidate) => candidate !== phone);
  const receivedLink = otherPhone?.device.sharing.sharedTexts
    .at(-1)
    ?.match(/\S+:\/\/\S+/)?.[0];
  const sharedText = device.sharing.sharedTexts.at(-1);

  return (
    <>
      {receivedLink && (
        <Item isHighlighted title="The other phone shared a link">
          <ControlRow>
            <ActionButton
              label="Open it"
              onClick={() => device.links.deliverLink(receivedLink)}
            />
            <ActionButton
              label="Scan it"
              onClick={() => camera.showQrCode(receivedLink)}
            />
          </ControlRow>
        </Item>
      )}
      <TextAction
        label="Open"
        placeholder="Link"
        onSubmit={device.links.deliverLink}
      />
      <TextAction
        label="Scan"
        placeholder="Text of a QR code"
        onSubmit={camera.showQrCode}
      />
      {sharedText && <Note>Shared: {sharedText}</Note>}
    </>
  );
}

export const panel: PanelDefinition = {
  title: "Links and camera",
  sortIndex: 70,
  Component: LinksPanel,
};
