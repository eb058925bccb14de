import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import DeleteRecordButton from '../records/DeleteRecordButton';

const UndoChangeButton = ({ change, form }) => {
  const { t } = useTranslation();
  const { tenancies } = useServices();
  return (
    <DeleteRecordButton
      record={change}
      name={t('tenancy.thisChange')}
      message={t('tenancy.undoMessage')}
      label={t('tenancy.undoChange')}
      form={form}
      onDelete={() => tenancies.deleteChange(change)}
    />
  );
};

export default UndoChangeButton;
