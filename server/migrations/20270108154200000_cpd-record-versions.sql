-- version counts the owner's edits. The erasure of a copied title does not change it.
ALTER TABLE cpd_records ADD COLUMN version integer NOT NULL DEFAULT 1;
