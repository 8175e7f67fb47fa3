import type { PermissionName, Permissions, PermissionStatus } from '@sightline/mobile/src/adapters/permissions';

export interface FakePermissions extends Permissions {
  statuses: Record<PermissionName, PermissionStatus>;
  /** The status after a prompt. `undetermined` is Android's first refusal, after which it prompts again. */
  promptAnswer: PermissionStatus;
  shownPrompts: PermissionName[];
}

export function createFakePermissions(): FakePermissions {
  const permissions: FakePermissions = {
    statuses: {
      location: 'granted',
      microphone: 'granted',
      camera: 'granted',
      photoLibrary: 'granted',
      notifications: 'granted',
    },
    promptAnswer: 'granted',
    shownPrompts: [],
    getStatus: async (name) => permissions.statuses[name],
    async requestPermission(name) {
      if (permissions.statuses[name] === 'undetermined') {
        permissions.shownPrompts.push(name);
        permissions.statuses[name] = permissions.promptAnswer;
      }
      return permissions.statuses[name] === 'granted';
    },
  };
  return permissions;
}

export function requirePermission(permissions: FakePermissions, name: PermissionName): void {
  if (permissions.statuses[name] !== 'granted') {
    throw new Error(`The ${name} permission is ${permissions.statuses[name]}`);
  }
}
