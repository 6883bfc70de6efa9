// The other projects share the run's environment, so the address becomes the test database only here, in a file's own copy of it.
process.env.TEST_DATABASE_URL = process.env.PROJECT_POSTGRES_URL;
