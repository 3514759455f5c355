import type { PermissionStatuses } from "../../../src/models/DeviceStatus";
import type { Phone } from "./Phone";

interface SavedDevice {
  storageEntries: Record<string, string>;
  secrets: Record<string, string>;
  permissions: PermissionStatuses;
}

/** Launches the app on the device that this browser saved as `phoneId`, and saves it again on leaving. */
export async function launchSavedDevice(
  phone: Phone,
  phoneId: string,
): Promise<void> {
  const storageKey = `startklar-phone-${phoneId}`;
  const savedDevice: SavedDevice | null = JSON.parse(
    localStorage.getItem(storageKey) ?? "null",
  );
  if (savedDevice) {
    const { storage, keychain, permissions } = phone.device;
    await storage.writeEntries(savedDevice.storageEntries);
    Object.entries(savedDevice.secrets).forEach(([name, value]) =>
      keychain.secrets.set(name, value),
    );
    Object.assign(permissions.statuses, savedDevice.permissions);
  }
  await phone.restart();

  window.addEventListener("pagehide", () => {
    const { storage, keychain, permissions } = phone.device;
    const device: SavedDevice = {
      storageEntries: Object.fromEntries(storage.entries),
      secrets: Object.fromEntries(keychain.secrets),
      permissions: permissions.statuses,
    };
    localStorage.setItem(storageKey, JSON.stringify(device));
  });
}
