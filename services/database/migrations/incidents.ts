export const incidentsMigrations: readonly string[] = [];
