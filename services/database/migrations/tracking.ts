export const trackingMigrations: readonly string[] = [];
