import { cpSync, existsSync, mkdirSync, readFileSync, rmSync } from "node:fs";
import { join } from "node:path";

import type { SyncRecord } from "@rodbook/domain";
import type { Database } from "@rodbook/server";

export const PASSWORD = "simulated-password";
/** The Argon2id hash of `PASSWORD` at the minimum cost, so that a sign-in takes no CPU time. */
const PASSWORD_HASH =
  "$argon2id$v=19$m=8,t=1,p=1$LbdLlr+Mss4Kyti8vEZwLg$eiSYnpqEQjbviJWy7h8km6MiV1mU83NwcZXBOiMMdwU";

export interface StoredVersion extends SyncRecord {
  userId: string;
  itemId: string;
  status: "applied" | "superseded" | "rejected";
}

export interface ServerState {
  records: SyncRecord[];
  /** In commit order. */
  versions: StoredVersion[];
}

/** An administrator's direct access to a server's database and media directory. */
export class ServerStorage {
  private readonly backupRowsByTable = new Map<string, string>();

  constructor(
    readonly database: Database,
    protected readonly mediaDirectory: string,
    private readonly backupDirectory: string,
  ) {}

  async runQuery(sql: string, parameters: unknown[] = []) {
    return (await this.database.$client.query(sql, parameters)).rows;
  }

  /** Deletes all data, then creates one company. Each user's id is also their username. */
  async resetData(userIds: string[]): Promise<void> {
    await this.deleteData();
    await this.runQuery(
      `with company as (insert into companies (name) values ('Prairie Boring') returning id)
       insert into users (id, company_id, name, email, username, password_hash)
       select user_id::uuid, company.id, user_id, user_id || '@example.com', user_id, $2
       from company, unnest($1::text[]) as user_id`,
      [userIds, PASSWORD_HASH],
    );
  }

  async createBackup(): Promise<void> {
    for (const table of await this.listTables()) {
      const [{ json }] = await this.runQuery(
        `select json_agg(${table})::text as json from ${table}`,
      );
      this.backupRowsByTable.set(table, json);
    }
    rmSync(this.backupDirectory, { recursive: true, force: true });
    cpSync(this.mediaDirectory, this.backupDirectory, { recursive: true });
  }

  async restoreBackup(): Promise<void> {
    await this.deleteData();
    await this.runAsOneStatement(
      [...this.backupRowsByTable.keys()].map(
        (table, index) =>
          `insert into ${table} overriding system value
           select * from json_populate_recordset(null::${table}, $${index + 1})`,
      ),
      [...this.backupRowsByTable.values()],
    );
    cpSync(this.backupDirectory, this.mediaDirectory, { recursive: true });
  }

  /** Reads the tables directly, so that no check depends on the routes under test. */
  async readState(): Promise<ServerState> {
    return {
      records: await this.runQuery("select entity, payload from records order by sequence"),
      versions: await this.runQuery(
        `select entity, payload, user_id as "userId", item_id as "itemId", status
         from record_versions order by sequence`,
      ),
    };
  }

  async readCommitId(): Promise<string> {
    const [company] = await this.runQuery("select last_commit_id from companies");
    return company.last_commit_id;
  }

  readMediaBytes(recordId: string): Buffer | undefined {
    const filePath = join(this.mediaDirectory, recordId.slice(0, 2), recordId);
    return existsSync(filePath) ? readFileSync(filePath) : undefined;
  }

  private async listTables(): Promise<string[]> {
    const rows = await this.runQuery("select tablename from pg_tables where schemaname = 'public'");
    return rows.map((row) => row.tablename);
  }

  private async deleteData(): Promise<void> {
    await this.runAsOneStatement((await this.listTables()).map((table) => `delete from ${table}`));
    rmSync(this.mediaDirectory, { recursive: true, force: true });
    mkdirSync(this.mediaDirectory);
  }

  /** Foreign keys are checked after the last of `statements`, so their order does not matter. */
  private async runAsOneStatement(statements: string[], parameters: unknown[] = []): Promise<void> {
    const clauses = statements.map((statement, index) => `step_${index} as (${statement})`);
    await this.runQuery(`with ${clauses.join(", ")} select`, parameters);
  }
}
