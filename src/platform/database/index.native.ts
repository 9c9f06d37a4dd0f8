import { makeNextCurrent, openSqlite } from './expoSqlite';
import type { Database } from './types';

export const openDatabase: Database['openDatabase'] = () => openSqlite('current');

export const replaceDatabase: Database['replaceDatabase'] = async (fill) => {
  const result = await fill(await openSqlite('next'));
  await makeNextCurrent();
  return result;
};

// A phone runs one copy of the app, so nobody else can hold the database.
export const takeOverDatabase: Database['takeOverDatabase'] = () => Promise.resolve();
export const onDatabaseTakenOver: Database['onDatabaseTakenOver'] = () => () => undefined;
