-- Imported products, kept apart from users' own foods. Null means unknown.
CREATE TABLE catalog_foods (
    barcode         text COLLATE "C" PRIMARY KEY,
    name            text NOT NULL,
    brand           text,
    kcal_per_100    double precision,
    protein_per_100 double precision
);
