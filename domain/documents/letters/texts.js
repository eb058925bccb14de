import { LETTER_TEXTS_EN } from './textsEn.js';
import { LETTER_TEXTS_NB } from './textsNb.js';

export const LETTER_TEXTS_BY_LANGUAGE = { nb: LETTER_TEXTS_NB, en: LETTER_TEXTS_EN };
