/** Writes the licences that Settings shows. Run it after a dependency changes. */
import { writeFileSync } from 'node:fs';

import { listComponentLicences } from './componentLicences';
import { listPackageLicences } from './packageLicences';

const OUTPUT_PATH = 'assets/licences.json';

const sections = [
  ...listComponentLicences(),
  { title: 'Libraries', licences: listPackageLicences() },
];
writeFileSync(OUTPUT_PATH, `${JSON.stringify(sections, null, 2)}\n`);
