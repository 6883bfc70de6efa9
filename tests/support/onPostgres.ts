import { findPostgres } from './installed';

/** `npm test` reports a missing PostgreSQL, and fails on it under CI. */
export const testOnPostgres = findPostgres() ? test : test.skip;
