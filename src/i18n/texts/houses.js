export const en = {
  houses: {
    title: 'Houses',
    greeting: 'Hello, {{name}}',
    yearNet: 'Net result {{year}}',
    taxToSetAside: 'Tax to set aside',
    listTitle: 'Your houses',
    add: 'Add house',
    limitHint: 'Maximum 4 houses. With five or more, letting is usually taxed as a business.',
    emptyTitle: 'Add your first house',
    emptyMessage: 'Each house keeps its own contracts, expenses and receipts.',
    afterDepreciation: 'Net is after {{amount}} in depreciation.',
    edit: 'Edit house',
    address: 'Address',
    unitType: 'Unit type',
    note: 'Note',
    delete: 'Delete house',
    deleteTitle: 'Delete {{name}}?',
    deleteMessage:
      'All its contracts, stays, expenses, depreciation and files are deleted for good, and its figures leave every year. If you have sold the house, keep it for your tax records.',
    yearTotals: 'Totals for {{year}}',
  },
  unitTypes: { apartment: 'Apartment', house: 'House', room: 'Room', cabin: 'Cabin' },
};

export const nb = {
  houses: {
    title: 'Boliger',
    greeting: 'Hei, {{name}}',
    yearNet: 'Resultat {{year}}',
    taxToSetAside: 'Skatt å sette av',
    listTitle: 'Boligene dine',
    add: 'Legg til bolig',
    limitHint: 'Maks 4 boliger. Med fem eller flere skattlegges utleien vanligvis som næring.',
    emptyTitle: 'Legg til din første bolig',
    emptyMessage: 'Hver bolig har sine egne kontrakter, utgifter og kvitteringer.',
    afterDepreciation: 'Resultatet er etter {{amount}} i avskrivning.',
    edit: 'Rediger bolig',
    address: 'Adresse',
    unitType: 'Boligtype',
    note: 'Notat',
    delete: 'Slett bolig',
    deleteTitle: 'Slette {{name}}?',
    deleteMessage:
      'Alle kontrakter, opphold, utgifter, avskrivninger og filer slettes for godt, og tallene forsvinner fra alle år. Har du solgt boligen, bør du beholde den som dokumentasjon.',
    yearTotals: 'Tall for {{year}}',
  },
  unitTypes: { apartment: 'Leilighet', house: 'Hus', room: 'Rom', cabin: 'Hytte' },
};
