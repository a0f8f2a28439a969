export interface Credentials {
  username: string;
  password: string;
}

/** May list rooms and send commands. */
export const TEACHER_ACCOUNT: Credentials = { username: 'teacher', password: 'teacher-password' };

/** May list rooms and computers; commands are refused with `forbidden`. */
export const VIEWER_ACCOUNT: Credentials = { username: 'viewer', password: 'viewer-password' };
