import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import AppText from '../common/AppText';
import SectionTitle from '../common/SectionTitle';
import BlockerBanner from './BlockerBanner';
import CeilingChoice from './CeilingChoice';
import CorrectionBanner from './CorrectionBanner';
import FilingChecksRow from './FilingChecksRow';
import HouseNotes from './HouseNotes';
import ReturnSections from './ReturnSections';

/**
 * Shows a `preview` from useReturnPreview: the blockers and choices, the figures and the notes.
 * A `figuresPlaceholder` element replaces the figures.
 */
const ReturnPreview = ({ preview, title, isCopyable, figuresPlaceholder }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { year, payload, blockers, ceilingSwitches, omissions, notes } = preview;

  const describeOmission = ({ houseId, reason, income, limit }) => ({
    houseId,
    text: t('tax.omission', {
      income: formatMoney(income),
      reason: t(`omissionReasons.${reason}`, { limit: limit && formatMoney(limit) }),
    }),
  });

  return (
    <>
      {blockers.map((code) => (
        <BlockerBanner key={code} code={code} year={year} hasOmissions={omissions.length > 0} />
      ))}
      <CorrectionBanner year={year} />
      {ceilingSwitches.map((ceilingSwitch) => (
        <CeilingChoice
          key={ceilingSwitch.houseId}
          year={year}
          ceilingSwitch={ceilingSwitch}
          isSwitched={preview.switchedHouseIds.includes(ceilingSwitch.houseId)}
          onChange={(isSwitched) => preview.setIsSwitched(ceilingSwitch.houseId, isSwitched)}
        />
      ))}
      {figuresPlaceholder}
      {payload.fastEiendom.length > 0 && !figuresPlaceholder && (
        <>
          <FilingChecksRow year={year} />
          <SectionTitle title={title} />
          <ReturnSections payload={payload} isCopyable={isCopyable} />
          {!preview.areRatesConfirmed && (
            <AppText variant="meta" color="secondary">
              {t('explanation.ratesUnconfirmed', { year })}
            </AppText>
          )}
        </>
      )}
      <HouseNotes title={t('tax.omissionsTitle')} notes={omissions.map(describeOmission)} />
      <HouseNotes
        title={t('tax.notesTitle')}
        notes={notes.map(({ houseId, code }) => ({ houseId, text: t(`taxNotes.${code}`) }))}
      />
    </>
  );
};

export default ReturnPreview;
