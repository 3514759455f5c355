import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from "react-native-keychain";

import type { Keychain } from "../systemInterfaces";

function getServiceName(secretName: string): string {
  return `de.startklar.app.${secretName}`;
}

export const deviceKeychain: Keychain = {
  async readSecret(name) {
    const credentials = await getGenericPassword({
      service: getServiceName(name),
    });
    return credentials ? credentials.password : null;
  },
  async writeSecret(name, value) {
    // Both options keep the secret readable while the screen is locked, when a trip is shared.
    const result = await setGenericPassword(name, value, {
      service: getServiceName(name),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store name=${name}`);
    }
  },
  async deleteSecret(name) {
    await resetGenericPassword({ service: getServiceName(name) });
  },
};
