import { useTranslation } from 'react-i18next';

import { isFiled } from '../../../domain/tax/filingStatus';
import { DEFAULT_FORM_TYPE } from '../../../domain/tax/payload';
import { findSubmissionOfPayload } from '../../../domain/tax/submissions';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import ErrorBanner from '../../components/common/ErrorBanner';
import Screen from '../../components/common/Screen';
import ReturnPreview from '../../components/tax/ReturnPreview';
import SubmissionBanner from '../../components/tax/SubmissionBanner';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useReturnPreview } from '../../hooks/useReturnPreview';
import { useSubmissions } from '../../hooks/useSubmissions';

const TaxSheetScreen = ({ route }) => {
  const { t } = useTranslation();
  const { tax } = useServices();
  const { year } = route.params;
  const preview = useReturnPreview({ year, formType: DEFAULT_FORM_TYPE, isFiledByHand: true });
  const submission = findSubmissionOfPayload(useSubmissions(), preview.payload);

  const filing = useAction(
    async () => {
      if (await preview.confirmFiling()) await tax.markFiledByHand(preview);
    },
    { hasInlineError: true },
  );

  // A figure can be typed in at skatteetaten.no without another tap here, so the switch that it
  // depends on is saved before it is shown.
  const hasUnsavedSwitch = preview.switchedHouseIds.length > 0;
  const methodSwitch = useAction(() =>
    tax.switchToDecliningBalance({ year, houseIds: preview.switchedHouseIds }),
  );

  const renderFooter = () => {
    if (hasUnsavedSwitch) return null;
    if (submission && isFiled(submission)) return <SubmissionBanner submission={submission} />;
    return (
      <>
        <ErrorBanner error={filing.error} />
        <Button
          label={t('taxSheet.markFiled')}
          disabled={preview.blockers.length > 0}
          isLoading={filing.isRunning}
          onPress={filing.run}
        />
      </>
    );
  };

  const switchButton = (
    <Button
      label={t('taxSheet.confirmSwitch')}
      isLoading={methodSwitch.isRunning}
      onPress={methodSwitch.run}
    />
  );

  return (
    <Screen footer={renderFooter()}>
      {preview.blockers.length === 0 && (
        <AppText color="secondary">{t('taxSheet.instructions', { year })}</AppText>
      )}
      <ReturnPreview
        preview={preview}
        title={t('taxSheet.figuresTitle', { year })}
        isCopyable
        figuresPlaceholder={hasUnsavedSwitch && switchButton}
      />
    </Screen>
  );
};

export default TaxSheetScreen;
