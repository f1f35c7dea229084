export const TEST_MODERATOR_NAME = 'Test moderator';

/** The accounts that the issuer's sign-in page offers. */
export const TEST_USER_NAMES = [
  'Test user 1',
  'Test user 2',
  'Test user 3',
  'Test user 4',
  TEST_MODERATOR_NAME,
];

export interface IdentityClaims {
  sub: string;
  name: string;
  email: string;
  email_verified: boolean;
}

/** Derives stable claims from `displayName`, so that one name is always one account. */
export function getIdentityClaims(displayName: string): IdentityClaims {
  const subject = encodeURIComponent(displayName.toLowerCase().replaceAll(' ', '-'));
  return {
    sub: subject,
    name: displayName,
    email: `${subject}@nearhaven.test`,
    email_verified: true,
  };
}
