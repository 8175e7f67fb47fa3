export type PermissionName = 'location' | 'microphone' | 'camera' | 'photoLibrary' | 'notifications';

/** `denied` means that only the system settings can grant it; while a prompt can still appear, it is `undetermined`. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system prompt if it can still appear. Resolves with whether the permission is granted. */
  requestPermission(name: PermissionName): Promise<boolean>;
}
