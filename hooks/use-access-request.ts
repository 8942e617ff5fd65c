import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useServices } from "@/contexts/services-context";
import { requestScreenTimeAccess } from "@/store/thunks/lock-changes";

import type { LockListEntry, RouteNavigation } from "./routes";
import { useStoreDispatch } from "./use-store";

interface AccessRequest {
  wasDenied: boolean;
  requestAccess(): Promise<void>;
}

/**
 * Requests Screen Time access. Approval navigates to the notification step if
 * iOS can still ask for that permission, and otherwise to the Lock list.
 */
export function useAccessRequest(entry: LockListEntry): AccessRequest {
  const dispatch = useStoreDispatch();
  const navigation = useNavigation<RouteNavigation>();
  const { notifications } = useServices();
  const [wasDenied, setWasDenied] = useState(false);

  async function requestAccess(): Promise<void> {
    const isApproved = await dispatch(requestScreenTimeAccess());
    if (!isApproved) return setWasDenied(true);

    const name = (await notifications.canRequestPermission())
      ? "NotificationAccess"
      : "LockList";
    navigation.reset({
      index: 1,
      routes: [{ name: "Home" }, { name, params: { entry } }],
    });
  }

  return { wasDenied, requestAccess };
}
