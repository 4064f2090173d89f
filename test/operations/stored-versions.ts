import type { Database } from "@rodbook/server/database";

/** Returns the depth of every stored version of a rod in the project, in the order of writing. */
export async function listVersionDepthsIn({ $client: pool }: Database, projectId: string) {
  const { rows } = await pool.query(
    "select payload from record_versions where entity = 'rod' and project_id = $1 order by sequence",
    [projectId],
  );
  return rows.map(({ payload }) => payload.depthIn);
}
