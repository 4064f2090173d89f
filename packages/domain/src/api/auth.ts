import { z } from "zod";

import { idSchema } from "../records/fields";

export const userSchema = z.object({
  id: idSchema,
  name: z.string(),
  email: z.string(),
  companyId: idSchema,
  companyName: z.string(),
});
export type User = z.output<typeof userSchema>;

const tokenSchema = z.string().min(1).max(200);

export const loginRequestSchema = z.object({
  login: z.string().trim().min(1).max(320),
  password: z.string().min(1).max(1_024),
});
export type LoginRequest = z.output<typeof loginRequestSchema>;

export const loginResponseSchema = z.object({
  sessionToken: tokenSchema,
  refreshToken: tokenSchema,
  user: userSchema,
});
export type LoginResponse = z.output<typeof loginResponseSchema>;

export const refreshRequestSchema = z.object({ refreshToken: tokenSchema });
export const refreshResponseSchema = z.object({ sessionToken: tokenSchema });

/** `refreshToken` identifies the device's session when its session token is no longer stored. */
export const logoutRequestSchema = refreshRequestSchema.partial();
