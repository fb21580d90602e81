export const messagingMigrations: readonly string[] = [];
