import { ApiError } from "../api-error";

export function createCredentialsError(): ApiError {
  return new ApiError(401, "invalid_credentials", "Invalid credentials");
}

export function createTokenError(): ApiError {
  return new ApiError(401, "unauthorized", "The token is missing, expired or revoked");
}

/** Throws a 401 if a token matched no `account`, and a 403 if the account is disabled. */
export function assertEnabledAccount<Account extends { isDisabled: boolean }>(
  account: Account | undefined,
): asserts account is Account {
  if (!account) throw createTokenError();
  if (account.isDisabled) {
    throw new ApiError(403, "account_disabled", "Account disabled — contact your administrator");
  }
}
