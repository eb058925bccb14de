import { createSelector } from '@reduxjs/toolkit';

import { listImports } from '../../domain/import/listImports';
import { selectBooks } from './booksSelectors';

export const selectImports = createSelector([selectBooks], listImports);
