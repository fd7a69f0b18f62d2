import Database from 'better-sqlite3';
import { reasonOf } from '../operatorError';
import { isCorruption } from './damage';

/** What is wrong with the pages and indexes of an SQLite file. It reads the whole file, and holds up no writer. */
export default function checkStructure(file: string): string[] {
  const database = new Database(file, { fileMustExist: true });
  const faults: string[] = [];
  try {
    for (const said of database.prepare<[], string>('pragma integrity_check(10)').pluck().iterate()) {
      if (said !== 'ok') faults.push(...said.split('\n').filter((line) => !line.startsWith('***')));
    }
  } catch (error) {
    if (!isCorruption(error)) throw error;
    faults.push(reasonOf(error));
  } finally {
    database.close();
  }
  return faults.map((fault) => `The database is damaged: ${fault}`);
}
