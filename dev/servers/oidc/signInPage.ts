import { TEST_USER_NAMES } from './testUsers';

/** The account chooser. The form posts to its own URL, which carries the authorization request. */
export const SIGN_IN_PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Test accounts</title>
<style>
  body { font: 15px/21px system-ui, sans-serif; background: #f8fafc; color: #0f172a; margin: 0 }
  form { display: grid; gap: 12px; margin: 0 auto; max-width: 360px; padding: 32px 16px }
  h1, p { margin: 0 }
  button { background: #fff; border: 1px solid #cbd5e1; border-radius: 14px; color: inherit;
    cursor: pointer; font: inherit; font-weight: 600; min-height: 52px }
</style>
<form method="post">
  <h1>Test accounts</h1>
  <p>This sign-in page exists only in development.</p>
  ${TEST_USER_NAMES.map(name => `<button name="displayName" value="${name}">${name}</button>`).join('\n  ')}
</form>
</html>`;
