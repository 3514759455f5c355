import type {
  PermissionKind,
  PermissionStatus,
} from "../../models/DeviceStatus";
import type { AppContext } from "../state/Reconciler";

export async function refreshPermissions({
  dependencies,
  dispatcher,
}: AppContext): Promise<void> {
  const permissions = await dependencies.permissions.getStatuses();
  await dispatcher.dispatch({ type: "permissionsRead", permissions });
}

/** Shows the system prompt and stores the resulting statuses. */
export async function requestPermission(
  context: AppContext,
  kind: PermissionKind,
): Promise<PermissionStatus> {
  const status = await context.dependencies.permissions.requestPermission(kind);
  await refreshPermissions(context);
  return status;
}
