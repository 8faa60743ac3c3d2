export type PermissionStatus = 'granted' | 'denied' | 'undetermined';
