import type { Generated, Selectable } from 'kysely';
import type { Language } from '../../config/language.js';
import type { MailContent } from '../../views/renderMail.js';

export const THEMES = ['system', 'light', 'dark'] as const;

export type Theme = (typeof THEMES)[number];
export type SignInMethod = 'password' | 'link';
export type EmailLinkPurpose = 'sign_in' | 'confirm_email' | 'delete_data';

interface UserTable {
  id: Generated<string>;
  name: string;
  email: string;
  emailConfirmedAt: Date | null;
  /** A requested address that replaces `email` once it is confirmed. */
  pendingEmail: string | null;
  phone: string | null;
  passwordHash: string | null;
  theme: Theme;
  language: Language;
  createdAt: Date;
  deletionRequestedAt: Date | null;
}

interface AuthSessionTable {
  id: Generated<string>;
  userId: string;
  signInMethod: SignInMethod;
  createdAt: Date;
  expiresAt: Date;
}

interface RefreshTokenTable {
  tokenHash: string;
  sessionId: string;
  usedAt: Date | null;
}

interface EmailLinkTable {
  id: Generated<string>;
  userId: string;
  purpose: EmailLinkPurpose;
  email: string;
  /** Null until the mail is sent, which is when the token is generated. */
  tokenHash: string | null;
  expiresAt: Date;
}

interface ThrottleTable {
  keyHash: string;
  attemptCount: number;
  expiresAt: Date;
}

interface OutgoingMailTable {
  id: Generated<string>;
  userId: string;
  recipient: string;
  content: MailContent;
}

interface VehicleTable {
  id: Generated<string>;
  userId: string;
  plate: string;
  label: string | null;
  createdAt: Date;
}

export interface AccountTables {
  users: UserTable;
  authSessions: AuthSessionTable;
  refreshTokens: RefreshTokenTable;
  emailLinks: EmailLinkTable;
  throttles: ThrottleTable;
  outgoingMails: OutgoingMailTable;
  vehicles: VehicleTable;
}

export type UserRow = Selectable<UserTable>;
export type EmailLinkRow = Selectable<EmailLinkTable>;
export type VehicleRow = Selectable<VehicleTable>;
