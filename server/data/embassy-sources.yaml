# The date of each government's rows in embassies.csv.
canada: 2026-12-04
uk: 2026-10-27
us: 2025-08-14
