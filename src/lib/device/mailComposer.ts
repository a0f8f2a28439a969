import { composeAsync, isAvailableAsync } from 'expo-mail-composer';

export interface MailDraft {
  subject: string;
  /** Plain text. */
  body: string;
  attachmentUri: string;
}

export interface MailComposer {
  /** False without a mail account (iOS) or a mail app (Android). */
  isAvailable(): Promise<boolean>;
  /** Resolves when the composer closes. Android does not report whether the mail was sent. */
  composeMail(draft: MailDraft): Promise<void>;
}

export const deviceMailComposer: MailComposer = {
  isAvailable: isAvailableAsync,
  async composeMail({ subject, body, attachmentUri }) {
    await composeAsync({ subject, body, attachments: [attachmentUri] });
  },
};
