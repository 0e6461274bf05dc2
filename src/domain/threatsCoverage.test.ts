import { readFileSync } from 'node:fs';
import path from 'node:path';

import { read, utils } from 'xlsx';

import { findThreatByName, splitThreatNames } from './threats';

const sourceDirectory = process.env.REGISTER_SOURCE_DIRECTORY;
const testWithRegister = sourceDirectory ? test : test.skip;
const skipReason = sourceDirectory ? '' : ' (skipped: REGISTER_SOURCE_DIRECTORY is unset)';

function readThreatMentions() {
  const workbook = read(readFileSync(path.join(sourceDirectory, 'Rejestr_zastosowanie.xlsx')), {
    dense: true,
  });
  const uses = utils.sheet_to_json(workbook.Sheets[workbook.SheetNames[0]], { defval: '' });
  return uses.flatMap((use) => splitThreatNames(String(use.agrofag).replaceAll('_x000D_', ' ')));
}

testWithRegister(`covers at least 85% of the register's threat mentions${skipReason}`, () => {
  const mentions = readThreatMentions();
  const coveredCount = mentions.filter((name) => findThreatByName(name)).length;

  expect(coveredCount / mentions.length).toBeGreaterThanOrEqual(0.85);
});
