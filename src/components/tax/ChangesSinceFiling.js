import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useReturnFormat } from '../../hooks/useReturnFormat';
import { selectHouses } from '../../store/booksSelectors';
import SectionTitle from '../common/SectionTitle';
import FigureCard from './FigureCard';
import FigureRow from './FigureRow';

const getSectionKey = ({ houseId, kind }) => `${houseId}/${kind}`;

const SectionChanges = ({ changes }) => {
  const { t } = useTranslation();
  const { formatValue, getFieldLabel, getSectionTitles } = useReturnFormat();
  const houses = useSelector(selectHouses);
  const [{ houseId, houseName }] = changes;
  const { title, subtitle } = getSectionTitles(changes[0]);
  const isHouseDeleted =
    houseId !== null && !houses.some(({ id, name }) => id === houseId || name === houseName);

  return (
    <FigureCard title={title} subtitle={isHouseDeleted ? t('correction.houseDeleted') : subtitle}>
      {changes.map((change) => (
        <FigureRow
          key={change.key}
          label={getFieldLabel(change)}
          caption={t('correction.filedValue', { value: formatValue(change.type, change.filed) })}
          value={formatValue(change.type, change.current)}
          testID={`change-${change.field}`}
        />
      ))}
    </FigureCard>
  );
};

/** `changes` is the result of listChangesSinceSubmission. */
const ChangesSinceFiling = ({ changes }) => {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('correction.changesTitle')} />
      {[...new Set(changes.map(getSectionKey))].map((sectionKey) => (
        <SectionChanges
          key={sectionKey}
          changes={changes.filter((change) => getSectionKey(change) === sectionKey)}
        />
      ))}
    </>
  );
};

export default ChangesSinceFiling;
