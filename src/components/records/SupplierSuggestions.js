import { useFormContext, useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';

import { normalizeSupplier } from '../../../domain/expenses/suppliers';
import { selectKnownSuppliers } from '../../store/booksSelectors';
import Chip from '../common/Chip';
import ChipScroller from '../common/ChipScroller';

const MAX_SUGGESTION_COUNT = 5;

/** Earlier suppliers. One tap fills in the name, the category and, with `recallsHouse`, the house. */
const SupplierSuggestions = ({ recallsHouse }) => {
  const { setValue } = useFormContext();
  const [typedSupplier, category] = useWatch({ name: ['supplier', 'category'] });
  const query = normalizeSupplier(typedSupplier);
  const suggestions = useSelector(selectKnownSuppliers)
    .filter(
      ({ supplier }) =>
        normalizeSupplier(supplier).includes(query) && !(category && supplier === typedSupplier),
    )
    .slice(0, MAX_SUGGESTION_COUNT);

  const applySuggestion = ({ houseId, ...fields }) =>
    Object.entries(recallsHouse ? { ...fields, houseId } : fields).forEach(([name, value]) =>
      setValue(name, value, { shouldDirty: true, shouldValidate: true }),
    );

  if (suggestions.length === 0) return null;
  return (
    <ChipScroller>
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion.supplier}
          icon="time-outline"
          label={suggestion.supplier}
          onPress={() => applySuggestion(suggestion)}
        />
      ))}
    </ChipScroller>
  );
};

export default SupplierSuggestions;
