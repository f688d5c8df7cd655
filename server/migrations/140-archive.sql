-- Each row that was ever imported. It outlives edits to its product, and the product itself.
create table imported_rows (
  -- A hash of the row's website and launch day.
  identity text collate "C" primary key,
  import_id id not null,
  row_number integer not null
);
