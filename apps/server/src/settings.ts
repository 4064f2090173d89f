import { z } from "zod";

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
  HOST: z.string().min(1).default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: z.string().min(1).optional(),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
});
