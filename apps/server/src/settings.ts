import { z } from "zod";

/** Reads a comma-separated list of `itemSchema`. An unset or blank variable is an empty list. */
function createListSchema(itemSchema: z.ZodType<string, string>): z.ZodType<string[]> {
  return z
    .string()
    .default("")
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(itemSchema));
}

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z
    .string("Expected a PostgreSQL URL such as postgres://user:password@host/database")
    .regex(/^postgres(ql)?:\/\//),
});

export const serverSettingsSchema = databaseSettingsSchema.extend({
  MEDIA_DIRECTORY: z.string("Expected the path of the directory for photos and files").min(1),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      error: "Expected the http or https URL at which phones reach the server",
    })
    .transform((url) => url.replace(/\/+$/, "")),
  IOS_APP_IDS: createListSchema(
    z
      .string()
      .regex(
        /^[0-9A-Z]{10}\.[\w.-]+$/,
        "Expected a team id and a bundle identifier, such as A1B2C3D4E5.com.rodbook.app",
      ),
  ),
  ANDROID_PACKAGE_NAME: z
    .string()
    .trim()
    .regex(/^\w+(\.\w+)+$/, "Expected a package name such as com.rodbook.app")
    .default("com.rodbook.app"),
  // keytool prints a fingerprint with colons, and apksigner in lower case without them.
  ANDROID_CERT_FINGERPRINTS: createListSchema(
    z
      .string()
      .toUpperCase()
      .regex(/^[0-9A-F]{2}(:?[0-9A-F]{2}){31}$/, "Expected a SHA-256 fingerprint of 32 hex bytes")
      .transform((fingerprint) => fingerprint.replace(/\w\w(?=\w)/g, "$&:")),
  ),
  HOST: z.string().min(1).default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: z.string().min(1).optional(),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
});
