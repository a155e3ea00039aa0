import { writeFileSync } from 'node:fs';
import { dumpMigratedSchema, SCHEMA_PATH } from './dumpSchema';

writeFileSync(SCHEMA_PATH, await dumpMigratedSchema());
