import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { runInNewContext } from "node:vm";

import {
  formatInviteLink,
  parseInviteLink,
} from "../../../src/core/account/inviteLink";
import { createRandomHex } from "./support/inputs";

it("hands the invite on to the app from the landing page", () => {
  const ticket = {
    inviteId: randomUUID(),
    kind: "child",
    inviterId: randomUUID(),
    inviterPublicKey: createRandomHex(),
    secret: createRandomHex(),
  };
  const page = readFileSync("server/invite-site/join.html", "utf8");
  const link = {};

  runInNewContext(/<script>(.*)<\/script>/s.exec(page)[1], {
    document: { documentElement: {}, links: [link] },
    location: new URL(formatInviteLink("https://startklar.example", ticket)),
    navigator: { language: "de-DE" },
  });

  expect(link.href).toMatch(/^startklar:\/\/join#/);
  expect(parseInviteLink(link.href)).toEqual(ticket);
});
