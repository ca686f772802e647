import axios from 'axios';
import { useState } from 'react';
import accounts from '../../../../server/dev/accounts.json';
import type { AuthSession } from '../../../src/services/generated';
import { API_PATH } from '../apiProxy.mts';
import { SETTINGS_STORAGE_KEY } from '../settings';
import { createSessionEntries } from '../storageEntries';

function replaceAppData(entries: Record<string, string>) {
  for (const key of Object.keys(localStorage)) {
    if (key !== SETTINGS_STORAGE_KEY) localStorage.removeItem(key);
  }
  Object.assign(localStorage, entries);
}

/** Replaces the app's data with a signed-in test account, or with a fresh install. */
export function TestLogins({ onChange }: { onChange: () => void }) {
  const [errorMessage, setErrorMessage] = useState('');

  function reinstallApp(entries: Record<string, string>) {
    replaceAppData(entries);
    setErrorMessage('');
    onChange();
  }

  function signIn(account: (typeof accounts)[number]) {
    axios
      .post<AuthSession>(`${API_PATH}/auth/sign-in`, account)
      .then(({ data }) => reinstallApp(createSessionEntries(data)))
      .catch((error: Error) =>
        setErrorMessage(`Sign-in failed: ${error.message}`)
      );
  }

  return (
    <fieldset>
      <legend>Test logins</legend>
      <div className="logins">
        {accounts.map(account => (
          <button key={account.email} onClick={() => signIn(account)}>
            {account.email} <small>{account.password}</small>
          </button>
        ))}
        <button onClick={() => reinstallApp({})}>
          Guest <small>fresh install</small>
        </button>
      </div>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </fieldset>
  );
}
