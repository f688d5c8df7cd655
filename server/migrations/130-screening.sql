create table banned_terms (
  -- As it is matched: a folded word or phrase, or a host name.
  term text collate "C" primary key,
  kind text not null check (kind in ('word', 'domain'))
);
