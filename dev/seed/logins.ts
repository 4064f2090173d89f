export const DEV_PASSWORD = "rodbook-dev";

/** The test accounts. They exist only in databases that the tools in dev/ seed. */
export const DEV_USERS = {
  foreman: { name: "Demo Foreman", username: "foreman", email: "foreman@example.com" },
  locator: { name: "Demo Locator", username: "locator", email: "locator@example.com" },
  /** Assigned to no project. */
  newHire: { name: "Demo New Hire", username: "newhire", email: "newhire@example.com" },
};
