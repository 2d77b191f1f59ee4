DROP TABLE rate_limit_counters, verification_codes, sessions, users;
