import { normalizeName } from "@rodbook/client/documents";
import { MAX_NAME_LENGTH } from "@rodbook/domain";
import { z } from "zod";

/** Parses a typed name to one that ends in `extension` once, whether or not the user typed it. */
export function createNameSchema(extension: string): z.ZodType<{ name: string }, { name: string }> {
  const maxStemLength = MAX_NAME_LENGTH - extension.length;
  const removeExtension = (name: string): string =>
    name.toLowerCase().endsWith(extension.toLowerCase())
      ? name.slice(0, name.length - extension.length)
      : name;
  return z.object({
    name: z
      .string()
      .overwrite((text) => removeExtension(normalizeName(text)).trim())
      .min(1, "Enter a name.")
      .max(maxStemLength, `Use ${maxStemLength} characters or fewer.`)
      .transform((stem) => stem + extension),
  });
}
