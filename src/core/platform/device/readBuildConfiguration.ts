import Config from "react-native-config";

interface BuildConfiguration {
  publicApiUrl: string;
  accountApiUrl: string;
  inviteLinkOrigin: string;
  hasGoogleMapsKey: boolean;
}

function readUrl(variableName: string): string {
  const url = Config[variableName]?.trim() ?? "";
  if (!/^https?:\/\/./.test(url)) {
    throw new Error(
      `${variableName} in .env must be an http(s) URL, but is "${url}"`,
    );
  }
  return url.replace(/\/$/, "");
}

/** The values of `.env` at build time. */
export function readBuildConfiguration(): BuildConfiguration {
  return {
    publicApiUrl: readUrl("PUBLIC_API_URL"),
    accountApiUrl: readUrl("ACCOUNT_API_URL"),
    inviteLinkOrigin: readUrl("INVITE_LINK_ORIGIN"),
    hasGoogleMapsKey: Boolean(Config.GOOGLE_MAPS_API_KEY),
  };
}
