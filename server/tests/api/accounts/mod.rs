mod account;
mod authenticator;
mod federated;
mod issuer;
mod passkeys;
mod roles;
mod sessions;
mod sign_up_limit;
