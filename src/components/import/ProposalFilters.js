import { useTranslation } from 'react-i18next';

import { PROPOSAL_STATUSES } from '../../../domain/import/filterProposals';
import { useHouseOptions, useOptions } from '../../hooks/useOptions';
import ChipScroller from '../common/ChipScroller';
import SelectChip from '../common/SelectChip';
import SearchBox from '../form/SearchBox';

const ProposalFilters = ({ filters, onChange }) => {
  const { t } = useTranslation();
  const statusOptions = useOptions('import.statuses', PROPOSAL_STATUSES);
  const houseOptions = useHouseOptions();

  return (
    <>
      <SearchBox
        label={t('import.search')}
        value={filters.query}
        onChange={(query) => onChange({ ...filters, query })}
      />
      <ChipScroller>
        <SelectChip
          label={t('import.show')}
          options={[{ value: null, label: t('import.allRows') }, ...statusOptions]}
          value={filters.status}
          onChange={(status) => onChange({ ...filters, status })}
        />
        {houseOptions.length > 1 && (
          <SelectChip
            label={t('fields.house')}
            options={[{ value: null, label: t('finances.allHouses') }, ...houseOptions]}
            value={filters.houseId}
            onChange={(houseId) => onChange({ ...filters, houseId })}
          />
        )}
      </ChipScroller>
    </>
  );
};

export default ProposalFilters;
