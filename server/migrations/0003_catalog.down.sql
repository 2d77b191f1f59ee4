DROP TABLE catalog_foods;
