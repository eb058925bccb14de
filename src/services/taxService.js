import { createAnnualStatement } from '../../domain/documents/statement/createAnnualStatement';
import { createYearCsv } from '../../domain/documents/statement/createYearCsv';
import { AppError } from '../../domain/errors';
import { applyCeilingSwitches } from '../../domain/tax/taxReturn';
import { selectBooks } from '../store/booksSelectors';
import { selectToday } from '../store/sessionSlice';

export const createTaxService = ({
  adapters: { clipboard, sharing },
  store,
  i18n,
  sync,
  server,
  documents,
}) => {
  const getBooks = () => selectBooks(store.getState());

  const getLocale = () => ({ t: i18n.getFixedT(i18n.language), language: i18n.language });

  const switchToDecliningBalance = async ({ year, houseIds }) => {
    const changes = applyCeilingSwitches(getBooks(), { year, houseIds })
      .houses.filter(({ id }) => houseIds.includes(id))
      .map((record) => ({ collection: 'houses', record }));
    if (changes.length > 0) await sync.commit(changes);
  };

  /** `payload` is what the landlord saw, with the houses in `switchedHouseIds` already switched. */
  const fileReturn = async (callableName, { payload, switchedHouseIds = [] }) => {
    const { inntektsaar: year, formType } = payload;
    server.assertOnline();
    await switchToDecliningBalance({ year, houseIds: switchedHouseIds });
    await sync.waitUntilSynced();
    try {
      const input = { year, formType, previewedPayload: payload };
      return await server.call(callableName, input, ['submissions']);
    } catch (error) {
      // The server has records that this device lacks, so the preview needs them too.
      if (error.code === 'payloadChanged') await sync.refresh();
      throw error;
    }
  };

  return {
    switchToDecliningBalance,

    checkPortalAvailable: async () => (await server.call('getTaxPortalStatus', {})).isAvailable,

    submitReturn: (preview) => fileReturn('submitToTaxPortal', preview),

    markFiledByHand: (preview) => fileReturn('markFiledByHand', preview),

    undoFiledByHand: (submissionId) =>
      server.call('undoFiledByHand', { submissionId }, ['submissions']),

    copyText: async (text) => {
      const isCopied = await clipboard.copyText(text);
      if (!isCopied) throw new AppError('copyFailed');
    },

    renderStatement: async (year) => {
      const today = selectToday(store.getState());
      return documents.renderPdf(createAnnualStatement(getBooks(), { year, today }, getLocale()));
    },

    shareYearCsv: (year) =>
      sharing.shareFile({
        name: i18n.t('statement.csvFileName', { year }),
        mime: 'text/csv',
        bytes: new TextEncoder().encode(createYearCsv(getBooks(), year, getLocale())),
      }),
  };
};
