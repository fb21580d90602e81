import type { Team, User } from '../api/schema';
import type { ServiceContext } from '../context';
import type { SqlReader } from '../database/SqlReader';
import type { Transaction } from '../database/Transaction';

export const USERS_TOPIC = 'users';
export const TEAMS_TOPIC = 'teams';

/** The agency's users and teams. Inside a transaction, pass it as `reader`. */
export class DirectoryService {
  constructor(private readonly context: ServiceContext) {
    const { session, sync } = context;
    sync.onSnapshot(async (transaction, { user, agency, users, teams }) => {
      await transaction.runStatement('DELETE FROM users');
      await transaction.runStatement('DELETE FROM teams');
      await storeEntities(transaction, 'users', users);
      await storeEntities(transaction, 'teams', teams);
      await session.updateAccount(transaction, { user, agency });
    });
    sync.onEvents(['user.updated'], async (transaction, events) => {
      const users = events.map((event) => event.data);
      await storeEntities(transaction, 'users', users);
      const user = users.filter(({ id }) => id === session.getUser().id).at(-1);
      if (user) {
        await session.updateAccount(transaction, { user });
      }
    });
    sync.onEvents(['team.updated'], async (transaction, events) => {
      const teams = events.map((event) => event.data);
      await storeEntities(transaction, 'teams', teams);
    });
  }

  /** Sorted by name. Includes deactivated users, whose messages still need a name. */
  async listUsers(reader: SqlReader = this.context.database): Promise<User[]> {
    const users = await selectEntities<User>(reader, 'SELECT json FROM users');
    const { compare } = new Intl.Collator();
    return users.sort((first, second) => compare(first.displayName, second.displayName));
  }

  async getUsersById(
    userIds: readonly string[],
    reader: SqlReader = this.context.database,
  ): Promise<Map<string, User>> {
    const users = await selectEntities<User>(
      reader,
      'SELECT json FROM users WHERE id IN (SELECT value FROM json_each(?))',
      [JSON.stringify(userIds)],
    );
    return new Map(users.map((user) => [user.id, user]));
  }

  async getUser(userId: string, reader?: SqlReader): Promise<User | null> {
    return (await this.getUsersById([userId], reader)).get(userId) ?? null;
  }

  /** Sorted by name. */
  async listTeams(reader: SqlReader = this.context.database): Promise<Team[]> {
    const teams = await selectEntities<Team>(reader, 'SELECT json FROM teams');
    return teams.sort((first, second) => first.name.localeCompare(second.name));
  }
}

async function storeEntities(
  transaction: Transaction,
  table: 'users' | 'teams',
  entities: readonly (User | Team)[],
): Promise<void> {
  const rows = entities.map((entity) => ({ id: entity.id, json: JSON.stringify(entity) }));
  await transaction.insertRows(table, rows, 'ON CONFLICT (id) DO UPDATE SET json = excluded.json');
  transaction.markChanged(table === 'users' ? USERS_TOPIC : TEAMS_TOPIC);
}

async function selectEntities<Entity>(
  reader: SqlReader,
  sql: string,
  parameters: string[] = [],
): Promise<Entity[]> {
  const rows = await reader.selectRows<{ json: string }>(sql, parameters);
  return rows.map((row) => JSON.parse(row.json) as Entity);
}
