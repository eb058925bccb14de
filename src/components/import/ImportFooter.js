import { useTranslation } from 'react-i18next';

import Button from '../common/Button';
import ErrorBanner from '../common/ErrorBanner';
import ProgressBar from '../common/ProgressBar';

/** A step's main button, with the error or the progress of `flow`, which is from useImportFlow. */
const ImportFooter = ({ flow: { error, progress }, label, ...buttonProps }) => {
  const { t } = useTranslation();
  const progressLabel = progress && t(`import.progress.${progress.step}`);

  return (
    <>
      <ErrorBanner error={error} />
      {progress && <ProgressBar fraction={progress.fraction} label={progressLabel} />}
      <Button label={progressLabel ?? label} isLoading={Boolean(progress)} {...buttonProps} />
    </>
  );
};

export default ImportFooter;
