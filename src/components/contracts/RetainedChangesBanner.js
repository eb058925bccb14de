import { useTranslation } from 'react-i18next';

import { listRetainedEvents } from '../../../domain/tenancy/draftChanges';
import { useBooks } from '../../hooks/useBooks';
import { useChangeDateText } from '../../hooks/useChangeDateText';
import Banner from '../common/Banner';

/** Lists the tenancy changes that will override the rent or the end date of `draft`, if any. */
const RetainedChangesBanner = ({ draft }) => {
  const { t } = useTranslation();
  const getDateText = useChangeDateText();
  const events = listRetainedEvents(draft, useBooks().tenancyChanges);
  if (events.length === 0) return null;

  const lines = events.map(
    ({ type, change }) => `${t(`changeTypes.${type}`)} · ${getDateText(change)}`,
  );
  return <Banner title={t('contracts.retainedChanges')} message={lines.join('\n')} />;
};

export default RetainedChangesBanner;
