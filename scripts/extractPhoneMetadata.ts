import { writeFileSync } from 'node:fs';

import metadata from 'libphonenumber-js/mobile/metadata';
import { format, resolveConfig } from 'prettier';

const OUTPUT_PATH = 'contract/src/fields/chinaMobileMetadata.json';

async function writeChinaMetadata(): Promise<void> {
  const json = JSON.stringify({
    version: metadata.version,
    country_calling_codes: { 86: metadata.country_calling_codes[86] },
    countries: { CN: metadata.countries.CN },
    nonGeographic: {},
  });
  const options = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  writeFileSync(OUTPUT_PATH, await format(json, options));
}

void writeChinaMetadata();
