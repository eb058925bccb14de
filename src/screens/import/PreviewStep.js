import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { filterByLines } from '../../../domain/import/applyChoice';
import { filterProposals } from '../../../domain/import/filterProposals';
import { summarizeProposals } from '../../../domain/import/summarizeProposals';
import EmptyState from '../../components/common/EmptyState';
import ListScreen from '../../components/common/ListScreen';
import NoMatchesState from '../../components/common/NoMatchesState';
import BulkActions from '../../components/import/BulkActions';
import FileCard from '../../components/import/FileCard';
import ImportFooter from '../../components/import/ImportFooter';
import OmittedRowsModal from '../../components/import/OmittedRowsModal';
import ProposalEditor from '../../components/import/ProposalEditor';
import ProposalFilters from '../../components/import/ProposalFilters';
import ProposalRow from '../../components/import/ProposalRow';

const NO_FILTERS = { query: '', status: null, houseId: null };

const PreviewStep = ({ flow }) => {
  const { t } = useTranslation();
  const { proposals, changeRows } = flow;
  const [filters, setFilters] = useState(NO_FILTERS);
  const [editedLines, setEditedLines] = useState(null);
  const [omittedList, setOmittedList] = useState(null);
  const deferredFilters = useDeferredValue(filters);
  const summary = useMemo(() => summarizeProposals(proposals), [proposals]);
  const matches = useMemo(
    () => filterProposals(proposals, deferredFilters, t('categories', { returnObjects: true })),
    [proposals, deferredFilters, t],
  );

  const getMainAction = () => {
    const [missingField, lines] =
      Object.entries(summary.linesByMissingField).find(([, { length }]) => length > 0) ?? [];
    if (missingField) {
      return {
        label: t(`import.supplyField.${missingField}`, { count: lines.length }),
        onPress: () => setEditedLines(lines),
      };
    }
    return {
      label: t('import.save', { count: summary.rowCount }),
      disabled: summary.rowCount === 0,
      onPress: flow.saveProposals,
    };
  };

  const header = (
    <>
      <FileCard flow={flow} totals={summary.totals} onShowOmitted={setOmittedList} />
      {proposals.length > 1 && <ProposalFilters filters={filters} onChange={setFilters} />}
      {matches.length > 1 && (
        <BulkActions proposals={matches} onChange={changeRows} onEdit={setEditedLines} />
      )}
    </>
  );

  const emptyState =
    proposals.length === 0 ? (
      <EmptyState
        icon="grid-outline"
        title={t('import.noRowsTitle')}
        message={t('import.noRowsMessage')}
      />
    ) : (
      <NoMatchesState
        title={t('import.noMatchTitle')}
        onClearFilters={() => setFilters(NO_FILTERS)}
      />
    );

  return (
    <>
      <ListScreen
        items={matches}
        visibleRowCount={3}
        getKey={({ line }) => String(line)}
        renderItem={(proposal) => (
          <ProposalRow proposal={proposal} onChange={changeRows} onEdit={setEditedLines} />
        )}
        header={header}
        emptyState={emptyState}
        footer={<ImportFooter flow={flow} {...getMainAction()} />}
      />
      {omittedList && <OmittedRowsModal {...omittedList} onClose={() => setOmittedList(null)} />}
      {editedLines && (
        <ProposalEditor
          proposals={filterByLines(proposals, editedLines)}
          onChange={(choice) => changeRows(editedLines, choice)}
          onClose={() => setEditedLines(null)}
        />
      )}
    </>
  );
};

export default PreviewStep;
