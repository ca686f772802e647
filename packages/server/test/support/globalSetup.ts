// Migrates one template database per test run; each test gets a copy of it.
import type { TestProject } from 'vitest/node';
import { createTemporaryDatabase, dropDatabase } from './databases.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

export default async function createTemplateDatabase(project: TestProject) {
  const databaseUrl = await createTemporaryDatabase();
  project.provide('templateDatabaseUrl', databaseUrl);
  return () => dropDatabase(databaseUrl);
}
