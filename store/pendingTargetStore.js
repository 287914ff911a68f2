import { create } from 'zustand';

/** Holds the target of an app link or a tapped push until the member screens can open it. */
export const usePendingTargetStore = create(() => ({
  pendingTarget: null,
  handledLaunchUrl: null,
}));

/**
 * @param {{ targetType: string, targetId: string, notificationId?: string, userId?: string } | null} pendingTarget
 *   With `userId`, it opens only for that user.
 */
export function setPendingTarget(pendingTarget) {
  usePendingTargetStore.setState({ pendingTarget });
}
