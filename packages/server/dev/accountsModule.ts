// Seeds the test logins of accounts.json.
import { hashPassword } from '../src/services/auth/passwords.js';
import type { ServiceContext } from '../src/services/context.js';
import { findUserByEmail } from '../src/services/users/profile.js';
import { addVehicle } from '../src/services/vehicles/vehicles.js';
import { html } from '../src/views/html.js';
import accounts from './accounts.json' with { type: 'json' };
import type { DevModule } from './DevModule.js';

interface TestProfile {
  name: string;
  plate?: string;
  cardBehaviour?: 'approve' | 'decline' | 'challenge';
}

const PROFILES: Record<string, TestProfile> = {
  'ana@example.com': {
    name: 'Ana Pop',
    plate: 'BV12ABC',
    cardBehaviour: 'approve',
  },
  'dan@example.com': {
    name: 'Dan Munteanu',
    plate: 'BV07DAN',
    cardBehaviour: 'decline',
  },
  'ioana@example.com': {
    name: 'Ioana Șerban',
    plate: 'B101IOA',
    cardBehaviour: 'challenge',
  },
  'mihai@example.com': { name: 'Mihai Rusu' },
};

export const TEST_ACCOUNTS = accounts.map(account => ({
  ...account,
  name: account.email,
  ...PROFILES[account.email],
}));

type TestAccount = (typeof TEST_ACCOUNTS)[number];

export function describeTestAccount(account: TestAccount): string {
  return `${account.email} / ${account.password} (card: ${account.cardBehaviour ?? 'none'})`;
}

async function seedAccount(context: ServiceContext, account: TestAccount) {
  const { name, email, password, plate } = account;
  if (await findUserByEmail(context.database, email)) return;

  const now = context.clock.getCurrentTime();
  const user = await context.database
    .insertInto('users')
    .values({
      name,
      email,
      passwordHash: await hashPassword(password),
      theme: 'system',
      language: 'en',
      createdAt: now,
      emailConfirmedAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  if (plate) await addVehicle(context, user.id, { plate, label: 'Dacia' });
}

export const accountsModule: DevModule = {
  async seedData(context) {
    for (const account of TEST_ACCOUNTS) await seedAccount(context, account);
  },
  renderControls: () =>
    html`<h2>Test logins</h2>
      <ul>
        ${TEST_ACCOUNTS.map(
          account => html`<li>${describeTestAccount(account)}</li>`
        )}
      </ul>`,
};
