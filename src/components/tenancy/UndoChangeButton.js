import { useTranslation } from 'react-i18next';

import DeleteRecordButton from '../records/DeleteRecordButton';

const UndoChangeButton = ({ change, form }) => {
  const { t } = useTranslation();
  return (
    <DeleteRecordButton
      collection="tenancyChanges"
      record={change}
      name={t('tenancy.thisChange')}
      message={t('tenancy.undoMessage')}
      label={t('tenancy.undoChange')}
      form={form}
    />
  );
};

export default UndoChangeButton;
