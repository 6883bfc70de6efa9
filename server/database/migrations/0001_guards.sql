-- Triggers, which the table definitions cannot express.
SELECT 1;
