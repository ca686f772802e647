import { spawnSync } from 'node:child_process';
import path from 'node:path';

// Under Jest, Babel would inline the variable, so Node loads the file instead.
function loadTransformOptions(apiUrl: string, options: { dev: boolean }) {
  const script = `require('./metro.config').transformer.getTransformOptions([], ${JSON.stringify(options)})`;
  return spawnSync(process.execPath, ['--eval', script], {
    cwd: path.dirname(__dirname),
    env: { DRUMO_API_URL: apiUrl },
    encoding: 'utf8',
  });
}

it.each(['', 'http://api.drumo.example'])(
  'refuses a release bundle for DRUMO_API_URL "%s"',
  apiUrl => {
    expect(loadTransformOptions(apiUrl, { dev: false }).stderr).toContain(
      'a release build requires an https URL'
    );
  }
);

it('allows a debug bundle without the setting', () => {
  expect(loadTransformOptions('', { dev: true }).status).toBe(0);
});
