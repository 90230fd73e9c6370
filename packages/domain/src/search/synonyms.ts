import { buildPhraseKey, type PhraseDictionary } from './phrases';
import { SYNONYM_TABLE } from './synonym-table';

/** The phrase keys of the names of one product or brand. */
type SynonymGroup = string[];

export const SYNONYM_GROUPS: SynonymGroup[] = SYNONYM_TABLE.map(line => [
  ...new Set(line.split(',').map(buildPhraseKey)),
]);

export const SYNONYM_DICTIONARY: PhraseDictionary<SynonymGroup> = new Map(
  SYNONYM_GROUPS.flatMap(group => group.map(key => [key, group])),
);
