import type { AppContext } from '@crewfolk/backend/core/context';
import { executeSql } from '@crewfolk/backend/core/database';
import { getDemoEmail, type GetActor } from './accounts';
import creatorTable from './creators.json';
import { seedDiscovery } from './discovery';
import { seedEvents } from './events';
import { seedGroups } from './groups';
import { seedMarketplace } from './marketplace';
import { seedCreator, type DemoCreator } from './profiles';
import { seedRelationships } from './relationships';
import { seedSupport } from './support';

/** Loads the demo data once per database, through the same functions that serve real users. */
export async function seedDemoData(context: AppContext): Promise<void> {
  const { db } = context;
  if (await executeSql(db, "SELECT FROM pg_tables WHERE tablename = 'demo_data_marker'")) return;
  console.log('Loading the demo data…');

  const creators = creatorTable as DemoCreator[];
  const handles = creators.map((creator) => creator.handle);
  // Removes what an interrupted run left behind.
  await executeSql(db, 'DELETE FROM accounts WHERE address = ANY($1)', [handles.map(getDemoEmail)]);

  const actors = await Promise.all(creators.map((creator) => seedCreator(context, creator)));
  const getActor: GetActor = (handle) => {
    const actor = actors[handles.indexOf(handle)];
    if (!actor) throw new Error(`No demo creator has the handle "${handle}"`);
    return actor;
  };
  await seedRelationships(getActor, handles);
  await seedDiscovery(getActor);
  await seedGroups(getActor);
  await seedMarketplace(getActor);
  await seedEvents(getActor);
  await seedSupport(getActor);

  await executeSql(db, 'CREATE TABLE demo_data_marker ()');
}
