import { type Kysely, sql } from 'kysely';

/** The feed's cache needs every update to change the revision, even one made outside the server. */
const STATEMENTS = `
alter table requests add column revision int not null default 0;

create function increment_revision() returns trigger language plpgsql as $$
begin
  new.revision := old.revision + 1;
  return new;
end $$;
create trigger increment_revision before update on requests
  for each row execute function increment_revision();

drop index requests_feed;
create index requests_feed on requests (trade_id, lat, lng)
  include (x, y, z, grid_x, grid_y, grid_z, expires_at, customer_id, id, revision)
  where status = 'open';
`;

export async function addRequestRevisions(db: Kysely<unknown>): Promise<void> {
  await sql.raw(STATEMENTS).execute(db);
}
