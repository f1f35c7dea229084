CREATE TYPE user_role AS ENUM ('user', 'moderator');

CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    display_name text NOT NULL CHECK (char_length(display_name) BETWEEN 2 AND 40),
    role user_role NOT NULL DEFAULT 'user',
    -- Set only when a federated issuer asserts that the address is verified.
    email text,
    -- A suspended user can read, sign out and delete the account, and nothing else.
    suspended_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX users_moderator_index ON users (id) WHERE role = 'moderator';

-- A session token is valid only while its row exists, so revocation is immediate.
CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_index ON sessions (user_id);

CREATE TABLE passkey_credentials (
    credential_id bytea PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- A serialized webauthn-rs `Passkey`.
    passkey jsonb NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX passkey_credentials_user_id_index ON passkey_credentials (user_id);

CREATE TABLE federated_identities (
    issuer text NOT NULL,
    subject text NOT NULL,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (issuer, subject)
);
CREATE INDEX federated_identities_user_id_index ON federated_identities (user_id);

-- Single-use state of a sign-in in progress, readable by every replica.
CREATE TABLE sign_in_challenges (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    state jsonb NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sign_in_challenges_expires_at_index ON sign_in_challenges (expires_at);

-- Recent account creations by keyed hash of the client address. Rows outlive their accounts,
-- so deleting an account does not reset the limit.
CREATE TABLE sign_ups (
    address_hash bytea NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX sign_ups_address_hash_index ON sign_ups (address_hash, created_at);
