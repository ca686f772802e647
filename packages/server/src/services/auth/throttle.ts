// Attempt limits per e-mail address or user, shared by all replicas. They apply
// whether or not the address has an account.
import { createHmac } from 'node:crypto';
import { sql } from 'kysely';
import { TooManyRequestsError } from '../../errors/ApiError.js';
import { addMilliseconds, MINUTE_MS } from '../../helpers/time.js';
import type { ServiceContext } from '../context.js';

const WINDOW_MINUTES = 15;
const ATTEMPT_LIMITS = {
  password: 10,
  sign_in: 5,
  confirm_email: 5,
  delete_data: 5,
  receipt_mail: 10,
};

type ThrottledAction = keyof typeof ATTEMPT_LIMITS;

function hashThrottleKey(
  { config }: ServiceContext,
  action: ThrottledAction,
  subject: string
): string {
  return createHmac('sha256', config.TOKEN_SECRET)
    .update(`throttle:${action}:${subject}`)
    .digest('base64url');
}

/** Records an attempt, and throws once the window's limit is exceeded. */
export async function countAttempt(
  context: ServiceContext,
  action: ThrottledAction,
  subject: string
): Promise<void> {
  const now = context.clock.getCurrentTime();
  const expiresAt = addMilliseconds(now, WINDOW_MINUTES * MINUTE_MS);
  const isExpired = sql`throttles.expires_at <= ${now}`;
  const { attemptCount } = await context.database
    .insertInto('throttles')
    .values({
      keyHash: hashThrottleKey(context, action, subject),
      attemptCount: 1,
      expiresAt,
    })
    .onConflict(conflict =>
      conflict.column('keyHash').doUpdateSet({
        attemptCount: sql`case when ${isExpired} then 1 else throttles.attempt_count + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else throttles.expires_at end`,
      })
    )
    .returning('attemptCount')
    .executeTakeFirstOrThrow();

  const attemptLimit = ATTEMPT_LIMITS[action];
  if (attemptCount > attemptLimit) {
    throw new TooManyRequestsError(
      'too_many_attempts',
      `More than ${attemptLimit} ${action} attempts in ${WINDOW_MINUTES} minutes`
    );
  }
}

export async function resetAttempts(
  context: ServiceContext,
  action: ThrottledAction,
  subject: string
): Promise<void> {
  await context.database
    .deleteFrom('throttles')
    .where('keyHash', '=', hashThrottleKey(context, action, subject))
    .execute();
}
