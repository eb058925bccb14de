import { splitWords } from './words.js';

// The patterns apply to the output of splitWords, which has no æ, ø or å. The first match is used,
// so the categories that are not deductible come first.
const PATTERN_BY_CATEGORY = {
  loan: /\b(?:(?:bolig|bustad|hus)?lan|(?:lane|gjelds)?rente(?:r|utgift\w*|kostnad\w*)?|avdrag|terminbelop|loans?|mortgage|interest)\b/,
  improvement: /\b(?:pakost|oppgradering|standardheving|improvement)/,
  property_tax: /\b(?:eiendomsskatt|eigedomsskatt|property tax)/,
  municipal_fees: /\b(?:kommun(?:al|e\b)|renovasjon|feiing|va[nt]n og avlop|municipal)/,
  common_costs: /\b(?:felles(?:kost|utg)|(?:bolig)?sameie|sameige|b[ou]rettslag|common cost)/,
  insurance: /forsikring|\binsurance/,
  electricity:
    /\b(?:strom|straum)(?:regning|rekning|utgifter)?\b|\b(?:nettlei[eg]|elektrisitet|electricity)/,
  cleaning:
    /\b(?:re(?:nhold|inhald|ngjoring|ingjering)|(?:ut|flytte)?vask\b|vaske(?:byra|hjelp)|cleaning)/,
  maintenance:
    /\b(?:vedlikeh[oa]ld|reparasjon|rorlegg|royrlegg|elektrik[ea]r|lasesmed|maintenance|repair)/,
  other: /^(?:annet|anna|andre kostnad[ea]r|diverse|other)$/,
};

const CATEGORIES = Object.keys(PATTERN_BY_CATEGORY);

/** Returns the expense category that `text` names in Bokmål, Nynorsk or English, if any. */
export const findCategoryInText = (text) => {
  if (text === '') return undefined;
  const normalizedText = splitWords(text).join(' ');
  return CATEGORIES.find((category) => PATTERN_BY_CATEGORY[category].test(normalizedText));
};
